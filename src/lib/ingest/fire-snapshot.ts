import { createHash } from 'node:crypto'
import type { FeedVersion } from '../db/fire-events'
import type { FireFetchResult, FireRecord } from '../fetchers/types'
import { removeNulCharacters } from './remove-nul-characters'

export interface HashedFireRecord extends FireRecord {
  contentHash: string
}

/** The content of one successful response of a fire feed. */
export interface FireSnapshot {
  /** The readable records by feed key. */
  records: Map<string, HashedFireRecord>
  /** Keys that are in the feed but unreadable or retyped. Their events keep the last good version. */
  retainedKeys: Set<string>
  /** True if a warning or every record was rejected. */
  isIncomplete: boolean
  /** True if every record was rejected and a key is unreadable, so an absent key proves nothing. */
  isUnidentifiable: boolean
}

function hashRecord(record: FireRecord): HashedFireRecord {
  const contentHash = createHash('sha256').update(JSON.stringify(record)).digest('base64url')
  return { ...record, contentHash }
}

export function buildFireSnapshot({
  events,
  rejected,
  otherFireKeys,
}: Omit<FireFetchResult, 'builtAt'>): FireSnapshot {
  const records = events.map(removeNulCharacters).map(hashRecord)
  const rejectedKeys = rejected.flatMap((record) => record.feedKey ?? [])
  const isEveryRecordRejected = rejected.length > 0 && events.length === 0
  return {
    records: new Map(records.map((record) => [record.feedKey, record])),
    retainedKeys: new Set([...rejectedKeys, ...otherFireKeys]),
    isIncomplete: isEveryRecordRejected || rejected.some((record) => record.isWarning),
    isUnidentifiable: isEveryRecordRejected && rejectedKeys.length < rejected.length,
  }
}

/** Returns true if the active events equal the snapshot, so reconciliation would write nothing. */
export function isSnapshotStored(snapshot: FireSnapshot, activeVersions: FeedVersion[]): boolean {
  const activeKeys = new Set(activeVersions.map((version) => version.feedKey))
  const isCurrent = ({ feedKey, contentHash, isMissing }: FeedVersion): boolean => {
    if (isMissing) return false
    const record = snapshot.records.get(feedKey)
    return record ? record.contentHash === contentHash : snapshot.retainedKeys.has(feedKey)
  }
  return (
    activeVersions.every(isCurrent) &&
    [...snapshot.records.keys()].every((feedKey) => activeKeys.has(feedKey))
  )
}
