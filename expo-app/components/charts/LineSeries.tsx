import { CATEGORIES, CATEGORY_COLORS, CATEGORY_LOWER_BOUNDS, getCategory } from '@southerly/core'
import { memo, useId, type ReactNode } from 'react'
import { Circle, Defs, G, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg'
import { COLORS } from '@/constants/theme'
import { splitIntoRanges } from '@/lib/charts/chart-hours'
import type { PlotScale } from '@/lib/charts/plot-scale'
import type { SeriesProps } from './Plot'

interface Point {
  x: number
  y: number
  color: string
}

/** A vertical gradient that changes colour at each category's lower bound. */
function BandGradient({ id, scale }: { id: string; scale: PlotScale }): ReactNode {
  const { maxValue, getY } = scale
  const bands = CATEGORIES.filter((band) => CATEGORY_LOWER_BOUNDS[band] < maxValue)
  const offsets = [...bands.map((band) => CATEGORY_LOWER_BOUNDS[band] / maxValue), 1]
  return (
    <Defs>
      <LinearGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={0}
        x2={0}
        y1={getY(0)}
        y2={getY(maxValue)}
      >
        {bands.flatMap((band, index) => [
          <Stop key={`${band}-start`} offset={offsets[index]} stopColor={CATEGORY_COLORS[band]} />,
          <Stop
            key={`${band}-end`}
            offset={offsets[index + 1]}
            stopColor={CATEGORY_COLORS[band]}
          />,
        ])}
      </LinearGradient>
    </Defs>
  )
}

function Segment({
  points,
  baselineY,
  paint,
}: {
  points: Point[]
  baselineY: number
  paint: string
}): ReactNode {
  const lastIndex = points.length - 1
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ')
  const area = `${points[0].x},${baselineY} ${line} ${points[lastIndex].x},${baselineY}`
  return (
    <G>
      <Polygon points={area} fill={paint} fillOpacity={0.16} />
      <Polyline points={line} fill="none" stroke={paint} strokeWidth={2} strokeLinejoin="round" />
      {points.map(({ x, y, color }, index) => (
        <Circle key={index} cx={x} cy={y} r={index === lastIndex ? 3.5 : 2} fill={color} />
      ))}
    </G>
  )
}

/** A line that breaks at missing hours. Each hour has a dot, so that an isolated value is visible. */
export const LineSeries = memo(function LineSeries({
  hours,
  scale,
  isMuted,
}: SeriesProps & { isMuted: boolean }): ReactNode {
  const gradientId = useId()
  const points = hours.map(({ pm25 }, index): Point | null => {
    if (pm25 === null) return null
    const color = isMuted ? COLORS.muted : CATEGORY_COLORS[getCategory(pm25)]
    return { x: scale.getCenterX(index), y: scale.getY(pm25), color }
  })
  return (
    <>
      <BandGradient id={gradientId} scale={scale} />
      {splitIntoRanges(hours)
        .filter(({ hasValues }) => hasValues)
        .map(({ startIndex, endIndex }) => (
          <Segment
            key={startIndex}
            points={points.slice(startIndex, endIndex).filter((point) => point !== null)}
            baselineY={scale.getY(0)}
            paint={isMuted ? COLORS.muted : `url(#${gradientId})`}
          />
        ))}
    </>
  )
})
