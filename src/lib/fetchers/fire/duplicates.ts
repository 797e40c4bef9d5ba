import { getLevelRank, listGeometryParts, type Geometry } from '@southerly/core'
import { isDeepStrictEqual } from 'node:util'
import { normalizeTerm } from '../decode'
import type { FireRecord } from '../types'
import { combineParts } from './geometry'

/** Records with the same key and the same signature are parts of one event. */
function getSignature({ kind, warningLevel, action }: FireRecord): string {
  return [kind, warningLevel, normalizeTerm(action)].join('|')
}

function compareBySeverity(first: FireRecord, second: FireRecord): number {
  return (
    getLevelRank(second.warningLevel) - getLevelRank(first.warningLevel) ||
    Number(second.kind === 'warning') - Number(first.kind === 'warning') ||
    Number(first.isFinished) - Number(second.isFinished) ||
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
  )
}

function groupRecords(
  records: FireRecord[],
  getGroupKey: (record: FireRecord) => string,
): FireRecord[][] {
  const groups = new Map<string, FireRecord[]>()
  for (const record of records) {
    const group = groups.get(getGroupKey(record))
    if (group) group.push(record)
    else groups.set(getGroupKey(record), [record])
  }
  return [...groups.values()]
}

function mergeGeometries(records: FireRecord[]): Geometry {
  const parts = records.flatMap((record) => listGeometryParts(record.geometry))
  const distinctParts = new Map(parts.map((part) => [JSON.stringify(part), part]))
  return combineParts([...distinctParts.values()])
}

function mergeRecords(records: FireRecord[]): FireRecord {
  if (records.length === 1) return records[0]
  return {
    ...records[0],
    description: records.find((record) => record.description !== null)?.description ?? null,
    geometry: mergeGeometries(records),
    areaType: records.find((record) => record.areaType !== null)?.areaType ?? null,
  }
}

/**
 * Makes `feedKey` unique. Parts of one event are merged. Of different messages under one key, the
 * most severe keeps the key, and each other one gets a derived key if it has a geometry of its own.
 */
export function resolveDuplicateKeys(records: FireRecord[]): FireRecord[] {
  return groupRecords(records, (record) => record.feedKey).flatMap((group) => {
    const messages = groupRecords(group.toSorted(compareBySeverity), getSignature)
    const [mostSevere, ...others] = messages.map(mergeRecords)
    const separateAreas = others
      .filter((record) => !isDeepStrictEqual(record.geometry, mostSevere.geometry))
      .map((record) => ({ ...record, feedKey: `${record.feedKey}|${getSignature(record)}` }))
    return [mostSevere, ...separateAreas]
  })
}
