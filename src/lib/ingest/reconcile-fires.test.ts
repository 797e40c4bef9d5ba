import { beforeEach, describe, expect, test } from 'vitest'
import { createFireHistory, getInstantAtMinute } from '../../../test/support/fire-history'
import {
  buildIncidentRecord,
  buildRectangle,
  buildWarningRecord,
} from '../../../test/support/fire-records'

let history
beforeEach(() => {
  history = createFireHistory()
})

const getFirstEvent = () => history.events.get('event-1')
const buildIncidents = (count) =>
  Array.from({ length: count }, (_, index) => buildIncidentRecord(`key-${index}`))
const buildRejection = (feedKey) => ({ feedKey, isWarning: false, reason: 'No geometry' })

describe('identity', () => {
  test('keeps the id of a feed key whose geometry moves', () => {
    history.applyPoll(0, [buildWarningRecord('a')])
    const { changes } = history.applyPoll(1, [
      buildWarningRecord('a', { geometry: buildRectangle(50) }),
    ])
    expect(changes).toMatchObject([{ previous: { id: 'event-1' }, current: { id: 'event-1' } }])
  })

  test.each([
    { width: 19, expectedId: 'event-1' },
    { width: 21, expectedId: 'event-2' },
  ])(
    'gives $expectedId to a new key whose area grew from 10 to $width',
    ({ width, expectedId }) => {
      history.applyPoll(0, [buildWarningRecord('a')])
      const { changes } = history.applyPoll(1, [
        buildWarningRecord('b', { geometry: buildRectangle(0, width) }),
      ])
      expect(changes[0].current.id).toBe(expectedId)
    },
  )

  test('continues a warning as a community update', () => {
    history.applyPoll(0, [buildWarningRecord('a')])
    history.applyPoll(1, [buildWarningRecord('b', { kind: 'incident', warningLevel: 'none' })])
    expect(history.listActive()).toMatchObject([{ id: 'event-1', kind: 'incident' }])
  })

  test('does not take the id of an event that is still in the feed', () => {
    history.applyPoll(0, [buildWarningRecord('a')])
    const { changes } = history.applyPoll(1, [buildWarningRecord('a'), buildWarningRecord('b')])
    expect(changes).toMatchObject([{ previous: null, current: { id: 'event-2' } }])
  })

  test('does not take the id of an event that is unreadable', () => {
    history.applyPoll(0, [buildWarningRecord('a')])
    history.applyPoll(1, [buildWarningRecord('b')], { rejected: [buildRejection('a')] })
    expect(history.listActive()).toHaveLength(2)
  })

  test('does not match records with stable keys by overlap', () => {
    history.applyPoll(0, [buildWarningRecord('a', { matchesByOverlap: false })])
    const { changes } = history.applyPoll(1, [buildWarningRecord('b', { matchesByOverlap: false })])
    expect(changes[0].previous).toBeNull()
  })

  test('gives the id to the best of two overlapping records', () => {
    history.applyPoll(0, [buildWarningRecord('a')])
    history.applyPoll(1, [
      buildWarningRecord('worse', { geometry: buildRectangle(2) }),
      buildWarningRecord('better', { geometry: buildRectangle(1) }),
    ])
    expect(getFirstEvent().feedKey).toBe('better')
  })

  test('pairs re-issues of one area by kind and level', () => {
    const smokeNotice = { kind: 'smokeNotice' }
    const emergency = { warningLevel: 'emergency' }
    history.applyPoll(0, [buildWarningRecord('a', smokeNotice), buildWarningRecord('b', emergency)])
    history.applyPoll(1, [buildWarningRecord('c', emergency), buildWarningRecord('d', smokeNotice)])
    expect(getFirstEvent().feedKey).toBe('d')
  })

  test.each([
    { minute: 11, expectedId: 'event-1' },
    { minute: 12, expectedId: 'event-2' },
  ])(
    'gives $expectedId at minute $minute to the area of an event that left at minute 1',
    ({ minute, expectedId }) => {
      history.applyPoll(0, [buildWarningRecord('a')])
      history.applyPoll(1, [])
      history.applyPoll(2, [])
      history.applyPoll(minute, [buildWarningRecord('b')])
      expect(history.listActive()).toMatchObject([{ id: expectedId, missingSince: null }])
    },
  )
})

describe('changes', () => {
  test('writes nothing for an unchanged poll', () => {
    history.applyPoll(0, [buildWarningRecord('a')])
    expect(history.applyPoll(1, [buildWarningRecord('a')])).toEqual({
      writes: [],
      revisedIds: [],
      changes: [],
    })
  })

  test('applies a rise that has an older timestamp', () => {
    history.applyPoll(0, [buildWarningRecord('a')])
    const backdated = { warningLevel: 'emergency', updatedAt: getInstantAtMinute(-30) }
    const { changes } = history.applyPoll(1, [buildWarningRecord('a', backdated)])
    expect(changes).toMatchObject([{ previous: { warningLevel: 'advice' }, current: backdated }])
  })

  test.each([
    [{ kind: 'smokeNotice' }, 1],
    [{ warningLevel: 'emergency' }, 1],
    [{ status: 'Contained' }, 1],
    [{ action: 'Leave Now' }, 1],
    [{ description: 'New text' }, 0],
  ])('records %j as %i revisions', (overrides, revisionCount) => {
    history.applyPoll(0, [buildWarningRecord('a')])
    expect(history.applyPoll(1, [buildWarningRecord('a', overrides)]).revisedIds).toHaveLength(
      revisionCount,
    )
  })

  test.each([
    ['a rise', {}, { warningLevel: 'watchAndAct' }, 5],
    ['becoming a warning', { kind: 'incident' }, {}, 5],
    ['a fall', { warningLevel: 'emergency' }, {}, 0],
    ['a repeat', {}, { description: 'New text' }, 0],
  ])('sets escalatedAt after %s', (_name, before, after, expectedMinute) => {
    history.applyPoll(0, [buildWarningRecord('a', before)])
    history.applyPoll(5, [buildWarningRecord('b', after)])
    expect(getFirstEvent().escalatedAt).toBe(getInstantAtMinute(expectedMinute))
  })
})

describe('retirement', () => {
  beforeEach(() => {
    history.applyPoll(0, [buildIncidentRecord('a')])
  })

  test('keeps an event listed and dated after one poll without it', () => {
    history.applyPoll(1, [])
    expect(getFirstEvent()).toMatchObject({ missingSince: getInstantAtMinute(1), retiredAt: null })
  })

  test('retires an event after two consecutive polls without it', () => {
    history.applyPoll(1, [])
    history.applyPoll(2, [])
    expect(getFirstEvent().retiredAt).toBe(getInstantAtMinute(2))
  })

  test('does not retire an event after two separate absences', () => {
    history.applyPoll(1, [])
    history.applyPoll(2, [buildIncidentRecord('a')])
    history.applyPoll(3, [])
    expect(getFirstEvent().retiredAt).toBeNull()
  })

  test('lists a return within 10 minutes without reporting a change', () => {
    history.applyPoll(1, [])
    history.applyPoll(2, [])
    expect(history.applyPoll(11, [buildIncidentRecord('a')]).changes).toEqual([])
    expect(history.listActive()).toHaveLength(1)
  })

  test('reports a later return as new under the same id', () => {
    history.applyPoll(1, [])
    const { changes } = history.applyPoll(12, [buildIncidentRecord('a')])
    expect(changes).toMatchObject([
      { previous: null, current: { id: 'event-1', escalatedAt: getInstantAtMinute(12) } },
    ])
  })

  test.each([
    ['unreadable', { rejected: [buildRejection('a')] }],
    ['retyped', { otherFireKeys: ['a'] }],
  ])('keeps the last good version of an event that is %s', (_name, result) => {
    for (const minute of [1, 2, 200]) history.applyPoll(minute, [], result)
    expect(history.listActive()).toMatchObject([{ status: 'Responding', missingSince: null }])
  })

  test('holds events when no record or key is readable', () => {
    for (const minute of [1, 2]) history.applyPoll(minute, [], { rejected: [buildRejection(null)] })
    expect(history.listActive()).toMatchObject([{ isHeld: true }])
  })
})

describe('mass disappearance', () => {
  test.each([
    { before: 10, after: 4, expectedCount: 10 },
    { before: 10, after: 5, expectedCount: 5 },
    { before: 9, after: 0, expectedCount: 0 },
  ])(
    'lists $expectedCount events after $before fall to $after',
    ({ before, after, expectedCount }) => {
      history.applyPoll(0, buildIncidents(before))
      for (const minute of [1, 2]) history.applyPoll(minute, buildIncidents(after))
      expect(history.listActive()).toHaveLength(expectedCount)
    },
  )

  test('reports only the 8 additions after 31 events, then 1, then 39', () => {
    history.applyPoll(0, buildIncidents(31))
    for (let minute = 1; minute <= 20; minute += 1) history.applyPoll(minute, buildIncidents(1))
    expect(history.listActive()).toHaveLength(31)
    expect(history.applyPoll(21, buildIncidents(39)).changes).toHaveLength(8)
  })

  test('takes additions from the partial response', () => {
    history.applyPoll(0, buildIncidents(31))
    const { changes } = history.applyPoll(1, [buildWarningRecord('new')])
    expect(changes).toMatchObject([{ previous: null, current: { feedKey: 'new' } }])
  })

  test('retires held events after 90 minutes', () => {
    history.applyPoll(0, buildIncidents(31))
    for (const minute of [1, 90]) history.applyPoll(minute, buildIncidents(1))
    expect(history.listActive()).toHaveLength(31)
    history.applyPoll(91, buildIncidents(1))
    expect(history.listActive()).toHaveLength(1)
  })

  test('does not count re-issued warnings as vanished', () => {
    const buildWarnings = (prefix, count) =>
      Array.from({ length: count }, (_, index) =>
        buildWarningRecord(`${prefix}-${index}`, { geometry: buildRectangle(20 * index) }),
      )
    history.applyPoll(0, buildWarnings('first', 12))
    for (const minute of [1, 2]) history.applyPoll(minute, buildWarnings('second', 11))
    expect(history.listActive()).toHaveLength(11)
  })
})
