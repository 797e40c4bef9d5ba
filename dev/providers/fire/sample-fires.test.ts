import { HOUR_MS, listGeometryParts, MINUTE_MS } from '@southerly/core'
import { beforeAll, expect, test } from 'vitest'
import { FIRE_FETCHERS } from '@/lib/fetchers/fire'
import type { FireRecord } from '@/lib/fetchers/types'
import { measureProximity, prepareGeometry } from '@/lib/geo/distance'
import { FIRE_SOURCES } from '@/lib/sources/fire'
import { runFetcherOnStandIn } from '../../../test/support/stand-in'
import { Scenario } from '../scenario'
import { FIRE_STAND_INS } from '.'
import { listSampleFires } from './sample-fires'

const NOW = new Date('2027-01-08T03:20:30Z')

let eventsBySource: FireRecord[][]

beforeAll(async () => {
  const scenario = new Scenario({ getNow: () => NOW })
  const results = await Promise.all(
    FIRE_SOURCES.map(({ id }) =>
      runFetcherOnStandIn(id, FIRE_FETCHERS[id], FIRE_STAND_INS, scenario),
    ),
  )
  eventsBySource = results.map((result) => result.events)
})

function listEventsNear(lat: number, lon: number, radiusKm: number) {
  return eventsBySource
    .flat()
    .filter(
      ({ geometry }) =>
        measureProximity(prepareGeometry(geometry), { lat, lon }).distanceKm <= radiusKm,
    )
}

test('publishes every sample exactly once, with its kind and level', () => {
  const listLabels = (fires) =>
    fires.map((fire) => `${fire.state} ${fire.kind} ${fire.warningLevel}`).sort()
  expect(listLabels(eventsBySource.flat())).toEqual(listLabels(listSampleFires(NOW)))
})

test('gives every source an event', () => {
  expect(eventsBySource).not.toContainEqual([])
})

test.each([
  ['Sydney', -33.87, 151.21],
  ['Melbourne', -37.81, 144.96],
  ['Brisbane', -27.47, 153.03],
  ['Adelaide', -34.93, 138.6],
  ['Perth', -31.95, 115.86],
  ['Hobart', -42.88, 147.33],
  ['Darwin', -12.46, 130.84],
  ['Canberra', -35.28, 149.13],
])('has a fire within 25 km of %s', (_name, lat, lon) => {
  expect(listEventsNear(lat, lon, 25)).not.toEqual([])
})

test('has nothing near Broome', () => {
  expect(listEventsNear(-17.96, 122.24, 300)).toEqual([])
})

test('has two warnings, an incident and a burn within 25 km of Katoomba', () => {
  const labels = listEventsNear(-33.712, 150.311, 25).map(
    (event) => `${event.kind} ${event.warningLevel}`,
  )
  expect(labels.sort()).toEqual([
    'incident none',
    'plannedBurn none',
    'warning advice',
    'warning watchAndAct',
  ])
})

test('covers Mundaring with a Watch and Act', () => {
  expect(listEventsNear(-31.9, 116.17, 0)).toMatchObject([{ warningLevel: 'watchAndAct' }])
})

test('has a polygon with a hole', () => {
  const parts = eventsBySource.flat().flatMap((event) => listGeometryParts(event.geometry))
  expect(parts.some((part) => part.type === 'Polygon' && part.coordinates.length > 1)).toBe(true)
})

test('dates every sample within the last three hours', () => {
  const agesMs = listSampleFires(NOW).map((fire) => NOW.getTime() - fire.updatedAt.getTime())
  expect(Math.min(...agesMs)).toBeGreaterThanOrEqual(0)
  expect(Math.max(...agesMs)).toBeLessThan(3 * HOUR_MS)
})

test('re-issues few samples from one minute to the next', () => {
  const laterFires = listSampleFires(new Date(NOW.getTime() + MINUTE_MS))
  const reissued = listSampleFires(NOW).filter(
    (fire, index) => fire.revision !== laterFires[index].revision,
  )
  expect(reissued.length).toBeLessThan(4)
})
