import { createHash } from 'node:crypto'
import type { ScenarioFire } from '../scenario'

/** Derives 24 hexadecimal digits from `text`. */
export function computeHexId(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 24)
}

function computeNumericId(text: string): number {
  return Number.parseInt(computeHexId(text).slice(0, 10), 16)
}

/** Returns a number that stays the same across the fire's updates. */
export function getFireNumber({ key }: ScenarioFire): number {
  return computeNumericId(key)
}

/** Returns a number that changes with each re-issue. */
export function getIssueNumber({ key, revision }: ScenarioFire): number {
  return computeNumericId(`${key} ${revision}`)
}
