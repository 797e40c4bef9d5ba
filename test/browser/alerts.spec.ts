import { SEED_PLACES } from '../../dev/browser/app-driver'
import {
  deliverPush,
  getNotificationBanner,
  presetNotifications,
} from '../../dev/browser/notifications'
import { buildAlert, buildPush } from '../../dev/fixture-api/alert-fixtures'
import { buildFire, getInstantBeforeNow } from '../../dev/fixture-api/fixtures'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

function launchWithWatch(app, fixtureApi, place = {}) {
  const places = [{ ...SEED_PLACES.mundaring, watch: { enabled: true }, ...place }]
  return app.launch({ apiUrl: fixtureApi.url, places })
}

function pressBack(page) {
  return page.getByRole('link', { name: /back/i }).click()
}

test('a push refreshes the card and the bell', async ({ app, page, fixtureApi }) => {
  await launchWithWatch(app, fixtureApi)
  await expect(app.getPlaceCard('Mundaring')).toContainText('No fires reported')
  fixtureApi.fixtures.fires = [buildFire({ id: 'fire-1' })]
  fixtureApi.installations.alerts = [buildAlert({ id: 'alert-1' })]

  await deliverPush(page, buildPush({ id: 'push-1' }))

  await expect(app.getPlaceCard('Mundaring')).toContainText('Advice')
  await expect(app.getButton('Alerts, 1 unread')).toBeVisible()
})

test('a push that is delivered again after a relaunch is not shown again', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchWithWatch(app, fixtureApi)
  await expect(app.getPlaceCard('Mundaring')).toContainText('No fires reported')
  await deliverPush(page, buildPush({ id: 'first', title: 'First' }))
  await expect(getNotificationBanner(page)).toContainText('First')
  await app.relaunch()
  await app.getButton('Alerts').click()
  await deliverPush(page, buildPush({ id: 'second', title: 'Second' }))

  await deliverPush(page, buildPush({ id: 'first', title: 'First' }))

  await expect(getNotificationBanner(page)).toContainText('Second')
})

test('a tap from another tab opens the fire above Home', async ({ app, page, fixtureApi }) => {
  fixtureApi.fixtures.fires = [buildFire({ id: 'fire-1' })]
  await launchWithWatch(app, fixtureApi)
  await app.openTab('Settings')
  await deliverPush(page, buildPush({ id: 'push-1' }))

  await getNotificationBanner(page).click()

  await expect(page).toHaveURL(/\/fire\/fire-1\?placeId=mundaring/)
  await pressBack(page)
  await expect(app.getPlaceCard('Mundaring')).toBeVisible()
})

test('a launch from a PM2.5 push opens the place above Home', async ({ app, page, fixtureApi }) => {
  await presetNotifications(page, {
    launchPush: buildPush({ id: 'push-1', type: 'pm25', eventId: null }),
  })

  await launchWithWatch(app, fixtureApi)

  await expect(page).toHaveURL(/\/place\/mundaring/)
  await pressBack(page)
  await expect(app.getPlaceCard('Mundaring')).toBeVisible()
})

test('alerts that were seen stay read after a relaunch', async ({ app, fixtureApi }) => {
  fixtureApi.installations.alerts = [buildAlert({ id: 'second' }), buildAlert({ id: 'first' })]
  await launchWithWatch(app, fixtureApi)
  await app.getButton('Alerts, 2 unread').click()
  await expect(app.getButton(/^New\. Advice/)).toHaveCount(2)

  await app.relaunch()
  fixtureApi.installations.alerts.unshift(buildAlert({ id: 'third' }))
  await app.relaunch()

  await expect(app.getButton('Alerts, 1 unread')).toBeVisible()
})

test('Alerts opens offline although it was never opened online', async ({ app, fixtureApi }) => {
  fixtureApi.installations.alerts = [buildAlert({ id: 'alert-1' })]
  await launchWithWatch(app, fixtureApi)
  await expect(app.getButton('Alerts, 1 unread')).toBeVisible()
  await app.disconnectNetwork()

  await app.relaunch('/alerts')

  await expect(app.getText('Advice: Mundaring')).toBeVisible()
  await expect(app.getText(/^Offline – showing data from/)).toBeVisible()
})

test('a history that cannot be loaded does not read as empty', async ({
  app,
  fixtureApi,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 500/)
  fixtureApi.faults.set('/alerts', 'serverError')
  await launchWithWatch(app, fixtureApi)

  await app.getButton('Alerts').click()

  await expect(app.getText('Alert history unavailable')).toBeVisible()
})

test('with no watch, Alerts leads to the switch and calls no installation route', async ({
  app,
  page,
  fixtureApi,
}) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
  await app.getButton('Alerts').click()
  await expect(app.getText('No place is being watched')).toBeVisible()

  await app.getButton('Mundaring, Off').click()

  await expect(page.getByRole('switch', { name: 'Watch this place' })).toBeVisible()
  expect(
    fixtureApi.requests.filter(({ path }) => /^\/(alerts|watches|installation)/.test(path)),
  ).toEqual([])
})

test('a history of 1,000 alerts renders only the first rows', async ({ app, page, fixtureApi }) => {
  fixtureApi.installations.alerts = Array.from({ length: 1000 }, (_, index) =>
    buildAlert({
      id: `alert-${index}`,
      title: `Alert ${index}`,
      createdAt: getInstantBeforeNow(index * 40),
    }),
  )
  await launchWithWatch(app, fixtureApi)

  await app.getButton('Alerts, 1000 unread').click()

  await expect(app.getText('Alert 0')).toBeVisible()
  expect(await page.getByText(/^Alert \d+$/).count()).toBeLessThan(200)
})

test('Alerts is accessible, and holds at 320 points with large text', async ({
  app,
  page,
  fixtureApi,
}) => {
  const name = 'W'.repeat(40)
  fixtureApi.installations.alerts = [
    buildAlert({ id: 'alert-1', warningLevel: 'emergency', title: `Emergency Warning: ${name}` }),
  ]
  await launchWithWatch(app, fixtureApi, { name })
  await app.getButton('Alerts, 1 unread').click()
  await expect(app.getText('Watches')).toBeVisible()

  await expectNoSeriousAxeViolations(page)
  await applySmallScreenAndLargeText(page)
  expect(await listClippedText(page)).toEqual([])
})
