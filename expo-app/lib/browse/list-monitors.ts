import {
  CATEGORY_LABELS,
  PM25_UNIT,
  formatAge,
  getFreshness,
  type ActiveMonitor,
  type Category,
  type Gazetteer,
  type Monitor,
} from '@southerly/core'

export interface BrowseMonitor extends Monitor {
  regionId: string | null
  /** Null if the monitor has stopped reporting, and undefined if the readings have not loaded. */
  latest: ActiveMonitor['latest'] | null | undefined
}

interface MonitorSummary {
  reading: { pm25: number; category: Category; isStale: boolean } | null
  /** "42 min ago", "stale · 5 h ago", or why there is no reading. */
  detail: string
  spokenLabel: string
}

const NAME_COLLATOR = new Intl.Collator('en-AU')

/** Merges the two lists, sorted by name. Either can be cached, so each may lack a monitor of the other. */
export function listBrowseMonitors(
  gazetteer: Gazetteer,
  activeMonitors: ActiveMonitor[] | undefined,
): BrowseMonitor[] {
  const monitorsById = new Map<string, BrowseMonitor>()
  for (const monitor of gazetteer.monitors) {
    monitorsById.set(monitor.id, { ...monitor, latest: activeMonitors ? null : undefined })
  }
  for (const monitor of activeMonitors ?? []) {
    const regionId = monitorsById.get(monitor.id)?.regionId ?? null
    monitorsById.set(monitor.id, { ...monitor, regionId })
  }
  return [...monitorsById.values()].sort(compareNames)
}

export function compareNames(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name)
}

function summarizeLatest(
  latest: BrowseMonitor['latest'],
  now: Date,
): Omit<MonitorSummary, 'spokenLabel'> {
  if (latest === undefined) return { reading: null, detail: 'Reading not loaded' }
  const freshness = latest && getFreshness(latest.observedAt, now)
  if (!latest || freshness === 'expired') return { reading: null, detail: 'No recent reading' }

  const { pm25, category, observedAt } = latest
  const isStale = freshness === 'stale'
  const age = formatAge(observedAt, now)
  return { reading: { pm25, category, isStale }, detail: isStale ? `stale · ${age}` : age }
}

export function summarizeMonitor(monitor: BrowseMonitor, now: Date): MonitorSummary {
  const { reading, detail: status } = summarizeLatest(monitor.latest, now)
  const detail = monitor.isIndicative ? `${status} · indicative` : status
  const values = reading ? [CATEGORY_LABELS[reading.category], `${reading.pm25} ${PM25_UNIT}`] : []
  return { reading, detail, spokenLabel: [`${monitor.name} monitor`, ...values, detail].join(', ') }
}
