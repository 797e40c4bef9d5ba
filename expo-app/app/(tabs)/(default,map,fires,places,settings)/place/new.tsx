import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AddPlaceForm } from '@/components/places/AddPlaceForm'
import { parseAddPlaceParams, type AddPlaceParams } from '@/lib/places/add-place-route'

export default function AddPlaceRoute(): ReactNode {
  const params = useLocalSearchParams<AddPlaceParams>()
  return (
    <AddPlaceForm
      key={`${params.lat},${params.lon}`}
      initialLocation={parseAddPlaceParams(params)}
    />
  )
}
