import { formatAge } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING, WARNING_COLORS } from '@/constants/theme'
import { isFireDataStale } from '@/lib/fires/fire-list'
import type { FireReport } from '@/lib/fires/fire-report'
import { describeProximity } from '@/lib/fires/fire-text'
import { useLocationTracking } from '@/lib/hooks/useCurrentLocation'
import { getDisplayedLevel } from '@/lib/map/appearance'
import { AppText } from '../../AppText'
import { Card, CardBody } from '../../Card'
import { IconText } from '../../IconText'
import { FireBadge } from '../FireBadge'
import { FireFreshnessPill } from '../FireFreshnessPill'

const NEUTRAL_ACTION_COLORS = { fill: COLORS.raised, text: COLORS.text }

/** The level, title, the agency's call to action, distance and status. */
export function FireHeadline({ report, now }: { report: FireReport; now: Date }): ReactNode {
  const { isPositionOutdated } = useLocationTracking()
  const { fire } = report
  const isRetired = fire.retiredAt !== null
  const isCurrent =
    !isRetired && fire.missingSince === null && !isFireDataStale(report.currentAsOf, now)
  const level = isRetired ? 'none' : getDisplayedLevel(fire)
  const actionColors = level === 'none' ? NEUTRAL_ACTION_COLORS : WARNING_COLORS[level]
  const distanceText = describeProximity(
    report,
    isPositionOutdated ? 'your last known location' : 'your location',
  )

  return (
    <Card>
      <CardBody>
        <View style={styles.badgeLine}>
          <FireBadge
            kind={fire.kind}
            warningLevel={fire.warningLevel}
            isMuted={fire.isFinished || isRetired}
          />
          <FireFreshnessPill checkedAt={report.currentAsOf} />
        </View>
        <AppText variant="title" role="heading" selectable>
          {fire.title}
        </AppText>
        {fire.action !== null && (
          <View accessible style={[styles.action, { backgroundColor: actionColors.fill }]}>
            <AppText variant="overline" color={actionColors.text}>
              {`${fire.agency} ${isCurrent ? 'says' : 'last said'}`}
            </AppText>
            <AppText variant="title" color={actionColors.text}>
              {fire.action}
            </AppText>
          </View>
        )}
        <View accessible style={styles.facts}>
          {distanceText !== null && (
            <IconText icon="navigate-outline" color={COLORS.text}>
              {distanceText}
            </IconText>
          )}
          {fire.status !== '' && (
            <IconText icon="flame-outline" color={COLORS.text}>
              {`${isRetired ? 'Last status' : 'Status'}: ${fire.status}`}
            </IconText>
          )}
          <IconText icon="time-outline">
            {`Updated ${formatAge(fire.updatedAt, now)} by ${fire.agency}`}
          </IconText>
        </View>
      </CardBody>
    </Card>
  )
}

const styles = StyleSheet.create({
  badgeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
  action: { gap: 2, padding: SPACING.md, borderRadius: CORNER_RADII.badge },
  facts: { gap: SPACING.sm },
})
