import fc from 'fast-check'
import { expect, test } from 'vitest'
import { SYDNEY_TIME, buildSourceHealth, getInstantBeforeNow } from '../test/builders'
import { summarizeFires } from './fire-summary'

const OUTAGE = { isAvailable: false, currentAsOf: getInstantBeforeNow(30) }

function summarizeWith({ sources = [buildSourceHealth()], heldSince = null, ...counts } = {}) {
  const allCounts = { warning: 0, incident: 0, smokeNotice: 0, plannedBurn: 0, ...counts }
  return summarizeFires(
    { radiusKm: 25, counts: allCounts, highestLevel: 'none', heldSince, sources },
    SYDNEY_TIME,
  )
}

test('an absence of fires is dated', () => {
  expect(summarizeWith().headline).toBe('No fires reported within 25 km as of 21:40')
})

test('the count is the warnings plus the incidents', () => {
  expect(summarizeWith({ warning: 1, incident: 2, plannedBurn: 4 }).headline).toBe(
    '3 fires within 25 km',
  )
})

test('burns and smoke notices are named apart', () => {
  expect(summarizeWith({ smokeNotice: 1, plannedBurn: 2 }).otherReports).toBe(
    '1 smoke notice and 2 planned burns',
  )
})

test('an unavailable source replaces a count of 0', () => {
  expect(summarizeWith({ sources: [buildSourceHealth(OUTAGE)] }).headline).toBe(
    'NSW fire data unavailable since 21:10',
  )
})

test('the last known fires stay, dated, during an outage', () => {
  expect(summarizeWith({ warning: 1, sources: [buildSourceHealth(OUTAGE)] })).toMatchObject({
    headline: '1 fire within 25 km as of 21:10',
    notice: 'NSW fire data unavailable since 21:10',
  })
})

test('held fires are dated', () => {
  expect(summarizeWith({ incident: 2, heldSince: getInstantBeforeNow(20) }).headline).toBe(
    '2 fires within 25 km as of 21:20',
  )
})

test('a source of burns speaks only for burns', () => {
  const sources = [buildSourceHealth(), buildSourceHealth({ ...OUTAGE, kind: 'burns' })]
  expect(summarizeWith({ sources })).toMatchObject({
    status: 'none',
    notice: 'NSW planned burn data unavailable since 21:10',
  })
})

test('a rejected warning replaces "No fires reported"', () => {
  expect(summarizeWith({ sources: [buildSourceHealth({ isIncomplete: true })] }).headline).toBe(
    'NSW fire data incomplete',
  )
})

test('an absence of fires is stated only if every source is available, complete and recent', () => {
  const source = fc.record({
    isAvailable: fc.boolean(),
    isIncomplete: fc.boolean(),
    ageMinutes: fc.nat(20),
  })
  fc.assert(
    fc.property(fc.array(source, { maxLength: 3 }), (inputs) => {
      const sources = inputs.map((input) =>
        buildSourceHealth({ ...input, currentAsOf: getInstantBeforeNow(input.ageMinutes) }),
      )
      const areAllHealthy = inputs.every(
        (input) => input.isAvailable && !input.isIncomplete && input.ageMinutes <= 13,
      )
      expect(summarizeWith({ sources }).status === 'none').toBe(inputs.length > 0 && areAllHealthy)
    }),
    { seed: 3, numRuns: 300 },
  )
})
