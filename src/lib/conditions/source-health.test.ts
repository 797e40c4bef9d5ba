import { MINUTE_MS } from '@southerly/core'
import { expect, test } from 'vitest'
import { computeSourceHealth } from './source-health'

const NOW = new Date('2027-01-08T10:00:00Z')
const SOURCE = {
  id: 'source',
  kind: 'fires',
  state: 'NSW',
  cadenceMinutes: 1,
  frozenAfterMinutes: 60,
}

function getTimeMinutesAgo(minutes) {
  return new Date(NOW.getTime() - minutes * MINUTE_MS)
}

test.each([
  ['three cadences since the last success', { lastSuccessAt: getTimeMinutesAgo(3) }, 'ok', true],
  ['more than three cadences', { lastSuccessAt: getTimeMinutesAgo(3.1) }, 'late', false],
  ['one failure', { lastSuccessAt: getTimeMinutesAgo(1), lastError: 'HTTP 500' }, 'failing', true],
  [
    'repeated failures',
    { lastSuccessAt: getTimeMinutesAgo(30), lastError: 'HTTP 500' },
    'failing',
    false,
  ],
  ['a frozen feed', { lastSuccessAt: NOW, builtAt: getTimeMinutesAgo(61) }, 'late', false],
  ['a removed credential', { lastSuccessAt: NOW, isConfigured: false }, 'notConfigured', false],
  ['no poll yet', undefined, 'late', false],
])('%s', (_description, state, status, isAvailable) => {
  expect(computeSourceHealth(SOURCE, state, NOW)).toMatchObject({ status, isAvailable })
})

test('a frozen feed is current as of its build time', () => {
  const builtAt = getTimeMinutesAgo(300)

  const { currentAsOf } = computeSourceHealth(SOURCE, { lastSuccessAt: NOW, builtAt }, NOW)

  expect(currentAsOf).toBe(builtAt.toISOString())
})

test('an air source that answers without ever giving a value is late', () => {
  const health = computeSourceHealth({ ...SOURCE, kind: 'air' }, { lastSuccessAt: NOW }, NOW)

  expect(health).toMatchObject({ status: 'late', isAvailable: false, currentAsOf: null })
})
