import type { AlertLog } from '@southerly/core'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'

export interface AlertDay {
  /** "Today", "Yesterday" or "Tuesday 5 January". */
  title: string
  alerts: AlertLog[]
}

const RECENT_DAY_TITLES = ['Today', 'Yesterday']

/** Groups by the phone's calendar day, since the places may be in several zones. Keeps the order of `alerts`. */
export function groupAlertsByDay(alerts: AlertLog[], now: Date): AlertDay[] {
  const days = new Map<number, AlertDay>()
  for (const alert of alerts) {
    const ageDays = Math.max(0, differenceInCalendarDays(now, alert.createdAt))
    const day = days.get(ageDays) ?? {
      title: RECENT_DAY_TITLES[ageDays] ?? format(alert.createdAt, 'EEEE d MMMM'),
      alerts: [],
    }
    day.alerts.push(alert)
    days.set(ageDays, day)
  }
  return [...days.values()]
}
