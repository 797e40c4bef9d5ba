import type { PropsWithChildren, ReactNode } from 'react'
import Svg, { Circle, Line, Rect } from 'react-native-svg'
import { COLORS } from '@/constants/theme'
import { splitIntoRanges, type ChartHour } from '@/lib/charts/chart-hours'
import type { PlotScale } from '@/lib/charts/plot-scale'

export const GAP_FILL = { fill: COLORS.outline, fillOpacity: 0.3 }
export const THRESHOLD_STROKE = { stroke: COLORS.text, strokeWidth: 1, strokeDasharray: '3 2.5' }

export interface SeriesProps {
  hours: ChartHour[]
  scale: PlotScale
}

interface PlotProps extends SeriesProps, PropsWithChildren {
  height: number
  valueTicks: number[]
  threshold: number | undefined
  /** -1 if no hour is selected. */
  selectedIndex: number
}

function Cursor({ hours, scale, index }: SeriesProps & { index: number }): ReactNode {
  const x = scale.getCenterX(index)
  const { pm25 } = hours[index]
  return (
    <>
      <Line x1={x} x2={x} y2={scale.getY(0)} stroke={COLORS.text} />
      {pm25 !== null && (
        <Circle cx={x} cy={scale.getY(pm25)} r={4} fill={COLORS.text} stroke={COLORS.card} />
      )}
    </>
  )
}

/** Draws the gaps and grid lines under the series in `children`, and the threshold and cursor over it. */
export function Plot({
  hours,
  scale,
  height,
  valueTicks,
  threshold,
  selectedIndex,
  children,
}: PlotProps): ReactNode {
  const { width, maxValue, getX, getY } = scale
  const gaps = splitIntoRanges(hours).filter(({ hasValues }) => !hasValues)
  return (
    <Svg width={width} height={height}>
      {gaps.map(({ startIndex, endIndex }) => (
        <Rect
          key={startIndex}
          x={getX(startIndex)}
          y={getY(maxValue)}
          width={getX(endIndex) - getX(startIndex)}
          height={getY(0) - getY(maxValue)}
          {...GAP_FILL}
        />
      ))}
      {valueTicks.map((value) => (
        <Line key={value} x2={width} y1={getY(value)} y2={getY(value)} stroke={COLORS.separator} />
      ))}
      {children}
      {threshold !== undefined && (
        <Line x2={width} y1={getY(threshold)} y2={getY(threshold)} {...THRESHOLD_STROKE} />
      )}
      {selectedIndex >= 0 && <Cursor hours={hours} scale={scale} index={selectedIndex} />}
    </Svg>
  )
}
