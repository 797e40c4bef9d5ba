import { floorToHour, type StateCode } from '@southerly/core'
import type { FireInput, Scenario, ScenarioFire } from '../scenario'
import { listSampleFires } from './sample-fires'

export function isNotice({ kind }: Pick<FireInput, 'kind'>): boolean {
  return kind === 'warning' || kind === 'smokeNotice'
}

/** Returns the id of the source that publishes `fire`. The burn feeds carry only burns with an area. */
export function getFireSourceId(fire: Pick<FireInput, 'state' | 'kind' | 'areaRadiusKm'>): string {
  const isMappedBurn = fire.kind === 'plannedBurn' && fire.areaRadiusKm !== undefined
  switch (fire.state) {
    case 'NSW':
      return isMappedBurn ? 'nsw-burns' : 'nsw-fires'
    case 'WA':
      if (isMappedBurn) return 'wa-burns'
      return isNotice(fire) ? 'wa-warnings' : 'wa-incidents'
    case 'TAS':
      return isNotice(fire) ? 'tas-warnings' : 'tas-incidents'
    default:
      return `${fire.state.toLowerCase()}-fires`
  }
}

/** Lists the fires that one source publishes. A scripted fire replaces the sample with its key. */
export function listSourceFires(scenario: Scenario, sourceId: string): ScenarioFire[] {
  const samples = scenario.hasSampleFires ? listSampleFires(scenario.getNow()) : []
  const fires = [
    ...samples.filter(({ key }) => !scenario.fires.has(key)),
    ...scenario.fires.values(),
  ]
  return fires.filter((fire) => getFireSourceId(fire) === sourceId)
}

const FILLER_LOCATIONS: Record<StateCode, Pick<ScenarioFire, 'locality' | 'lat' | 'lon'>> = {
  NSW: { locality: 'Albury', lat: -36.07, lon: 146.92 },
  VIC: { locality: 'Ballarat', lat: -37.56, lon: 143.85 },
  QLD: { locality: 'Mackay', lat: -21.14, lon: 149.18 },
  SA: { locality: 'Whyalla', lat: -33.03, lon: 137.56 },
  WA: { locality: 'Geraldton', lat: -28.78, lon: 114.62 },
  TAS: { locality: 'Burnie', lat: -41.06, lon: 145.9 },
  NT: { locality: 'Alice Springs', lat: -23.7, lon: 133.88 },
  ACT: { locality: 'Belconnen', lat: -35.24, lon: 149.07 },
}

/** Builds the basis of an item that a stand-in renders as something that fetchers must leave out. */
export function buildFiller(scenario: Scenario, state: StateCode): ScenarioFire {
  return {
    ...FILLER_LOCATIONS[state],
    key: `filler-${state}`,
    state,
    kind: 'incident',
    warningLevel: 'none',
    updatedAt: floorToHour(scenario.getNow()),
    revision: 1,
  }
}
