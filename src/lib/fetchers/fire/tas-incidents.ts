import { z } from 'zod'
import { decodeJson, normalizeTerm, quoteExcerpt } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema, featureCollectionSchema, uncheckedSchema } from './fields'
import { buildCollection, buildPoint } from './geometry'
import { convertHtmlToText, formatTitle } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import { classifyIncident, IGNORED, isTestTitle, type Classification } from './vocabulary'

const TIME_ZONE = 'Australia/Hobart'

const rootSchema = featureCollectionSchema.extend({
  properties: createTextFieldsSchema('updatedAt').nullish(),
})

const itemSchema = z.object({
  geometry: uncheckedSchema,
  properties: createTextFieldsSchema(
    'id',
    'feedType',
    'title',
    'address',
    'status',
    'bodyHtml',
    'changed',
    'created',
  ).extend({
    type: createTextFieldsSchema('name').nullish().catch(null),
    location: createTextFieldsSchema('lat', 'lng').nullish().catch(null),
    burntAreaGeometry: uncheckedSchema,
  }),
})
type Item = z.infer<typeof itemSchema>

function classifyItem({ properties: { feedType, title, type } }: Item): Classification {
  // The warnings are read from the CAP feed.
  if (normalizeTerm(feedType) === 'warning' || isTestTitle(title)) return IGNORED
  if (normalizeTerm(feedType) !== 'incident') {
    throw new Error(`Expected feedType "incident" or "warning", received ${quoteExcerpt(feedType)}`)
  }
  return classifyIncident(type?.name ?? '')
}

function describeItem({ geometry, properties }: Item): FireDetails {
  const { type, address, title, location, changed, created } = properties
  return {
    title: formatTitle(type?.name ?? '', address || title),
    status: properties.status,
    description: convertHtmlToText(properties.bodyHtml),
    geometry: buildCollection([geometry, properties.burntAreaGeometry]),
    fallbackGeometry: buildPoint(location?.lat, location?.lng),
    updatedAt: parseFeedTime(changed, TIME_ZONE) ?? parseFeedTime(created, TIME_ZONE),
  }
}

const FEED: FireFeed<Item> = {
  sourceId: 'tas-incidents',
  state: 'TAS',
  agency: 'TFS',
  url: 'https://alert.tas.gov.au/',
  hasWarnings: false,
  itemSchema,
  getKey: ({ properties }) => properties.id,
  classifyItem,
  describeItem,
}

export async function fetchTasIncidents(context: FetchContext): Promise<FireFetchResult> {
  const url = `${context.baseUrl}/data/data.geojson`
  const { features, properties } = decodeJson(await context.sendRequest({ url }), rootSchema)
  const builtAt = parseFeedTime(properties?.updatedAt ?? '', TIME_ZONE)
  return translateItems(FEED, features, context.now, builtAt)
}
