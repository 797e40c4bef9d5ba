import type { TimeContext } from '@southerly/core'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { TEXT_STYLES } from '@/constants/theme'
import type { ChartHour } from '@/lib/charts/chart-hours'
import { describeChart, describeHour } from '@/lib/charts/describe-chart'
import { createSelectionGesture, type HourSelection } from '@/lib/charts/hour-selection'
import { createPlotScale } from '@/lib/charts/plot-scale'
import { AxisLabel } from './AxisLabel'
import { BarSeries } from './BarSeries'
import { ChartLegend, ChartTooltip } from './ChartHeader'
import { LineSeries } from './LineSeries'
import { Plot } from './Plot'
import { TimeAxis, type LabelSize } from './TimeAxis'

const DEFAULT_LABEL_SIZE: LabelSize = { width: 32, height: TEXT_STYLES.footnote.lineHeight }

interface HourlyChartProps {
  /** The start of the spoken label. */
  title: string
  /** A line joins values at their `validAt`. A bar covers the hour that starts at its `validAt`. */
  variant: 'line' | 'mutedLine' | 'bars'
  hours: ChartHour[]
  /** From `computeValueTicks`. Charts that share them have the same scale. */
  valueTicks: number[]
  threshold?: number
  plotHeight: number
  selection: HourSelection
  time: TimeContext
}

/** The frame of every chart: axes, legend, spoken label and hour selection by tap or drag. */
export function HourlyChart({
  title,
  variant,
  hours,
  valueTicks,
  threshold,
  plotHeight,
  selection,
  time,
}: HourlyChartProps): ReactNode {
  const [width, setWidth] = useState(0)
  const [labelSize, setLabelSize] = useState(DEFAULT_LABEL_SIZE)

  // The plot is inset by half a label at each end, so that each value label centres on its grid line.
  const height = Math.max(plotHeight + labelSize.height, valueTicks.length * labelSize.height)
  const hourCount = hours.length
  const maxValue = Math.max(...valueTicks)
  const scale = useMemo(
    () =>
      createPlotScale({
        width,
        top: labelSize.height / 2,
        height: height - labelSize.height,
        hourCount,
        maxValue,
      }),
    [width, height, labelSize.height, hourCount, maxValue],
  )
  const selectedIndex = hours.findIndex(({ validAt }) => validAt.getTime() === selection.timeMs)
  const gesture = createSelectionGesture(selection, (x) =>
    hours[scale.getHourIndex(x)].validAt.getTime(),
  )

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={describeChart({ title, hours, threshold }, time)}
    >
      {selectedIndex >= 0 ? (
        <ChartTooltip
          text={describeHour(hours[selectedIndex], time)}
          position={selectedIndex / (hourCount - 1)}
        />
      ) : (
        <ChartLegend
          threshold={threshold}
          hasGaps={hours.some(({ pm25 }) => pm25 === null)}
          time={time}
        />
      )}
      <View style={styles.row}>
        <View style={[styles.valueAxis, { height }]}>
          {valueTicks.map((value) => (
            <AxisLabel key={value}>{value}</AxisLabel>
          ))}
        </View>
        <View
          style={styles.plotColumn}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={{ height }}>
              {width > 0 && (
                <Plot
                  hours={hours}
                  scale={scale}
                  height={height}
                  valueTicks={valueTicks}
                  threshold={threshold}
                  selectedIndex={selectedIndex}
                >
                  {variant === 'bars' ? (
                    <BarSeries hours={hours} scale={scale} />
                  ) : (
                    <LineSeries hours={hours} scale={scale} isMuted={variant === 'mutedLine'} />
                  )}
                </Plot>
              )}
            </View>
          </GestureDetector>
          <TimeAxis
            startMs={hours[0].validAt.getTime()}
            startX={variant === 'bars' ? scale.getX(0) : scale.getCenterX(0)}
            hourCount={hourCount}
            hourWidth={scale.hourWidth}
            timeZone={time.timeZone}
            labelWidth={labelSize.width}
            onLabelLayout={setLabelSize}
          />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  valueAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1 },
})
