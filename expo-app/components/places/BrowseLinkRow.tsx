import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { LinkRow } from '../RowGroup'

export function BrowseLinkRow(): ReactNode {
  return (
    <LinkRow
      icon="map-outline"
      label="Browse regions"
      detail="Cities, regions and every monitor"
      onPress={() => router.navigate('/browse')}
    />
  )
}
