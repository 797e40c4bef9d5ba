import { MINUTE_MS } from '@southerly/core'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ResponseCache } from './response-cache'

const CACHE_KEY = 'clock-lag'

/** A smaller difference is latency or the rounding of the header. */
const MIN_CORRECTION_MS = MINUTE_MS

/**
 * The phone's clock, advanced to the server's if it is behind, which would make old data look
 * recent. It is never set back, because a response from a shared cache carries an old date.
 */
export class CorrectedClock {
  private readonly lagMs: StoreApi<number>

  constructor(private readonly cache: ResponseCache) {
    this.lagMs = createStore(() => cache.readEntry(CACHE_KEY, z.number())?.data ?? 0)
  }

  /** Returns how far the phone's clock is behind the server's. */
  getLagMs(): number {
    return this.lagMs.getState()
  }

  getNow(): Date {
    return new Date(Date.now() + this.getLagMs())
  }

  /** Calls `listener` after each correction. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    return this.lagMs.subscribe(listener)
  }

  /** Measures the lag from the `Date` header of a response that has just arrived. */
  recordServerDate(dateHeader: string | undefined): void {
    const serverTimeMs = Date.parse(dateHeader ?? '')
    if (Number.isNaN(serverTimeMs)) return
    const lagMs = Math.max(0, serverTimeMs - Date.now())
    if (Math.abs(lagMs - this.getLagMs()) < MIN_CORRECTION_MS) return

    this.lagMs.setState(lagMs)
    const meta = { key: CACHE_KEY, fetchedAt: this.getNow().toISOString(), etag: null }
    this.cache.writeEntry({ meta, data: lagMs })
  }
}
