import { expect, test } from 'vitest'
import { listLocalities } from '../gazetteer/localities'
import { findStateAndTimeZone } from './time-zone'

test.each([
  ['Coolangatta', -28.168, 153.536, 'QLD', 'Australia/Brisbane'],
  ['Tweed Heads', -28.178, 153.541, 'NSW', 'Australia/Sydney'],
  ['Albury', -36.08, 146.916, 'NSW', 'Australia/Sydney'],
  ['Wodonga', -36.121, 146.888, 'VIC', 'Australia/Melbourne'],
  ['Broken Hill', -31.965, 141.451, 'NSW', 'Australia/Broken_Hill'],
  ['Lord Howe Island', -31.55, 159.08, 'NSW', 'Australia/Lord_Howe'],
  ['Eucla', -31.677, 128.883, 'WA', 'Australia/Eucla'],
  ['Border Village', -31.639, 129.004, 'SA', 'Australia/Eucla'],
  ['Birdsville', -25.899, 139.352, 'QLD', 'Australia/Brisbane'],
  ['Warakurna', -25.01, 128.3, 'WA', 'Australia/Perth'],
  ['Canberra', -35.283, 149.128, 'ACT', 'Australia/Sydney'],
  ['Queanbeyan', -35.355, 149.232, 'NSW', 'Australia/Sydney'],
  ['the sea 100 km west of Perth', -32, 114.7, 'WA', 'Australia/Perth'],
])('%s', (_name, lat, lon, state, timeZone) => {
  expect(findStateAndTimeZone({ lat, lon })).toEqual({ state, timeZone })
})

// GeoNames lists Jervis Bay under the ACT, but the monitors and fire feeds around it are NSW's.
test('every locality except Jervis Bay resolves to its own state', () => {
  const mismatches = listLocalities().filter(
    (locality) => findStateAndTimeZone(locality).state !== locality.state,
  )

  expect(mismatches.map(({ name }) => name)).toEqual(['Jervis Bay Village'])
})
