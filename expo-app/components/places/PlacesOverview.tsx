import type { ReactNode } from 'react'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import { useUserData } from '@/lib/hooks/useUserData'
import { listSavedPlaces } from '@/lib/storage/user-data'
import { NoPlacesMessage } from '../NoPlacesMessage'
import { RowGroup } from '../RowGroup'
import { SCREEN_CONTENT_STYLE } from '../Screen'
import { BrowseLinkRow } from './BrowseLinkRow'
import { CurrentLocationGroup } from './CurrentLocationGroup'
import { SavedPlaceList } from './SavedPlaceList'

export function PlacesOverview(): ReactNode {
  const places = listSavedPlaces(useUserData())
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={SCREEN_CONTENT_STYLE}>
      {places.length > 0 ? (
        <SavedPlaceList places={places} scrollViewRef={scrollViewRef} />
      ) : (
        <NoPlacesMessage message="Keep up to 20, such as home, work or where your family lives." />
      )}
      <CurrentLocationGroup />
      <RowGroup>
        <BrowseLinkRow />
      </RowGroup>
    </Animated.ScrollView>
  )
}
