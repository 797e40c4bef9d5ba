import {
  STATE_CODES,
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

function describeLayerProblems(
  sources: SourceHealth[],
  subject: string,
  time: TimeContext,
): string[] {
  const unavailable = sources.filter((source) => !isSourceAvailable(source, time.now))
  const incomplete = sources.filter(
    (source) => source.isIncomplete && !unavailable.includes(source),
  )
  const outage = describeOutage(unavailable, subject, time)
  const isNationwide = STATE_CODES.every((code) => unavailable.some(({ state }) => state === code))
  return [
    isNationwide ? outage?.replace(formatStates(unavailable), 'All') : outage,
    incomplete.length > 0 ? `${formatStates(incomplete)} ${subject} data incomplete` : null,
  ].flatMap((sentence) => sentence?.trim() ?? [])
}

/** Names the unavailable and incomplete sources of `layers`, and those of fires even if that layer is off. */
export function describeSourceProblems(
  sources: SourceHealth[],
  layers: MapLayer[],
  time: TimeContext,
): string[] {
  return SUBJECTS.filter(([layer]) => layer === 'fires' || layers.includes(layer)).flatMap(
    ([layer, subject]) =>
      describeLayerProblems(
        sources.filter(({ kind }) => kind === layer),
        subject,
        time,
      ),
  )
}
