import type { Place } from '@southerly/core'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { WatchLinkRow } from '../alerts/WatchLinkRow'
import { LinkRow, RowGroup } from '../RowGroup'
import { DeletePlaceDialog } from './DeletePlaceDialog'

/** The rows of Edit Place that act at once: the link to its watch, and deletion. */
export function PlaceActions({ place }: { place: Place }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <RowGroup>
        <WatchLinkRow place={place} />
        <LinkRow
          icon={place.isCurrentLocation ? 'close-circle-outline' : 'trash-outline'}
          label={place.isCurrentLocation ? 'Turn off current location' : 'Delete place'}
          trailingIcon={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <DeletePlaceDialog
          place={place}
          onClose={() => setIsConfirming(false)}
          onDeleted={() => router.dismissAll()}
        />
      )}
    </>
  )
}
