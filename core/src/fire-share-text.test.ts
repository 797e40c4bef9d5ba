import { expect, test } from 'vitest'
import { getInstantBeforeNow } from '../test/builders'
import { DISCLAIMER, EMERGENCY_LINE } from './disclaimer'
import { formatFireShareText } from './fire-share-text'

const FIRE = {
  agency: 'DFES',
  kind: 'warning',
  warningLevel: 'emergency',
  title: 'Bushfire, Toodyay',
  status: 'Out of control',
  action: 'Leave Immediately',
  updatedAt: getInstantBeforeNow(10),
  url: 'https://agency.example/1',
  missingSince: null,
  retiredAt: null,
}

function formatLines(fireOverrides = {}, overrides = {}) {
  return formatFireShareText({
    fire: { ...FIRE, ...fireOverrides },
    distanceText: '40 km NE of Mundaring',
    currentAsOf: getInstantBeforeNow(1),
    outageText: null,
    timeZone: 'Australia/Perth',
    ...overrides,
  }).split('\n')
}

test('a shared fire is dated in absolute time and attributed', () => {
  expect(formatLines()).toEqual([
    'Emergency Warning: Bushfire, Toodyay',
    'DFES says: Leave Immediately',
    'Status: Out of control',
    '40 km NE of Mundaring',
    'Source: DFES, updated Thu 7 Jan 18:30 AWST',
    'https://agency.example/1',
    '',
    `Via Southerly, as of Thu 7 Jan 18:39 AWST. ${DISCLAIMER} ${EMERGENCY_LINE}`,
  ])
})

test('absent fields leave no line', () => {
  const lines = formatLines({ status: '', action: null, url: null }, { distanceText: null })
  expect(lines.slice(1, 3)).toEqual(['Source: DFES, updated Thu 7 Jan 18:30 AWST', ''])
})

test('a retired fire leads with its removal', () => {
  expect(formatLines({ retiredAt: getInstantBeforeNow(5) })[0]).toBe(
    'No longer listed by the agency since Thu 7 Jan 18:35 AWST. Its last report:',
  )
})

test('a held fire leads with its absence from the feed', () => {
  expect(formatLines({ missingSince: getInstantBeforeNow(5) })[0]).toMatch(/^Missing from .* 18:35/)
})

test('an outage is stated', () => {
  const lines = formatLines({}, { outageText: 'WA fire data unavailable' })
  expect(lines.at(-1)).toContain('WA fire data unavailable.')
})
