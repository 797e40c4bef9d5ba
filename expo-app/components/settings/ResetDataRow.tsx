import { useQueryClient } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useRuntime } from '@/lib/contexts/RuntimeContext'
import { useSaveUserData } from '@/lib/hooks/useUserData'
import { resetUserData } from '@/lib/storage/user-data-changes'
import { showToast } from '@/lib/toast'
import { ConfirmDialog } from '../ConfirmDialog'
import { LinkRow } from '../RowGroup'

export function ResetDataRow(): ReactNode {
  const { api, userData } = useRuntime()
  const queryClient = useQueryClient()
  const saveUserData = useSaveUserData()
  const [isConfirming, setIsConfirming] = useState(false)

  async function resetAllData(): Promise<void> {
    const isReset = await saveUserData(resetUserData)
    if (!isReset) return
    try {
      // Clearing the queries first aborts their requests, which would otherwise refill the cache.
      queryClient.clear()
      api.cache.deleteAllEntries()
      await userData.deleteBackup()
    } catch {
      showToast('Your places were deleted, but some stored data could not be.')
    }
  }

  function closeDialog(isConfirmed: boolean): void {
    setIsConfirming(false)
    if (isConfirmed) void resetAllData()
  }

  return (
    <>
      <LinkRow
        icon="trash-outline"
        label="Reset all data"
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Reset all data?"
          message="Your places, watches and alert history are deleted from this phone, and from Southerly’s server as soon as it can be reached. This cannot be undone."
          confirmLabel="Reset"
          confirmIcon="trash-outline"
          onClose={closeDialog}
        />
      )}
    </>
  )
}
