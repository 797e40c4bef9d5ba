import { z } from 'zod'
import { decodeJson, normalizeTerm } from '../decode'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector } from './collector'
import {
  assertMicrogramUnit,
  compactLabel,
  concentrationSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  parseIsoTime,
} from './fields'

const REFERENCE_PARAMETER = 'pm2.5'
/** The name under which the low-cost sensors report PM2.5. */
const SENSOR_PARAMETER = 'particles'

const seriesSchema = z.object({
  timeSeriesName: z.string(),
  readings: z.array(z.unknown()).nullish(),
})

const siteSchema = z.object({
  siteID: labelSchema,
  siteName: labelSchema,
  siteType: z.string().nullish(),
  // Latitude comes first, the reverse of GeoJSON.
  geometry: z.object({ coordinates: z.tuple([latitudeSchema, longitudeSchema], z.unknown()) }),
  parameters: z
    .array(z.object({ name: z.string(), timeSeriesReadings: z.array(seriesSchema).nullish() }))
    .nullish(),
})
type Site = z.infer<typeof siteSchema>

const readingSchema = z.object({
  until: z.string(),
  averageValue: concentrationSchema,
  unit: z.string().nullish(),
})

/** The list of all sites, or the unwrapped response for one site. */
const rootSchema = z.union(
  [
    z.object({ records: z.array(z.unknown()) }).transform(({ records }) => records),
    z.looseObject({ siteID: z.string() }).transform((site) => [site]),
  ],
  'expected an object with records',
)

function collectSite(site: Site, collector: AirCollector): void {
  const [lat, lon] = site.geometry.coordinates
  for (const { name, timeSeriesReadings } of site.parameters ?? []) {
    const parameter = compactLabel(name)
    const isPm25 = parameter === REFERENCE_PARAMETER || parameter === SENSOR_PARAMETER
    const isIndicative = parameter === SENSOR_PARAMETER || normalizeTerm(site.siteType) === 'sensor'
    const station = { key: site.siteID, name: site.siteName, lat, lon, isIndicative }

    for (const { timeSeriesName, readings } of timeSeriesReadings ?? []) {
      if (!isPm25 || normalizeTerm(timeSeriesName) !== '1hr_av') {
        collector.ignoreSeries(`${name} ${timeSeriesName}`)
        continue
      }
      for (const reading of collector.parseRecords(readings ?? [], readingSchema)) {
        if (reading.averageValue !== null) assertMicrogramUnit(reading.unit)
        const observedAt = parseIsoTime(reading.until, 'Z')
        collector.addReading(station, observedAt, reading.averageValue, reading.until)
      }
    }
  }
}

export async function fetchVicAir(context: FetchContext): Promise<AirFetchResult> {
  const response = await context.sendRequest({
    url: `${context.baseUrl}/sites/parameters?environmentalSegment=air`,
    headers: { 'X-API-Key': context.credential ?? '' },
    timeoutMs: 45_000,
  })
  const collector = new AirCollector('VIC', context.now)
  for (const site of collector.parseRecords(decodeJson(response, rootSchema), siteSchema)) {
    collectSite(site, collector)
  }
  return collector.buildResult()
}
