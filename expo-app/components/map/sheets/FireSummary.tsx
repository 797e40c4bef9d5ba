import { formatAge, type MapFire } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { createFireDetailResource } from '@/lib/api/resources'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { describeLastKnown } from '@/lib/fires/fire-text'
import { useResource } from '@/lib/hooks/useResource'
import { AppText } from '../../AppText'
import { Button } from '../../Button'
import { FireBadge } from '../../fires/FireBadge'
import { IconText } from '../../IconText'

export function FireSummary({ fire, placeId }: { fire: MapFire; placeId?: string }): ReactNode {
  // This also caches the agency's text, so Fire Detail opens at once.
  const { data: detail } = useResource(createFireDetailResource(fire.id))
  const time = useTimeContext(detail?.timeZone)
  const isRetired = Boolean(detail?.retiredAt)
  const note = isRetired ? WORDING.noLongerListed : describeLastKnown(fire.missingSince, null, time)
  const facts = [fire.status, fire.agency, `updated ${formatAge(fire.updatedAt, time.now)}`]
  return (
    <>
      <View style={styles.headline}>
        <FireBadge
          kind={fire.kind}
          warningLevel={fire.warningLevel}
          isMuted={fire.isFinished || isRetired}
        />
        {fire.action !== null && (
          <AppText variant="heading" style={styles.action}>
            {fire.action}
          </AppText>
        )}
      </View>
      <AppText variant="detail" color={COLORS.muted}>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {note !== null && <IconText icon="time-outline">{note}</IconText>}
      <Button
        label="View details"
        onPress={() =>
          router.navigate({
            pathname: '/fire/[id]',
            params: { id: fire.id, ...(placeId && { placeId }) },
          })
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  action: { flexShrink: 1 },
})
