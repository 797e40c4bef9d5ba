import { HOUR_MS, type FireRevision } from '@southerly/core'
import type { TrackedFireEvent } from '@/lib/db/fire-events'
import type { StoredWatch } from '@/lib/db/watches'
import { findNearestLocality } from '@/lib/gazetteer/localities'
import { buildMarker } from '../providers/fire/shapes'
import { getFireSourceId } from '../providers/fire/source-fires'

interface SampleFireVersion extends Omit<FireRevision, 'recordedAt'> {
  kind: 'incident' | 'warning'
  ageHours: number
  /** False for a change that the alert rules ignore, such as a fall in level. */
  isAlerted: boolean
}

/** About 7 km, which is inside the smallest radius. */
const FIRE_OFFSET_DEGREES = 0.06
const RETIREMENT_DELAY_HOURS = 5

/** Made-up versions of one incident and one warning, oldest first. */
export const SAMPLE_FIRE_VERSIONS: SampleFireVersion[] = [
  {
    ageHours: 220,
    kind: 'incident',
    warningLevel: 'none',
    status: 'Being controlled',
    action: null,
    isAlerted: true,
  },
  {
    ageHours: 27,
    kind: 'warning',
    warningLevel: 'advice',
    status: 'Being controlled',
    action: 'Monitor Conditions',
    isAlerted: true,
  },
  {
    ageHours: 25,
    kind: 'warning',
    warningLevel: 'watchAndAct',
    status: 'Out of control',
    action: 'Prepare to Leave',
    isAlerted: true,
  },
  {
    ageHours: 24,
    kind: 'warning',
    warningLevel: 'emergency',
    status: 'Out of control',
    action: 'Leave Immediately',
    isAlerted: true,
  },
  {
    ageHours: 16,
    kind: 'warning',
    warningLevel: 'advice',
    status: 'Under control',
    action: 'Threat Is Reduced',
    isAlerted: false,
  },
]

export function getSampleFireId(installationId: number, kind: FireRevision['kind']): string {
  return `sample-${kind}-${installationId}`
}

/** Builds a retired event near `watch`, so that it opens from its alert but is in no list. */
export function buildSampleFire(
  watch: StoredWatch,
  { ageHours, isAlerted, ...revision }: SampleFireVersion,
  now: Date,
): TrackedFireEvent {
  const isWarning = revision.kind === 'warning'
  const position = isWarning
    ? { lat: watch.lat + FIRE_OFFSET_DEGREES, lon: watch.lon }
    : { lat: watch.lat, lon: watch.lon + FIRE_OFFSET_DEGREES }
  const { name, state } = findNearestLocality(position)
  const id = getSampleFireId(watch.installationId, revision.kind)
  const updatedAtMs = now.getTime() - ageHours * HOUR_MS
  const updatedAt = new Date(updatedAtMs).toISOString()
  const retiredAt = new Date(updatedAtMs + RETIREMENT_DELAY_HOURS * HOUR_MS).toISOString()
  return {
    ...revision,
    id,
    sourceId: getFireSourceId({ state, kind: revision.kind }),
    feedKey: id,
    matchesByOverlap: false,
    agency: 'Sample agency',
    state,
    title: `${isWarning ? 'Bushfire' : 'Grass fire'} near ${name}`,
    description: 'This made-up fire is part of the sample alert history.',
    isFinished: false,
    geometry: buildMarker(position),
    areaType: null,
    updatedAt,
    url: null,
    contentHash: updatedAt,
    escalatedAt: updatedAt,
    missingSince: retiredAt,
    isHeld: false,
    retiredAt,
  }
}
