import { expect, test } from 'vitest'
import { POINT, readFireFeed, summarizeOutcome } from '../../../../test/support/fire-feed'
import { fetchTasIncidents } from './tas-incidents'

function readItem(overrides) {
  const properties = {
    id: '1',
    feedType: 'incident',
    type: { name: 'Bushfire' },
    address: 'Wattle Flat',
    location: { lat: -36, lng: 146 },
    changed: '2027-01-08T01:00:00+00:00',
    ...overrides,
  }
  const geometry = { type: 'GeometryCollection', geometries: [] }
  return readFireFeed(fetchTasIncidents, { features: [{ geometry, properties }] })
}

test.each([
  [{ feedType: 'Incident', type: { name: 'BUSHFIRE' } }, 'incident/none'],
  [{ type: { name: 'Fuel Reduction Burn' } }, 'plannedBurn/none'],
  [{ type: { name: 'Structure Fire' } }, 'otherFire'],
  [{ feedType: 'warning' }, 'ignored'],
  [{ feedType: 'bulletin' }, 'rejected'],
  [{ type: null }, 'rejected'],
])('maps %j to %s', async (overrides, expected) => {
  expect(summarizeOutcome(await readItem(overrides))).toBe(expected)
})

test('uses the location when the collection is empty', async () => {
  expect((await readItem({})).events[0].geometry).toEqual(POINT)
})

test('converts the body to plain text', async () => {
  const { events } = await readItem({
    bodyHtml: '<h2>Roads &amp; tracks</h2><script>run()</script><p>Closed</p>',
  })
  expect(events[0].description).toBe('Roads & tracks\n\nClosed')
})
