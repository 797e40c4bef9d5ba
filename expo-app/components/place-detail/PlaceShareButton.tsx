import { DAY_MS, formatPlaceShareText, type Conditions, type Place } from '@southerly/core'
import type { ReactNode } from 'react'
import { SOURCES_RESOURCE } from '@/lib/api/resources'
import { useRuntime } from '@/lib/contexts/RuntimeContext'
import { usePlaceTitles } from '@/lib/hooks/usePlaceTitles'
import { useResource, type ResourceState } from '@/lib/hooks/useResource'
import { ShareButton } from '../ShareButton'

/** Only the attributions are read, and they rarely change. */
const CREDITS_RESOURCE = { ...SOURCES_RESOURCE, refreshIntervalMs: DAY_MS }

interface PlaceShareButtonProps {
  place: Place
  state: ResourceState<Conditions>
}

/** Renders nothing until there are conditions to share. */
export function PlaceShareButton({ place, state }: PlaceShareButtonProps): ReactNode {
  const getPlaceTitle = usePlaceTitles()
  const { clock } = useRuntime().api
  const sources = useResource(CREDITS_RESOURCE).data ?? []
  const { data: conditions, fetchedAt } = state
  if (!conditions?.isCovered || fetchedAt === null) return null
  return (
    <ShareButton
      getText={() =>
        formatPlaceShareText({
          placeName: getPlaceTitle(place),
          conditions,
          fetchedAt,
          sources,
          now: clock.getNow(),
        })
      }
    />
  )
}
