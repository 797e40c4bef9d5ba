import { z } from 'zod'
import { decodeXml, normalizeTerm } from '../decode'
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
import { formatTitle, splitHeadline } from './text'
import { translateItems, type FireDetails, type FireFeed } from './translate'
import {
  classifyWarning,
  containsTestStatement,
  IGNORED,
  isTestTitle,
  type Classification,
} from './vocabulary'

const TIME_ZONE = 'Australia/Hobart'
/** Matches "TFS:012345-01012027", but not "TFS:" or "TFS:0". */
const INCIDENT_NUMBER_PATTERN = /[1-9]/

const rootSchema = z.object({
  EDXLDistribution: z.object({
    dateTimeSent: textSchema,
    contentObject: z.array(z.unknown()).default([]),
  }),
})
const contentObjectSchema = z.object({
  xmlContent: z.object({ embeddedXMLContent: z.object({ alert: uncheckedSchema }) }),
})

function listContentMessages(contentObject: unknown): unknown[] {
  const content = contentObjectSchema.safeParse(contentObject).data
  return listCapMessages(content?.xmlContent.embeddedXMLContent.alert)
}

function getAreaName({ info }: CapMessage): string {
  return info.area.map((area) => area.areaDesc).join(', ')
}

/** `identifier` changes on each re-issue, and one incident can have a warning and a smoke alert. */
function getProductKey({ identifier, incidents, info }: CapMessage): string {
  if (INCIDENT_NUMBER_PATTERN.test(incidents)) {
    return `${incidents}|${normalizeTerm(info.eventCode.at(0)?.value ?? info.event)}`
  }
  return URL.parse(info.web)?.searchParams.get('id') || identifier
}

function findSharedProductKeys(uncheckedMessages: unknown[]): Set<string> {
  const keys = uncheckedMessages
    .flatMap((message) => capMessageSchema.safeParse(message).data ?? [])
    .map(getProductKey)
  return new Set(keys.filter((key, index) => keys.indexOf(key) !== index))
}

function classifyItem(message: CapMessage): Classification {
  const { category, event, headline, description } = message.info
  if (isTestTitle(headline)) return IGNORED
  if (normalizeTerm(event) === 'smoke alert') {
    // Real smoke alerts have been published with the status "Test".
    const isTest = hasTestStatus(message) && containsTestStatement(description)
    return isTest ? IGNORED : { kind: 'smokeNotice', warningLevel: 'none' }
  }
  const level = getCapParameter(message, 'AlertLevel')
  if (hasTestStatus(message) || /^not (yet known|applicable)$/i.test(level)) return IGNORED
  return classifyWarning([...category, event].join(' '), level)
}

function describeItem(message: CapMessage): FireDetails {
  // The headline is "<product> - <location> - <action>".
  const segments = splitHeadline(message.info.headline)
  const location = segments.slice(1, -1).join(' - ')
  return {
    ...describeCapMessage(message, TIME_ZONE),
    title: formatTitle(message.info.event, location || getAreaName(message)),
    action: location ? segments.at(-1) : undefined,
  }
}

function createFeed(sharedProductKeys: Set<string>): FireFeed<CapMessage> {
  return {
    sourceId: 'tas-warnings',
    state: 'TAS',
    agency: 'TFS',
    url: 'https://alert.tas.gov.au/',
    hasWarnings: true,
    itemSchema: capMessageSchema,
    getKey: (message) => {
      const key = getProductKey(message)
      return sharedProductKeys.has(key) ? `${key}|${normalizeTerm(getAreaName(message))}` : key
    },
    classifyItem,
    describeItem,
  }
}

export async function fetchTasWarnings(context: FetchContext): Promise<FireFetchResult> {
  const response = await context.sendRequest({ url: `${context.baseUrl}/data/cap-au.xml` })
  const root = decodeXml(response, rootSchema, ['contentObject', ...CAP_REPEATED_ELEMENTS])
  const { contentObject, dateTimeSent } = root.EDXLDistribution
  const messages = contentObject.flatMap(listContentMessages)
  const feed = createFeed(findSharedProductKeys(messages))
  return translateItems(feed, messages, context.now, parseFeedTime(dateTimeSent, TIME_ZONE))
}
