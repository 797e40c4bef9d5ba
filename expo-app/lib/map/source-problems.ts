import {
  describeOutage,
  formatStates,
  isSourceAvailable,
  type SourceHealth,
  type TimeContext,
} from '@southerly/core'
import type { MapLayer } from './layers'

/** A national source has no state to start its sentence, so its subject is capitalised. */
const SUBJECTS: [MapLayer, string][] = [
  ['fires', 'fire'],
  ['burns', 'planned burn'],
  ['air', 'air'],
  ['hotspots', 'Hotspot'],
]

/** Names the unavailable and incomplete sources of `layers`, and those of fires even if that layer is off. */
export function describeSourceProblems(
  sources: SourceHealth[],
  layers: MapLayer[],
  time: TimeContext,
): string[] {
  return SUBJECTS.filter(([layer]) => layer === 'fires' || layers.includes(layer)).flatMap(
    ([layer, subject]) => {
      const layerSources = sources.filter(({ kind }) => kind === layer)
      const unavailable = layerSources.filter((source) => !isSourceAvailable(source, time.now))
      const incomplete = layerSources.filter(
        (source) => source.isIncomplete && !unavailable.includes(source),
      )
      return [
        describeOutage(unavailable, subject, time),
        incomplete.length > 0 ? `${formatStates(incomplete)} ${subject} data incomplete` : null,
      ].flatMap((sentence) => sentence?.trim() ?? [])
    },
  )
}
