import { expect, test } from 'vitest'
import { POLYGON, readFireFeed, summarizeOutcome } from '../../../../test/support/fire-feed'
import { fetchVicFires } from './vic-fires'

function readItem(overrides) {
  const properties = {
    id: 50001,
    feedType: 'warning',
    sourceOrg: 'EMV',
    category1: 'Advice',
    category2: 'Fire',
    location: 'Wattle Flat',
    created: '2027-01-08T12:00:00+11:00',
    ...overrides,
  }
  return readFireFeed(fetchVicFires, { features: [{ geometry: POLYGON, properties }] })
}

test.each([
  [{ category1: 'EMERGENCY WARNING', category2: 'fire' }, 'warning/emergency'],
  [{ category1: 'Evacuate Immediately' }, 'warning/emergency'],
  [{ category1: 'Warning' }, 'warning/watchAndAct'],
  [{ category1: 'Watch and Act', category2: 'Ember Attack' }, 'warning/watchAndAct'],
  [{ category1: 'Watch and Act', feedType: 'bulletin' }, 'warning/watchAndAct'],
  [{ category1: 'Level Five' }, 'warning/none'],
  [{ category1: null }, 'rejected'],
  [{ category1: 'Emergency Warning', category2: 'Met' }, 'ignored'],
  [{ category1: 'Community Update' }, 'incident/none'],
  [{ category2: 'Health', cap: { event: 'Air Quality' } }, 'smokeNotice/advice'],
  [{ category1: 'Community Update', cap: { event: 'air quality' } }, 'smokeNotice/none'],
  [
    { category2: 'CBRNE', cap: { category: 'CBRNE' }, text: 'A grassfire reached tyres.' },
    'warning/advice',
  ],
  [{ category2: 'CBRNE', cap: { category: 'CBRNE' }, text: 'A tank is leaking.' }, 'ignored'],
])('maps the message %j to %s', async (overrides, expected) => {
  expect(summarizeOutcome(await readItem(overrides))).toBe(expected)
})

test.each([
  ['VIC/NEW', 'Fire', 'Bushfire', 'incident/none'],
  ['VIC/CFA', 'Other', 'Grass and Scrub', 'incident/none'],
  ['VIC/DEECA', 'Planned Burn', 'Planned Burn', 'plannedBurn/none'],
  ['VIC/CFA', 'Fire', 'Other', 'otherFire'],
  ['VIC/CFA', 'Fire', 'Total Fire Ban', 'ignored'],
  ['VIC/CFA', 'Fire', 'Fire Danger Rating', 'ignored'],
  ['NSW/RFS', 'Fire', 'Bushfire', 'ignored'],
  ['sa/cfs', 'Fire', 'Bushfire', 'ignored'],
])('maps the incident %s, %s, %s to %s', async (sourceOrg, category1, category2, expected) => {
  const result = await readItem({ feedType: 'incident', sourceOrg, category1, category2 })
  expect(summarizeOutcome(result)).toBe(expected)
})

test.each(['Advice', 'Community Update'])(
  'matches a re-issued %s by overlap',
  async (category1) => {
    expect((await readItem({ category1 })).events[0].matchesByOverlap).toBe(true)
  },
)

test('uses the creation time when the update time is missing', async () => {
  expect((await readItem({})).events[0].updatedAt).toBe('2027-01-08T01:00:00.000Z')
})

test('abbreviates a long list of localities in the title', async () => {
  const { events } = await readItem({ cap: { event: 'Grass Fire' }, location: 'A, B, C, D, E' })
  expect(events[0].title).toBe('Grass Fire – A, B, C and 2 more')
})

test("builds a warning's link from its id", async () => {
  expect((await readItem({})).events[0].url).toBe(
    'https://emergency.vic.gov.au/respond/#!/warning/50001/moreinfo',
  )
})

test("omits the staff member's address", async () => {
  const { events } = await readItem({ cap: { contact: 'officer@example.invalid' } })
  expect(JSON.stringify(events[0])).not.toContain('officer@')
})
