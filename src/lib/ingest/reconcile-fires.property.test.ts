import { getLevelRank } from '@southerly/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createFireHistory } from '../../../test/support/fire-history'
import { buildRectangle, buildWarningRecord } from '../../../test/support/fire-records'
import { buildFireSnapshot, isSnapshotStored } from './fire-snapshot'

const keyArbitrary = fc.nat(24).map(String)

const recordArbitrary = fc
  .record({
    feedKey: keyArbitrary,
    matchesByOverlap: fc.boolean(),
    warningLevel: fc.constantFrom('advice', 'watchAndAct', 'emergency'),
    geometry: fc.constantFrom(0, 2, 20, 40, 60, 80).map((offset) => buildRectangle(offset)),
  })
  .map((fields) => buildWarningRecord(fields.feedKey, fields))

const pollsArbitrary = fc
  .array(
    fc.record({
      delayMinutes: fc.constantFrom(1, 1, 5, 11, 50),
      events: fc.uniqueArray(recordArbitrary, {
        selector: (record) => record.feedKey,
        maxLength: 14,
        size: 'max',
      }),
      otherFireKeys: fc.array(keyArbitrary, { maxLength: 2 }),
      repeatCount: fc.integer({ min: 1, max: 3 }),
    }),
    { minLength: 2, maxLength: 6 },
  )
  .map((polls) => polls.flatMap((poll) => Array(poll.repeatCount).fill(poll)))

/** Calls `assertPoll` after each poll of each generated history. */
function assertEveryPoll(assertPoll) {
  fc.assert(
    fc.property(pollsArbitrary, (polls) => {
      const history = createFireHistory()
      let minute = 0
      polls.forEach((poll, index) => {
        minute += poll.delayMinutes
        const activeBefore = history.listActive()
        const result = history.applyPoll(minute, poll.events, { otherFireKeys: poll.otherFireKeys })
        assertPoll({ ...result, poll, previousPoll: polls[index - 1], activeBefore, history })
      })
    }),
    { seed: 20270108, numRuns: 40 },
  )
}

test('lists every record exactly once with its current content', () => {
  assertEveryPoll(({ poll, history }) => {
    for (const record of poll.events) {
      const events = [...history.events.values()].filter(
        (event) => event.feedKey === record.feedKey,
      )
      expect(events).toMatchObject([{ ...record, missingSince: null, retiredAt: null }])
    }
  })
})

test('writes each event at most once in a poll', () => {
  assertEveryPoll(({ writes }) => {
    expect(new Set(writes.map((event) => event.id)).size).toBe(writes.length)
  })
})

test('retires only events that two consecutive polls lack', () => {
  assertEveryPoll(({ writes, poll, previousPoll }) => {
    for (const event of writes.filter(({ retiredAt }) => retiredAt !== null)) {
      const recentKeys = [poll, previousPoll].flatMap(({ events, otherFireKeys }) => [
        ...events.map((record) => record.feedKey),
        ...otherFireKeys,
      ])
      expect(recentKeys).not.toContain(event.feedKey)
    }
  })
})

test('reports a change for every rise in level', () => {
  assertEveryPoll(({ activeBefore, history, changes }) => {
    const changedIds = changes.map((change) => change.current.id)
    for (const { id, warningLevel } of activeBefore) {
      const hasRisen =
        getLevelRank(history.events.get(id).warningLevel) > getLevelRank(warningLevel)
      if (hasRisen) expect(changedIds).toContain(id)
    }
  })
})

test('is skipped by isSnapshotStored exactly when it writes nothing and holds no event', () => {
  assertEveryPoll(({ poll, activeBefore, writes }) => {
    const versions = activeBefore.map((event) => ({
      ...event,
      isMissing: event.missingSince !== null,
    }))
    const snapshot = buildFireSnapshot({ ...poll, rejected: [] })
    const hasHeldEvent = activeBefore.some((event) => event.isHeld)
    expect(isSnapshotStored(snapshot, versions)).toBe(writes.length === 0 && !hasHeldEvent)
  })
})
