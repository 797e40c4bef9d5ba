import type { ReactNode } from 'react'
import { MapScreen } from '@/components/map/MapScreen'
import { useUserData } from '@/lib/hooks/useUserData'

export default function MapRoute(): ReactNode {
  // "Reset all data" changes the install id, which discards the view held in memory.
  const { installId } = useUserData()
  return <MapScreen key={installId} />
}
