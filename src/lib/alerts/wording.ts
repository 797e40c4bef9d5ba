import {
  CATEGORY_LABELS,
  PM25_UNIT,
  formatAbsoluteTime,
  formatCount,
  formatDistance,
  formatFireDistance,
  formatList,
  getCategory,
  getFireLabel,
  joinSentences,
  type PushPayload,
} from '@southerly/core'
import { LRUCache } from 'lru-cache'
import type { Match } from './matches'
import { getFireLevel, type FireSnapshot, type Pm25Snapshot } from './snapshot'

// These limits keep a payload well under the 4 kB that push services accept.
const MAX_AGENCY_TEXT_BYTES = 160
const MAX_NAMED_PLACE_COUNT = 3

export type AlertContent = Pick<PushPayload, 'type' | 'eventId' | 'warningLevel' | 'title' | 'body'>

// Intl is slow, and every push of one poll formats the same few instants.
const formattedTimes = new LRUCache<string, string>({
  max: 5000,
  memoMethod: (key) => {
    const [instant, timeZone] = key.split(' ')
    return formatAbsoluteTime(instant, timeZone)
  },
})

function formatTime(instant: string, timeZone: string): string {
  return formattedTimes.memo(`${instant} ${timeZone}`)
}

/** Puts `text` on one line and cuts it between characters. */
function truncateText(text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim()
  if (Buffer.byteLength(line) <= MAX_AGENCY_TEXT_BYTES) return line
  const { read } = new TextEncoder().encodeInto(line, new Uint8Array(MAX_AGENCY_TEXT_BYTES))
  return `${line.slice(0, read).trimEnd()}…`
}

function formatPlaceNames(names: string[]): string {
  const unnamedCount = names.length - MAX_NAMED_PLACE_COUNT
  const namedPlaces = names.slice(0, MAX_NAMED_PLACE_COUNT)
  return formatList(
    unnamedCount > 0 ? [...namedPlaces, formatCount(unnamedCount, 'other place')] : namedPlaces,
  )
}

function describeFireDistance({ areaType }: FireSnapshot, distanceKm: number): string {
  const distance = formatFireDistance({ distanceKm, areaType, bearingDegrees: null })
  return distanceKm === 0 && areaType !== null ? distance : `${distance} away`
}

function describeFire(fire: FireSnapshot, match: Match, places: string): AlertContent {
  const { watch, distanceKm } = match
  return {
    type: 'fire',
    eventId: fire.eventId,
    warningLevel: getFireLevel(fire),
    title: `${getFireLabel(fire)}: ${places}`,
    body: joinSentences([
      truncateText(fire.action ?? ''),
      `${watch.name}: ${describeFireDistance(fire, distanceKm)}`,
      truncateText(fire.title),
      // A warning's status repeats its level or describes the incident behind it.
      fire.kind === 'warning' ? '' : truncateText(fire.status),
      `${truncateText(fire.agency)}, ${formatTime(fire.updatedAt, watch.timeZone)}`,
    ]),
  }
}

function describeReading(reading: Pm25Snapshot, match: Match, places: string): AlertContent {
  const { watch, distanceKm } = match
  const monitor = `${truncateText(reading.monitorName)} ${reading.isIndicative ? 'indicative monitor' : 'monitor'}`
  return {
    type: 'pm25',
    eventId: null,
    warningLevel: 'none',
    title: `PM2.5 above your threshold: ${places}`,
    body: joinSentences([
      `${reading.pm25} ${PM25_UNIT} (${CATEGORY_LABELS[getCategory(reading.pm25)]}) at the ${monitor}, ${formatDistance(distanceKm)} from ${watch.name}`,
      `Your threshold is ${reading.threshold}`,
      `Hour ending ${formatTime(reading.observedAt, watch.timeZone)}`,
    ]),
  }
}

/** Words one match so that it stands alone. The title lists `placeNames`. */
export function describeMatch(match: Match, placeNames: string[], createdAt: Date): AlertContent {
  const { snapshot, watch } = match
  const places = formatPlaceNames(placeNames)
  switch (snapshot.type) {
    case 'fire':
      return describeFire(snapshot, match, places)
    case 'pm25':
      return describeReading(snapshot, match, places)
    case 'test':
      return {
        type: 'test',
        eventId: null,
        warningLevel: 'none',
        title: `Test alert: ${places}`,
        body: `You asked for this test on ${formatAbsoluteTime(createdAt, watch.timeZone)}.`,
      }
  }
}

/** Words the highest of the active warnings that outrank a push, and counts the others. */
export function describeActiveWarning(
  { snapshot, watch, distanceKm }: Match & { snapshot: FireSnapshot },
  otherCount: number,
): string {
  const distance = describeFireDistance(snapshot, distanceKm).toLowerCase()
  const action = snapshot.action ? `: ${truncateText(snapshot.action)}` : ''
  return joinSentences([
    `${getFireLabel(snapshot)} still active for ${watch.name} (${distance})${action}`,
    otherCount > 0 ? `${formatCount(otherCount, 'other warning')} also active` : '',
  ])
}
