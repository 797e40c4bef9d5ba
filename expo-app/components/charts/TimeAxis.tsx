import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { computeTimeTicks } from '@/lib/charts/axes'
import { AxisLabel } from './AxisLabel'

export interface LabelSize {
  width: number
  height: number
}

interface TimeAxisProps {
  startMs: number
  /** The x of `startMs`. */
  startX: number
  hourCount: number
  hourWidth: number
  timeZone: string
  labelWidth: number
  /** Reports the size of one label at the user's text size. */
  onLabelLayout(size: LabelSize): void
}

/** Memoized, because formatting the local times is too slow to repeat on each step of a drag. */
export const TimeAxis = memo(function TimeAxis({
  startX,
  hourWidth,
  labelWidth,
  onLabelLayout,
  ...range
}: TimeAxisProps): ReactNode {
  const tickWidth = labelWidth + SPACING.md
  const ticks =
    hourWidth > 0 ? computeTimeTicks({ ...range, labelWidthHours: tickWidth / hourWidth }) : []
  return (
    <View>
      {/* The ticks are positioned absolutely, so this invisible one gives the axis its height. */}
      <View style={styles.sizingTick}>
        <AxisLabel onLayout={({ nativeEvent }) => onLabelLayout(nativeEvent.layout)}>
          88:88
        </AxisLabel>
        <AxisLabel>Day</AxisLabel>
      </View>
      {ticks.map(({ offsetHours, clock, weekday }) => (
        <View
          key={offsetHours}
          style={[
            styles.tick,
            { width: tickWidth, left: startX + offsetHours * hourWidth - tickWidth / 2 },
          ]}
        >
          <View style={styles.mark} />
          <AxisLabel>{clock}</AxisLabel>
          {weekday !== null && <AxisLabel style={styles.weekday}>{weekday}</AxisLabel>}
        </View>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  sizingTick: { alignItems: 'flex-start', opacity: 0 },
  tick: { position: 'absolute', alignItems: 'center' },
  mark: { width: 1, height: 4, marginTop: -6, marginBottom: 2, backgroundColor: COLORS.outline },
  weekday: { fontWeight: '700' },
})
