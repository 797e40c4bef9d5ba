import fc from 'fast-check'
import { expect, test } from 'vitest'
import { computePlainDistanceKm } from '../../../test/support/plain-distance'
import { canAlert, matchFireChange } from './fire-matcher'
import { matchReadings } from './pm25-matcher'
import { WatchIndex } from './watch-index'
import { WatchTable } from './watch-table'

const OPTIONS = { seed: 20270108, numRuns: 150 }
const LEVELS = ['none', 'advice', 'watchAndAct', 'emergency']
const WATCH_COUNT = 60
/** Small enough that a history merges the index's overlay into its base. */
const MAX_CHANGE_COUNT = 8

function createUniformArbitrary(min, max) {
  return fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((value) => value / 1e5)
}

const location = { lat: createUniformArbitrary(-38, -36.5), lon: createUniformArbitrary(144, 146) }

const watchSettings = fc.record({
  ...location,
  radiusKm: fc.constantFrom(10, 25, 50, 100),
  fireMode: fc.constantFrom('all', 'warningsOnly'),
  includePlannedBurns: fc.boolean(),
  pm25Threshold: fc.constantFrom(10, 25, 50),
})
const watchLists = fc
  .array(watchSettings, { minLength: WATCH_COUNT, maxLength: WATCH_COUNT })
  .map((list) => list.map((settings, id) => ({ ...settings, id, installationId: id })))

const position = fc.tuple(location.lon, location.lat)
const point = position.map((coordinates) => ({ type: 'Point', coordinates }))
// Random rings cross themselves and each other, as untidy real ones do.
const ring = fc
  .array(position, { minLength: 3, maxLength: 20, size: 'max' })
  .map((vertices) => [...vertices, vertices[0]])
const polygon = fc
  .array(ring, { minLength: 1, maxLength: 2 })
  .map((coordinates) => ({ type: 'Polygon', coordinates }))
const collection = fc
  .tuple(point, polygon)
  .map((geometries) => ({ type: 'GeometryCollection', geometries }))

const eventFields = {
  kind: fc.constantFrom(
    'warning',
    'warning',
    'warning',
    'incident',
    'smokeNotice',
    'plannedBurn',
    'hotspot',
  ),
  warningLevel: fc.constantFrom(...LEVELS),
  action: fc.constantFrom(null, 'Leave Now', 'Take Shelter Now'),
  isFinished: fc.constantFrom(false, false, false, true),
  geometry: fc.oneof(point, polygon, collection),
}

/** Some watches are saved or deleted, then one field of the event changes. */
const historyStep = fc.record({
  watchEdits: fc.uniqueArray(fc.tuple(fc.nat(WATCH_COUNT + 10), fc.option(watchSettings)), {
    maxLength: 4,
    selector: ([id]) => id,
  }),
  eventEdit: fc.oneof(
    ...Object.entries(eventFields).map(([name, values]) => fc.record({ [name]: values })),
  ),
})

function buildTable(watches) {
  const table = new WatchTable()
  for (const watch of watches) table.append(watch)
  return table
}

function isRelevant(watch, event) {
  const kinds = ['warning', 'smokeNotice']
  if (watch.fireMode === 'all') kinds.push('incident')
  if (watch.fireMode === 'all' && watch.includePlannedBurns) kinds.push('plannedBurn')
  return (
    kinds.includes(event.kind) &&
    !event.isFinished &&
    computePlainDistanceKm(event.geometry, watch) <= watch.radiusKm
  )
}

/** The alert rules for one pair, written as they are documented. Returns null for no alert. */
function findAlertReason(watch, previous, current) {
  if (!isRelevant(watch, current)) return null
  if (previous === null) return 'appeared'
  if (!isRelevant(watch, previous)) return 'became relevant'
  if (LEVELS.indexOf(current.warningLevel) > LEVELS.indexOf(previous.warningLevel)) return 'rose'
  if (current.kind !== 'warning') return null
  if (previous.kind !== 'warning') return 'became a warning'
  if (computePlainDistanceKm(current.geometry, watch) > 0) return null
  if (computePlainDistanceKm(previous.geometry, watch) > 0) return 'newly covers'
  const isSameHighLevel =
    current.warningLevel === previous.warningLevel &&
    ['watchAndAct', 'emergency'].includes(current.warningLevel)
  return isSameHighLevel && current.action !== null && current.action !== previous.action
    ? 'new action'
    : null
}

function applyWatchEdits(watches, index, edits) {
  const saved = edits.flatMap(([id, settings]) =>
    settings ? { ...settings, id, installationId: id } : [],
  )
  const deletedIds = edits.flatMap(([id, settings]) => (settings ? [] : id))
  index.applyChanges(buildTable(saved), deletedIds)
  return [...watches.filter((watch) => !edits.some(([id]) => id === watch.id)), ...saved]
}

function sortById(matches) {
  return matches.toSorted((first, second) => first.id - second.id)
}

test('the fire matcher agrees with a check of every pair over random histories', () => {
  const seenReasons = new Set()
  const histories = fc.array(historyStep, { minLength: 12, maxLength: 12 })

  fc.assert(
    fc.property(
      watchLists,
      fc.record(eventFields),
      histories,
      (initialWatches, firstVersion, steps) => {
        const index = new WatchIndex(buildTable(initialWatches), MAX_CHANGE_COUNT)
        let watches = initialWatches
        let previous = null
        for (const { watchEdits, eventEdit } of steps) {
          watches = applyWatchEdits(watches, index, watchEdits)
          const current = { ...(previous ?? firstVersion), ...eventEdit }

          const actual = []
          if (canAlert({ previous, current })) {
            matchFireChange(index, { previous, current }, ({ id }, distanceKm) =>
              actual.push({ id, distanceKm }),
            )
          }

          const expected = watches.flatMap((watch) => {
            const reason = findAlertReason(watch, previous, current)
            if (reason === null) return []
            seenReasons.add(reason)
            return {
              id: watch.id,
              distanceKm: expect.closeTo(computePlainDistanceKm(current.geometry, watch), 4),
            }
          })
          expect(sortById(actual)).toEqual(sortById(expected))
          previous = current
        }
      },
    ),
    OPTIONS,
  )
  expect(seenReasons.size).toBe(6)
})

test('the PM2.5 matcher agrees with a check of every pair', () => {
  const seenOutcomes = new Set()
  const monitorLists = fc.array(
    fc.record({
      lat: createUniformArbitrary(-39.5, -35),
      lon: location.lon,
      latest: fc.record({ pm25: fc.constantFrom(7.9, 8, 19.9, 20, 25, 25.1, 80) }),
      isUpdated: fc.boolean(),
    }),
    { minLength: 1, maxLength: 8 },
  )

  function findExpectedOutcome(watch, monitors, isDisarmed) {
    const measureKm = ({ lat, lon }) =>
      computePlainDistanceKm({ type: 'Point', coordinates: [lon, lat] }, watch)
    const [nearest] = monitors.toSorted((first, second) => measureKm(first) - measureKm(second))
    if (!nearest.isUpdated || measureKm(nearest) > Math.max(50, watch.radiusKm)) return null
    if (isDisarmed) return nearest.latest.pm25 < (watch.pm25Threshold * 4) / 5 ? 'rearm' : null
    return nearest.latest.pm25 > watch.pm25Threshold ? 'alert' : null
  }

  fc.assert(
    fc.property(watchLists, monitorLists, (watches, monitors) => {
      fc.pre(monitors.some(({ isUpdated }) => isUpdated))
      const disarmedWatchIds = new Set(watches.map(({ id }) => id).filter((id) => id % 2 === 0))

      const actual = watches.map(() => null)
      matchReadings(new WatchIndex(buildTable(watches)), {
        freshMonitors: monitors,
        updatedMonitors: new Set(monitors.filter(({ isUpdated }) => isUpdated)),
        disarmedWatchIds,
        onAlert: ({ id }) => (actual[id] = 'alert'),
        onRearm: ({ id }) => (actual[id] = 'rearm'),
      })

      expect(actual).toEqual(
        watches.map((watch) =>
          findExpectedOutcome(watch, monitors, disarmedWatchIds.has(watch.id)),
        ),
      )
      for (const outcome of actual) seenOutcomes.add(outcome)
    }),
    OPTIONS,
  )
  expect(seenOutcomes).toEqual(new Set(['alert', 'rearm', null]))
})
