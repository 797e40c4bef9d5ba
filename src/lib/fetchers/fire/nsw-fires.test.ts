import { expect, test } from 'vitest'
import { POLYGON, readFireFeed, summarizeOutcome } from '../../../../test/support/fire-feed'
import { fetchNswFires } from './nsw-fires'

function readItem({ type = 'Bush Fire', status = 'Out of control', extraLine = '', ...overrides }) {
  const properties = {
    title: 'Wattle Rd, Hillend',
    category: 'Advice',
    guid: 'https://incidents.example.invalid/incidents/700001',
    pubDate: '7/01/2027 1:05:00 PM',
    link: 'https://rfs.example.invalid/fires',
    description: `STATUS: ${status} <br />TYPE: ${type} <br />${extraLine}<br />UPDATED: 8 Jan 2027 00:06`,
    ...overrides,
  }
  return readFireFeed(fetchNswFires, { features: [{ geometry: POLYGON, properties }] })
}

test.each([
  ['Emergency Warning', 'Bush Fire', 'Out of control', 'warning/emergency'],
  ['WATCH AND ACT', 'Unheard Of', 'Under control', 'warning/watchAndAct'],
  ['Planned Burn', 'Bush Fire', 'Under control', 'plannedBurn/none'],
  ['Advice', 'Hazard Reduction', 'Being controlled', 'plannedBurn/none'],
  ['Not Applicable', 'Burn off', 'Under control', 'plannedBurn/none'],
  ['Advice', 'Grass Fire', 'Being controlled', 'warning/advice'],
  ['advice', 'BUSH  FIRE', 'UNDER CONTROL', 'incident/advice'],
  ['Not Applicable', 'Grass Fire', 'Responding', 'incident/none'],
  ['Advice', 'Haystack fire', 'Out of control', 'otherFire'],
  ['Advice', 'Fire Alarm', 'Responding', 'ignored'],
  ['Advice', 'Flood/Storm/Tree Down', 'Responding', 'ignored'],
  ['Advice', '', 'Responding', 'rejected'],
  ['', 'Bush Fire', 'Out of control', 'rejected'],
])('maps %s, %s, %s to %s', async (category, type, status, expected) => {
  expect(summarizeOutcome(await readItem({ category, type, status }))).toBe(expected)
})

test('reads the key, title and status', async () => {
  expect((await readItem({})).events).toMatchObject([
    { feedKey: '700001', title: 'Bush Fire – Wattle Rd, Hillend', status: 'Out of control' },
  ])
})

test("treats a warning's polygon as the fire ground", async () => {
  expect((await readItem({})).events).toMatchObject([{ kind: 'warning', areaType: 'fireArea' }])
})

test('reads pubDate day first and as UTC', async () => {
  expect((await readItem({})).events[0].updatedAt).toBe('2027-01-07T13:05:00.000Z')
})

test('falls back to UPDATED in Sydney time', async () => {
  expect((await readItem({ pubDate: null })).events[0].updatedAt).toBe('2027-01-07T13:06:00.000Z')
})

test('links to the major fire update', async () => {
  const extraLine =
    "MAJOR FIRE UPDATE AS AT 8 Jan 2027 1:03PM: <a href='https://rfs.example.invalid/mfu?id=9'>More</a>"
  expect((await readItem({ extraLine })).events[0].url).toBe('https://rfs.example.invalid/mfu?id=9')
})

test('keeps a fire of the ACT', async () => {
  const { events } = await readItem({ extraLine: 'RESPONSIBLE AGENCY: ACT Parks' })
  expect(events).toMatchObject([{ state: 'ACT' }])
})
