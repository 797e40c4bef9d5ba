import {
  SOURCE_STATUS_LABELS,
  formatAge,
  isSourceAvailable,
  type SourceHealth,
  type SourceStatus,
} from '@southerly/core'

/** `unknown` replaces an `ok` that was cached too long ago to be trusted. */
export type DisplayedStatus = SourceStatus | 'incomplete' | 'unknown'

export const DISPLAYED_STATUS_LABELS: Record<DisplayedStatus, string> = {
  ...SOURCE_STATUS_LABELS,
  incomplete: 'Incomplete',
  unknown: 'Status unknown',
}

export function getDisplayedStatus(source: SourceHealth, now: Date): DisplayedStatus {
  if (source.status !== 'ok') return source.status
  if (!isSourceAvailable(source, now)) return 'unknown'
  return source.isIncomplete ? 'incomplete' : 'ok'
}

/** Formats as "22 of 24 up to date". */
export function summarizeSources(sources: SourceHealth[], now: Date): string {
  const currentSources = sources.filter((source) => getDisplayedStatus(source, now) === 'ok')
  return `${currentSources.length} of ${sources.length} up to date`
}

/** Formats as "Checked every 10 min". */
export function formatCadence(cadenceMinutes: number): string {
  if (cadenceMinutes === 1) return 'Checked every minute'
  return cadenceMinutes === 60 ? 'Checked every hour' : `Checked every ${cadenceMinutes} min`
}

/** Formats as "Updated 3 min ago". */
export function formatLastUpdate({ currentAsOf }: SourceHealth, now: Date): string {
  return currentAsOf === null ? 'No update yet' : `Updated ${formatAge(currentAsOf, now)}`
}
