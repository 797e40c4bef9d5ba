import { expect, test } from 'vitest'
import {
  formatCapParameters,
  formatXmlElements,
  POINT,
  POLL_TIME,
  POLYGON,
  POLYGON_TEXT,
  readFireFeed,
  summarizeOutcome,
} from '../../../../test/support/fire-feed'
import { fetchTasWarnings } from './tas-warnings'

function formatAlert({
  status = 'Actual',
  incidents = 'TFS:000123-08012027',
  level = 'Advice',
  areaDesc = 'Wattle Flat',
  polygon = '',
  ...overrides
}) {
  const info = formatXmlElements({
    category: 'Fire',
    event: 'Bushfire',
    eventCode: '<value>bushFire</value>',
    headline: 'Bushfire Advice - Wattle Flat - Monitor conditions',
    web: 'https://alert.example.invalid/?id=page-1',
    area: formatXmlElements({ areaDesc, polygon, circle: '-36,146 10' }),
    ...overrides,
  })
  const alert = formatXmlElements({
    identifier: '000123-08012027-1',
    sent: '2027-01-08T12:00:00+11:00',
    status,
    incidents,
    info: info + formatCapParameters({ AlertLevel: level }),
  })
  return `<contentObject><xmlContent><embeddedXMLContent>
    <cap:alert>${alert}</cap:alert>
  </embeddedXMLContent></xmlContent></contentObject>`
}

function readAlerts(...alerts) {
  const content = `<dateTimeSent>2027-01-08T14:00:00+11:00</dateTimeSent>${alerts.map(formatAlert).join('')}`
  return readFireFeed(fetchTasWarnings, `<EDXLDistribution>${content}</EDXLDistribution>`)
}

test.each([
  [{ level: 'WATCH AND ACT' }, 'warning/watchAndAct'],
  [{ category: 'Met', event: 'Storm', level: 'Emergency Warning' }, 'ignored'],
  [{ level: 'Not Yet Known' }, 'ignored'],
  [{ status: 'Test' }, 'ignored'],
  [
    { status: 'Test', event: 'Smoke Alert', description: 'For the latest, listen to radio.' },
    'smokeNotice/none',
  ],
  [{ status: 'Test', event: 'Smoke Alert', description: 'This is a test.' }, 'ignored'],
])('maps %j to %s', async (alert, expected) => {
  expect(summarizeOutcome(await readAlerts(alert))).toBe(expected)
})

test('accepts an envelope without alerts', async () => {
  expect(await readAlerts()).toMatchObject({ events: [], rejected: [], builtAt: POLL_TIME })
})

test('splits the headline into title and action', async () => {
  expect((await readAlerts({})).events).toMatchObject([
    { title: 'Bushfire – Wattle Flat', action: 'Monitor conditions' },
  ])
})

test.each([
  [POLYGON_TEXT, POLYGON],
  ['', POINT],
])('prefers the polygon "%s" to the centre of the circle', async (polygon, expected) => {
  expect((await readAlerts({ polygon })).events[0].geometry).toEqual(expected)
})

test("separates one incident's warning and smoke alert", async () => {
  const { events } = await readAlerts(
    {},
    { event: 'Smoke Alert', eventCode: '<value>smoke</value>' },
  )
  expect(events.map((event) => event.feedKey)).toEqual([
    'TFS:000123-08012027|bushfire',
    'TFS:000123-08012027|smoke',
  ])
})

test("separates one incident's warnings by area", async () => {
  expect((await readAlerts({}, { areaDesc: 'Gum Flat' })).events).toHaveLength(2)
})

test("keys an alert without an incident on its page's id", async () => {
  expect((await readAlerts({ incidents: 'TFS:0' })).events[0].feedKey).toBe('page-1')
})
