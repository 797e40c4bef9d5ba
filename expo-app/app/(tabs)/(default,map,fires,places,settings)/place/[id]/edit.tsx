import type { ReactNode } from 'react'
import { CurrentLocationEditor } from '@/components/places/CurrentLocationEditor'
import { EditPlaceForm } from '@/components/places/EditPlaceForm'
import { RequirePlace } from '@/components/RequirePlace'

export default function EditPlaceRoute(): ReactNode {
  return (
    <RequirePlace>
      {(place) =>
        place.isCurrentLocation ? (
          <CurrentLocationEditor place={place} />
        ) : (
          <EditPlaceForm key={place.id} place={place} />
        )
      }
    </RequirePlace>
  )
}
