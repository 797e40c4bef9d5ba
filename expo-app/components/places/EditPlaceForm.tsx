import type { Place } from '@southerly/core'
import type { ReactNode } from 'react'
import { useSaveUserData, useWatchSettings } from '@/lib/hooks/useUserData'
import { updatePlace } from '@/lib/storage/user-data-changes'
import { PlaceActions } from './PlaceActions'
import { PlaceForm } from './PlaceForm'

/** Saves the name and location. The watch is edited, and saved, on its own screen. */
export function EditPlaceForm({ place }: { place: Place }): ReactNode {
  const { id, name, lat, lon } = place
  const watch = useWatchSettings(id)
  const saveUserData = useSaveUserData()
  return (
    <PlaceForm
      mode="edit"
      defaultValues={{ name, point: { lat, lon }, watch }}
      onSave={(values) =>
        saveUserData((userData, now) =>
          updatePlace(userData, { id, name: values.name, ...values.point }, now),
        )
      }
    >
      {() => <PlaceActions place={place} />}
    </PlaceForm>
  )
}
