import { CATEGORY_COLORS } from '@southerly/core'
import { COLORS } from '@/constants/theme'
import { NOW, VIEWPORT, buildMapFire, buildMapMonitor } from '@/test/map-data'
import { createFeatureMarker, listOverlappingFeatures, sortFeatures } from './markers'

function createMonitorMarker(overrides) {
  return createFeatureMarker(buildMapMonitor(overrides), NOW)
}

test("a monitor's number stays in the band of its colour", () => {
  expect(createMonitorMarker({ pm25: 24.9 }).appearance).toMatchObject({
    text: '24',
    fillColor: CATEGORY_COLORS.good,
  })
})

test('a stale monitor is grey and labelled', () => {
  expect(createMonitorMarker({ ageMinutes: 300 })).toMatchObject({
    accessibilityLabel: 'Caversham, Poor, 60 µg/m³, stale, 5 h ago',
    appearance: { fillColor: COLORS.muted },
  })
})

test('a reading older than 24 h is hidden', () => {
  const { accessibilityLabel, appearance } = createMonitorMarker({ ageMinutes: 25 * 60 })

  expect([accessibilityLabel, appearance.text]).toEqual(['Caversham, No recent reading', undefined])
})

test('warnings come first, by descending level', () => {
  const features = [
    buildMapFire({ id: 'finished', warningLevel: 'emergency', isFinished: true }),
    buildMapMonitor(),
    buildMapFire({ id: 'incident' }),
    buildMapFire({ id: 'advice', kind: 'warning', warningLevel: 'advice' }),
    buildMapFire({ id: 'emergency', warningLevel: 'emergency' }),
  ]

  expect(sortFeatures(features).map(({ id }) => id)).toEqual([
    'emergency',
    'advice',
    'incident',
    'monitor',
    'finished',
  ])
})

test('lists the features whose markers lie under the selected one', () => {
  const features = [
    buildMapFire(),
    buildMapFire({ id: 'covered' }),
    buildMapFire({ id: 'clear', lon: 116.5 }),
  ]

  expect(listOverlappingFeatures(features[0], features, VIEWPORT)).toEqual([features[1]])
})
