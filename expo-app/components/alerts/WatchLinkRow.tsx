import type { Place, WatchSettings } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { COLORS } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { WATCH_STATUS_LABELS } from '@/lib/alerts/coverage'
import { useDelivery } from '@/lib/alerts/useDelivery'
import { useWatchSettings } from '@/lib/hooks/useUserData'
import { useWatchStatus } from '@/lib/sync/useSync'
import { AppText } from '../AppText'
import { LinkRow } from '../RowGroup'

interface WatchLinkRowProps {
  place: Place
  label?: string
}

function describeWatch(settings: WatchSettings, isDeliveryBlocked: boolean): string | undefined {
  if (!settings.enabled) return undefined
  if (isDeliveryBlocked) return WORDING.alertsInAppOnly
  const fires = settings.fireMode === 'all' ? 'Fires' : 'Warnings'
  return `${fires} within ${settings.radiusKm} km, PM2.5 above ${settings.pm25Threshold}`
}

/** Shows the state of a place's watch, and opens its Notification Settings. */
export function WatchLinkRow({ place, label = 'Notifications' }: WatchLinkRowProps): ReactNode {
  const settings = useWatchSettings(place.id)
  const statusLabel = WATCH_STATUS_LABELS[useWatchStatus(place.id).type]
  const { isBlocked } = useDelivery()
  const detail = describeWatch(settings, isBlocked)
  return (
    <LinkRow
      icon={settings.enabled && !isBlocked ? 'notifications-outline' : 'notifications-off-outline'}
      label={label}
      detail={detail}
      accessibilityLabel={[label, statusLabel, detail].filter(Boolean).join(', ')}
      onPress={() =>
        router.navigate({ pathname: '/place/[id]/notifications', params: { id: place.id } })
      }
    >
      <AppText color={COLORS.muted} style={styles.status}>
        {statusLabel}
      </AppText>
    </LinkRow>
  )
}

const styles = StyleSheet.create({ status: { maxWidth: '35%', textAlign: 'right' } })
