import { randomUUID } from 'node:crypto'
import { getLevelRank, WARNING_LEVELS, type Locality } from '@southerly/core'
import { z } from 'zod'
import type { Database } from '@/lib/db/client'
import { normalizeTerm, numericSchema } from '@/lib/fetchers/decode'
import { listLocalities } from '@/lib/gazetteer/localities'
import { SOURCES } from '@/lib/sources/catalog'
import { getFireSourceId } from '../fire/source-fires'
import { PROVIDER_FAULTS, type FireInput, type Scenario, type ScenarioFire } from '../scenario'

export interface ActionResult {
  /** The sources whose stand-in changed. */
  sourceIds: string[]
  message: string
}

/** Applies one submitted form to the scenario. Throws if the form is invalid. */
export type ControlAction = (
  form: unknown,
  scenario: Scenario,
  sql: Database,
) => ActionResult | Promise<ActionResult>

const KM_PER_DEGREE_OF_LATITUDE = 111.195
const WARNING_AREA_RADIUS_KM = 2

export const FIRE_TYPES = {
  advice: { kind: 'warning', warningLevel: 'advice', areaRadiusKm: WARNING_AREA_RADIUS_KM },
  watchAndAct: {
    kind: 'warning',
    warningLevel: 'watchAndAct',
    areaRadiusKm: WARNING_AREA_RADIUS_KM,
  },
  emergency: { kind: 'warning', warningLevel: 'emergency', areaRadiusKm: WARNING_AREA_RADIUS_KM },
  incident: { kind: 'incident', warningLevel: 'none' },
  plannedBurn: { kind: 'plannedBurn', warningLevel: 'none' },
} satisfies Record<string, Partial<FireInput>>

const fireFormSchema = z.object({
  place: z.string(),
  type: z.enum(Object.keys(FIRE_TYPES) as (keyof typeof FIRE_TYPES)[]),
  distanceKm: numericSchema.pipe(z.number().min(0).max(200)),
})
const readingFormSchema = z.object({
  monitorId: z.string(),
  pm25: numericSchema.pipe(z.number().min(0).max(5000)),
})
const feedFormSchema = z.object({ sourceId: z.enum(SOURCES.map((source) => source.id)) })
const faultFormSchema = feedFormSchema.extend({ fault: z.enum(PROVIDER_FAULTS) })

/** Accepts "Perth" or "Perth, TAS". A name without a state selects the most populous locality. */
function getLocality(query: string): Locality {
  const term = normalizeTerm(query.replaceAll(',', ' '))
  const locality = listLocalities().find(({ name, state }) =>
    [name, `${name} ${state}`].map(normalizeTerm).includes(term),
  )
  if (!locality) throw new Error(`No place is named "${query}".`)
  return locality
}

function getScriptedFire(form: unknown, scenario: Scenario): ScenarioFire {
  const fire = scenario.fires.get(z.object({ key: z.string() }).parse(form).key)
  if (!fire) throw new Error('That fire has been withdrawn.')
  return fire
}

const startFire: ControlAction = (form, scenario) => {
  const { place, type, distanceKm } = fireFormSchema.parse(form)
  const { name, state, lat, lon } = getLocality(place)
  const fire: FireInput = {
    ...FIRE_TYPES[type],
    key: randomUUID(),
    state,
    locality: name,
    lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE,
    lon,
    text: 'This made-up fire was started from the control page.',
  }
  scenario.putFire(fire)
  return { sourceIds: [getFireSourceId(fire)], message: `Started a fire near ${name}, ${state}.` }
}

const raiseLevel: ControlAction = (form, scenario) => {
  const fire = getScriptedFire(form, scenario)
  const warningLevel = WARNING_LEVELS.at(getLevelRank(fire.warningLevel) + 1) ?? 'emergency'
  const warning: FireInput = { ...fire, ...FIRE_TYPES.advice, warningLevel }
  scenario.putFire(warning)
  // Some states publish incidents and warnings in separate feeds.
  const sourceIds = [...new Set([fire, warning].map(getFireSourceId))]
  return { sourceIds, message: `Raised the level near ${fire.locality}.` }
}

const withdrawFire: ControlAction = (form, scenario) => {
  const fire = getScriptedFire(form, scenario)
  scenario.fires.delete(fire.key)
  const sourceId = getFireSourceId(fire)
  // Retirement takes two polls.
  return { sourceIds: [sourceId, sourceId], message: `Withdrew the fire near ${fire.locality}.` }
}

const setReading: ControlAction = async (form, scenario, sql) => {
  const { monitorId, pm25 } = readingFormSchema.parse(form)
  const [monitor] = await sql<{ name: string; sourceId: string; latestObservedAt: Date }[]>`
    select name, source_id, latest_observed_at from monitors where id = ${monitorId}`
  if (!monitor) throw new Error(`No monitor has the id "${monitorId}".`)
  scenario.addReading(monitor.name, { observedAt: scenario.getNow(), pm25 })

  // Only a new hour alerts, so the stored hour is deleted and the next poll reads it as new.
  await sql`
    with deleted as (
      delete from readings where monitor_id = ${monitorId} and observed_at = ${monitor.latestObservedAt}
    )
    update monitors set latest_observed_at = latest_observed_at - interval '1 hour'
    where id = ${monitorId}`
  return { sourceIds: [monitor.sourceId], message: `Set ${monitor.name} to ${pm25} µg/m³.` }
}

const breakFeed: ControlAction = (form, scenario) => {
  const { sourceId, fault } = faultFormSchema.parse(form)
  scenario.faults.set(sourceId, fault)
  return { sourceIds: [sourceId], message: `Broke ${sourceId}.` }
}

const restoreFeed: ControlAction = (form, scenario) => {
  const { sourceId } = feedFormSchema.parse(form)
  scenario.faults.delete(sourceId)
  return { sourceIds: [sourceId], message: `Restored ${sourceId}.` }
}

export const CONTROL_ACTIONS = {
  startFire,
  raiseLevel,
  withdrawFire,
  setReading,
  breakFeed,
  restoreFeed,
}
