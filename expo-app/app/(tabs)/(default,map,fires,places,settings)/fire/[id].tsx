import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FireDetailScreen } from '@/components/fires/detail/FireDetailScreen'

export default function FireDetailRoute(): ReactNode {
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId?: string }>()
  return <FireDetailScreen eventId={id} placeId={placeId} />
}
