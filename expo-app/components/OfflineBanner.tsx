import { findEarliest, formatLocalTime } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useAnnouncement } from '@/lib/hooks/useAnnouncement'
import type { ResourceState } from '@/lib/hooks/useResource'
import { IconText } from './IconText'

/** Dates the oldest cached data among the `states` whose refresh failed. Renders nothing if there is none. */
export function OfflineBanner({ states }: { states: ResourceState<unknown>[] }): ReactNode {
  const time = useTimeContext()
  const failedStates = states.filter(({ failure }) => failure !== null)
  const oldestFetchedAt = findEarliest(failedStates.map(({ fetchedAt }) => fetchedAt))
  const cause = failedStates.some(({ failure }) => failure === 'offline')
    ? 'Offline'
    : 'Server problem'
  const text =
    oldestFetchedAt === null
      ? null
      : `${cause} – showing data from ${formatLocalTime(oldestFetchedAt, time)}`
  useAnnouncement(text)
  if (text === null) return null

  return (
    <View accessible role="alert" style={styles.banner}>
      <IconText icon="cloud-offline" color={COLORS.onLight}>
        {text}
      </IconText>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.text,
  },
})
