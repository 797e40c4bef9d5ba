import type { ReactNode } from 'react'
import { useOpenSystemSettings } from '@/lib/hooks/useOpenSystemSettings'
import { LinkRow } from '../RowGroup'

export function LocationDeniedRow(): ReactNode {
  const openSystemSettings = useOpenSystemSettings()
  return (
    <LinkRow
      icon="lock-closed-outline"
      label="Open Settings"
      detail="Location is off in system settings"
      trailingIcon="open-outline"
      onPress={openSystemSettings}
    />
  )
}
