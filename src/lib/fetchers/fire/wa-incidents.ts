import type { FetchContext, FireFetchResult } from '../types'
import { formatTitle } from './text'
import type { FireDetails } from './translate'
import { classifyIncident } from './vocabulary'
import { describeWaRssItem, fetchWaRss, type WaRssItem } from './wa-rss'

/** Reads "Type (SUBURB, COUNCIL, REGION, CAD-ID: n)". */
function parseTitle(title: string): { type: string; suburb: string } {
  const [type, suburb = ''] = title.split(/[(),]/).map((part) => part.trim())
  return { type, suburb }
}

function describeItem(item: WaRssItem): FireDetails {
  const { type, suburb } = parseTitle(item.title)
  // The item's own description holds less than its title.
  return { ...describeWaRssItem(item), title: formatTitle(type, suburb), description: item.title }
}

export function fetchWaIncidents(context: FetchContext): Promise<FireFetchResult> {
  return fetchWaRss(context, '/rss/incidents', {
    sourceId: 'wa-incidents',
    hasWarnings: false,
    classifyItem: ({ title }) => classifyIncident(parseTitle(title).type),
    describeItem,
  })
}
