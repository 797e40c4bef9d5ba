import type { Conditions } from '@southerly/core'
import type { ReactNode } from 'react'
import { FlatList } from 'react-native'
import { usePlaceTitles } from '@/lib/hooks/usePlaceTitles'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import type { ResourceState } from '@/lib/hooks/useResource'
import { useUserData } from '@/lib/hooks/useUserData'
import { CardErrorBoundary } from '../Card'
import { NoPlacesMessage } from '../NoPlacesMessage'
import { SCREEN_CONTENT_STYLE } from '../Screen'
import { PlaceCard } from './PlaceCard'

/** Cards render one screenful at a time, so that a long list delays neither the first frame nor a tap. */
const CARDS_PER_BATCH = 2

/** `states` holds the conditions of each place, in the order of the stored places. */
export function PlaceCardList({ states }: { states: ResourceState<Conditions>[] }): ReactNode {
  const { places } = useUserData()
  const getPlaceTitle = usePlaceTitles()
  const refreshControl = useRefreshControl()
  return (
    <FlatList
      data={places}
      initialNumToRender={CARDS_PER_BATCH}
      maxToRenderPerBatch={CARDS_PER_BATCH}
      refreshControl={refreshControl}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListEmptyComponent={
        <NoPlacesMessage message="See its air now, the next 48 hours and the fires near it." />
      }
      renderItem={({ item: place, index }) => (
        <CardErrorBoundary>
          <PlaceCard
            place={place}
            title={getPlaceTitle(place)}
            conditions={states[index].data}
            failure={states[index].failure}
          />
        </CardErrorBoundary>
      )}
    />
  )
}
