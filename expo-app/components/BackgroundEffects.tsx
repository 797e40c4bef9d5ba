import { usePushHandling } from '@/lib/alerts/usePushHandling'
import { useLocationTracking } from '@/lib/hooks/useCurrentLocation'
import { useOfflinePrefetch } from '@/lib/offline/useOfflinePrefetch'
import { useSyncEngine } from '@/lib/sync/useSync'
import { useWidgetPublishing } from '@/widgets/useWidgetPublishing'

/** Runs the work that continues on every screen. It is a leaf, so its updates re-render nothing else. */
export function BackgroundEffects(): null {
  useLocationTracking()
  useSyncEngine()
  usePushHandling()
  useOfflinePrefetch()
  useWidgetPublishing()
  return null
}
