import { normalizePm25 } from '@southerly/core'
import { z } from 'zod'
import { decodeJson, numericSchema } from '../decode'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector, type Station } from './collector'
import { compactLabel, concentrationSchema } from './fields'

const HOURLY_TIMEBASE_MINUTES = 60

/** Keyed by `serialCode`. The feed has no coordinates; these are from the EPA's station pages. */
const STATIONS: Station[] = [
  { key: '1', name: 'Palmerston', lat: -12.50779, lon: 130.94853 },
  { key: '2', name: 'Winnellie', lat: -12.42432, lon: 130.89335 },
  { key: '3', name: 'Stokes Hill', lat: -12.467, lon: 130.85058 },
  { key: '4', name: 'Katherine', lat: -14.46533, lon: 132.27079 },
]

const rootSchema = z.object({ d: z.array(z.unknown()) })

const stationSchema = z.object({
  serialCode: numericSchema,
  pollutants: z.array(z.looseObject({ name: z.string() })),
})

const pollutantSchema = z.object({
  Date: z.string(),
  pollutantValue: z.array(z.object({ value: concentrationSchema, timebase: numericSchema })),
})
type Pollutant = z.infer<typeof pollutantSchema>

/** Parses "/Date(1766914200000)/". The number is UTC whether or not an offset follows it. */
function parseAspNetDate(text: string): Date | null {
  const match = /^\/Date\((\d{13})(?:[+-]\d{4})?\)\/$/i.exec(text.trim())
  return match && new Date(Number(match[1]))
}

/** Fails the poll if the pollutant has concentrations, but only for other averaging periods. */
function getHourlyValue({ pollutantValue: entries }: Pollutant): number | null {
  const hourlyEntry = entries.find(({ timebase }) => timebase === HOURLY_TIMEBASE_MINUTES)
  if (hourlyEntry) return hourlyEntry.value
  const otherEntry = entries.find(({ value }) => normalizePm25(value) !== null)
  if (otherEntry) {
    throw new Error(`Expected PM2.5 with a timebase of 60 minutes, found ${otherEntry.timebase}`)
  }
  return null
}

/** The data service requires the anonymous session cookie that the home page sets. */
async function fetchSessionCookie({ sendRequest, baseUrl }: FetchContext): Promise<string> {
  const { headers } = await sendRequest({ url: `${baseUrl}/HomePageNew.aspx` })
  return headers
    .getSetCookie()
    .map((cookie) => cookie.split(';')[0])
    .join('; ')
}

export async function fetchNtAir(context: FetchContext): Promise<AirFetchResult> {
  const response = await context.sendRequest({
    url: `${context.baseUrl}/Services/AirQualityPima.asmx/GetAllStationIndexValuePerPollutant`,
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Cookie: await fetchSessionCookie(context) },
    // This id selects all stations.
    body: JSON.stringify({ stationID: -9999 }),
  })
  const collector = new AirCollector('NT', context.now)
  for (const record of collector.parseRecords(decodeJson(response, rootSchema).d, stationSchema)) {
    const station = STATIONS.find(({ key }) => key === String(record.serialCode))
    if (!station) {
      collector.rejectRecord(`Station ${record.serialCode} has no known coordinates`)
      continue
    }
    const pm25Records = record.pollutants.filter(({ name }) => /^pm2\.?5$/.test(compactLabel(name)))
    if (pm25Records.length === 0) {
      record.pollutants.forEach(({ name }) => collector.ignoreSeries(name))
    }
    for (const pollutant of collector.parseRecords(pm25Records, pollutantSchema)) {
      const observedAt = parseAspNetDate(pollutant.Date)
      collector.addReading(station, observedAt, getHourlyValue(pollutant), pollutant.Date)
    }
  }
  return collector.buildResult()
}
