import { expect, test } from 'vitest'
import { SOURCES } from '@/lib/sources/catalog'
import { isPollDue } from './schedule'

const MINUTES_PER_DAY = 1440

test.each(SOURCES)('polls $id every $cadenceMinutes minutes, across midnight too', (source) => {
  const dueMinutes = [...Array(2 * MINUTES_PER_DAY).keys()].filter((minute) =>
    isPollDue(source, minute % MINUTES_PER_DAY),
  )
  const intervals = dueMinutes.slice(1).map((minute, index) => minute - dueMinutes[index])
  expect(new Set(intervals)).toEqual(new Set([source.cadenceMinutes]))
})
