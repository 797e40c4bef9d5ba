import { floorToHour } from '@southerly/core'
import { addHours } from 'date-fns/addHours'
import pMap from 'p-map'
import { z } from 'zod'
import { decodeJson, normalizeTerm, numericSchema } from '../decode'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector, type Station } from './collector'
import {
  assertMicrogramUnit,
  concentrationSchema,
  EASTERN_OFFSET,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  parseIsoTime,
} from './fields'

const PM25_PARAMETER_ID = 31
/** The API's largest page. It holds the whole station list, closed stations included. */
const STATION_PAGE_SIZE = 10_000
const HISTORY_HOURS = 24
const REQUEST_CONCURRENCY = 4
/** Up to this many failed station requests are counted as rejected. More fail the poll. */
const MAX_FAILED_STATION_COUNT = 3

const rootSchema = z.array(z.unknown())

const stationPeriodSchema = z.looseObject({ end_date: z.string().nullish() })

const stationSchema = z
  .object({
    station_id: labelSchema,
    station_name: labelSchema,
    latitude: latitudeSchema,
    longitude: longitudeSchema,
  })
  .transform((row): Station => ({
    key: row.station_id,
    name: row.station_name,
    lat: row.latitude,
    lon: row.longitude,
  }))

const measurementSchema = z.object({
  station_id: z.string(),
  parameter_id: numericSchema,
  date_measured: z.string(),
  /** The 1-hour value. `mvalue_running_avg` is the 24-hour mean. */
  mvalue: concentrationSchema,
  mvalue_units: z.string().nullish(),
})

async function fetchOpenStations(
  { sendRequest, baseUrl, now }: FetchContext,
  collector: AirCollector,
): Promise<Station[]> {
  const response = await sendRequest({ url: `${baseUrl}/stations?pagesize=${STATION_PAGE_SIZE}` })
  const openRecords = collector
    .parseRecords(decodeJson(response, rootSchema), stationPeriodSchema)
    .filter((record) => {
      const closedAt = parseIsoTime(record.end_date ?? '', EASTERN_OFFSET)
      return closedAt === null || closedAt > now
    })
  return collector.parseRecords(openRecords, stationSchema)
}

async function fetchMeasurements(
  { sendRequest, baseUrl, now }: FetchContext,
  station: Station,
): Promise<unknown[]> {
  const query = new URLSearchParams({
    start_date: addHours(floorToHour(now), -HISTORY_HOURS).toISOString(),
    end_date: addHours(floorToHour(now), 1).toISOString(),
  })
  const stationUrl = `${baseUrl}/stations/${encodeURIComponent(station.key)}`
  const response = await sendRequest({
    url: `${stationUrl}/parameters/${PM25_PARAMETER_ID}/measurements?${query}`,
    // Not every station measures PM2.5.
    acceptedStatuses: [404],
  })
  return response.status === 404 ? [] : decodeJson(response, rootSchema)
}

function collectMeasurements(station: Station, records: unknown[], collector: AirCollector): void {
  for (const row of collector.parseRecords(records, measurementSchema)) {
    if (row.parameter_id !== PM25_PARAMETER_ID) {
      collector.ignoreSeries(`parameter ${row.parameter_id}`)
      continue
    }
    if (normalizeTerm(row.station_id) !== normalizeTerm(station.key)) {
      collector.rejectRecord(`${station.name}: the row belongs to another station`)
      continue
    }
    // The gap markers -1111 and -9999 need no unit.
    if (row.mvalue !== null && row.mvalue >= 0) assertMicrogramUnit(row.mvalue_units)
    const observedAt = parseIsoTime(row.date_measured, EASTERN_OFFSET)
    collector.addReading(station, observedAt, row.mvalue, row.date_measured)
  }
}

export async function fetchQldAir(context: FetchContext): Promise<AirFetchResult> {
  const collector = new AirCollector('QLD', context.now)
  const stations = await fetchOpenStations(context, collector)

  let failedStationCount = 0
  const recordsByStation = await pMap(
    stations,
    async (station) => {
      try {
        return await fetchMeasurements(context, station)
      } catch (error) {
        failedStationCount += 1
        if (failedStationCount > MAX_FAILED_STATION_COUNT) throw error
        collector.rejectRecord(`${station.name}: ${(error as Error).message}`)
        return []
      }
    },
    { concurrency: REQUEST_CONCURRENCY },
  )
  stations.forEach((station, index) =>
    collectMeasurements(station, recordsByStation[index], collector),
  )
  return collector.buildResult()
}
