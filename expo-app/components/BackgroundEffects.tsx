import { useLocationTracking } from '@/lib/hooks/useCurrentLocation'

/** Runs the work that continues on every screen. It is a leaf, so its updates re-render nothing else. */
export function BackgroundEffects(): null {
  useLocationTracking()
  return null
}
