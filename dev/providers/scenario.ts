import type { Coordinates, FireKind, ModelId, StateCode, WarningLevel } from '@southerly/core'

/** A made-up fire in a provider-neutral form. Each fire stand-in renders it in its own wire format. */
export interface ScenarioFire extends Coordinates {
  /** Identifies the fire across updates. */
  key: string
  state: StateCode
  kind: Exclude<FireKind, 'hotspot'>
  warningLevel: WarningLevel
  /** The locality that the agency names in its title. */
  locality: string
  status?: string
  action?: string
  text?: string
  /** The approximate radius of the polygon. Omit it for a point. */
  areaRadiusKm?: number
  /** Whether the polygon has a hole, east of its centre. */
  hasHole?: boolean
  updatedAt: Date
  /** Incremented by each update. Feeds that mint an id per re-issue derive the id from it. */
  revision: number
}

export type FireInput = Omit<ScenarioFire, 'updatedAt' | 'revision'>

export interface ScriptedReading {
  observedAt: Date
  pm25: number | null
}

/** Returns a model's value in µg/m³ for the hour that starts at `validAt`. */
export type ForecastField = (point: Coordinates, validAt: Date) => number

export const PROVIDER_FAULTS = [
  'htmlPage',
  'brokenTransfer',
  'serverError',
  'hang',
  'oversizedBody',
] as const
export type ProviderFault = (typeof PROVIDER_FAULTS)[number]

export interface ScenarioOptions {
  getNow?: () => Date
  /** Whether the fire feeds include the built-in sample fires. Defaults to true. */
  hasSampleFires?: boolean
}

/** The mutable state that tests and the control page script, and that the stand-ins render. */
export class Scenario {
  readonly getNow: () => Date
  hasSampleFires: boolean
  /** Scripted fires by key. Delete an entry to withdraw the fire. */
  readonly fires = new Map<string, ScenarioFire>()
  /** By lower-case monitor name. A scripted monitor reports no hour after its last scripted reading. */
  readonly readings = new Map<string, ScriptedReading[]>()
  /** Replaces a model's sample smoke. */
  readonly forecastFields = new Map<ModelId, ForecastField>()
  /** By source id. */
  readonly faults = new Map<string, ProviderFault>()
  /** By source id: a body, such as a real capture, that answers every request to that source. */
  readonly rawBodies = new Map<string, string | Uint8Array<ArrayBuffer>>()

  constructor(options: ScenarioOptions = {}) {
    this.getNow = options.getNow ?? ((): Date => new Date())
    this.hasSampleFires = options.hasSampleFires ?? true
  }

  /** Adds a fire, or re-issues the one that has the same key. */
  putFire(fire: FireInput): void {
    const revision = (this.fires.get(fire.key)?.revision ?? 0) + 1
    this.fires.set(fire.key, { ...fire, revision, updatedAt: this.getNow() })
  }

  addReading(monitorName: string, reading: ScriptedReading): void {
    const key = monitorName.toLowerCase()
    this.readings.set(key, [...(this.readings.get(key) ?? []), reading])
  }
}
