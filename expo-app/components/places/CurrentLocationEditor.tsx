import type { Place } from '@southerly/core'
import type { ReactNode } from 'react'
import { useGazetteer } from '@/lib/hooks/useGazetteer'
import { openAddPlace } from '@/lib/places/add-place-route'
import { nameLocation } from '@/lib/places/describe-location'
import { LinkRow, RowGroup } from '../RowGroup'
import { DetailScreen, ScreenScrollView } from '../Screen'
import { CoordinatesRow } from './CoordinatesRow'
import { PlaceActions } from './PlaceActions'

/** Edit Place for the current location, whose name and coordinates the user cannot set. */
export function CurrentLocationEditor({ place }: { place: Place }): ReactNode {
  const localities = useGazetteer().data?.places ?? []
  return (
    <DetailScreen title={place.name}>
      <ScreenScrollView>
        <RowGroup
          title="Last known position"
          footer="This place follows the phone, and moves only while Southerly is open."
        >
          <CoordinatesRow point={place} />
          <LinkRow
            icon="bookmark-outline"
            label="Save as a place"
            onPress={() => openAddPlace(nameLocation(place, localities))}
          />
        </RowGroup>
        <PlaceActions place={place} />
      </ScreenScrollView>
    </DetailScreen>
  )
}
