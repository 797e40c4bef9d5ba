import {
  KATOOMBA,
  buildFire,
  buildSnapshot,
  buildSourceHealth,
  getInstantBeforeNow,
} from '@/test/fire-builders'
import { createFiresResource } from '../api/resources'
import { buildFireReport, readFireCopies } from './fire-report'
import { formatReportShareText } from './fire-text'

const PENRITH = { ...KATOOMBA, id: 'penrith', name: 'Penrith', lon: 150.69 }
const OUTAGE = buildSourceHealth({ isAvailable: false, currentAsOf: getInstantBeforeNow(30) })

function buildCopy(ageMinutes, origin, overrides = {}) {
  return { ...buildSnapshot(buildFire(overrides), ageMinutes), origin }
}

test('an event is found in the cached list of any place and radius', () => {
  const cachedPath = createFiresResource(PENRITH, 100).path
  const readSnapshot = ({ path }) => (path === cachedPath ? buildSnapshot([buildFire()]) : null)
  expect(readFireCopies(readSnapshot, 'fire-1', [KATOOMBA, PENRITH])).toEqual([
    buildCopy(0, PENRITH),
  ])
})

test('a newer list copy replaces an older detail, which still supplies the history', () => {
  const copies = [
    buildCopy(60, KATOOMBA, { revisions: [] }),
    buildCopy(1, KATOOMBA, { warningLevel: 'emergency' }),
  ]
  expect(buildFireReport(copies, [], 'katoomba')).toMatchObject({
    fire: { warningLevel: 'emergency' },
    history: { data: [] },
  })
})

test('the distance is never taken from another place than the requested one', () => {
  expect(buildFireReport([buildCopy(1, PENRITH)], [], 'katoomba').proximity).toBeNull()
})

test('with no requested place the distance is from the nearest one', () => {
  const copies = [buildCopy(1, PENRITH, { distanceKm: 30 }), buildCopy(2, KATOOMBA)]
  expect(buildFireReport(copies, [], undefined).proximity.place).toBe(KATOOMBA)
})

test('a distance to an earlier geometry is dropped', () => {
  const geometry = { type: 'Point', coordinates: [150.32, -33.72] }
  const copies = [buildCopy(60, KATOOMBA), buildCopy(1, PENRITH, { geometry })]
  expect(buildFireReport(copies, [], 'katoomba').proximity).toBeNull()
})

test('a report from an unavailable source is dated by the outage', () => {
  const report = buildFireReport([buildCopy(0, KATOOMBA)], [buildSnapshot([OUTAGE])], undefined)
  expect(report.currentAsOf).toBe(OUTAGE.currentAsOf)
})

test('the newest health of the source applies', () => {
  const sourceLists = [buildSnapshot([OUTAGE], 10), buildSnapshot([buildSourceHealth()], 1)]
  expect(
    buildFireReport([buildCopy(0, KATOOMBA)], sourceLists, undefined).unavailableSource,
  ).toBeNull()
})

test('the share text omits a link that is not http or https', () => {
  const report = buildFireReport(
    [buildCopy(0, KATOOMBA, { url: 'javascript:alert(1)' })],
    [],
    undefined,
  )
  expect(formatReportShareText(report, 'Australia/Sydney')).not.toContain('javascript')
})

test('the share text calls the current location "my location"', () => {
  const report = buildFireReport(
    [buildCopy(0, { ...KATOOMBA, isCurrentLocation: true })],
    [],
    undefined,
  )
  expect(formatReportShareText(report, 'Australia/Sydney')).toContain('5 km E of my location')
})
