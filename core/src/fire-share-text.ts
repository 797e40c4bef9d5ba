import { DISCLAIMER, EMERGENCY_LINE } from './disclaimer'
import { getFireLabel } from './fires'
import type { FireEvent } from './schemas/fire'
import { formatAbsoluteTime } from './time'

export interface FireShareInput {
  /** Its `url` must be an http or https address, or null. */
  fire: FireEvent
  /** "40 km NE of Mundaring". */
  distanceText: string | null
  /** When the report was last known to be current. */
  currentAsOf: string
  /** "WA fire data unavailable", if the event's source is down. */
  outageText: string | null
  timeZone: string
}

function describeListing({ retiredAt, missingSince }: FireEvent, timeZone: string): string | null {
  if (retiredAt !== null) {
    const since = formatAbsoluteTime(missingSince ?? retiredAt, timeZone)
    return `No longer listed by the agency since ${since}. Its last report:`
  }
  if (missingSince === null) return null
  const since = formatAbsoluteTime(missingSince, timeZone)
  return `Missing from the agency’s feed since ${since}. Its last report:`
}

/** Plain text for the share sheet. Every time is absolute, because it may be read later or elsewhere. */
export function formatFireShareText({
  fire,
  distanceText,
  currentAsOf,
  outageText,
  timeZone,
}: FireShareInput): string {
  const reportLines = [
    describeListing(fire, timeZone),
    `${getFireLabel(fire)}: ${fire.title}`,
    fire.action && `${fire.agency} says: ${fire.action}`,
    fire.status && `Status: ${fire.status}`,
    distanceText,
    `Source: ${fire.agency}, updated ${formatAbsoluteTime(fire.updatedAt, timeZone)}`,
    fire.url,
  ]
  const footerSentences = [
    `Via Southerly, as of ${formatAbsoluteTime(currentAsOf, timeZone)}.`,
    outageText && `${outageText}.`,
    DISCLAIMER,
    EMERGENCY_LINE,
  ]
  return `${reportLines.filter(Boolean).join('\n')}\n\n${footerSentences.filter(Boolean).join(' ')}`
}
