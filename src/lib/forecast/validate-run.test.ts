import { expect, test } from 'vitest'
import { buildForecastRun } from '../../../test/support/forecasts'
import { validateRun } from './validate-run'

const NOW = new Date('2027-01-08T12:20:00Z')

function buildRun(overrides = {}) {
  return buildForecastRun({
    model: 'cams',
    runAt: '2027-01-08T00:00:00Z',
    field: () => 5,
    ...overrides,
  })
}

test('accepts a run whose last hour is the current one', async () => {
  const run = await buildRun({ hourCount: 13 })

  expect(() => validateRun(run, NOW)).not.toThrow()
})

test.each([
  ['has ended', { hourCount: 12 }, 'no value from the current hour on'],
  ['has only missing values', { field: () => NaN }, 'no value from the current hour on'],
  ['is dated in the future', { runAt: '2027-01-09T00:00:00Z' }, 'Expected a past run time'],
])('rejects a run that %s', async (_name, overrides, message) => {
  const run = await buildRun(overrides)

  expect(() => validateRun(run, NOW)).toThrow(message)
})

test('rejects a grid that ends at the east coast', async () => {
  const run = await buildRun()
  run.grid.lonAxis = { start: 112, step: 1, count: 43 }

  expect(() => validateRun(run, NOW)).toThrow('does not reach Lord Howe Island')
})

test('rejects hours that precede the run', async () => {
  const run = { ...(await buildRun()), runAt: new Date('2027-01-08T12:00:00Z') }

  expect(() => validateRun(run, NOW)).toThrow('is outside the run')
})
