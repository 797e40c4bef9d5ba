import { z } from 'zod'
import { decodeJson, normalizeTerm } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema, featureCollectionSchema, uncheckedSchema } from './fields'
import { convertHtmlToText, formatTitle } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import {
  classifyIncident,
  isAboveAdvice,
  parseWarningLevel,
  PLANNED_BURN,
  type Classification,
} from './vocabulary'

const ANCHOR_URL_PATTERN = /href=['"]([^'"]+)/i

const summarySchema = createTextFieldsSchema(
  'alert level',
  'status',
  'type',
  'responsible agency',
  'updated',
)

/** Reads the "KEY: value" lines of an item's description. */
function parseSummary(text: string): z.infer<typeof summarySchema> {
  const entries = text.split('\n').map((line) => {
    const [key, ...valueParts] = line.split(':')
    return [normalizeTerm(key), valueParts.join(':')]
  })
  return summarySchema.parse(Object.fromEntries(entries))
}

const itemSchema = z
  .object({
    geometry: uncheckedSchema,
    properties: createTextFieldsSchema(
      'guid',
      'title',
      'category',
      'pubDate',
      'description',
      'link',
    ),
  })
  .transform(({ geometry, properties }) => {
    const text = convertHtmlToText(properties.description)
    return { ...properties, geometry, text, summary: parseSummary(text) }
  })
type Item = z.infer<typeof itemSchema>

function classifyItem({ category, summary }: Item): Classification {
  const level = normalizeTerm(category || summary['alert level'])
  if (level === '') throw new Error('Level is missing')
  const warningLevel = parseWarningLevel(level)
  if (isAboveAdvice(warningLevel)) return { kind: 'warning', warningLevel }
  if (level === 'planned burn') return PLANNED_BURN

  const classification = classifyIncident(summary.type)
  if (classification.kind !== 'incident') return classification
  if (warningLevel === 'advice') {
    // Most vegetation fires carry Advice, so only those not yet under control count as warnings.
    const isUnderControl = normalizeTerm(summary.status) === 'under control'
    return { kind: isUnderControl ? 'incident' : 'warning', warningLevel }
  }
  return level === 'not applicable' ? classification : { ...classification, unknownTerm: level }
}

function describeItem({ summary, ...item }: Item): FireDetails {
  return {
    title: formatTitle(summary.type, item.title),
    state: /^act\b/i.test(summary['responsible agency']) ? 'ACT' : 'NSW',
    status: summary.status,
    description: item.text,
    geometry: item.geometry,
    // The polygons are the fire ground, and the id survives a change of level.
    isAreaMessage: false,
    updatedAt:
      parseFeedTime(item.pubDate, 'UTC') ?? parseFeedTime(summary.updated, 'Australia/Sydney'),
    url: ANCHOR_URL_PATTERN.exec(item.description)?.[1] ?? item.link,
  }
}

const FEED: FireFeed<Item> = {
  sourceId: 'nsw-fires',
  state: 'NSW',
  agency: 'NSW RFS',
  url: 'https://www.rfs.nsw.gov.au/fire-information/fires-near-me',
  hasWarnings: true,
  itemSchema,
  getKey: ({ guid }) => guid.split('/').findLast(Boolean) ?? '',
  classifyItem,
  describeItem,
}

export async function fetchNswFires(context: FetchContext): Promise<FireFetchResult> {
  const url = `${context.baseUrl}/feeds/majorIncidents.json`
  const { features } = decodeJson(await context.sendRequest({ url }), featureCollectionSchema)
  return translateItems(FEED, features, context.now)
}
