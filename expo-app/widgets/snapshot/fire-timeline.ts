import {
  HOUR_MS,
  MAX_MISSED_CADENCES,
  MINUTE_MS,
  WARNING_LEVEL_LABELS,
  describeFires,
  findEarliest,
  summarizeFires,
  type FireConditions,
  type TimeContext,
  type WarningLevel,
} from '@southerly/core'
import { COLORS, WARNING_COLORS } from '@/constants/theme'
import type { FireEntry, WidgetBadge } from './schema'
import { LIMIT_MARGIN_MS, buildTimeline, type EntryContent } from './timeline'

/** Longer than a screen's tolerance, because a widget refreshes every 30 minutes at best. */
const CACHE_TOLERANCE_MS = 2 * HOUR_MS

function buildWarningBadge(level: WarningLevel): WidgetBadge | null {
  if (level === 'none') return null
  const { fill, text } = WARNING_COLORS[level]
  return { label: WARNING_LEVEL_LABELS[level], fillColor: fill, textColor: text }
}

function buildFireContent(fires: FireConditions, time: TimeContext): EntryContent<FireEntry> {
  const summary = summarizeFires(fires, time, CACHE_TOLERANCE_MS)
  const hasData = summary.status === 'reports' || summary.status === 'none'
  return {
    spokenLabel: describeFires(summary).join('. '),
    warning: buildWarningBadge(summary.highestLevel),
    headline: { text: summary.headline, color: hasData ? COLORS.text : COLORS.muted },
    notes: [summary.notice, summary.otherReports].filter((note) => note !== null),
  }
}

/** The fire summary changes when a source's data becomes too old to count as available. */
export function buildFireTimeline(fires: FireConditions, time: TimeContext): FireEntry[] {
  const changeTimesMs = fires.sources.flatMap(({ currentAsOf, cadenceMinutes }) => {
    const maxAgeMs = MAX_MISSED_CADENCES * cadenceMinutes * MINUTE_MS + CACHE_TOLERANCE_MS
    return currentAsOf === null ? [] : Date.parse(currentAsOf) + maxAgeMs + LIMIT_MARGIN_MS
  })
  // A widget holds its count from the last poll. Setting `heldSince` adds that time to the headline.
  const heldSince = findEarliest([fires.heldSince, summarizeFires(fires, time).currentAsOf])
  return buildTimeline(time, changeTimesMs, (entryTime) =>
    buildFireContent({ ...fires, heldSince }, entryTime),
  )
}
