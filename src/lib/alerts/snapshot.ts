import { getEffectiveLevel, getLevelRank, type FireEvent, type WarningLevel } from '@southerly/core'

export interface FireSnapshot extends Pick<
  FireEvent,
  'kind' | 'warningLevel' | 'title' | 'status' | 'action' | 'agency' | 'areaType' | 'updatedAt'
> {
  type: 'fire'
  eventId: string
}

export interface Pm25Snapshot {
  type: 'pm25'
  monitorName: string
  isIndicative: boolean
  pm25: number
  observedAt: string
  threshold: number
}

/** The facts that an alert's wording is derived from. Stored, so changes must stay backward compatible. */
export type AlertSnapshot = FireSnapshot | Pm25Snapshot | { type: 'test' }

export function createFireSnapshot(event: FireEvent): FireSnapshot {
  const { id, kind, warningLevel, title, status, action, agency, areaType, updatedAt } = event
  return {
    type: 'fire',
    eventId: id,
    kind,
    warningLevel,
    title,
    status,
    action,
    agency,
    areaType,
    updatedAt,
  }
}

/** Returns the level of a fire. A smoke notice issued at Advice has none, so it never outranks a fire warning. */
export function getFireLevel(snapshot: AlertSnapshot): WarningLevel {
  return snapshot.type === 'fire' ? getEffectiveLevel(snapshot) : 'none'
}

/** A higher priority leads a push and is sent first. A test ranks below every real alert. */
export function getPriority(snapshot: AlertSnapshot): number {
  return snapshot.type === 'test' ? -1 : getLevelRank(getFireLevel(snapshot))
}
