import { createSavedResponseContext } from '@/lib/fetchers/saved-responses'
import type { FireFetcher, FireFetchResult } from '@/lib/fetchers/types'

export const POLL_TIME = new Date('2027-01-08T03:00:00Z')

/** Runs `fetcher` at `POLL_TIME` on made-up responses. A body that is not a string is sent as JSON. */
export function readFireFeed(fetcher: FireFetcher, ...bodies: unknown[]) {
  const texts = bodies.map((body) => (typeof body === 'string' ? body : JSON.stringify(body)))
  return fetcher(
    createSavedResponseContext(
      texts.map((text) => Buffer.from(text)),
      POLL_TIME,
    ),
  )
}

/** Summarises what became of the items, as in "warning/advice", "otherFire" or "ignored". */
export function summarizeOutcome({ events, otherFireKeys, rejected }: FireFetchResult) {
  const outcomes = [
    ...events.map(({ kind, warningLevel }) => `${kind}/${warningLevel}`),
    ...otherFireKeys.map(() => 'otherFire'),
    ...rejected.map(() => 'rejected'),
  ]
  return outcomes.join(', ') || 'ignored'
}

export const POINT = { type: 'Point', coordinates: [146, -36] }
// prettier-ignore
export const POLYGON = { type: 'Polygon', coordinates: [[[146, -36], [146.1, -36], [146, -36.1], [146, -36]]] }
/** `POLYGON` as CAP and GeoRSS write it. */
export const POLYGON_TEXT = '-36,146 -36,146.1 -36.1,146 -36,146'

export function formatXmlElements(valuesByName: Record<string, string>) {
  return Object.entries(valuesByName)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('')
}

export function formatCapParameters(valuesByName: Record<string, string>) {
  return Object.entries(valuesByName)
    .map(
      ([valueName, value]) => `<parameter>${formatXmlElements({ valueName, value })}</parameter>`,
    )
    .join('')
}
