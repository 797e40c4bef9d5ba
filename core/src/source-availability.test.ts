import { expect, test } from 'vitest'
import { NOW, buildSourceHealth, getInstantBeforeNow } from '../test/builders'
import { isSourceAvailable } from './source-availability'

test('a source is unavailable if the clock has been set back a day since its last poll', () => {
  const source = buildSourceHealth({ currentAsOf: getInstantBeforeNow(-1440) })
  expect(isSourceAvailable(source, NOW)).toBe(false)
})
