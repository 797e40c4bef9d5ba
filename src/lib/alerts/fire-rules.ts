import { getLevelRank, type FireEvent, type WatchSettings } from '@southerly/core'

type FireSettings = Pick<WatchSettings, 'fireMode' | 'includePlannedBurns'>

/** Whether a watch with these settings is alerted to such an event, if it is within the radius. */
export function isEligible(event: FireEvent, settings: FireSettings): boolean {
  if (event.isFinished) return false
  switch (event.kind) {
    case 'warning':
    case 'smokeNotice':
      return true
    case 'incident':
      return settings.fireMode === 'all'
    case 'plannedBurn':
      return settings.fireMode === 'all' && settings.includePlannedBurns
    case 'hotspot':
      return false
  }
}

/** Whether the event became a warning or rose in level. This alerts every watch in range. */
export function hasEscalated(
  previous: FireEvent,
  current: Pick<FireEvent, 'kind' | 'warningLevel'>,
): boolean {
  return (
    (current.kind === 'warning' && previous.kind !== 'warning') ||
    getLevelRank(current.warningLevel) > getLevelRank(previous.warningLevel)
  )
}

/** Ignores letter case, spacing and punctuation. */
function normalizeAction(action: string | null): string {
  return (action ?? '').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
}

/** Whether a Watch and Act or higher has a new action at the same level. This alerts the watches inside it. */
export function hasNewAction(previous: FireEvent, current: FireEvent): boolean {
  const action = normalizeAction(current.action)
  return (
    current.kind === 'warning' &&
    current.warningLevel === previous.warningLevel &&
    getLevelRank(current.warningLevel) >= getLevelRank('watchAndAct') &&
    action !== '' &&
    action !== normalizeAction(previous.action)
  )
}
