import { DEFAULT_WATCH_SETTINGS, MAX_PLACE_COUNT } from '@southerly/core'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { useSaveUserData, useUserData } from '@/lib/hooks/useUserData'
import type { NamedLocation } from '@/lib/places/describe-location'
import { addPlaceWithWatch } from '@/lib/places/place-form'
import { listSavedPlaces } from '@/lib/storage/user-data'
import { WatchFields } from '../alerts/WatchFields'
import { NoticeCard } from '../Notice'
import { PinStep } from './PinStep'
import { PlaceForm } from './PlaceForm'

function PlaceLimitNotice(): ReactNode {
  return (
    <NoticeCard
      label={`You already have ${MAX_PLACE_COUNT} places`}
      detail="Delete one in Places to make room for this one."
    />
  )
}

/** Starts on the map if `initialLocation` is null. */
export function AddPlaceForm({
  initialLocation,
}: {
  initialLocation: NamedLocation | null
}): ReactNode {
  const [placeId] = useState(() => randomUUID())
  const [location, setLocation] = useState(initialLocation)
  const otherPlaces = listSavedPlaces(useUserData()).filter(({ id }) => id !== placeId)
  const saveUserData = useSaveUserData()
  if (location === null) return <PinStep initialPoint={null} onSelect={setLocation} />

  const { name, lat, lon } = location
  return (
    <PlaceForm
      mode="add"
      defaultValues={{ name, point: { lat, lon }, watch: DEFAULT_WATCH_SETTINGS }}
      notice={otherPlaces.length >= MAX_PLACE_COUNT && <PlaceLimitNotice />}
      onSave={(values) =>
        saveUserData((userData, now) => addPlaceWithWatch(userData, placeId, values, now))
      }
    >
      {(watchControls) => <WatchFields {...watchControls} />}
    </PlaceForm>
  )
}
