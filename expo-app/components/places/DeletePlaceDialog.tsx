import type { Place } from '@southerly/core'
import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import { useSaveUserData, useWatchSettings } from '@/lib/hooks/useUserData'
import { deletePlace } from '@/lib/storage/user-data-changes'
import { ConfirmDialog } from '../ConfirmDialog'

interface DeletePlaceDialogProps {
  place: Place
  onClose(): void
  onDeleted?(): void
}

export function DeletePlaceDialog({
  place,
  onClose,
  onDeleted,
}: DeletePlaceDialogProps): ReactNode {
  const saveUserData = useSaveUserData()
  const { enabled: isWatched } = useWatchSettings(place.id)
  const consequence = isWatched
    ? 'Its card is removed and its alerts stop.'
    : 'Its card is removed.'

  async function closeDialog(isConfirmed: boolean): Promise<void> {
    onClose()
    if (!isConfirmed) return
    const isDeleted = await saveUserData((userData) => deletePlace(userData, place.id))
    if (isDeleted) onDeleted?.()
  }

  return (
    <ConfirmDialog
      title={place.isCurrentLocation ? 'Turn off current location?' : `Delete ${place.name}?`}
      message={`${consequence} Any widget that shows it will read “${WORDING.placeRemoved}”.`}
      confirmLabel={place.isCurrentLocation ? 'Turn off' : 'Delete'}
      confirmIcon={place.isCurrentLocation ? undefined : 'trash-outline'}
      onClose={closeDialog}
    />
  )
}
