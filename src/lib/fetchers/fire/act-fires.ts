import { z } from 'zod'
import { computeRadiusBounds } from '../../geo/sphere'
import { decodeJson, normalizeTerm } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema } from './fields'
import { buildPoint } from './geometry'
import { formatLabelledLines, formatTitle, splitHeadline } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import {
  classifyIncident,
  classifyWarning,
  identifyHazard,
  IGNORED,
  isAboveAdvice,
  isTestTitle,
  parseWarningLevel,
  PLANNED_BURN,
  type Classification,
} from './vocabulary'

const TIME_ZONE = 'Australia/Sydney'
const PAGE_URL = 'https://esa.act.gov.au/'
const CIRCLE_VERTEX_COUNT = 64
const LEVEL_PREFIX_PATTERN = /^(advice|watch (and|&) act|emergency warning) ?:/i

// The feed always lists ambulance calls and NSW items, so an empty array is an outage.
const rootSchema = z.array(z.unknown()).min(1, 'the list of items is empty')

const positionSchema = createTextFieldsSchema('lat', 'lng').catch({ lat: '', lng: '' })
const areaSchema = createTextFieldsSchema('type', 'radius').extend({
  coordinates: z.array(positionSchema).catch([]),
  center: positionSchema,
})

const itemSchema = createTextFieldsSchema(
  'id',
  'node_id',
  'region',
  'event_type',
  'type',
  'title',
  'location',
  'status',
  'description',
  'alert_level',
  'warning_level',
  'latitude',
  'longitude',
  'updated',
  'time_of_call',
).extend({ polygon: areaSchema.nullish().catch(null) })
type Item = z.infer<typeof itemSchema>

function isWarningItem(item: Item): boolean {
  return normalizeTerm(item.event_type).includes('warning')
}

function classifyItem(item: Item): Classification {
  const isInterstateCopy = /^nsw\b/i.test(item.region)
  if (isInterstateCopy || normalizeTerm(item.event_type) === 'hazard') return IGNORED
  if (isTestTitle(item.location)) return IGNORED

  const level = item.warning_level || item.alert_level
  const warningLevel = parseWarningLevel(level)
  if (isAboveAdvice(warningLevel)) return classifyWarning(item.type, level)
  if (identifyHazard(item.type) === 'burn') return PLANNED_BURN
  if (isWarningItem(item)) return classifyWarning(item.type, level)
  const classification = classifyIncident(item.type)
  return classification.kind === 'incident' ? { kind: 'incident', warningLevel } : classification
}

function buildCircleRing(lat: number, lon: number, radiusKm: number): number[][] {
  const [, , east, north] = computeRadiusBounds({ lat, lon }, radiusKm)
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT
    return [lon + (east - lon) * Math.cos(angle), lat + (north - lat) * Math.sin(angle)]
  })
}

function buildArea({ type, coordinates, center, radius }: z.infer<typeof areaSchema>): unknown {
  const radiusKm = Number(radius) / 1000
  const ring =
    normalizeTerm(type) === 'circle'
      ? buildCircleRing(Number(center.lat), Number(center.lng), radiusKm)
      : coordinates.map(({ lat, lng }) => [lng, lat])
  return { type: 'Polygon', coordinates: [ring] }
}

/** Reads the action from "<LEVEL>: <hazard> - <location> - <action> (<name of the fire>)". */
function findAction(title: string): string | undefined {
  return splitHeadline(title).slice(2).at(-1)?.split('(')[0]
}

function describeItem(item: Item): FireDetails {
  return {
    title: item.title.replace(LEVEL_PREFIX_PATTERN, '') || formatTitle(item.type, item.location),
    status: item.status,
    action: isWarningItem(item) ? findAction(item.title) : undefined,
    description: item.description || formatLabelledLines({ Location: item.location }),
    geometry: item.polygon ? buildArea(item.polygon) : null,
    fallbackGeometry: buildPoint(item.latitude, item.longitude),
    // A warning has only `time_of_call`. Its `last_updated` is the time of the response.
    updatedAt:
      parseFeedTime(item.updated, TIME_ZONE) ?? parseFeedTime(item.time_of_call, TIME_ZONE),
    url: item.node_id ? `${PAGE_URL}node/${item.node_id}` : undefined,
  }
}

const FEED: FireFeed<Item> = {
  sourceId: 'act-fires',
  state: 'ACT',
  agency: 'ACT ESA',
  url: PAGE_URL,
  hasWarnings: true,
  itemSchema,
  getKey: ({ id }) => id,
  classifyItem,
  describeItem,
}

export async function fetchActFires(context: FetchContext): Promise<FireFetchResult> {
  const url = `${context.baseUrl}/act-gov-esa/incidents/feed`
  const items = decodeJson(await context.sendRequest({ url }), rootSchema)
  return translateItems(FEED, items, context.now)
}
