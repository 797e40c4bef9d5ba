import { z } from 'zod'
import { decodeXml } from '../decode'
import { parseFeedTime } from '../time'
import type { FetchContext, FireFetchResult } from '../types'
import {
  CAP_REPEATED_ELEMENTS,
  capMessageSchema,
  describeCapMessage,
  getCapParameter,
  hasTestStatus,
  listCapMessages,
  type CapMessage,
} from './cap'
import { textSchema, uncheckedSchema } from './fields'
import { formatTitle } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import {
  classifyIncident,
  classifyWarning,
  IGNORED,
  isTestTitle,
  parseWarningLevel,
  type Classification,
} from './vocabulary'

const TIME_ZONE = 'Australia/Adelaide'
const ISSUE_TIME_SUFFIX_PATTERN = /-\d{4}-\d\d-\d\dT.*$/i

const rootSchema = z.object({
  feed: z.object({ updated: textSchema, entry: z.array(z.unknown()).default([]) }),
})
const entrySchema = z.object({
  title: textSchema,
  content: z.object({ alert: uncheckedSchema }).nullish().catch(null),
})

function listEntryMessages(uncheckedEntry: unknown): unknown[] {
  const entry = entrySchema.safeParse(uncheckedEntry).data
  if (entry && /feed retirement/i.test(entry.title)) {
    throw new Error(`The feed is retired: it has an entry titled "${entry.title}"`)
  }
  return listCapMessages(entry?.content?.alert)
}

/** Reads a parameter under its national name or its South Australian name. */
function getWarningParameter(message: CapMessage, name: string): string {
  return (
    getCapParameter(message, `AustralianWarningSystem:${name}`) || getCapParameter(message, name)
  )
}

function getType(message: CapMessage): string {
  return getCapParameter(message, 'SubCategory') || message.info.event
}

function classifyItem(message: CapMessage): Classification {
  if (hasTestStatus(message) || isTestTitle(message.info.headline)) return IGNORED
  const type = `${getCapParameter(message, 'Category')} ${getType(message)}`.trim()
  const level = getWarningParameter(message, 'WarningLevel')
  const isSmokeNotice = /public notice/i.test(level) && /smoke/i.test(type)
  if (isSmokeNotice || parseWarningLevel(level) !== 'none') return classifyWarning(type, level)
  const isKnownLevel = /^(incident|public notice)$/i.test(level)
  return isKnownLevel ? classifyIncident(type) : { ...classifyIncident(type), unknownTerm: level }
}

function describeItem(message: CapMessage): FireDetails {
  // `areaDesc` is not used, because it can include a house number.
  const location = getCapParameter(message, 'Location') || getCapParameter(message, 'IncidentName')
  return {
    ...describeCapMessage(message, TIME_ZONE),
    title: formatTitle(getType(message), location || message.info.headline),
    agency: /metropolitan/i.test(message.info.senderName) ? 'SA MFS' : undefined,
    action: getWarningParameter(message, 'CallToAction'),
  }
}

const FEED: FireFeed<CapMessage> = {
  sourceId: 'sa-fires',
  state: 'SA',
  agency: 'SA CFS',
  url: 'https://www.cfs.sa.gov.au/incidents',
  hasWarnings: true,
  itemSchema: capMessageSchema,
  getKey: ({ identifier }) => identifier.replace(ISSUE_TIME_SUFFIX_PATTERN, ''),
  classifyItem,
  describeItem,
}

export async function fetchSaFires(context: FetchContext): Promise<FireFetchResult> {
  const response = await context.sendRequest({ url: `${context.baseUrl}/feeds/prod/cap-au.xml` })
  const { feed } = decodeXml(response, rootSchema, ['entry', ...CAP_REPEATED_ELEMENTS])
  const builtAt = parseFeedTime(feed.updated, TIME_ZONE)
  return translateItems(FEED, feed.entry.flatMap(listEntryMessages), context.now, builtAt)
}
