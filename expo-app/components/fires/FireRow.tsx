import { formatAge, formatFireDistance, getFireLabel, type NearbyFire } from '@southerly/core'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { describeLastKnown, formatSpokenDistance } from '@/lib/fires/fire-text'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { IconText } from '../IconText'
import { Touchable } from '../Touchable'
import { FireBadge } from './FireBadge'

/** Some agencies list every affected locality in the title. Fire Detail shows all of it. */
const MAX_TITLE_LINE_COUNT = 3

interface FireRowProps {
  fire: NearbyFire
  /** The place that `fire.distanceKm` is measured from. */
  placeId?: string
  timeZone?: string
  /** Set if the fire's source is unavailable. */
  lastKnownAt?: string | null
}

export const FireRow = memo(function FireRow({
  fire,
  placeId,
  timeZone,
  lastKnownAt = null,
}: FireRowProps): ReactNode {
  const time = useTimeContext(timeZone)
  const color = fire.isFinished ? COLORS.muted : COLORS.text
  const age = formatAge(fire.updatedAt, time.now)
  const lastKnownNote = describeLastKnown(fire.missingSince, lastKnownAt, time)
  const spokenParts = [
    getFireLabel(fire),
    fire.title,
    fire.action,
    formatSpokenDistance(fire),
    fire.status,
    `${fire.agency}, updated ${age}`,
    lastKnownNote,
  ]

  return (
    <Touchable
      accessibilityLabel={spokenParts.filter(Boolean).join('. ')}
      onPress={() => router.navigate({ pathname: '/fire/[id]', params: { id: fire.id, placeId } })}
      style={styles.row}
    >
      <View style={styles.topLine}>
        <FireBadge kind={fire.kind} warningLevel={fire.warningLevel} isMuted={fire.isFinished} />
        <AppText variant="label" color={color} style={styles.distance}>
          {formatFireDistance(fire)}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="heading" color={color} numberOfLines={MAX_TITLE_LINE_COUNT}>
            {fire.title}
          </AppText>
          {fire.action !== null && <AppText color={color}>{fire.action}</AppText>}
          <AppText variant="detail" color={COLORS.muted}>
            {[fire.status, fire.agency, age].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-forward" color={COLORS.muted} />
      </View>
      {lastKnownNote !== null && <IconText icon="time-outline">{lastKnownNote}</IconText>}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  distance: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
})
