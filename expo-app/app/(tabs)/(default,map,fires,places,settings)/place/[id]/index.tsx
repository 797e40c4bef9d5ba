import type { ReactNode } from 'react'
import { PlaceDetail } from '@/components/place-detail/PlaceDetail'
import { RequirePlace } from '@/components/RequirePlace'

export default function PlaceDetailRoute(): ReactNode {
  return <RequirePlace>{(place) => <PlaceDetail key={place.id} place={place} />}</RequirePlace>
}
