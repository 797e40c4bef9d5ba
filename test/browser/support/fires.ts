import { expect, type Page } from '@playwright/test'
import { SEED_PLACES } from '../../../dev/browser/app-driver'
import { buildFire } from '../../../dev/fixture-api/fixtures'

/** Its name has the maximum of 40 characters. */
export const LONG_NAME_PLACE = {
  ...SEED_PLACES.mundaring,
  name: 'Grandma and Grandpa’s house at Mundaring',
}

/** An Emergency Warning with an area, 40 km north-east of Mundaring. */
export function buildEmergency(overrides = {}) {
  const ring: [number, number][] = [
    [116.47, -31.645],
    [116.56, -31.66],
    [116.61, -31.58],
    [116.54, -31.51],
    [116.45, -31.55],
    [116.47, -31.645],
  ]
  return buildFire({
    id: 'emergency',
    warningLevel: 'emergency',
    title: 'Bushfire, Toodyay',
    status: 'Out of control',
    action: 'Leave Immediately',
    description:
      'The fire is moving fast towards Toodyay Road.\n\nRoads are closed east of the town.',
    geometry: { type: 'Polygon', coordinates: [ring] },
    areaType: 'warningArea',
    distanceKm: 40,
    bearingDegrees: 45,
    ...overrides,
  })
}

/** The mounted rows of the focused screen, in display order. */
export function getFireRows(page: Page) {
  return page.getByRole('button', { name: /, updated (just now|\d+ \w+ ago)/ })
}

/** Waits until the response of each endpoint, such as `fires`, is in the file cache. */
export async function waitForCachedResponses(page: Page, endpoints: string[]) {
  for (const endpoint of endpoints) {
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage)))
      .toContainEqual(expect.stringContaining(`cacheFile:_${endpoint}_`))
  }
}
