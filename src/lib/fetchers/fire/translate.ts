import { listGeometryParts, type StateCode } from '@southerly/core'
import { LRUCache } from 'lru-cache'
import { z } from 'zod'
import { logger } from '../../logger'
import { describeValidationError } from '../../validation'
import type { FireFetchResult, FireRecord, RejectedFireRecord } from '../types'
import { resolveDuplicateKeys } from './duplicates'
import { normalizeGeometry } from './geometry'
import { parseWebUrl, sanitizeLine, sanitizeText } from './text'
import { isFinishedStatus, isTestTitle, type Classification } from './vocabulary'

/** Keeps a key within the size limit of a PostgreSQL index entry. */
const MAX_KEY_LENGTH = 400

/** An item's content as the agency wrote it, before validation and sanitising. */
export interface FireDetails {
  title: string
  status?: string
  action?: string
  /** Plain text. */
  description?: string
  /** Unchecked GeoJSON. */
  geometry: unknown
  /** Used if `geometry` has no valid part. */
  fallbackGeometry?: unknown
  updatedAt: Date | null
  /** These three default to the feed's. */
  url?: string
  agency?: string
  state?: StateCode
  /**
   * True for a message to the public about an area, which a re-issue may give a new key. False for
   * a report of the fire itself. Defaults to true for warnings and smoke notices.
   */
  isAreaMessage?: boolean
}

/** What is particular to one feed. A function that throws rejects only the item it was given. */
export interface FireFeed<Item> {
  sourceId: string
  state: StateCode
  agency: string
  /** The agency's public page, for items that have none of their own. */
  url: string
  hasWarnings: boolean
  itemSchema: z.ZodType<Item>
  getKey(item: Item): string
  classifyItem(item: Item, now: Date): Classification
  describeItem(item: Item, classification: Classification): FireDetails
}

interface ItemOutcome {
  event?: FireRecord
  rejection?: RejectedFireRecord
  otherFireKey?: string
}

const loggedTerms = new LRUCache<string, true>({ max: 1000 })

function logUnknownTermOnce(sourceId: string, term: string): void {
  const cacheKey = `${sourceId} ${term}`
  if (loggedTerms.has(cacheKey)) return
  loggedTerms.set(cacheKey, true)
  logger.warn({ sourceId, term }, 'Unknown term in fire feed')
}

function buildEvent<Item>(
  feed: FireFeed<Item>,
  identity: Pick<FireRecord, 'feedKey' | 'kind' | 'warningLevel'>,
  details: FireDetails,
  now: Date,
): ItemOutcome {
  const title = sanitizeLine(details.title)
  const action = sanitizeLine(details.action ?? '')
  if (isTestTitle(title) || isTestTitle(action)) return {}

  const isWarning = identity.kind === 'warning'
  // A listed warning is in force, so an unreadable time must not withhold it.
  const updatedAt = details.updatedAt ?? (isWarning ? now : null)
  if (identity.feedKey === '') throw new Error('Identifier is missing')
  if (title === '') throw new Error('Title is missing')
  if (updatedAt === null) throw new Error('Time is missing or malformed')

  const { geometry, hasInvalidPolygon } = normalizeGeometry(
    details.geometry,
    details.fallbackGeometry,
  )
  const hasPolygon = listGeometryParts(geometry).some((part) => part.type === 'Polygon')
  const isNotice = isWarning || identity.kind === 'smokeNotice'
  const isAreaMessage = details.isAreaMessage ?? isNotice
  const polygonAreaType = isAreaMessage ? 'warningArea' : 'fireArea'
  const status = sanitizeLine(details.status ?? '')
  const event: FireRecord = {
    ...identity,
    matchesByOverlap: isAreaMessage,
    agency: details.agency ?? feed.agency,
    state: details.state ?? feed.state,
    title,
    status,
    action: action || null,
    description: sanitizeText(details.description ?? '') || null,
    isFinished: !isNotice && isFinishedStatus(status),
    geometry,
    areaType: hasPolygon ? polygonAreaType : null,
    updatedAt: updatedAt.toISOString(),
    url: parseWebUrl(details.url ?? '') ?? feed.url,
  }
  if (!hasInvalidPolygon) return { event }
  // The valid parts still alert, and the rejection marks the source as incomplete.
  const reason = `A polygon of "${identity.feedKey}" is malformed or outside Australia`
  return { event, rejection: { feedKey: null, isWarning, reason } }
}

function translateItem<Item>(feed: FireFeed<Item>, uncheckedItem: unknown, now: Date): ItemOutcome {
  let feedKey = ''
  let isWarning = feed.hasWarnings
  try {
    const item = feed.itemSchema.parse(uncheckedItem)
    feedKey = sanitizeLine(feed.getKey(item).slice(0, MAX_KEY_LENGTH))
    const classification = feed.classifyItem(item, now)
    const { kind, warningLevel, unknownTerm } = classification
    if (unknownTerm !== undefined) logUnknownTermOnce(feed.sourceId, unknownTerm)
    if (kind === 'ignored') return {}
    if (kind === 'otherFire') return { otherFireKey: feedKey || undefined }

    isWarning = kind === 'warning'
    const details = feed.describeItem(item, classification)
    return buildEvent(feed, { feedKey, kind, warningLevel }, details, now)
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? describeValidationError(error) : (error as Error).message
    return { rejection: { feedKey: feedKey || null, isWarning, reason } }
  }
}

/** Turns a feed's items into events, applying the rules that every fire feed shares. */
export function translateItems<Item>(
  feed: FireFeed<Item>,
  items: unknown[],
  now: Date,
  builtAt: Date | null = null,
): FireFetchResult {
  const outcomes = items.map((item) => translateItem(feed, item, now))
  return {
    builtAt,
    events: resolveDuplicateKeys(outcomes.flatMap(({ event }) => event ?? [])),
    rejected: outcomes.flatMap(({ rejection }) => rejection ?? []),
    otherFireKeys: outcomes.flatMap(({ otherFireKey }) => otherFireKey ?? []),
  }
}
