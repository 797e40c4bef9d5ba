import type { Coordinates } from '@southerly/core'
import { z } from 'zod'
import { decodeJson, normalizeTerm } from '../decode'
import type { AirFetchResult, FetchContext } from '../types'
import { AirCollector } from './collector'
import {
  concentrationSchema,
  EASTERN_OFFSET,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  parseIsoTime,
} from './fields'

/** For rows without `gps`: the dataset omits every empty field. */
const KNOWN_COORDINATES = new Map<string, Coordinates>([
  ['civic', { lat: -35.285307, lon: 149.131579 }],
  ['florey', { lat: -35.220606, lon: 149.043539 }],
  ['monash', { lat: -35.418302, lon: 149.094018 }],
])

const rowSchema = z.object({
  name: labelSchema,
  gps: z
    .object({ latitude: latitudeSchema, longitude: longitudeSchema })
    .transform(({ latitude, longitude }) => ({ lat: latitude, lon: longitude }))
    .nullish(),
  datetime: z.string(),
  /** `pm2_5` is the 24-hour mean and `aqi_pm2_5` is an index, so neither can fill a gap. */
  pm2_5_1_hr: concentrationSchema,
})

export async function fetchActAir(context: FetchContext): Promise<AirFetchResult> {
  const response = await context.sendRequest({
    url: `${context.baseUrl}/resource/94a5-zqnn.json?$order=datetime%20DESC&$limit=500`,
  })
  const collector = new AirCollector('ACT', context.now)
  for (const row of collector.parseRecords(decodeJson(response, z.array(z.unknown())), rowSchema)) {
    const coordinates = row.gps ?? KNOWN_COORDINATES.get(normalizeTerm(row.name))
    if (!coordinates) {
      collector.rejectRecord(`${row.name}: the station has no known coordinates`)
      continue
    }
    const station = { key: row.name, name: row.name, ...coordinates }
    const observedAt = parseIsoTime(row.datetime, EASTERN_OFFSET)
    collector.addReading(station, observedAt, row.pm2_5_1_hr, row.datetime)
  }
  return collector.buildResult()
}
