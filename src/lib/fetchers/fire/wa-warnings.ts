import { collapseWhitespace } from '../decode'
import type { FetchContext, FireFetchResult } from '../types'
import { convertHtmlToText, formatTitle, splitHeadline } from './text'
import type { FireDetails } from './translate'
import { classifyWarning, IGNORED, isTestTitle, type Classification } from './vocabulary'
import { describeWaRssItem, fetchWaRss, type WaRssItem } from './wa-rss'

const TYPE_ATTRIBUTE_PATTERN = /data-warning-type=["']([^"']+)/i
/** Splits "Bushfire Advice STAY INFORMED - HALL" into the hazard, the level and the remainder. */
const HEADING_PATTERN =
  /^(.*?) (advice|watch (?:and|&) act|emergency warning|alert|all clear)\b ?(.*)$/i

function parseHeading(text: string): { hazard: string; level: string; remainder: string } {
  const [, hazard = text, level = '', remainder = ''] =
    HEADING_PATTERN.exec(collapseWhitespace(text)) ?? []
  return { hazard, level, remainder }
}

/** Returns a type such as "Bushfire Advice". `georss:alertLevel` is always empty. */
function getWarningType({ description, title }: WaRssItem): string {
  const { hazard, level } = parseHeading(title)
  return TYPE_ATTRIBUTE_PATTERN.exec(description)?.[1] ?? `${hazard} ${level}`
}

function classifyItem(item: WaRssItem): Classification {
  if (/\/closures\//i.test(item.link) || isTestTitle(item.title)) return IGNORED
  const type = getWarningType(item)
  return /all\s+clear/i.test(type) ? IGNORED : classifyWarning(type, type)
}

/** The description is a whole HTML e-mail. The message follows the paragraph that names the type. */
function extractMessageHtml(html: string): string {
  const attributeIndex = html.search(TYPE_ATTRIBUTE_PATTERN)
  const closingTagIndex = html.indexOf('</p>', attributeIndex)
  if (attributeIndex === -1 || closingTagIndex === -1) return html
  return html.slice(closingTagIndex + '</p>'.length)
}

function describeItem(item: WaRssItem, { kind }: Classification): FireDetails {
  const { hazard, remainder } = parseHeading(item.title)
  const [action, ...locations] = splitHeadline(remainder)
  const hasAction = kind === 'warning' && locations.length > 0
  return {
    ...describeWaRssItem(item),
    title: hasAction ? formatTitle(hazard, locations.join(' - ')) : item.title,
    action: hasAction ? action : undefined,
    description: convertHtmlToText(extractMessageHtml(item.description)),
  }
}

export function fetchWaWarnings(context: FetchContext): Promise<FireFetchResult> {
  return fetchWaRss(context, '/rss/warnings', {
    sourceId: 'wa-warnings',
    hasWarnings: true,
    classifyItem,
    describeItem,
  })
}
