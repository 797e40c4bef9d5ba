import { MINUTE_MS } from '@southerly/core'
import type { TrackedFireEvent } from '@/lib/db/fire-events'
import type { FireFetchResult, FireRecord } from '@/lib/fetchers/types'
import { buildFireSnapshot } from '@/lib/ingest/fire-snapshot'
import { reconcileFires } from '@/lib/ingest/reconcile-fires'

export function getInstantAtMinute(minute: number) {
  return new Date(Date.UTC(2027, 0, 8) + minute * MINUTE_MS).toISOString()
}

/** Applies successive reconciliations to events held in memory. */
export function createFireHistory() {
  const events = new Map<string, TrackedFireEvent>()
  let idCount = 0
  return {
    events,
    listActive: () => [...events.values()].filter((event) => event.retiredAt === null),
    applyPoll(minute: number, records: FireRecord[], result: Partial<FireFetchResult> = {}) {
      const reconciliation = reconcileFires({
        sourceId: 'vic-fires',
        knownEvents: [...events.values()],
        snapshot: buildFireSnapshot({
          events: records,
          rejected: [],
          otherFireKeys: [],
          ...result,
        }),
        now: new Date(getInstantAtMinute(minute)),
        createId: () => `event-${(idCount += 1)}`,
      })
      for (const event of reconciliation.writes) events.set(event.id, event)
      return reconciliation
    },
  }
}
