import type { AirSummary, ReadingTrend } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { FreshnessPill } from '../FreshnessPill'
import type { IconName } from '../Icon'
import { IconText } from '../IconText'
import { NoticeText } from '../Notice'
import { CategoryChip } from './CategoryChip'
import { MonitorReadingRow } from './MonitorReadingRow'
import { ReadingRing } from './ReadingRing'

export const TREND_ICONS: Record<ReadingTrend['direction'], IconName> = {
  up: 'trending-up',
  down: 'trending-down',
  steady: 'arrow-forward',
}

interface AirOverviewProps {
  air: AirSummary
  /** False if the card's header shows the reading's age. */
  isAgeShown: boolean
}

export function AirOverview({ air, isAgeShown }: AirOverviewProps): ReactNode {
  const reading = air.status === 'reading' ? air.primary : null
  const monitorLabel =
    air.status === 'reading' ? `PM2.5 at ${air.primary.monitorLabel}` : air.monitorLabel
  return (
    <>
      <View style={styles.row}>
        <ReadingRing reading={reading} />
        <View style={styles.description}>
          <View style={styles.headline}>
            {air.status === 'reading' ? (
              <CategoryChip category={air.primary.category} isStale={air.primary.isStale} />
            ) : (
              <AppText variant="heading">{air.headline}</AppText>
            )}
            {isAgeShown && reading && (
              <FreshnessPill label={reading.age} isStale={reading.isStale} />
            )}
          </View>
          {monitorLabel !== null && (
            <AppText variant="detail" color={COLORS.muted}>
              {monitorLabel}
            </AppText>
          )}
          {air.status === 'reading' && air.trend && (
            <IconText icon={TREND_ICONS[air.trend.direction]}>{air.trend.label}</IconText>
          )}
        </View>
      </View>
      {air.secondary && <MonitorReadingRow reading={air.secondary} />}
      {air.notice !== null && <NoticeText>{air.notice}</NoticeText>}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  description: { flexGrow: 1, flexBasis: 160, gap: SPACING.xs },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
})
