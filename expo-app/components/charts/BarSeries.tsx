import { CATEGORY_COLORS, getCategory } from '@southerly/core'
import { memo, type ReactNode } from 'react'
import { Rect } from 'react-native-svg'
import type { SeriesProps } from './Plot'

const BAR_WIDTH_FRACTION = 0.76

/** Keeps a value of 0 visible, so that it differs from a missing hour. */
const MIN_BAR_HEIGHT = 2

/** One bar per hour, in the colour of its category. */
export const BarSeries = memo(function BarSeries({ hours, scale }: SeriesProps): ReactNode {
  const baselineY = scale.getY(0)
  const width = scale.hourWidth * BAR_WIDTH_FRACTION
  return hours.map(({ pm25 }, index) => {
    if (pm25 === null) return null
    const height = Math.max(MIN_BAR_HEIGHT, baselineY - scale.getY(pm25))
    return (
      <Rect
        key={index}
        x={scale.getCenterX(index) - width / 2}
        y={baselineY - height}
        width={width}
        height={height}
        rx={1}
        fill={CATEGORY_COLORS[getCategory(pm25)]}
      />
    )
  })
})
