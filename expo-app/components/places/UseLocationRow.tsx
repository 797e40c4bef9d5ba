import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { COLORS } from '@/constants/theme'
import { useLocationSetting } from '@/lib/places/useLocationSetting'
import { LinkRow } from '../RowGroup'
import { LocationDeniedRow } from './LocationDeniedRow'

/** Turns the current-location card on and returns to the tab's first screen. */
export function UseLocationRow(): ReactNode {
  const { isBlocked, isLocating, enableLocation } = useLocationSetting()
  if (isBlocked) return <LocationDeniedRow />
  return (
    <LinkRow
      icon="navigate-outline"
      label="Use my location"
      trailingIcon={null}
      onPress={() => enableLocation(() => router.dismissAll())}
    >
      {isLocating && <ActivityIndicator color={COLORS.accent} aria-hidden />}
    </LinkRow>
  )
}
