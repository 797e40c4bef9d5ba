import { NOW, buildSourceHealth, getInstantBeforeNow } from '../../core/test/builders'
import { formatLastUpdate, getDisplayedStatus, summarizeSources } from './source-status'

test.each([
  ['a current source', {}, 'ok'],
  ['an "ok" cached an hour ago', { currentAsOf: getInstantBeforeNow(60) }, 'unknown'],
  ['a source that rejected a warning', { isIncomplete: true }, 'incomplete'],
  ['a source whose last poll failed', { status: 'failing' }, 'failing'],
])('the status of %s', (_, overrides, expectedStatus) => {
  expect(getDisplayedStatus(buildSourceHealth(overrides), NOW)).toBe(expectedStatus)
})

test('the summary counts only the sources displayed as up to date', () => {
  const sources = [buildSourceHealth(), buildSourceHealth({ isIncomplete: true })]

  expect(summarizeSources(sources, NOW)).toBe('1 of 2 up to date')
})

test('a source that has never succeeded has no update time', () => {
  expect(formatLastUpdate(buildSourceHealth({ currentAsOf: null }), NOW)).toBe('No update yet')
})
