import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildFire, buildForecast, buildMonitor } from '../../dev/fixture-api/fixtures'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, test } from './support/test'

const UNBROKEN_NAME = 'W'.repeat(40)

/** By path: text that shows once the screen has its data. */
const LOADED_TEXTS = {
  '/': 'Emergency Warning',
  '/place/mundaring/forecast': 'Models disagree',
  '/fire/warning?placeId=mundaring': 'Reported point',
  '/places': 'Mundaring, WA',
}

test.use({ viewport: { width: 320, height: 568 } })

test.beforeEach(({ fixtureApi: { fixtures } }) => {
  fixtures.monitors = [
    buildMonitor({ pm25: 1200, ageMinutes: 300, isIndicative: true }),
    buildMonitor({ name: 'Armadale', pm25: 1100, distanceKm: 30 }),
  ]
  fixtures.forecasts = [
    buildForecast('geoscf', 20),
    buildForecast('cams', 400),
    buildForecast('silam', 400),
  ]
  fixtures.fires = [buildFire({ id: 'warning', warningLevel: 'emergency' })]
})

for (const [path, loadedText] of Object.entries(LOADED_TEXTS)) {
  test(`${path} fits 40 unbroken characters at 200% text`, async ({ app, page, fixtureApi }) => {
    const places = [{ ...SEED_PLACES.mundaring, name: UNBROKEN_NAME }]
    await app.launch({ apiUrl: fixtureApi.url, places, path })
    await expect(app.getText(loadedText)).toBeVisible()

    await applySmallScreenAndLargeText(page)

    await expect.poll(() => listClippedText(page)).toEqual([])
  })
}

test('Home shows an Emergency Warning without scrolling at 200% text', async ({
  app,
  page,
  fixtureApi,
}) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
  await expect(app.getText('Emergency Warning')).toBeVisible()

  await applySmallScreenAndLargeText(page)

  await expect(app.getText('Emergency Warning')).toBeInViewport({ ratio: 1 })
})

test('the four distances share one row', async ({ app, page, fixtureApi }) => {
  const path = '/place/mundaring/notifications'
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring], path })

  const firstBounds = await page.getByRole('radio', { name: '10 km' }).boundingBox()
  const lastBounds = await page.getByRole('radio', { name: '100 km' }).boundingBox()

  expect(lastBounds.y).toBe(firstBounds.y)
})

test('the map takes over half of the screen', async ({ app, page, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring], path: '/map' })
  await expect(app.getButton('Play forecast')).toBeVisible()

  const mapBounds = await page.locator('.leaflet-container').boundingBox()

  expect(mapBounds.height).toBeGreaterThan(page.viewportSize().height / 2)
})

test('the collapsed forecast panel expands to its slider and models', async ({
  app,
  page,
  fixtureApi,
}) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring], path: '/map' })

  await app.getButton('Forecast controls').click()

  await expect(page.getByRole('slider', { name: 'Forecast hour' })).toBeInViewport()
  await expect(page.getByRole('radio', { name: 'SILAM' })).toBeInViewport()
})
