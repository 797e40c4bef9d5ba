import type { Place, WatchSettings } from '@southerly/core'
import { startTransition, useOptimistic, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/constants/theme'
import { WATCH_STATUS_LABELS } from '@/lib/alerts/coverage'
import { useConditions } from '@/lib/hooks/useConditions'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { useSaveUserData, useWatchSettings } from '@/lib/hooks/useUserData'
import { updateWatch } from '@/lib/storage/user-data-changes'
import { useSyncRevalidation, useWatchStatus } from '@/lib/sync/useSync'
import { AppText } from '../AppText'
import { CardErrorBoundary } from '../Card'
import { KeyboardInsetView } from '../KeyboardInsetView'
import { DetailScreen, ScreenScrollView } from '../Screen'
import { CoverageGroup } from './CoverageGroup'
import { WatchFields } from './WatchFields'

function mergeSettings(settings: WatchSettings, changes: Partial<WatchSettings>): WatchSettings {
  return { ...settings, ...changes }
}

export function NotificationSettings({ place }: { place: Place }): ReactNode {
  const storedSettings = useWatchSettings(place.id)
  // A native switch springs back unless its value changes before the write completes.
  const [settings, previewChanges] = useOptimistic(storedSettings, mergeSettings)
  const saveUserData = useSaveUserData()
  const status = useWatchStatus(place.id)
  const conditionsState = useConditions(place)
  const refreshControl = useRefreshControl()
  useSyncRevalidation()

  function saveChanges(changes: Partial<WatchSettings>): void {
    startTransition(async () => {
      previewChanges(changes)
      await saveUserData((userData, now) => updateWatch(userData, place.id, changes, now))
    })
  }

  return (
    <DetailScreen title="Notifications" states={[conditionsState]}>
      <KeyboardInsetView>
        <ScreenScrollView refreshControl={refreshControl}>
          <AppText variant="title" role="heading" style={styles.placeName}>
            {place.name}
          </AppText>
          <WatchFields
            point={place}
            value={settings}
            onChange={saveChanges}
            statusLabel={status.type === 'off' ? undefined : WATCH_STATUS_LABELS[status.type]}
          />
          {storedSettings.enabled && (
            <CardErrorBoundary>
              <CoverageGroup place={place} />
            </CardErrorBoundary>
          )}
        </ScreenScrollView>
      </KeyboardInsetView>
    </DetailScreen>
  )
}

const styles = StyleSheet.create({
  placeName: { paddingHorizontal: SPACING.lg },
})
