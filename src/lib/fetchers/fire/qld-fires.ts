import { z } from 'zod'
import { decodeJson, normalizeTerm } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema, featureCollectionSchema, uncheckedSchema } from './fields'
import { buildPoint } from './geometry'
import { formatTitle, joinParagraphs } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import {
  classifyIncident,
  classifyWarning,
  IGNORED,
  isTestTitle,
  type Classification,
} from './vocabulary'

const TIME_ZONE = 'Australia/Brisbane'

/** `GroupedType` is a dispatch code such as "FIRE VEGETATION", so titles use these names. */
const TYPE_NAMES: Partial<Record<Classification['kind'], string>> = {
  incident: 'Vegetation Fire',
  plannedBurn: 'Permitted Burn',
  smokeNotice: 'Smoke',
}

// `Location_Name` and `MIN_Details` are dispatcher notes and must stay out of this schema.
const itemSchema = z.object({
  geometry: uncheckedSchema,
  properties: createTextFieldsSchema(
    'UniqueID',
    'WarningTitle',
    'WarningLevel',
    'WarningArea',
    'CallToAction',
    'WarningText',
    'Header',
    'Impacts',
    'LeaveSafely',
    'GroupedType',
    'EventType',
    'CurrentStatus',
    'Location',
    'Locality',
    'Latitude',
    'Longitude',
    'ItemDateTimeLocal_ISO',
  ),
})
type Item = z.infer<typeof itemSchema>

const buildTimeSchema = z.object({ properties: createTextFieldsSchema('PublishDateLocal_ISO') })

function isInformation({ properties }: Item): boolean {
  return normalizeTerm(properties.WarningLevel) === 'information'
}

/** A warning's `UniqueID` changes on most re-issues, while its area text persists. */
function getKey(item: Item): string {
  const { UniqueID, WarningArea } = item.properties
  return isInformation(item) ? UniqueID : normalizeTerm(WarningArea) || UniqueID
}

function classifyItem(item: Item): Classification {
  const { WarningTitle, WarningLevel, CallToAction, GroupedType, EventType } = item.properties
  if (isTestTitle(WarningTitle)) return IGNORED
  const type = GroupedType || EventType
  if (isInformation(item)) return classifyIncident(type)

  const classification = classifyWarning(type, WarningLevel)
  const isSmokeNotice =
    classification.warningLevel === 'advice' &&
    normalizeTerm(CallToAction).startsWith('avoid smoke')
  return isSmokeNotice ? { ...classification, kind: 'smokeNotice' } : classification
}

function describeItem(item: Item, { kind }: Classification): FireDetails {
  const { geometry, properties } = item
  const location = [properties.Location, properties.WarningArea || properties.Locality]
    .filter((name) => name !== '' && normalizeTerm(name) !== 'unknown')
    .join(', ')
  return {
    title: formatTitle(TYPE_NAMES[kind] ?? 'Fire', location || properties.WarningTitle),
    status: properties.CurrentStatus,
    // An incident's `CallToAction` is a stock paragraph, which `WarningText` repeats.
    action: isInformation(item) ? undefined : properties.CallToAction,
    description: joinParagraphs([
      properties.WarningText || properties.Header,
      properties.LeaveSafely,
      properties.Impacts,
    ]),
    geometry,
    fallbackGeometry: buildPoint(properties.Latitude, properties.Longitude),
    updatedAt: parseFeedTime(properties.ItemDateTimeLocal_ISO, TIME_ZONE),
  }
}

/** Every feature repeats the file's build time, so an empty file has none. */
function findBuildTime(features: unknown[]): Date | null {
  for (const feature of features) {
    const text = buildTimeSchema.safeParse(feature).data?.properties.PublishDateLocal_ISO
    const builtAt = parseFeedTime(text ?? '', TIME_ZONE)
    if (builtAt) return builtAt
  }
  return null
}

const FEED: FireFeed<Item> = {
  sourceId: 'qld-fires',
  state: 'QLD',
  agency: 'QFD',
  url: 'https://www.fire.qld.gov.au/Current-Incidents',
  hasWarnings: true,
  itemSchema,
  getKey,
  classifyItem,
  describeItem,
}

export async function fetchQldFires(context: FetchContext): Promise<FireFetchResult> {
  const url = `${context.baseUrl}/content/Feeds/BushfireCurrentIncidents/bushfireAlert.json`
  const { features } = decodeJson(await context.sendRequest({ url }), featureCollectionSchema)
  return translateItems(FEED, features, context.now, findBuildTime(features))
}
