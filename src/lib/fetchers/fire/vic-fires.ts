import { z } from 'zod'
import { decodeJson, normalizeTerm } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema, featureCollectionSchema, uncheckedSchema } from './fields'
import { formatLabelledLines, formatTitle } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import {
  classifyIncident,
  classifyWarning,
  IGNORED,
  INCIDENT,
  parseWarningLevel,
  type Classification,
} from './vocabulary'

const TIME_ZONE = 'Australia/Melbourne'
const PAGE_URL = 'https://emergency.vic.gov.au/respond/'
const MAX_TITLE_LOCALITY_COUNT = 3
const INTERSTATE_ORGANISATION_PATTERN = /^(nsw|sa) ?\//i
const VEGETATION_FIRE_PATTERN = /\b(grass|bush|scrub) ?fire\b/i

/** By `sourceOrg` for incidents and by `cap.senderName` for warnings. */
const AGENCY_NAMES = new Map([
  ['vic/cfa', 'CFA'],
  ['country fire authority', 'CFA'],
  ['vic/deeca', 'FFMVic'],
  ['vic/delwp', 'FFMVic'],
  ['forest fire management victoria', 'FFMVic'],
  ['fire rescue victoria', 'FRV'],
])

const rootSchema = featureCollectionSchema.extend({
  properties: createTextFieldsSchema('lastUpdated').nullish(),
})

// `cap.contact` is a staff member's e-mail address and must stay out of this schema.
const capSchema = createTextFieldsSchema('category', 'event', 'senderName')
const propertiesSchema = createTextFieldsSchema(
  'id',
  'feedType',
  'sourceOrg',
  'sourceTitle',
  'category1',
  'category2',
  'status',
  'action',
  'location',
  'text',
  'sizeFmt',
  'url',
  'created',
  'updated',
).extend({ cap: capSchema.nullish().catch(null) })
type Properties = z.infer<typeof propertiesSchema>

const itemSchema = z.object({ geometry: uncheckedSchema, properties: propertiesSchema })
type Item = z.infer<typeof itemSchema>

/** True for a warning or a community update. The level identifies one whose `feedType` is unknown. */
function isMessage({ feedType, category1 }: Properties): boolean {
  const term = normalizeTerm(feedType)
  return term === 'warning' || (term !== 'incident' && parseWarningLevel(category1) !== 'none')
}

function classifyMessage({ category1, category2, cap, text }: Properties): Classification {
  if (normalizeTerm(cap?.event) === 'air quality') {
    const isAdvice = parseWarningLevel(category1) === 'advice'
    return { kind: 'smokeNotice', warningLevel: isAdvice ? 'advice' : 'none' }
  }
  // A vegetation fire with toxic smoke is filed as a hazardous materials warning.
  const isToxicFire = normalizeTerm(cap?.category) === 'cbrne' && VEGETATION_FIRE_PATTERN.test(text)
  const isFire = isToxicFire || normalizeTerm(category2) === 'fire'
  if (/^community/i.test(category1)) return isFire ? INCIDENT : IGNORED
  const type = isFire ? 'Fire' : [category2, cap?.category, cap?.event].join(' ')
  return classifyWarning(type, category1)
}

function classifyItem({ properties }: Item): Classification {
  if (INTERSTATE_ORGANISATION_PATTERN.test(properties.sourceOrg)) return IGNORED
  if (isMessage(properties)) return classifyMessage(properties)
  return classifyIncident(`${properties.category1} ${properties.category2}`)
}

/** Formats as "Alpha, Beta, Gamma and 12 more". The message's text names them all. */
function abbreviateLocalities(location: string): string {
  const localities = location
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean)
  const omittedCount = localities.length - MAX_TITLE_LOCALITY_COUNT
  if (omittedCount <= 1) return location
  return `${localities.slice(0, MAX_TITLE_LOCALITY_COUNT).join(', ')} and ${omittedCount} more`
}

function describeItem({ geometry, properties }: Item): FireDetails {
  const { id, cap, category1, category2, location, sourceTitle, updated, created } = properties
  const updatedAt = parseFeedTime(updated, TIME_ZONE) ?? parseFeedTime(created, TIME_ZONE)
  if (isMessage(properties)) {
    // A message's `status` is a CAP severity such as "Minor", which is not the state of the fire.
    return {
      title: formatTitle(cap?.event || category2, abbreviateLocalities(location)),
      agency: AGENCY_NAMES.get(normalizeTerm(cap?.senderName)),
      action: properties.action,
      description: properties.text,
      geometry,
      isAreaMessage: true,
      updatedAt,
      url: `${PAGE_URL}#!/warning/${id}/moreinfo`,
    }
  }
  return {
    title: formatTitle(category2 || category1, location || sourceTitle),
    agency: AGENCY_NAMES.get(normalizeTerm(properties.sourceOrg)),
    status: properties.status,
    description: formatLabelledLines({
      Name: sourceTitle,
      Location: location,
      Size: properties.sizeFmt,
    }),
    geometry,
    updatedAt,
    url: properties.url,
  }
}

const FEED: FireFeed<Item> = {
  sourceId: 'vic-fires',
  state: 'VIC',
  agency: 'VicEmergency',
  url: PAGE_URL,
  hasWarnings: true,
  itemSchema,
  getKey: ({ properties }) => properties.id,
  classifyItem,
  describeItem,
}

export async function fetchVicFires(context: FetchContext): Promise<FireFetchResult> {
  const url = `${context.baseUrl}/public/events-geojson.json`
  const { features, properties } = decodeJson(await context.sendRequest({ url }), rootSchema)
  const builtAt = parseFeedTime(properties?.lastUpdated ?? '', TIME_ZONE)
  return translateItems(FEED, features, context.now, builtAt)
}
