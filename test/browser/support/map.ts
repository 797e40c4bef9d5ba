import type { Page } from '@playwright/test'
import { HOUR_MS } from '@southerly/core'
import { SEED_PLACES } from '../../../dev/browser/app-driver'
import { buildFire, buildForecast, buildMonitor } from '../../../dev/fixture-api/fixtures'
import { expect } from './test'

const WARNING_RING = [
  [116.25, -31.75],
  [116.4, -31.75],
  [116.4, -31.87],
  [116.25, -31.87],
  [116.25, -31.75],
] as [number, number][]

export function getMap(page: Page) {
  return page.getByRole('region', { name: 'Map' })
}

export function getMarker(page: Page, name: RegExp) {
  return getMap(page).getByRole('button', { name })
}

export function getLayerToggle(page: Page, label: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${label}`) })
}

/** Opens the map on Mundaring, with one item of each layer around it. */
export async function openMundaringMap(app, fixtureApi, launchOptions = {}) {
  Object.assign(fixtureApi.fixtures, {
    monitors: [buildMonitor({ pm25: 60 })],
    forecasts: [
      buildForecast('geoscf', 30),
      buildForecast('cams', 120),
      { ...buildForecast('silam', 0), values: [] },
    ],
    fires: [
      buildFire({
        id: 'warning',
        title: 'Bushfire, Wooroloo',
        warningLevel: 'emergency',
        action: 'Leave Immediately',
        geometry: { type: 'Polygon', coordinates: [WARNING_RING] },
        areaType: 'warningArea',
      }),
      buildFire({
        id: 'burn',
        title: 'Prescribed burn, Karragullen',
        kind: 'plannedBurn',
        warningLevel: 'none',
        geometry: { type: 'Point', coordinates: [116.12, -32.05] },
      }),
    ],
    hotspots: [
      {
        lat: -32,
        lon: 116.3,
        satellite: 'NOAA-20',
        detectedAt: new Date(Date.now() - 2.5 * HOUR_MS),
        powerMw: 12.5,
        confidence: 'high',
      },
    ],
  })
  await app.launch({
    apiUrl: fixtureApi.url,
    places: [SEED_PLACES.mundaring],
    path: '/map?placeId=mundaring',
    ...launchOptions,
  })
  await expect(getLayerToggle(app.page, 'Fires')).toHaveAccessibleName(/1 in view/)
}
