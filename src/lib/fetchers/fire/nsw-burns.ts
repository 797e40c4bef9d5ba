import { tz } from '@date-fns/tz'
import { endOfDay } from 'date-fns/endOfDay'
import { z } from 'zod'
import { decodeJson, normalizeTerm, quoteExcerpt } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema } from './fields'
import { buildCollection, parseLatLonPolygon } from './geometry'
import { formatLabelledLines, formatTitle } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import { IGNORED, PLANNED_BURN, type Classification } from './vocabulary'

const TIME_ZONE = 'Australia/Sydney'

const rootSchema = z.object({ results: z.array(z.unknown()) })

const itemSchema = createTextFieldsSchema(
  'guarReference',
  'location',
  'lga',
  'leadAgency',
  'size',
  'startDate',
  'endDate',
).extend({ polygons: z.array(createTextFieldsSchema('polygon')).catch([]) })
type Item = z.infer<typeof itemSchema>

/** Burns are listed days ahead. One is an event from its first day to the end of its last. */
function classifyItem({ startDate, endDate }: Item, now: Date): Classification {
  const firstDay = parseFeedTime(startDate, TIME_ZONE)
  if (firstDay === null) {
    throw new Error(`Expected startDate as DD/MM/YYYY, received ${quoteExcerpt(startDate)}`)
  }
  const lastDay = parseFeedTime(endDate, TIME_ZONE) ?? firstDay
  const isScheduledToday = now >= firstDay && now <= endOfDay(lastDay, { in: tz(TIME_ZONE) })
  return isScheduledToday ? PLANNED_BURN : IGNORED
}

function describeItem(item: Item): FireDetails {
  return {
    title: formatTitle('Hazard Reduction', item.location.replace(/ ?hazard reduction$/i, '')),
    description: formatLabelledLines({
      'Scheduled start': item.startDate,
      'Scheduled end': item.endDate,
      Size: item.size,
      'Council area': item.lga,
      'Lead agency': item.leadAgency,
    }),
    geometry: buildCollection(item.polygons.map(({ polygon }) => parseLatLonPolygon(polygon))),
    updatedAt: parseFeedTime(item.startDate, TIME_ZONE),
  }
}

const FEED: FireFeed<Item> = {
  sourceId: 'nsw-burns',
  state: 'NSW',
  agency: 'NSW RFS',
  url: 'https://www.rfs.nsw.gov.au/fire-information/hazard-reductions',
  hasWarnings: false,
  itemSchema,
  getKey: (item) => item.guarReference || `${normalizeTerm(item.location)}|${item.startDate}`,
  classifyItem,
  describeItem,
}

export async function fetchNswBurns(context: FetchContext): Promise<FireFetchResult> {
  const url = `${context.baseUrl}/funnelback/hr-map-data?collection=nsw-rfs-hazard-xml-new`
  const { results } = decodeJson(await context.sendRequest({ url }), rootSchema)
  return translateItems(FEED, results, context.now)
}
