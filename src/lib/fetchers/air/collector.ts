import {
  getCategory,
  normalizePm25,
  type Coordinates,
  type Monitor,
  type Reading,
  type StateCode,
} from '@southerly/core'
import type { z } from 'zod'
import { describeValidationError } from '../../validation'
import { quoteExcerpt } from '../decode'
import type { AirFetchResult, RejectedRecord } from '../types'

export interface Station extends Coordinates {
  /** The network's most stable identifier for the station. */
  key: string
  name: string
  /** Defaults to the network's state. */
  state?: StateCode
  isIndicative?: boolean
}

interface Series {
  monitor: Monitor
  /** Normalised concentrations, keyed by the end of the hour in epoch milliseconds. */
  values: Map<number, number | null>
}

/** Values from here up are fault codes. The worst hourly smoke readings are a few thousand µg/m³. */
export const MIN_IMPLAUSIBLE_PM25 = 9999
const MAX_LISTED_SERIES_COUNT = 4
const ACRONYMS = new Set(['CBD', 'UTS', 'NE', 'NW', 'SE', 'SW'])

/** Converts an upper-case name to title case, and leaves any other name unchanged. */
function formatStationName(name: string): string {
  if (name !== name.toUpperCase()) return name
  return name.replace(/[A-Z]+(?:'S\b)?/g, (word) =>
    ACRONYMS.has(word) ? word : word[0] + word.slice(1).toLowerCase(),
  )
}

/** Lower-case ASCII words joined by hyphens. A key that has none is written in hexadecimal. */
function buildUrlSafeKey(key: string): string {
  const words = key
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g)
  return words?.join('-') ?? Buffer.from(key).toString('hex')
}

function hasValue({ values }: Series): boolean {
  return [...values.values()].some((pm25) => pm25 !== null)
}

function listReadings({ monitor, values }: Series): Reading[] {
  return [...values]
    .sort(([firstMs], [secondMs]) => firstMs - secondMs)
    .map(([observedAtMs, pm25]) => ({
      monitorId: monitor.id,
      observedAt: new Date(observedAtMs).toISOString(),
      pm25,
      category: pm25 === null ? null : getCategory(pm25),
    }))
}

/** The step that all air fetchers share: it validates, normalises and de-duplicates one poll. */
export class AirCollector {
  /** Both maps are keyed by monitor id. A station can have an instrument of each grade. */
  private readonly referenceSeries = new Map<string, Series>()
  private readonly indicativeSeries = new Map<string, Series>()
  private readonly ignoredSeriesNames = new Set<string>()
  private readonly rejected: RejectedRecord[] = []

  constructor(
    private readonly networkState: StateCode,
    private readonly now: Date,
  ) {}

  /** Returns the records that satisfy `schema`, and rejects the others. */
  parseRecords<Parsed>(records: unknown[], schema: z.ZodType<Parsed>): Parsed[] {
    return records.flatMap((record) => {
      const result = schema.safeParse(record)
      if (result.success) return [result.data]
      this.rejectRecord(describeValidationError(result.error))
      return []
    })
  }

  rejectRecord(reason: string): void {
    this.rejected.push({ reason })
  }

  /** Notes a series other than 1-hour PM2.5, so that a failed poll can say what it found. */
  ignoreSeries(name: string): void {
    this.ignoredSeriesNames.add(name)
  }

  /** Lists a station that may have no reading in this poll. */
  addStation(station: Station): void {
    this.getOrCreateSeries(station)
  }

  /** `observedAt` is the end of the averaged hour, or null if `timeText` could not be parsed. */
  addReading(
    station: Station,
    observedAt: Date | null,
    feedValue: number | null,
    timeText: string = '',
  ): void {
    const pm25 = normalizePm25(feedValue)
    if (observedAt === null) {
      this.rejectRecord(`${station.name}: the time ${quoteExcerpt(timeText)} is unreadable`)
    } else if (Number.isNaN(feedValue)) {
      this.rejectRecord(`${station.name}: the concentration is not a number`)
    } else if (observedAt > this.now) {
      // Some feeds list the remaining hours of the day as gaps, which is not an error.
      if (pm25 !== null) {
        this.rejectRecord(`${station.name}: ${observedAt.toISOString()} is in the future`)
      }
    } else if (pm25 !== null && pm25 >= MIN_IMPLAUSIBLE_PM25) {
      this.rejectRecord(`${station.name}: ${feedValue} µg/m³ is implausible`)
    } else {
      const { values } = this.getOrCreateSeries(station)
      // Of several rows for one hour, the first that has a value is kept.
      values.set(observedAt.getTime(), values.get(observedAt.getTime()) ?? pm25)
    }
  }

  /** Builds the error for a response with no usable station. It says what was found instead. */
  buildNoStationsError(): Error {
    const seriesNames = [...this.ignoredSeriesNames].slice(0, MAX_LISTED_SERIES_COUNT)
    const details = ['The response has no station with 1-hour PM2.5']
    if (this.rejected.length > 0) {
      details.push(`${this.rejected.length} rejected (${this.rejected[0].reason})`)
    }
    if (seriesNames.length > 0) details.push(`found ${seriesNames.map(quoteExcerpt).join(', ')}`)
    return new Error(details.join('; '))
  }

  /** Throws if the poll found no station. */
  buildResult(): AirFetchResult {
    const selectedSeries = this.selectSeries()
    if (selectedSeries.length === 0) throw this.buildNoStationsError()

    const readings = selectedSeries.flatMap(listReadings)
    const newestValueTime = readings
      .filter(({ pm25 }) => pm25 !== null)
      .map(({ observedAt }) => observedAt)
      .sort()
      .at(-1)
    return {
      monitors: selectedSeries.map(({ monitor }) => monitor),
      readings,
      rejected: this.rejected,
      builtAt: newestValueTime ? new Date(newestValueTime) : null,
    }
  }

  /** Selects one series per monitor. A sensor replaces a reference instrument that has no value. */
  private selectSeries(): Series[] {
    const selected = new Map(this.referenceSeries)
    for (const [monitorId, indicative] of this.indicativeSeries) {
      const reference = selected.get(monitorId)
      if (!reference || (!hasValue(reference) && hasValue(indicative))) {
        selected.set(monitorId, indicative)
      }
    }
    return [...selected.values()]
  }

  private getOrCreateSeries(station: Station): Series {
    const { key, name, lat, lon, state = this.networkState, isIndicative = false } = station
    const prefix = this.networkState.toLowerCase()
    const id = `${prefix}-${buildUrlSafeKey(key)}`
    const seriesById = isIndicative ? this.indicativeSeries : this.referenceSeries

    let series = seriesById.get(id)
    if (!series) {
      const source = `${prefix}-air`
      const monitor = { id, name: formatStationName(name), state, lat, lon, source, isIndicative }
      series = { monitor, values: new Map() }
      seriesById.set(id, series)
    }
    return series
  }
}
