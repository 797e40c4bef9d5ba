import { SEED_PLACES } from '../../dev/browser/app-driver'
import {
  buildFire,
  buildForecast,
  buildMonitor,
  getInstantBeforeNow,
} from '../../dev/fixture-api/fixtures'
import { dragFinger, findHourPosition, getPlot, tapHour } from './support/charts'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const STALE_COLOR = 'rgb(176, 163, 150)'

async function openPlaceDetail(app, fixtureApi, place = SEED_PLACES.mundaring) {
  await app.launch({ apiUrl: fixtureApi.url, places: [place] })
  await app.getPlaceCard(place.name).click()
  return {
    hero: app.page.getByRole('group', { name: /^Air now/ }),
    chart: app.page.getByRole('img', { name: /^Hourly PM2\.5 at/ }),
    strip: app.page.getByRole('img', { name: /highest model for each hour/ }),
  }
}

function buildOutage() {
  return { status: 'failing', isAvailable: false, currentAsOf: getInstantBeforeNow(90) }
}

test('a stale reading is grey, with a line for a fresh monitor', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.monitors = [
    buildMonitor({ pm25: 19, ageMinutes: 310, distanceKm: 3 }),
    buildMonitor({ name: 'Armadale', pm25: 80, distanceKm: 12 }),
  ]

  const { hero } = await openPlaceDetail(app, fixtureApi)

  await expect(hero).toContainText('stale · 5 h ago')
  await expect(hero.getByText('19', { exact: true })).toHaveCSS('color', STALE_COLOR)
  await expect(hero).toContainText('80 µg/m³ at Armadale, 12 km away')
})

test('a reading older than 24 h is in neither the hero nor the chart', async ({
  app,
  fixtureApi,
}) => {
  fixtureApi.fixtures.monitors = [buildMonitor({ ageMinutes: 25 * 60 })]

  const { hero } = await openPlaceDetail(app, fixtureApi)

  await expect(hero).toContainText('No recent reading')
  await expect(app.getText('No readings in the last 24 hours')).toBeVisible()
})

test('a far monitor is charted in grey', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.monitors = [buildMonitor({ name: 'Winnellie', distanceKm: 1110 })]

  const { hero, chart } = await openPlaceDetail(app, fixtureApi)

  await expect(hero).toContainText('No monitor within 50 km')
  await expect(getPlot(chart).locator('circle')).toHaveCSS('fill', STALE_COLOR)
})

test('an air source that is down is named in the hero', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.monitors = []
  fixtureApi.fixtures.sourceOverrides['wa-air'] = buildOutage()

  const { hero } = await openPlaceDetail(app, fixtureApi)

  await expect(hero).toContainText('WA air data unavailable since')
})

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test('an Emergency Warning is visible without scrolling', async ({ app, fixtureApi }) => {
    fixtureApi.fixtures.fires = [buildFire({ id: 'fire', warningLevel: 'emergency' })]

    await openPlaceDetail(app, fixtureApi)

    await expect(app.getButton(/^1 fire .*Emergency Warning$/)).toBeInViewport({ ratio: 1 })
  })

  test('unavailable fire data is visible without scrolling', async ({ app, fixtureApi }) => {
    fixtureApi.fixtures.sourceOverrides['wa-warnings'] = buildOutage()

    await openPlaceDetail(app, fixtureApi)

    await expect(app.getButton(/^WA fire data unavailable since/)).toBeInViewport({ ratio: 1 })
  })
})

test('choosing another monitor charts its readings', async ({ app, page, fixtureApi }) => {
  fixtureApi.fixtures.monitors.push(buildMonitor({ name: 'Armadale', pm25: 1200, distanceKm: 31 }))
  const { chart } = await openPlaceDetail(app, fixtureApi)

  await page.getByRole('radio', { name: /^Armadale.*31 km away$/ }).click()

  await expect(chart).toHaveAccessibleName(/Armadale.*Highest 1200 µg\/m³, Extremely poor/)
})

test.describe('the reading chart', () => {
  // Hours 18 to 22 of 24. The latest value, 12, is hour 23.
  test.beforeEach(({ fixtureApi }) => {
    fixtureApi.fixtures.earlierValues['wa-caversham'] = [30, null, 0, null, 55]
  })

  test('breaks at missing hours and keeps isolated values', async ({ app, fixtureApi }) => {
    const { chart } = await openPlaceDetail(app, fixtureApi)

    await expect(getPlot(chart).locator('polyline')).toHaveCount(3)
    await expect(getPlot(chart).locator('circle')).toHaveCount(4)
  })

  test('shows the hour under a horizontal drag', async ({ app, page, fixtureApi }) => {
    const { chart } = await openPlaceDetail(app, fixtureApi)

    await dragFinger(
      page,
      await findHourPosition(chart, 5, 24),
      await findHourPosition(chart, 20, 24),
    )

    await expect(chart).toContainText('AWST · 0 µg/m³ · Good')
  })

  test('shows a tapped hour until it is tapped again', async ({ app, fixtureApi }) => {
    const { chart } = await openPlaceDetail(app, fixtureApi)

    await tapHour(chart, 21, 24)
    await expect(chart).toContainText('AWST · No data')

    await tapHour(chart, 21, 24)
    await expect(chart).toContainText('Your threshold 25')
  })

  test('lets a vertical drag scroll the screen', async ({ app, page, fixtureApi }) => {
    const { hero, chart } = await openPlaceDetail(app, fixtureApi)
    const start = await findHourPosition(chart, 20, 24)

    await dragFinger(page, start, { x: start.x, y: start.y - 400 })

    await expect(hero).not.toBeInViewport()
    await expect(chart).toContainText('Your threshold 25')
  })
})

test('the forecast strip shows the highest model, with the fixed notes', async ({
  app,
  fixtureApi,
}) => {
  fixtureApi.fixtures.forecasts[1] = buildForecast('cams', 120)

  const { strip } = await openPlaceDetail(app, fixtureApi)

  await expect(strip).toHaveAccessibleName(/Highest 120 µg\/m³, Very poor/)
  await expect(
    app.getText(
      'Bars show the highest model for each hour. Research forecasts of total PM2.5. They are not official forecasts.',
    ),
  ).toBeVisible()
  await expect(
    app.getText(
      'PM2.5 counts fine particles from all sources. It does not link smoke to any particular fire.',
    ),
  ).toBeVisible()
})

test('a failed readings request leaves the other cards', async ({
  app,
  fixtureApi,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 500/)
  fixtureApi.faults.set('/readings', 'serverError')

  const { hero, strip } = await openPlaceDetail(app, fixtureApi)

  await expect(app.getText('Hourly readings unavailable')).toBeVisible()
  await expect(hero).toContainText('Caversham, 19 km away')
  await expect(strip).toBeVisible()
  await expect(app.getText(/^No fires reported within 25 km/)).toBeVisible()
})

test('a failed conditions request leaves the nearby fires', async ({
  app,
  fixtureApi,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 500/)
  fixtureApi.faults.set('/conditions', 'serverError')
  fixtureApi.fixtures.fires = [buildFire({ id: 'fire' })]

  await openPlaceDetail(app, fixtureApi)

  await expect(app.getText('Readings and forecasts unavailable')).toBeVisible()
  await expect(app.getText('Bushfire, Sawyers Valley')).toBeVisible()
})

test('a place that was opened once opens offline', async ({ app, fixtureApi }) => {
  const { chart } = await openPlaceDetail(app, fixtureApi)
  await expect(chart).toBeVisible()

  await app.disconnectNetwork()
  await app.relaunch('/place/mundaring')

  await expect(app.getText(/^Offline – showing data from/)).toBeVisible()
  await expect(chart).toBeVisible()
})

test('a place outside coverage has nothing to share', async ({ app, fixtureApi }) => {
  await openPlaceDetail(app, fixtureApi, SEED_PLACES.auckland)

  await expect(app.getButton('Edit place')).toBeVisible()
  await expect(app.getText('Outside coverage')).toBeVisible()
  await expect(app.getButton('Share')).toHaveCount(0)
})

for (const [label, expectedUrl] of [
  ['Notifications, Off', /\/place\/mundaring\/notifications$/],
  ['Show on map', /\/map\?placeId=mundaring$/],
  ['Edit place', /\/place\/mundaring\/edit$/],
]) {
  test(`"${label}" opens its screen for the place`, async ({ app, page, fixtureApi }) => {
    await openPlaceDetail(app, fixtureApi)

    await app.getButton(label).click()

    await expect(page).toHaveURL(expectedUrl)
  })
}

test.describe('a full Place Detail', () => {
  test.beforeEach(async ({ app, fixtureApi }) => {
    const { fixtures } = fixtureApi
    fixtures.monitors = [
      buildMonitor({ pm25: 1204.5 }),
      buildMonitor({ name: 'Kalamunda', distanceKm: 31, isIndicative: true, ageMinutes: 300 }),
    ]
    fixtures.forecasts = [
      buildForecast('geoscf', 20),
      buildForecast('cams', 30),
      buildForecast('silam', 1100),
    ]
    fixtures.fires = [buildFire({ id: 'fire', warningLevel: 'emergency' })]
    const place = { ...SEED_PLACES.mundaring, name: 'Grandma and Grandpa’s place in Mundaring' }
    const { chart } = await openPlaceDetail(app, fixtureApi, place)
    await expect(chart).toBeVisible()
  })

  test('has no serious accessibility violation', ({ page }) => expectNoSeriousAxeViolations(page))

  test('clips no text at 320 points and 200%', async ({ page }) => {
    await applySmallScreenAndLargeText(page)

    await expect.poll(() => listClippedText(page)).toEqual([])
  })
})
