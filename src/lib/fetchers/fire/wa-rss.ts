import { z } from 'zod'
import { decodeXml } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import { createTextFieldsSchema, textSchema } from './fields'
import { buildCollection, buildPoint, parseLatLonPolygon } from './geometry'
import { translateItems, type FireDetails, type FireFeed } from './translate'

const TIME_ZONE = 'Australia/Perth'

const rootSchema = z.object({
  rss: z.object({
    channel: z.object({ lastBuildDate: textSchema, item: z.array(z.unknown()).default([]) }),
  }),
})

const itemSchema = createTextFieldsSchema(
  'guid',
  'title',
  'description',
  'link',
  'pubDate',
  'lat',
  'long',
).extend({ polygon: z.array(textSchema).default([]) })
export type WaRssItem = z.infer<typeof itemSchema>

/** Reads the details that both Emergency WA feeds write in the same way. */
export function describeWaRssItem(item: WaRssItem): Omit<FireDetails, 'title'> {
  return {
    geometry: buildCollection(item.polygon.map(parseLatLonPolygon)),
    // The marker can be a gazetteer point far outside the polygon.
    fallbackGeometry: buildPoint(item.lat, item.long),
    updatedAt: parseFeedTime(item.pubDate, TIME_ZONE),
    url: item.link,
  }
}

export async function fetchWaRss(
  context: FetchContext,
  path: string,
  mapping: Pick<FireFeed<WaRssItem>, 'sourceId' | 'hasWarnings' | 'classifyItem' | 'describeItem'>,
): Promise<FireFetchResult> {
  const response = await context.sendRequest({ url: `${context.baseUrl}${path}` })
  const { channel } = decodeXml(response, rootSchema, ['item', 'polygon']).rss
  const feed: FireFeed<WaRssItem> = {
    ...mapping,
    state: 'WA',
    agency: 'DFES',
    url: 'https://www.emergency.wa.gov.au/',
    itemSchema,
    getKey: ({ guid }) => guid,
  }
  const builtAt = parseFeedTime(channel.lastBuildDate, TIME_ZONE)
  return translateItems(feed, channel.item, context.now, builtAt)
}
