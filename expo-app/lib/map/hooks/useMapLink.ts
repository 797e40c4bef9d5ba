import type { FireEvent, Place } from '@southerly/core'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useRoute, type NavigationProp } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent } from 'react'
import { createFireDetailResource } from '../../api/resources'
import { readFireCopies } from '../../fires/fire-report'
import { useResources } from '../../hooks/useResource'
import { useUserData } from '../../hooks/useUserData'
import { findNewest, useReadSnapshot } from '../../offline/snapshots'
import { showToast } from '../../toast'

type MapParams = { placeId?: string; eventId?: string }

/** A link to a fire may also name the place from which the fire was opened. */
interface MapLink {
  place: Place | undefined
  fire: FireEvent | undefined
}

/** Calls `onOpen` with what the route's params name, then clears them, so the same link works again. */
export function useMapLink(onOpen: (link: MapLink) => void): void {
  const navigation = useNavigation<NavigationProp<{ map: undefined }>>()
  const { key } = useRoute()
  const { placeId, eventId } = useLocalSearchParams<MapParams>()
  const { places } = useUserData()
  const readSnapshot = useReadSnapshot()
  const fireState = useResources(eventId ? [createFireDetailResource(eventId)] : []).at(0)

  const openLinkIfReady = useEffectEvent(() => {
    // The screen that made the link has cached the fire, so the map rarely waits for the request.
    const fire = eventId
      ? findNewest(readFireCopies(readSnapshot, eventId, places))?.data
      : undefined
    if (fireState && !fire) {
      if (fireState.failure === null) return
      showToast('That fire could not be loaded.')
    }
    onOpen({ place: places.find(({ id }) => id === placeId), fire })
    // Drops the params. The same key keeps the screen mounted.
    navigation.reset({ routes: [{ key, name: 'map' }] })
  })

  useEffect(() => {
    if (placeId || eventId) openLinkIfReady()
  }, [placeId, eventId, fireState?.data, fireState?.failure])
}
