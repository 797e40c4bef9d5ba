import { getLevelRank } from '@southerly/core'
import { z } from 'zod'
import { decodeJson, normalizeTerm } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema, featureCollectionSchema, uncheckedSchema } from './fields'
import { formatTitle, joinParagraphs } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import {
  classifyIncident,
  classifyWarning,
  identifyHazard,
  IGNORED,
  isAboveAdvice,
  parseWarningLevel,
  PLANNED_BURN,
  type Classification,
} from './vocabulary'

const TIME_ZONE = 'Australia/Darwin'
const SERVICE_PATH = '/arcgis/rest/services/Hosted/Fire_Incidents/FeatureServer'
/** The points of Bushfires NT, the points of the fire service, and the polygons. */
const LAYER_IDS = [0, 1, 2]
const QUERY = new URLSearchParams({
  where: "f_status='active'",
  outFields: '*',
  outSR: '4326',
  f: 'geojson',
})

const truncationSchema = z.object({ exceededTransferLimit: z.boolean().nullish() })
const rootSchema = featureCollectionSchema.extend({
  ...truncationSchema.shape,
  properties: truncationSchema.nullish(),
})

const itemSchema = z.object({
  geometry: uncheckedSchema,
  properties: createTextFieldsSchema(
    'f_category',
    'f_status',
    'f_eventtype',
    'f_location',
    'f_datenotified',
    'f_lastupdate',
    'alert_level',
    'status',
    'current_situation',
    'risks',
    'what_to_do',
  ),
})
type Item = z.infer<typeof itemSchema>

/** The feed has no id. A fire's point and polygons share these fields, so they merge. */
function getKey({ properties: { f_datenotified, f_eventtype, f_location } }: Item): string {
  const notifiedAt = parseFeedTime(f_datenotified, TIME_ZONE)?.toISOString() ?? f_datenotified
  return [notifiedAt, normalizeTerm(f_eventtype), normalizeTerm(f_location)]
    .filter(Boolean)
    .join('|')
}

/** `alertLevel` reads "Advice" on every item, so it counts only above that and above `category`. */
function getLevelText(category: string, alertLevel: string): string {
  const level = parseWarningLevel(alertLevel)
  const isHigher = getLevelRank(level) > getLevelRank(parseWarningLevel(category))
  return isAboveAdvice(level) && isHigher ? alertLevel : category
}

function classifyItem({ properties }: Item): Classification {
  if (normalizeTerm(properties.f_status) === 'closed') return IGNORED
  const category = normalizeTerm(properties.f_category)
  const type = category.startsWith('bushfire') ? 'Bushfire' : properties.f_eventtype
  const level = getLevelText(category, properties.alert_level)
  const warningLevel = parseWarningLevel(level)

  if (isAboveAdvice(warningLevel)) return classifyWarning(type, level)
  if (category === 'plannedburn' || identifyHazard(type) === 'burn') return PLANNED_BURN
  if (warningLevel === 'advice') return classifyWarning(type, level)
  return ['alarm', 'roadcrash', 'other'].includes(category) ? IGNORED : classifyIncident(type)
}

function describeItem({ geometry, properties }: Item): FireDetails {
  const { f_lastupdate, f_datenotified, current_situation, risks, what_to_do } = properties
  return {
    title: formatTitle(properties.f_eventtype, properties.f_location),
    status: properties.status,
    description: joinParagraphs([current_situation, risks, what_to_do]),
    geometry,
    // The polygons are the burnt area.
    isAreaMessage: false,
    updatedAt: parseFeedTime(f_lastupdate, TIME_ZONE) ?? parseFeedTime(f_datenotified, TIME_ZONE),
  }
}

const FEED: FireFeed<Item> = {
  sourceId: 'nt-fires',
  state: 'NT',
  agency: 'NT Government',
  url: 'https://securent.nt.gov.au/alerts',
  hasWarnings: true,
  itemSchema,
  getKey,
  classifyItem,
  describeItem,
}

async function fetchLayer(context: FetchContext, layerId: number): Promise<unknown[]> {
  const url = `${context.baseUrl}${SERVICE_PATH}/${layerId}/query?${QUERY}`
  const layer = decodeJson(await context.sendRequest({ url }), rootSchema)
  if (layer.exceededTransferLimit || layer.properties?.exceededTransferLimit) {
    throw new Error(`Layer ${layerId} is truncated: exceededTransferLimit is true`)
  }
  return layer.features
}

export async function fetchNtFires(context: FetchContext): Promise<FireFetchResult> {
  const layers = await Promise.all(LAYER_IDS.map((layerId) => fetchLayer(context, layerId)))
  return translateItems(FEED, layers.flat(), context.now)
}
