import { SAMPLE_GAZETTEER } from '@/test/sample-gazetteer'
import { listBrowseMonitors, summarizeMonitor } from './list-monitors'

const NOW = new Date('2027-01-08T12:00:00Z')
const [CAVERSHAM] = SAMPLE_GAZETTEER.monitors

function buildActiveMonitor(observedAt, overrides = {}) {
  return { ...CAVERSHAM, latest: { pm25: 60, category: 'poor', observedAt }, ...overrides }
}

function summarizeCaversham(activeMonitors) {
  const monitors = listBrowseMonitors(SAMPLE_GAZETTEER, activeMonitors)
  return summarizeMonitor(
    monitors.find(({ id }) => id === CAVERSHAM.id),
    NOW,
  )
}

test('lists a monitor that the cached gazetteer lacks, without a region', () => {
  const newMonitor = buildActiveMonitor('2027-01-08T11:00:00Z', { id: 'wa-new' })

  expect(listBrowseMonitors(SAMPLE_GAZETTEER, [newMonitor])).toContainEqual({
    ...newMonitor,
    regionId: null,
  })
})

test('speaks the category, value, age and sensor type', () => {
  const monitor = buildActiveMonitor('2027-01-08T11:18:00Z', { isIndicative: true })

  expect(summarizeCaversham([monitor]).spokenLabel).toBe(
    'Caversham monitor, Poor, 60 µg/m³, 42 min ago · indicative',
  )
})

test('marks a reading older than 3 h as stale', () => {
  expect(summarizeCaversham([buildActiveMonitor('2027-01-08T07:00:00Z')])).toMatchObject({
    reading: { isStale: true },
    detail: 'stale · 5 h ago',
  })
})

test.each([
  [
    'its reading is older than 24 h',
    [buildActiveMonitor('2027-01-07T11:00:00Z')],
    'No recent reading',
  ],
  ['it is no longer active', [], 'No recent reading'],
  ['the readings have not loaded', undefined, 'Reading not loaded'],
])('a monitor has no value if %s', (_, activeMonitors, detail) => {
  expect(summarizeCaversham(activeMonitors)).toMatchObject({ reading: null, detail })
})
