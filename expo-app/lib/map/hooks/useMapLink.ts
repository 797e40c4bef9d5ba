import type { FireDetail, Place } from '@southerly/core'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { createFireDetailResource } from '../../api/resources'
import { useResources } from '../../hooks/useResource'
import { usePlace } from '../../hooks/useUserData'
import { showToast } from '../../toast'

type MapParams = { placeId?: string; eventId?: string }

/** A link to a fire may also name the place from which the fire was opened. */
export interface MapLink {
  place: Place | undefined
  fire: FireDetail | undefined
}

/** Calls `onOpen` with what the route's params name, then clears them, so the same link works again. */
export function useMapLink(onOpen: (link: MapLink) => void): void {
  const navigation = useNavigation<{ setParams(params: MapParams): void }>()
  const { placeId, eventId } = useLocalSearchParams<MapParams>()
  const place = usePlace(placeId)
  const fireState = useResources(eventId ? [createFireDetailResource(eventId)] : []).at(0)

  const openLink = useEffectEvent(() => {
    if (fireState && !fireState.data) showToast('That fire could not be loaded.')
    onOpen({ place, fire: fireState?.data })
    navigation.setParams({ placeId: undefined, eventId: undefined })
  })

  const isFireLoading = fireState !== undefined && !fireState.data && fireState.failure === null
  useEffect(() => {
    if ((placeId || eventId) && !isFireLoading) openLink()
  }, [placeId, eventId, isFireLoading])
}
