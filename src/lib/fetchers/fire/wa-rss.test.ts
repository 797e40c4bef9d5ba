import { describe, expect, test } from 'vitest'
import {
  formatXmlElements,
  POINT,
  POLYGON,
  POLYGON_TEXT,
  readFireFeed,
  summarizeOutcome,
} from '../../../../test/support/fire-feed'
import { fetchWaIncidents } from './wa-incidents'
import { fetchWaWarnings } from './wa-warnings'

function readItem(fetcher, overrides) {
  const elements = formatXmlElements({
    guid: '000000000000000000001e10',
    pubDate: 'Fri, 08 Jan 2027 10:00:00 +0800',
    'geo:lat': '-36',
    'geo:long': '146',
    'georss:polygon': '',
    ...overrides,
  })
  return readFireFeed(fetcher, `<rss><channel><item>${elements}</item></channel></rss>`)
}

describe('wa-warnings', () => {
  function readWarning(type: string, overrides = {}) {
    return readItem(fetchWaWarnings, {
      title: `${type} LEAVE NOW - WATTLE FLAT`,
      description: `<![CDATA[<p>Letterhead</p><p data-warning-type="${type}">Heading</p><p>Go.</p></p><ul><li>Head west.</li></ul>]]>`,
      ...overrides,
    })
  }

  test.each([
    ['Bushfire Advice', 'warning/advice'],
    ['BUSHFIRE WATCH AND ACT', 'warning/watchAndAct'],
    ['Bushfire Emergency Warning', 'warning/emergency'],
    ['Ember Attack Emergency Warning', 'warning/emergency'],
    ['Smoke Alert', 'smokeNotice/none'],
    ['Bushfire All Clear', 'ignored'],
    ['Cyclone Emergency Warning', 'ignored'],
    ['Hazmat General Warning', 'ignored'],
  ])('maps %s to %s', async (type, expected) => {
    expect(summarizeOutcome(await readWarning(type))).toBe(expected)
  })

  test('reads the type from the title when the attribute is missing', async () => {
    const result = await readWarning('Bushfire Watch and Act', { description: '' })
    expect(summarizeOutcome(result)).toBe('warning/watchAndAct')
  })

  test('ignores a closure that mentions a bushfire', async () => {
    const closure = { title: 'Park closed by bushfire', link: 'https://example.invalid/closures/1' }
    expect(summarizeOutcome(await readItem(fetchWaWarnings, closure))).toBe('ignored')
  })

  test('splits the title into hazard, action and location', async () => {
    expect((await readWarning('Bushfire Advice')).events).toMatchObject([
      { title: 'Bushfire – WATTLE FLAT', action: 'LEAVE NOW' },
    ])
  })

  test('extracts the message from the e-mail', async () => {
    expect((await readWarning('Bushfire Advice')).events[0].description).toBe('Go.\n\n- Head west.')
  })

  test.each([POLYGON_TEXT, POLYGON_TEXT.replaceAll(',', ' ')])(
    'reads the polygon %s',
    async (text) => {
      const { events } = await readWarning('Bushfire Advice', { 'georss:polygon': text })
      expect(events[0].geometry).toEqual(POLYGON)
    },
  )
})

describe('wa-incidents', () => {
  function readIncident(type: string) {
    return readItem(fetchWaIncidents, {
      title: `${type} (GRASS PATCH, SHIRE OF HILLEND, SOUTH, CAD-ID: 1)`,
    })
  }

  test.each([
    ['BUSHFIRE', 'incident/none'],
    ['Burn Off', 'plannedBurn/none'],
    ['Fire', 'otherFire'],
    ['Report of Smoke', 'ignored'],
  ])('maps %s to %s', async (type, expected) => {
    expect(summarizeOutcome(await readIncident(type))).toBe(expected)
  })

  test('reads the key, title, position and time', async () => {
    expect((await readIncident('Bushfire')).events).toMatchObject([
      {
        feedKey: '000000000000000000001e10',
        title: 'Bushfire – GRASS PATCH',
        geometry: POINT,
        updatedAt: '2027-01-08T02:00:00.000Z',
      },
    ])
  })
})
