import { DAY_MS, HOUR_MS, type StateCode } from '@southerly/core'
import { addHours } from 'date-fns/addHours'
import { z } from 'zod'
import { decodeJson, normalizeTerm, numericSchema } from '../decode'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector, type Station } from './collector'
import {
  assertMicrogramUnit,
  compactLabel,
  concentrationSchema,
  EASTERN_OFFSET,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  parseIsoTime,
} from './fields'

const HEADERS = { Accept: 'application/json', 'Content-Type': 'application/json' }
const TIMEOUT_MS = 60_000
const REFERENCE_CODE = 'PM2.5'
/** The rural DustWatch sensors. */
const INDICATIVE_CODE = 'PM2.5d'
const TEST_SITE_ID = 805
const MIN_REGIONAL_TOTAL_ID = 10_000_000

const siteIdSchema = z.looseObject({ Site_Id: numericSchema.pipe(z.int()) })

const siteSchema = siteIdSchema.extend({
  SiteName: labelSchema,
  Latitude: latitudeSchema,
  Longitude: longitudeSchema,
  Region: z.string().nullish(),
})

const observationSchema = siteIdSchema.extend({
  Parameter: z.object({
    ParameterCode: z.string(),
    Frequency: z.string(),
    Units: z.string().nullish(),
  }),
  Date: z.string().trim(),
  /** The end of the hour. 24 is the midnight that ends `Date`. */
  Hour: numericSchema.pipe(z.int().min(1).max(24)),
  Value: concentrationSchema,
})

const rootSchema = z.union(
  [
    z.array(z.unknown()),
    z.object({ Values: z.array(z.unknown()) }).transform(({ Values }) => Values),
  ],
  'expected an array',
)

function isMonitoringSite({ Site_Id: siteId }: { Site_Id: number }): boolean {
  return siteId !== TEST_SITE_ID && siteId < MIN_REGIONAL_TOTAL_ID
}

/** A few sensors lie in South Australia, or in a Victorian catchment management authority (CMA). */
function getRegionState(region: string): StateCode {
  if (region.startsWith('sa ')) return 'SA'
  return region.endsWith(' cma') ? 'VIC' : 'NSW'
}

/** Returns the network's calendar date `dayCount` days after `now`. */
function formatQueryDate(now: Date, dayCount: number): string {
  return new Date(now.getTime() + 10 * HOUR_MS + dayCount * DAY_MS).toISOString().slice(0, 10)
}

async function fetchStations(
  { sendRequest, baseUrl }: FetchContext,
  collector: AirCollector,
): Promise<Map<number, Station>> {
  const url = `${baseUrl}/get_SiteDetails`
  const response = await sendRequest({ url, headers: HEADERS, timeoutMs: TIMEOUT_MS })
  const records = collector.parseRecords(decodeJson(response, rootSchema), siteIdSchema)
  return new Map(
    collector.parseRecords(records.filter(isMonitoringSite), siteSchema).map((site) => [
      site.Site_Id,
      {
        key: String(site.Site_Id),
        name: site.SiteName,
        lat: site.Latitude,
        lon: site.Longitude,
        state: getRegionState(normalizeTerm(site.Region)),
      },
    ]),
  )
}

async function fetchObservations(
  { sendRequest, baseUrl, now }: FetchContext,
  siteIds: number[],
): Promise<unknown[]> {
  const response = await sendRequest({
    url: `${baseUrl}/get_Observations`,
    method: 'POST',
    headers: HEADERS,
    timeoutMs: TIMEOUT_MS,
    body: JSON.stringify({
      Parameters: [REFERENCE_CODE, INDICATIVE_CODE],
      Sites: siteIds,
      StartDate: formatQueryDate(now, -1),
      // The end date is exclusive.
      EndDate: formatQueryDate(now, 1),
      Categories: ['Averages'],
      SubCategories: ['Hourly'],
      Frequency: ['Hourly average'],
    }),
  })
  return decodeJson(response, rootSchema)
}

export async function fetchNswAir(context: FetchContext): Promise<AirFetchResult> {
  const collector = new AirCollector('NSW', context.now)
  const stations = await fetchStations(context, collector)
  if (stations.size === 0) throw collector.buildNoStationsError()

  const records = await fetchObservations(context, [...stations.keys()])
  for (const row of collector.parseRecords(records, observationSchema).filter(isMonitoringSite)) {
    const { ParameterCode: code, Frequency: frequency, Units: unit } = row.Parameter
    const isIndicative = compactLabel(code) === compactLabel(INDICATIVE_CODE)
    const isPm25 = isIndicative || compactLabel(code) === compactLabel(REFERENCE_CODE)
    if (!isPm25 || normalizeTerm(frequency) !== 'hourly average') {
      collector.ignoreSeries(`${code} ${frequency}`)
      continue
    }
    const station = stations.get(row.Site_Id)
    if (!station) {
      collector.rejectRecord(`Site ${row.Site_Id} is not in the site list`)
      continue
    }
    if (row.Value !== null) assertMicrogramUnit(unit)
    const dayStart = parseIsoTime(`${row.Date.slice(0, 10)}T00:00`, EASTERN_OFFSET)
    const observedAt = dayStart && addHours(dayStart, row.Hour)
    collector.addReading({ ...station, isIndicative }, observedAt, row.Value, row.Date)
  }
  return collector.buildResult()
}
