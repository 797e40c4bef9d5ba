import {
  describeFires,
  summarizeFires,
  type FireConditions,
  type TimeContext,
} from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { COLORS, WARNING_COLORS } from '@/constants/theme'
import { Card } from '../Card'
import { FireOverviewRow } from '../fires/FireOverviewRow'
import { Touchable } from '../Touchable'

interface FireBannerProps {
  placeId: string
  conditions: FireConditions
  time: TimeContext
}

/** Keeps nearby fires, or a problem with the fire data, visible without scrolling. */
export function FireBanner({ placeId, conditions, time }: FireBannerProps): ReactNode {
  const fires = { ...summarizeFires(conditions, time), otherReports: null }
  if (fires.status === 'none') return null
  const borderColor =
    fires.highestLevel === 'none' ? COLORS.outline : WARNING_COLORS[fires.highestLevel].fill
  return (
    <Touchable
      accessibilityLabel={describeFires(fires).join('. ')}
      accessibilityHint="Opens the fires list"
      onPress={() =>
        router.navigate({ pathname: '/fires', params: { placeId, radiusKm: conditions.radiusKm } })
      }
    >
      <Card style={{ borderWidth: 1, borderColor }}>
        <FireOverviewRow fires={fires} />
      </Card>
    </Touchable>
  )
}
