import { expect, test } from 'vitest'
import { readFireFeed, summarizeOutcome } from '../../../../test/support/fire-feed'
import { measureProximity, prepareGeometry } from '../../geo/distance'
import { fetchActFires } from './act-fires'

const WARNING = { event_type: 'warning group warning', warning_level: 'Advice' }

function readItem(overrides) {
  const item = {
    id: '7',
    region: 'act',
    event_type: 'incident',
    type: 'GRASS AND BUSH FIRE',
    title: 'GRASS AND BUSH FIRE - WATTLE FLAT',
    latitude: '-36',
    longitude: '146',
    time_of_call: '08 Jan 2027 12:00:00',
    ...overrides,
  }
  return readFireFeed(fetchActFires, [item])
}

test.each([
  [{}, 'incident/none'],
  [{ alert_level: 'Advice' }, 'incident/advice'],
  [{ ...WARNING, warning_level: 'Emergency warning' }, 'warning/emergency'],
  [{ ...WARNING, type: 'HEATWAVE' }, 'ignored'],
  [{ ...WARNING, title: 'TEST ONLY - Bushfire' }, 'ignored'],
  [{ type: 'Hazard Reduction Burn' }, 'plannedBurn/none'],
  [{ type: 'HOUSE FIRE' }, 'otherFire'],
  [{ region: 'NSW' }, 'ignored'],
  [{ event_type: 'hazard' }, 'ignored'],
])('maps %j to %s', async (overrides, expected) => {
  expect(summarizeOutcome(await readItem(overrides))).toBe(expected)
})

test('dates a warning by its time of call in Canberra', async () => {
  const { events } = await readItem({ ...WARNING, last_updated: '08 Jan 2027 14:00:00' })
  expect(events[0].updatedAt).toBe('2027-01-08T01:00:00.000Z')
})

test("reads the action from a warning's title", async () => {
  const { events } = await readItem({
    ...WARNING,
    title: 'ADVICE: Bushfire - Wattle Flat - Monitor Conditions (Ridge Fire)',
  })
  expect(events[0].action).toBe('Monitor Conditions')
})

test('reads the radius of a circle in metres', async () => {
  const polygon = { type: 'circle', center: { lat: -36, lng: 146 }, radius: '2000' }
  const [{ geometry }] = (await readItem({ ...WARNING, polygon })).events
  const { distanceKm } = measureProximity(prepareGeometry(geometry), { lat: -36.1, lon: 146 })
  expect(distanceKm).toBeCloseTo(11.12 - 2, 2)
})

test('fails on an empty array', async () => {
  await expect(readFireFeed(fetchActFires, [])).rejects.toThrow('the list of items is empty')
})
