import { SEED_PLACES } from '../../dev/browser/app-driver'
import { changeNotifications, presetNotifications } from '../../dev/browser/notifications'
import { buildMonitor } from '../../dev/fixture-api/fixtures'
import { resumeFromBackground } from './support/app-state'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const NOTIFICATIONS_OFF = 'Notifications are off in system settings'

function openSettings(app, fixtureApi, place = { watch: { enabled: true } }) {
  return app.launch({
    apiUrl: fixtureApi.url,
    places: [{ ...SEED_PLACES.mundaring, ...place }],
    path: '/place/mundaring/notifications',
  })
}

function getServerWatch(fixtureApi) {
  return [...fixtureApi.installations.watches.values()].at(0)?.get('mundaring')
}

async function dragSliderToMinimum(page) {
  await page.getByRole('slider').hover()
  await page.mouse.down()
  await page.mouse.move(0, (await page.getByRole('slider').boundingBox()).y, { steps: 5 })
  await page.mouse.up()
}

test('every control reaches the server', async ({ app, page, fixtureApi }) => {
  await openSettings(app, fixtureApi, {})

  await page.getByRole('switch', { name: 'Watch this place' }).click()
  await page.getByRole('radio', { name: '50 km' }).click()
  await page.getByRole('switch', { name: 'Include planned burns' }).click()
  await page.getByRole('radio', { name: 'Warnings and smoke notices only' }).click()
  await dragSliderToMinimum(page)
  await expect(page.getByRole('textbox')).toHaveValue('5')
  await app.getButton('Raise the threshold').click()

  await expect
    .poll(() => getServerWatch(fixtureApi))
    .toMatchObject({
      radiusKm: 50,
      includePlannedBurns: true,
      fireMode: 'warningsOnly',
      pm25Threshold: 6,
    })
})

test('warnings-only mode disables the burns switch, with the reason', async ({
  app,
  page,
  fixtureApi,
}) => {
  await openSettings(app, fixtureApi, {
    watch: { enabled: true, fireMode: 'warningsOnly', includePlannedBurns: true },
  })

  await expect(
    page.getByRole('switch', { name: 'Include planned burns', checked: false }),
  ).toBeDisabled()
  await expect(app.getText('Burns alert only with “All new reports”')).toBeVisible()
})

test('typing a threshold out of range keeps the previous one', async ({
  app,
  page,
  fixtureApi,
}) => {
  await openSettings(app, fixtureApi)

  await page.getByRole('textbox').clear()
  await page.getByRole('textbox').pressSequentially('300')

  await expect(app.getText(/^Enter 5 to 250.*still 25\.$/)).toBeVisible()
  await app.relaunch('/place/mundaring/notifications')
  await expect(page.getByRole('textbox')).toHaveValue('25')
})

test('a denied permission shows the row with Open Settings, and the watch still syncs', async ({
  app,
  page,
  startStack,
}) => {
  const stack = await startStack({ sourceIds: [] })
  await presetNotifications(page, { permission: 'prompt', promptResult: 'denied' })
  await openSettings(app, { url: stack.apiUrl }, {})
  const watchSwitch = page.getByRole('switch', { name: 'Watch this place' })
  await expect(watchSwitch).toBeVisible()
  await expect(app.getText(NOTIFICATIONS_OFF)).toBeHidden()

  await watchSwitch.click()

  await expect(app.getText(NOTIFICATIONS_OFF)).toBeVisible()
  await expect(app.getText('Watch active')).toBeVisible()
  await app.getButton('Open Settings').click()
  await expect(app.getText('On a phone, this opens the system settings.')).toBeVisible()
})

test('the row goes once the permission is granted in the system settings', async ({
  app,
  page,
  fixtureApi,
}) => {
  await presetNotifications(page, { permission: 'denied' })
  await openSettings(app, fixtureApi)
  await expect(app.getText(NOTIFICATIONS_OFF)).toBeVisible()

  await changeNotifications(page, { permission: 'granted' })
  await resumeFromBackground(page)

  await expect(app.getText(NOTIFICATIONS_OFF)).toBeHidden()
})

const PUSH_FAILURES = [
  {
    name: 'a build with no channel',
    script: { hasPushChannel: false },
    cause: /app has no push service/,
  },
  { name: 'a failed registration', script: { registration: 'fails' }, cause: /could not register/ },
  {
    name: 'a refused registration',
    script: { registration: 'refused' },
    cause: /could not register/,
  },
  {
    name: 'a server with no channel',
    hasServerChannel: false,
    cause: /server has no push service/,
  },
]

for (const { name, script = {}, hasServerChannel = true, cause } of PUSH_FAILURES) {
  test(`the row names the cause for ${name}`, async ({ app, page, fixtureApi }) => {
    fixtureApi.installations.isPushChannelConfigured = hasServerChannel
    await presetNotifications(page, script)

    await openSettings(app, fixtureApi)

    await expect(page.getByRole('alert').filter({ hasText: NOTIFICATIONS_OFF })).toContainText(
      cause,
    )
  })
}

test('a refused watch shows the server’s reason', async ({
  app,
  fixtureApi,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 409/)
  fixtureApi.installations.refusals.set('mundaring', '20 places maximum')

  await openSettings(app, fixtureApi)

  await expect(
    app.getText('Southerly’s server refused this watch: 20 places maximum'),
  ).toBeVisible()
})

test('a monitor 80 km away counts only at a radius of 100 km', async ({
  app,
  page,
  fixtureApi,
}) => {
  fixtureApi.fixtures.monitors = [buildMonitor({ distanceKm: 80 })]
  await openSettings(app, fixtureApi)
  await expect(app.getText('No monitor within 50 km').first()).toBeVisible()

  await page.getByRole('radio', { name: '100 km' }).click()

  await expect(app.getText('Caversham, 80 km away')).toBeVisible()
})

test('the screen is accessible, and holds at 320 points with large text', async ({
  app,
  page,
  fixtureApi,
}) => {
  await presetNotifications(page, { permission: 'denied' })
  await openSettings(app, fixtureApi, { name: 'W'.repeat(40), watch: { enabled: true } })
  await expect(app.getText('Emergency WA warnings')).toBeVisible()

  await expectNoSeriousAxeViolations(page)
  await applySmallScreenAndLargeText(page)
  expect(await listClippedText(page)).toEqual([])
})
