import type { ReactNode } from 'react'
import { useServices } from '@/lib/contexts/ServicesContext'
import { LinkRow } from '../RowGroup'

export function LocationDeniedRow(): ReactNode {
  const { openSystemSettings } = useServices()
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
