import { expect, test } from 'vitest'
import { POLYGON, readFireFeed, summarizeOutcome } from '../../../../test/support/fire-feed'
import { fetchQldFires } from './qld-fires'

function readItem(overrides) {
  const properties = {
    UniqueID: 'WARN-1',
    WarningLevel: 'Advice',
    WarningArea: 'Wattle Flat ',
    GroupedType: 'FIRE VEGETATION',
    ItemDateTimeLocal_ISO: '2027-01-08T11:00:00+10:00',
    ...overrides,
  }
  return readFireFeed(fetchQldFires, { features: [{ geometry: POLYGON, properties }] })
}

test.each([
  [{ WarningLevel: 'emergency warning' }, 'warning/emergency'],
  [{ CallToAction: 'AVOID SMOKE (burn)' }, 'smokeNotice/advice'],
  [{ WarningLevel: 'Watch and Act', CallToAction: 'Avoid Smoke' }, 'warning/watchAndAct'],
  [{ WarningLevel: 'Watch and Act', GroupedType: null }, 'warning/watchAndAct'],
  [{ WarningLevel: 'Information', CallToAction: 'Avoid smoke if you can.' }, 'incident/none'],
  [{ WarningLevel: 'INFORMATION', GroupedType: 'Fire Permitted Burn' }, 'plannedBurn/none'],
  [{ ItemExpiryDateTimeLocal_ISO: '2026-12-01T00:00:00+10:00' }, 'warning/advice'],
  [{ WarningLevel: null }, 'rejected'],
  [{ WarningTitle: 'TEST - Wattle Flat' }, 'ignored'],
])('maps %j to %s', async (overrides, expected) => {
  expect(summarizeOutcome(await readItem(overrides))).toBe(expected)
})

test('keys a warning on its area text', async () => {
  expect((await readItem({})).events[0].feedKey).toBe('wattle flat')
})

test("does not use an incident's stock paragraph as its action", async () => {
  const { events } = await readItem({
    WarningLevel: 'Information',
    CallToAction: 'There is a fire.',
  })
  expect(events[0].action).toBeNull()
})

test('omits dispatcher notes', async () => {
  const { events } = await readItem({
    WarningLevel: 'Information',
    Location_Name: 'GATE CODE 1',
    MIN_Details: 'GATE CODE 2',
  })
  expect(JSON.stringify(events[0])).not.toContain('GATE CODE')
})
