import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { usePlace, useSaveUserData, useWatchSettings } from '@/lib/hooks/useUserData'
import { useLocationSetting } from '@/lib/places/useLocationSetting'
import { CURRENT_LOCATION_ID } from '@/lib/storage/user-data'
import { deletePlace } from '@/lib/storage/user-data-changes'
import { LinkRow, RowGroup, SwitchRow } from '../RowGroup'
import { DeletePlaceDialog } from './DeletePlaceDialog'
import { LocationDeniedRow } from './LocationDeniedRow'

export function CurrentLocationGroup(): ReactNode {
  const place = usePlace(CURRENT_LOCATION_ID)
  const { enabled: isWatched } = useWatchSettings(CURRENT_LOCATION_ID)
  const { isDenied, isLocating, enableLocation } = useLocationSetting()
  const saveUserData = useSaveUserData()
  const [isConfirming, setIsConfirming] = useState(false)

  function changeSetting(isOn: boolean): void {
    if (isOn) enableLocation()
    else if (isWatched) setIsConfirming(true)
    else void saveUserData((userData) => deletePlace(userData, CURRENT_LOCATION_ID))
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="navigate-outline"
          label="Current location"
          detail={isLocating ? 'Finding your location…' : 'Used only while the app is open'}
          value={place !== undefined || isLocating}
          disabled={isLocating}
          onValueChange={changeSetting}
        />
        {isDenied && <LocationDeniedRow />}
        {place && (
          <LinkRow
            icon="options-outline"
            label="Position and alerts"
            onPress={() =>
              router.navigate({ pathname: '/place/[id]/edit', params: { id: place.id } })
            }
          />
        )}
      </RowGroup>
      {isConfirming && place && (
        <DeletePlaceDialog place={place} onClose={() => setIsConfirming(false)} />
      )}
    </>
  )
}
