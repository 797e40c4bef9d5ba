import { PM25_UNIT, formatClock, formatZone, type TimeContext } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { AxisLabel } from './AxisLabel'
import { GAP_FILL, THRESHOLD_STROKE } from './Plot'

const SWATCH_WIDTH = 14
const SWATCH_HEIGHT = 10

interface ChartLegendProps {
  threshold: number | undefined
  hasGaps: boolean
  time: TimeContext
}

/** The unit, the zone of the time axis unless it is the phone's, and the keys to the plot. */
export function ChartLegend({ threshold, hasGaps, time }: ChartLegendProps): ReactNode {
  const { now, timeZone, deviceTimeZone } = time
  const isDeviceZone = formatClock(now, timeZone) === formatClock(now, deviceTimeZone)
  return (
    <View style={[styles.header, styles.legend]}>
      <AxisLabel style={styles.unit}>
        {isDeviceZone ? PM25_UNIT : `${PM25_UNIT} · ${formatZone(now, timeZone)}`}
      </AxisLabel>
      {hasGaps && (
        <View style={styles.key}>
          <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
            <Rect width={SWATCH_WIDTH} height={SWATCH_HEIGHT} rx={2} {...GAP_FILL} />
          </Svg>
          <AxisLabel>No data</AxisLabel>
        </View>
      )}
      {threshold !== undefined && (
        <View style={styles.key}>
          <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
            <Line x2={SWATCH_WIDTH} y1="50%" y2="50%" {...THRESHOLD_STROKE} />
          </Svg>
          <AxisLabel>{`Your threshold ${threshold}`}</AxisLabel>
        </View>
      )}
    </View>
  )
}

/** Replaces the legend while an hour is selected. `position` runs from 0 at the left to 1 at the right. */
export function ChartTooltip({ text, position }: { text: string; position: number }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={{ flexGrow: position }} />
      <View style={styles.tooltip}>
        <AppText variant="caption" color={COLORS.onLight} style={styles.tooltipText}>
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 22, flexDirection: 'row', alignItems: 'center' },
  legend: { flexWrap: 'wrap', columnGap: SPACING.md },
  unit: { flexGrow: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: CORNER_RADII.badge,
    backgroundColor: COLORS.text,
  },
  tooltipText: { fontWeight: '600', fontVariant: ['tabular-nums'] },
})
