import { z } from 'zod'
import { decodeJson } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema, featureCollectionSchema, uncheckedSchema } from './fields'
import { buildPoint } from './geometry'
import { formatLabelledLines, formatTitle } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import { PLANNED_BURN } from './vocabulary'

const QUERY = new URLSearchParams({
  service: 'WFS',
  version: '1.0.0',
  request: 'GetFeature',
  typeName: 'kaartdijin-boodja-public:todays_burns',
  outputFormat: 'application/json',
})

const itemSchema = z.object({
  geometry: uncheckedSchema,
  properties: createTextFieldsSchema(
    'burn_id',
    'location',
    'burn_stat',
    'burn_purpose',
    'burn_est_start',
    'burn_planned_area_today',
    'burn_target_date',
    'burn_target_lat',
    'burn_target_long',
  ),
})
type Item = z.infer<typeof itemSchema>

function describeItem({ geometry, properties }: Item): FireDetails {
  return {
    title: formatTitle('Prescribed Burn', properties.location),
    status: properties.burn_stat,
    description: formatLabelledLines({
      Purpose: properties.burn_purpose,
      'Estimated start': properties.burn_est_start,
      'Hectares planned today': properties.burn_planned_area_today,
    }),
    geometry,
    fallbackGeometry: buildPoint(properties.burn_target_lat, properties.burn_target_long),
    updatedAt: parseFeedTime(properties.burn_target_date, 'Australia/Perth'),
  }
}

const FEED: FireFeed<Item> = {
  sourceId: 'wa-burns',
  state: 'WA',
  agency: 'DBCA',
  url: 'https://www.emergency.wa.gov.au/',
  hasWarnings: false,
  itemSchema,
  getKey: ({ properties }) => properties.burn_id,
  classifyItem: () => PLANNED_BURN,
  describeItem,
}

export async function fetchWaBurns(context: FetchContext): Promise<FireFetchResult> {
  const url = `${context.baseUrl}/geoserver/kaartdijin-boodja-public/ows?${QUERY}`
  const { features } = decodeJson(await context.sendRequest({ url }), featureCollectionSchema)
  return translateItems(FEED, features, context.now)
}
