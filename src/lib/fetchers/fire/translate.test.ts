import { getLevelRank, WARNING_LEVELS } from '@southerly/core'
import fc from 'fast-check'
import { z } from 'zod'
import { describe, expect, test, vi } from 'vitest'
import { POINT, POLL_TIME, POLYGON } from '../../../../test/support/fire-feed'
import { logger } from '../../logger'
import { buildCollection, buildPoint, parseLatLonPolygon } from './geometry'
import { translateItems } from './translate'

/** A feed whose items are already in the shape that the shared step takes. */
const FEED = {
  sourceId: 'made-up',
  state: 'VIC',
  agency: 'Agency',
  url: 'https://agency.example.invalid/',
  hasWarnings: true,
  itemSchema: z.looseObject({}),
  getKey: (item) => item.key,
  classifyItem: (item) => item,
  describeItem: (item) => item,
} as const

function translateOverrides(...overrides) {
  const items = overrides.map((override, index) => ({
    key: `key-${index}`,
    kind: 'incident',
    warningLevel: 'none',
    title: 'Bushfire',
    geometry: POINT,
    updatedAt: new Date('2027-01-08T01:00:00Z'),
    ...override,
  }))
  return translateItems(FEED, items, POLL_TIME)
}

describe('rejection', () => {
  test('loads eight of ten records when one is at 0,0 and one has no geometry', () => {
    const { events, rejected } = translateOverrides(
      { geometry: buildPoint(0, 0) },
      { geometry: null, kind: 'warning' },
      ...Array(8).fill({}),
    )
    expect(events).toHaveLength(8)
    expect(rejected).toMatchObject([
      { feedKey: 'key-0', isWarning: false },
      { feedKey: 'key-1', isWarning: true },
    ])
  })

  test('treats an unreadable record as a possible warning', () => {
    expect(translateItems(FEED, [null], POLL_TIME).rejected).toMatchObject([
      { feedKey: null, isWarning: true },
    ])
  })

  test.each([
    [{ key: ' ' }, 'Identifier is missing'],
    [{ title: '' }, 'Title is missing'],
    [{ updatedAt: null }, 'Time is missing or malformed'],
  ])('rejects %j', (override, reason) => {
    expect(translateOverrides(override).rejected).toMatchObject([{ reason }])
  })

  test('dates a warning without a time by the poll', () => {
    const { events } = translateOverrides({ kind: 'warning', updatedAt: null })
    expect(events[0].updatedAt).toBe(POLL_TIME.toISOString())
  })

  test('keeps the marker of a warning with an invalid polygon, and reports the loss', () => {
    const geometry = buildCollection([POINT, parseLatLonPolygon('1,2 3,4 5,6')])
    expect(translateOverrides({ kind: 'warning', geometry })).toMatchObject({
      events: [{ geometry: POINT }],
      rejected: [{ isWarning: true }],
    })
  })

  test('reports the key of another sort of fire', () => {
    expect(translateOverrides({ kind: 'otherFire' })).toMatchObject({
      events: [],
      otherFireKeys: ['key-0'],
    })
  })
})

describe('content', () => {
  test.each(['javascript:alert(1)', 'tel:000', '/relative'])(
    "replaces the link %s with the agency's page",
    (url) => {
      expect(translateOverrides({ url }).events[0].url).toBe(FEED.url)
    },
  )

  test('removes characters that PostgreSQL refuses', () => {
    const text = 'a\u0000b\u0007c\ud800 🔥'
    const { events } = translateOverrides({
      key: text,
      title: text,
      status: text,
      action: text,
      description: text,
    })
    const expected = 'abc 🔥'
    expect(events).toMatchObject([
      {
        feedKey: expected,
        title: expected,
        status: expected,
        action: expected,
        description: expected,
      },
    ])
  })

  test('normalises line breaks', () => {
    const { events } = translateOverrides({ description: 'One \r\n\r\n\r\nTwo\r\n' })
    expect(events[0].description).toBe('One\n\nTwo')
  })

  test('never marks a warning as finished', () => {
    expect(translateOverrides({ kind: 'warning', status: 'Safe' }).events[0].isFinished).toBe(false)
  })

  test('logs an unknown term once', () => {
    const logWarning = vi.spyOn(logger, 'warn')
    translateOverrides({ unknownTerm: 'Meteor' })
    translateOverrides({ unknownTerm: 'Meteor' })
    expect(logWarning).toHaveBeenCalledExactlyOnceWith(
      { sourceId: 'made-up', term: 'Meteor' },
      expect.any(String),
    )
  })
})

describe('duplicate keys', () => {
  test('collapses an exact repeat', () => {
    expect(translateOverrides({ key: 'a' }, { key: 'a' })).toEqual(translateOverrides({ key: 'a' }))
  })

  test('prefers the higher warning to a newer one over the same area', () => {
    const { events } = translateOverrides(
      { key: 'a', kind: 'warning', warningLevel: 'advice', updatedAt: POLL_TIME },
      { key: 'a', kind: 'warning', warningLevel: 'emergency' },
    )
    expect(events).toMatchObject([{ feedKey: 'a', warningLevel: 'emergency' }])
  })

  test('prefers an unfinished incident to a finished one', () => {
    const { events } = translateOverrides(
      { key: 'a', status: 'Safe' },
      { key: 'a', status: 'Going' },
    )
    expect(events).toMatchObject([{ status: 'Going' }])
  })

  const warningLists = fc.array(
    fc.record({
      key: fc.constant('a'),
      kind: fc.constant('warning'),
      warningLevel: fc.constantFrom(...WARNING_LEVELS),
      action: fc.constantFrom('Leave', 'Shelter'),
      geometry: fc.constantFrom<object>(POINT, POLYGON),
    }),
    { minLength: 1 },
  )

  test('always yields unique keys', () => {
    const property = fc.property(warningLists, (warnings) => {
      const keys = translateOverrides(...warnings).events.map((event) => event.feedKey)
      expect(new Set(keys).size).toBe(keys.length)
    })
    fc.assert(property, { seed: 1 })
  })

  test('always gives the key to the highest level', () => {
    const property = fc.property(warningLists, (warnings) => {
      const event = translateOverrides(...warnings).events.find(({ feedKey }) => feedKey === 'a')
      const ranks = warnings.map((warning) => getLevelRank(warning.warningLevel))
      expect(event?.warningLevel).toBe(WARNING_LEVELS[Math.max(...ranks)])
    })
    fc.assert(property, { seed: 2 })
  })
})
