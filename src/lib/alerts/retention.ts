import { DAY_MS, HOUR_MS } from '@southerly/core'

/** How long the server keeps an alert, and the name of a deleted watch that an alert refers to. */
export const ALERT_RETENTION_DAYS = 30

/** How long an unsent push is retried. */
export const PUSH_EXPIRY_HOURS = 6

/** Alerts created at or before the returned instant are no longer kept. */
export function getRetentionCutoff(now: Date): Date {
  return new Date(now.getTime() - ALERT_RETENTION_DAYS * DAY_MS)
}

/** Pushes created at or before the returned instant are no longer sent. */
export function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - PUSH_EXPIRY_HOURS * HOUR_MS)
}
