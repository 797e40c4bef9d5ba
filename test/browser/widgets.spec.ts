import { HOUR_MS } from '@southerly/core'
import { SEED_PLACES } from '../../dev/browser/app-driver'
import { deliverPush } from '../../dev/browser/notifications'
import { buildPush } from '../../dev/fixture-api/alert-fixtures'
import { buildForecast, buildMonitor } from '../../dev/fixture-api/fixtures'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const { mundaring, katoomba } = SEED_PLACES
const PREVIEW_PATH = '/dev/widgets'

/** Opens the preview page, which stands in for the home screen, in a second tab. */
async function openLauncher(app) {
  const launcher = await app.page.context().newPage()
  await launcher.goto(new URL(PREVIEW_PATH, app.page.url()).href)
  return launcher
}

function getWidgetRegion(launcher, size) {
  return launcher.getByRole('region', { name: `${size} widget` })
}

function getWidget(launcher, size) {
  return getWidgetRegion(launcher, size).getByRole('link')
}

function openConfiguration(launcher, size) {
  return getWidgetRegion(launcher, size).getByRole('button', { name: 'Edit widget' }).click()
}

async function bindWidget(launcher, size, placeName) {
  await openConfiguration(launcher, size)
  await launcher.getByRole('button', { name: placeName }).click()
  await expect(getWidget(launcher, size)).toContainText('µg/m³')
}

function runPeriodicUpdate(launcher, size) {
  return getWidgetRegion(launcher, size).getByRole('button', { name: 'periodic update' }).click()
}

async function deletePlace(app, placeName) {
  await app.openTab('Places')
  await app.getButton(`Delete ${placeName}`).click()
  await app.getButton('Delete').click()
  await expect(app.getButton(`Delete ${placeName}`)).toHaveCount(0)
}

async function listWatchedPlaceIds(stack) {
  const rows = await stack.sql`select place_id from watches order by place_id`
  return rows.map(({ placeId }) => placeId)
}

/** Starts the real server and the app with two watched places, and binds the small widget to Mundaring. */
async function launchWithBoundWatch(app, startStack) {
  const stack = await startStack({ sourceIds: ['wa-air'] })
  const places = [mundaring, katoomba].map((place) => ({ ...place, watch: { enabled: true } }))
  await app.launch({ apiUrl: stack.apiUrl, places })
  await expect.poll(() => listWatchedPlaceIds(stack)).toEqual(['katoomba', 'mundaring'])
  const launcher = await openLauncher(app)
  await bindWidget(launcher, 'Small', 'Mundaring')
  return { stack, launcher }
}

test(
  'check 10: deleting a bound place shows "Place removed" and deletes its watch',
  { tag: '@acceptance' },
  async ({ app, startStack }) => {
    const { stack, launcher } = await launchWithBoundWatch(app, startStack)

    await deletePlace(app, 'Mundaring')

    await expect(getWidget(launcher, 'Small')).toContainText('Place removed')
    await expect.poll(() => listWatchedPlaceIds(stack)).toEqual(['katoomba'])
  },
)

test('a place replaced offline by one of the same name stays removed', async ({
  app,
  startStack,
}) => {
  const { stack, launcher } = await launchWithBoundWatch(app, startStack)

  await app.disconnectNetwork()
  await deletePlace(app, 'Mundaring')
  await app.relaunch(`/place/new?name=Mundaring&lat=${mundaring.lat}&lon=${mundaring.lon}`)
  await app.getButton('Save').click()
  await app.reconnectNetwork()

  const newPlaceWidget = launcher.getByRole('link', { name: /^Mundaring/ }).last()
  await expect(newPlaceWidget).toHaveAttribute('href', /^\/place\/(?!mundaring)/)
  await expect(getWidget(launcher, 'Small')).toContainText('Place removed')
  await expect.poll(() => listWatchedPlaceIds(stack)).toEqual(['katoomba'])
})

test('each widget opens its own place', async ({ app, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [mundaring, katoomba] })
  const launcher = await openLauncher(app)
  await bindWidget(launcher, 'Small', 'Katoomba')
  await bindWidget(launcher, 'Large', 'Mundaring')

  await getWidget(launcher, 'Small').click()

  await expect(launcher.getByRole('heading', { name: 'Katoomba' })).toBeVisible()
})

test('a push updates the widget', async ({ app, page, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [mundaring] })
  const launcher = await openLauncher(app)
  await bindWidget(launcher, 'Small', 'Mundaring')
  // The gallery's three sizes appear after the app's first write.
  await expect(launcher.getByRole('link', { name: /^Mundaring\. Good/ })).toHaveCount(4)

  fixtureApi.fixtures.monitors = [buildMonitor({ pm25: 150 })]
  await deliverPush(page, buildPush({ id: 'push-1' }))

  await expect(getWidget(launcher, 'Small')).toContainText('Very poor')
})

test('a widget ages while the app is closed and the server fails', async ({
  app,
  page,
  fixtureApi,
}) => {
  fixtureApi.fixtures.forecasts = [buildForecast('cams', 120, 2)]
  await app.launch({ apiUrl: fixtureApi.url, places: [mundaring] })
  const launcher = await openLauncher(app)
  await bindWidget(launcher, 'Large', 'Mundaring')
  const widget = getWidget(launcher, 'Large')
  await expect(widget).toContainText(/Very poor, 120.*No fires reported/)
  await page.close()
  fixtureApi.faults.set('*', 'serverError')

  await launcher.clock.setFixedTime(Date.now() + 4 * HOUR_MS)
  await runPeriodicUpdate(launcher, 'Large')
  await expect(widget).toContainText(/stale.*fire data unavailable/)

  await launcher.clock.setFixedTime(Date.now() + 25 * HOUR_MS)
  await runPeriodicUpdate(launcher, 'Large')
  await expect(widget).toContainText(/No recent reading.*Good, 12/)
})

test('without places the configuration screen offers to open the app', async ({
  app,
  page,
  fixtureApi,
}) => {
  await app.launch({ apiUrl: fixtureApi.url, path: PREVIEW_PATH })
  await openConfiguration(page, 'Small')
  await expect(app.getButton('Open Southerly')).toBeVisible()
})

test('the configuration screen is accessible on a small phone', async ({
  app,
  page,
  fixtureApi,
}) => {
  const places = [{ ...mundaring, name: 'W'.repeat(40) }, katoomba]
  await app.launch({ apiUrl: fixtureApi.url, places, path: PREVIEW_PATH })
  await openConfiguration(page, 'Small')
  await expect(app.getButton('Katoomba')).toBeVisible()

  await expectNoSeriousAxeViolations(page)
  await applySmallScreenAndLargeText(page)
  expect(await listClippedText(page)).toEqual([])
})
