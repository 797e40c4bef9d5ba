import { radiusKmSchema } from '@southerly/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FiresScreen } from '@/components/fires/FiresScreen'
import { NoPlacesMessage } from '@/components/NoPlacesMessage'
import { ScreenScrollView, TabScreen } from '@/components/Screen'
import { usePlace, useUserData } from '@/lib/hooks/useUserData'
import { getWatchSettings } from '@/lib/storage/user-data'

/** `placeId` defaults to the first place, and `radiusKm` to the radius of that place's watch. */
export default function FiresRoute(): ReactNode {
  const params = useLocalSearchParams<{ placeId?: string; radiusKm?: string }>()
  const userData = useUserData()
  const place = usePlace(params.placeId) ?? userData.places.at(0)
  if (!place) {
    return (
      <TabScreen title="Fires">
        <ScreenScrollView>
          <NoPlacesMessage message="See the warnings, incidents and planned burns near it." />
        </ScreenScrollView>
      </TabScreen>
    )
  }

  const radiusKm =
    radiusKmSchema.safeParse(Number(params.radiusKm)).data ??
    getWatchSettings(userData, place.id).radiusKm
  return <FiresScreen place={place} radiusKm={radiusKm} />
}
