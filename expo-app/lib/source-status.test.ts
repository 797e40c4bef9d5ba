import { formatLastUpdate, getDisplayedStatus, summarizeSources } from './source-status'

const NOW = new Date('2027-01-08T12:00:00Z')

function buildSource(overrides = {}) {
  return {
    id: 'nsw-fires',
    kind: 'fires',
    state: 'NSW',
    cadenceMinutes: 1,
    status: 'ok',
    isAvailable: true,
    isIncomplete: false,
    currentAsOf: '2027-01-08T11:59:00Z',
    ...overrides,
  }
}

test.each([
  ['a current source', {}, 'ok'],
  ['an "ok" cached an hour ago', { currentAsOf: '2027-01-08T11:00:00Z' }, 'unknown'],
  ['a source that rejected a warning', { isIncomplete: true }, 'incomplete'],
  ['a source whose last poll failed', { status: 'failing' }, 'failing'],
])('the status of %s', (_, overrides, expectedStatus) => {
  expect(getDisplayedStatus(buildSource(overrides), NOW)).toBe(expectedStatus)
})

test('the summary counts only the sources displayed as up to date', () => {
  const sources = [buildSource(), buildSource({ isIncomplete: true })]

  expect(summarizeSources(sources, NOW)).toBe('1 of 2 up to date')
})

test('a source that has never succeeded has no update time', () => {
  expect(formatLastUpdate(buildSource({ currentAsOf: null }), NOW)).toBe('No update yet')
})
