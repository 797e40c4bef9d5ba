import { MINUTE_MS, floorToHour } from '@southerly/core'
import { afterEach, beforeEach, expect, vi } from 'vitest'
import { deliverDuePushes } from '@/lib/alerts/delivery'
import { createHttpClient } from '@/lib/http/client'
import { pollSource } from '@/lib/ingest/poll-source'
import { AIR_STAND_INS } from '../../dev/providers/air'
import { FIRE_STAND_INS } from '../../dev/providers/fire'
import { Scenario } from '../../dev/providers/scenario'
import { STAND_IN_CREDENTIAL, startProviderServer } from '../../dev/providers/server'
import { createLocalPushChannel } from '../../dev/push/local-channel'
import { setUpTestDatabase } from './database'
import { HOME } from './phone'

const KM_PER_DEGREE = 111.195
/** Friday 8 January, 21:00 in Melbourne. */
const START_TIME = new Date('2027-01-08T10:00:00Z')

export function offsetNorth(distanceKm: number, origin = HOME) {
  return { lat: origin.lat + distanceKm / KM_PER_DEGREE, lon: origin.lon }
}

/**
 * Runs the alert path from a stand-in provider's wire format through PostgreSQL to a channel.
 * `Date` is frozen, for the route handlers too, and moves only with `advanceMinutes`.
 */
export function setUpAlertHarness() {
  const database = setUpTestDatabase()
  let server

  const harness = {
    database,
    scenario: new Scenario(),

    advanceMinutes(minutes: number) {
      vi.setSystemTime(Date.now() + minutes * MINUTE_MS)
    },

    /** Adds or re-issues a fire. By default it is a Victorian Advice at a point 5 km north of `HOME`. */
    putFire(overrides = {}) {
      harness.scenario.putFire({
        key: 'fire',
        state: 'VIC',
        kind: 'warning',
        warningLevel: 'advice',
        locality: 'Example Creek',
        ...offsetNorth(5),
        ...overrides,
      })
    },

    addReading(monitorName: string, pm25: number | null, observedAt = floorToHour(new Date())) {
      harness.scenario.addReading(monitorName, { observedAt, pm25 })
    },

    async pollSource(sourceId = 'vic-fires') {
      const baseUrl = `${server.url}/${sourceId}`
      const result = await pollSource({
        sql: database.sql,
        sourceId,
        provider: { baseUrl, credential: STAND_IN_CREDENTIAL, isConfigured: true },
        sendRequest: createHttpClient({ retryDelayMs: 1 }),
        getNow: () => new Date(),
      })
      expect(result).toEqual({ status: 'succeeded' })
    },

    /** Returns the payloads that a working channel accepts. `options` override those of `deliverDuePushes`. */
    async deliverPushes(options = {}) {
      const channel = createLocalPushChannel()
      await deliverDuePushes({ sql: database.sql, channel, getNow: () => new Date(), ...options })
      return channel.sentPushes.map(({ payload }) => payload)
    },

    async pollAndDeliver(sourceId?: string) {
      await harness.pollSource(sourceId)
      return harness.deliverPushes()
    },

    /** Adds or re-issues a Victorian fire and polls, which leaves its pushes in the outbox. */
    async enqueueFire(overrides = {}) {
      harness.putFire(overrides)
      await harness.pollSource()
    },

    /** Adds or re-issues a Victorian fire, polls and returns the pushes. */
    async publishFire(overrides = {}) {
      await harness.enqueueFire(overrides)
      return harness.deliverPushes()
    },
  }

  beforeEach(async () => {
    vi.setSystemTime(START_TIME)
    harness.scenario = new Scenario({ hasSampleFires: false })
    server = await startProviderServer(harness.scenario, { ...FIRE_STAND_INS, ...AIR_STAND_INS })
  })
  afterEach(async () => {
    vi.useRealTimers()
    await server.close()
  })
  return harness
}

export function listTitles(alerts: { title: string }[]) {
  return alerts.map(({ title }) => title)
}
