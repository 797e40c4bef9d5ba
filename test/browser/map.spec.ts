import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildMonitor, getInstantBeforeNow } from '../../dev/fixture-api/fixtures'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { getLayerToggle, getMap, getMarker, openMundaringMap } from './support/map'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const getForecastImage = (page) => page.getByAltText('Forecast layer')

function readSavedView(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('cacheFile:map-view.json') ?? '{}').data,
  )
}

test('each layer toggles', async ({ app, page, fixtureApi }) => {
  await openMundaringMap(app, fixtureApi)
  await getLayerToggle(page, 'Hotspots').check()
  await expect(app.getText('Satellite detections; may not be fires')).toBeVisible()
  const layerContents = {
    Fires: getMarker(page, /^Bushfire, Wooroloo/),
    Monitors: getMarker(page, /^Caversham/),
    Forecast: getForecastImage(page),
    Hotspots: getMarker(page, /^Hotspot/),
    'Planned burns': getMarker(page, /^Prescribed burn/),
  }

  for (const [label, content] of Object.entries(layerContents)) {
    await expect(content).toBeVisible()
    await getLayerToggle(page, label).uncheck()
    await expect(content).toBeHidden()
  }
})

test('on the real server, scrubbing and switching model each change the image', async ({
  app,
  page,
  startStack,
}) => {
  const stack = await startStack({ sourceIds: ['geoscf', 'silam'] })
  await app.launch({ ...stack, places: [], path: '/map' })
  const image = getForecastImage(page)
  const firstUri = await image.getAttribute('src')

  await page.getByRole('slider', { name: 'Forecast hour' }).click()
  await expect(app.getText('Forecast in 24 h')).toBeVisible()
  await expect(image).not.toHaveAttribute('src', firstUri)

  const scrubbedUri = await image.getAttribute('src')
  await page.getByRole('radio', { name: 'SILAM' }).click()
  await expect(image).not.toHaveAttribute('src', scrubbedUri)
})

test("the step buttons move through the place's own hours", async ({ app, fixtureApi }) => {
  await openMundaringMap(app, fixtureApi)

  for (const label of ['Next hour', 'Next hour', 'Previous hour'])
    await app.getButton(label).click()

  await expect(app.getText('Forecast in 1 h')).toBeVisible()
  await expect(app.getText(/\d\d:00 AWST$/)).toBeVisible()
})

test('play advances the hours', async ({ app, fixtureApi }) => {
  await openMundaringMap(app, fixtureApi)

  await app.getButton('Play forecast').click()

  await expect(app.getText(/^Forecast in ([3-9]|\d\d) h/)).toBeVisible()
})

test('an unavailable model says so and draws nothing', async ({ app, page, fixtureApi }) => {
  await openMundaringMap(app, fixtureApi)
  await expect(getForecastImage(page)).toBeVisible()

  await page.getByRole('radio', { name: 'SILAM' }).click()

  await expect(app.getText(/^SILAM: Unavailable – last run/)).toBeVisible()
  await expect(getForecastImage(page)).toBeHidden()
})

test('opened from Place Detail, the map centres on the place and draws its radius', async ({
  app,
  page,
  fixtureApi,
}) => {
  await openMundaringMap(app, fixtureApi, { places: [SEED_PLACES.katoomba, SEED_PLACES.mundaring] })

  await app.openTab('Home')
  await app.getPlaceCard('Katoomba').click()
  await app.getButton('Show on map').click()

  await expect(getMarker(page, /^Katoomba/)).toBeInViewport()
  await expect(page.locator('.map-circle')).toBeInViewport({ ratio: 1 })
  await expect(getMarker(page, /^Mundaring/)).not.toBeInViewport()
})

test('opened from a fire, the map centres on it and switches its layer on', async ({
  app,
  page,
  fixtureApi,
}) => {
  await openMundaringMap(app, fixtureApi)
  await getLayerToggle(page, 'Planned burns').uncheck()
  await expect.poll(async () => (await readSavedView(page))?.layers.length).toBe(3)

  await app.relaunch('/map?eventId=burn')

  await expect(getMarker(page, /^Prescribed burn/)).toBeInViewport()
  await expect(getMarker(page, /^Mundaring/)).not.toBeInViewport()
})

test('a cluster zooms in to its members', async ({ app, page, fixtureApi }) => {
  fixtureApi.fixtures.monitors.push(
    buildMonitor({ name: 'Duncraig', lat: -31.83, lon: 115.78, pm25: 80 }),
  )
  await app.launch({ apiUrl: fixtureApi.url, places: [], path: '/map' })

  await getMarker(page, /^2 monitors around Duncraig, Highest: Poor/).click()

  await expect(getMarker(page, /^Caversham/)).toBeInViewport()
  await expect(getMarker(page, /^Duncraig/)).toBeInViewport()
})

test("the locate button goes to the phone's position", async ({ app, context, fixtureApi }) => {
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation({ latitude: -36.85, longitude: 174.76 })
  await openMundaringMap(app, fixtureApi)

  await app.getButton('Show my location').click()

  await expect(app.getText('Outside coverage')).toBeVisible()
})

test('a fire source that is down is named, and its count is not 0', async ({
  app,
  page,
  fixtureApi,
}) => {
  fixtureApi.fixtures.sourceOverrides['nsw-fires'] = {
    isAvailable: false,
    currentAsOf: getInstantBeforeNow(30),
  }

  await app.launch({ apiUrl: fixtureApi.url, places: [], path: '/map' })

  await expect(app.getText(/^NSW fire data unavailable since/)).toBeVisible()
  await expect(getLayerToggle(page, 'Fires')).toHaveAccessibleName('Fires, count unknown')
})

test('the last view opens offline', async ({ app, page, fixtureApi }) => {
  await openMundaringMap(app, fixtureApi)
  await getLayerToggle(page, 'Hotspots').check()
  await page.getByRole('slider', { name: 'Forecast hour' }).click()
  await page.getByRole('radio', { name: 'CAMS' }).click()
  await expect(app.getText('Forecast in 24 h')).toBeVisible()
  await expect.poll(() => readSavedView(page)).toMatchObject({ model: 'cams' })
  const imageUri = await getForecastImage(page).getAttribute('src')

  await app.disconnectNetwork()
  await app.relaunch('/map')

  await expect(app.getText(/^Offline – showing data from/)).toBeVisible()
  await expect(page.locator('.map-polygon')).toBeInViewport()
  await expect(getMarker(page, /^Hotspot/)).toBeInViewport()
  await expect(getForecastImage(page)).toHaveAttribute('src', imageUri)
})

test('offline, an area that was never loaded says so', async ({ app, page, fixtureApi }) => {
  await app.launch({
    apiUrl: fixtureApi.url,
    places: [SEED_PLACES.mundaring, SEED_PLACES.katoomba],
    path: '/map?placeId=mundaring',
  })
  await expect.poll(async () => (await readSavedView(page))?.loadedArea?.zoom).toBe(9)

  await app.disconnectNetwork()
  await app.relaunch('/map?placeId=katoomba')

  await expect(app.getText(/^Fire and air data unavailable for this area/)).toBeVisible()
  await expect(getLayerToggle(page, 'Fires')).toHaveAccessibleName('Fires, count unknown')
})

test('"Reset all data" forgets the view and its images', async ({ app, page, fixtureApi }) => {
  const listMapFiles = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => /map/.test(key)))
  await openMundaringMap(app, fixtureApi)
  await expect(getForecastImage(page)).toBeVisible()
  await expect.poll(() => readSavedView(page)).toBeDefined()

  await app.openTab('Settings')
  await app.getButton('Reset all data').click()
  await app.getButton('Reset').click()

  await expect(app.getButton('I understand')).toBeVisible()
  await expect.poll(listMapFiles).toEqual([])
})

test('without a Maps key, the screen says why and lists the same items', async ({
  app,
  page,
  fixtureApi,
}) => {
  await openMundaringMap(app, fixtureApi, { hasMapsKey: false })

  await expect(app.getText(/built without a Google Maps key/)).toBeVisible()
  await expect(app.getButton(/^(Bushfire, Wooroloo|Caversham|Prescribed burn)/)).toHaveCount(3)
  await expect(getMap(page)).toHaveCount(0)
})

for (const [viewName, buttonLabel] of [
  ['map', 'Next hour'],
  ['legend', 'Legend'],
  ['list', 'Show as a list'],
]) {
  test(`the ${viewName} passes axe and holds at 320 points with large text`, async ({
    app,
    page,
    fixtureApi,
  }) => {
    await openMundaringMap(app, fixtureApi)
    await app.getButton(buttonLabel).click()

    await expectNoSeriousAxeViolations(page)
    await applySmallScreenAndLargeText(page)
    expect(await listClippedText(page)).toEqual([])
  })
}
