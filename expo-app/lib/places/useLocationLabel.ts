import type { Coordinates } from '@southerly/core'
import { useMemo } from 'react'
import { useGazetteer } from '../hooks/useGazetteer'
import { describeLocation } from './describe-location'

/** Describes a point by its nearest locality. Returns null if there is none or the gazetteer is missing. */
export function useLocationLabel({ lat, lon }: Coordinates): string | null {
  const localities = useGazetteer().data?.places
  return useMemo(() => describeLocation({ lat, lon }, localities ?? []), [lat, lon, localities])
}
