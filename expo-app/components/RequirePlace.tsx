import type { Place } from '@southerly/core'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import { usePlace } from '@/lib/hooks/useUserData'
import { DetailScreen } from './Screen'
import { StatusMessage } from './StatusMessage'

/** Resolves the route's `id` to a place. A push or a widget can link to one that has been deleted. */
export function RequirePlace({ children }: { children(place: Place): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const place = usePlace(id)
  if (place) return children(place)
  return (
    <DetailScreen title="Place">
      <StatusMessage
        icon="bookmark-outline"
        title={WORDING.placeRemoved}
        message="This place is no longer saved on this phone."
        action={{ label: 'Go back', onPress: () => router.dismissAll() }}
      />
    </DetailScreen>
  )
}
