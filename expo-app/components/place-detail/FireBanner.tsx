import {
  describeFires,
  summarizeFires,
  type FireConditions,
  type TimeContext,
} from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING, WARNING_COLORS } from '@/constants/theme'
import { Card } from '../Card'
import { FireOverview } from '../fires/FireOverview'
import { Icon } from '../Icon'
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
      <Card style={[styles.banner, { borderColor }]}>
        <View style={styles.overview}>
          <FireOverview fires={fires} />
        </View>
        <Icon name="chevron-forward" color={COLORS.muted} />
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, borderWidth: 1 },
  overview: { flex: 1 },
})
