import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { BrowseLinkRow } from '@/components/places/BrowseLinkRow'
import { PlaceSearch } from '@/components/places/PlaceSearch'
import { UseLocationRow } from '@/components/places/UseLocationRow'
import { DetailScreen } from '@/components/Screen'
import { openAddPlace } from '@/lib/places/add-place-route'

export default function SearchRoute(): ReactNode {
  return (
    <DetailScreen title="Find a place">
      <PlaceSearch onSelect={openAddPlace} onDropPin={() => router.navigate('/place/new')}>
        <UseLocationRow />
        <BrowseLinkRow />
      </PlaceSearch>
    </DetailScreen>
  )
}
