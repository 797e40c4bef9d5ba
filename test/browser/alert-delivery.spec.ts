import { randomUUID } from 'node:crypto'
import { DEFAULT_WATCH_SETTINGS } from '@southerly/core'
import { subHours } from 'date-fns/subHours'
import { SEED_PLACES } from '../../dev/browser/app-driver'
import {
  changeNotifications,
  getNotificationBanner,
  presetNotifications,
} from '../../dev/browser/notifications'
import { Scenario } from '../../dev/providers/scenario'
import { expect, test } from './support/test'

const { katoomba } = SEED_PLACES
const CONTROL_TOKEN = 'control-phone'
const NEARBY_FIRE = { state: 'NSW', locality: 'Medlow Bath', lat: -33.67, lon: 150.28 }

function putWarning(stack, warningLevel) {
  stack.scenario.putFire({ ...NEARBY_FIRE, key: 'warning', kind: 'warning', warningLevel })
  return stack.pollSources(['nsw-fires'])
}

/** Starts the real server, and opens Katoomba's Notification Settings with its watch confirmed. */
async function launchWithWatch(
  app,
  startStack,
  { watch = {}, scenario = new Scenario({ hasSampleFires: false }) } = {},
) {
  const stack = await startStack({ scenario, sourceIds: ['nsw-fires', 'nsw-air'] })
  await app.launch({
    apiUrl: stack.apiUrl,
    pushUrl: stack.pushUrl,
    places: [{ ...katoomba, watch: { enabled: true, ...watch } }],
    path: '/place/katoomba/notifications',
  })
  await expect(app.getText('Watch active')).toBeVisible()
  return stack
}

function waitForRegistration(app) {
  return expect(app.getText('This phone is registered')).toBeVisible()
}

/** Adds a second installation at Katoomba. Its pushes prove that the data reached the matcher. */
async function addControlPhone(request, stack, watch) {
  const options = { headers: { 'X-Install-Id': randomUUID() }, failOnStatusCode: true }
  await request.put(`${stack.apiUrl}/installation`, {
    ...options,
    data: { pushToken: CONTROL_TOKEN, platform: 'ios' },
  })
  await request.put(`${stack.apiUrl}/watches/control`, {
    ...options,
    data: { ...DEFAULT_WATCH_SETTINGS, ...katoomba, enabled: true, ...watch },
  })
}

function listControlPushes(stack) {
  return stack.sentPushes
    .filter(({ token }) => token === CONTROL_TOKEN)
    .map(({ payload }) => payload)
}

function listAppPushes(stack) {
  return stack.sentPushes
    .filter(({ token }) => token !== CONTROL_TOKEN)
    .map(({ payload }) => payload)
}

test(
  'check 7: a warnings-only watch gets no push for a planned burn or an incident',
  { tag: '@acceptance' },
  async ({ app, page, request, startStack }) => {
    const stack = await launchWithWatch(app, startStack)
    await waitForRegistration(app)
    await page.getByRole('radio', { name: 'Warnings and smoke notices only' }).click()
    await expect
      .poll(async () => (await stack.sql`select fire_mode from watches`)[0])
      .toEqual({ fireMode: 'warningsOnly' })
    await addControlPhone(request, stack, { includePlannedBurns: true })

    stack.scenario.putFire({
      ...NEARBY_FIRE,
      key: 'burn',
      kind: 'plannedBurn',
      warningLevel: 'none',
    })
    stack.scenario.putFire({
      ...NEARBY_FIRE,
      key: 'incident',
      kind: 'incident',
      warningLevel: 'none',
    })
    await stack.pollSources(['nsw-fires'])

    await expect
      .poll(() => listControlPushes(stack))
      .toMatchObject([{ body: expect.stringContaining('Plus 1 more alert') }])
    expect(listAppPushes(stack)).toEqual([])

    await putWarning(stack, 'watchAndAct')
    await expect(getNotificationBanner(page)).toContainText('Watch and Act: Katoomba')
    expect(listAppPushes(stack)).toMatchObject([
      { body: expect.not.stringContaining('more alert') },
    ])
  },
)

test(
  'check 8: readings of 30 and, an hour later, 31 give exactly one push',
  { tag: '@acceptance' },
  async ({ app, page, request, startStack }) => {
    let clockLagHours = 2
    const scenario = new Scenario({
      hasSampleFires: false,
      getNow: () => subHours(new Date(), clockLagHours),
    })
    scenario.addReading('Katoomba', { observedAt: scenario.getNow(), pm25: 10 })
    const stack = await launchWithWatch(app, startStack, { scenario, watch: { pm25Threshold: 25 } })
    await waitForRegistration(app)
    await addControlPhone(request, stack, { pm25Threshold: 30 })

    for (const pm25 of [30, 31]) {
      clockLagHours -= 1
      scenario.addReading('Katoomba', { observedAt: scenario.getNow(), pm25 })
      await stack.pollSources(['nsw-air'])
    }

    await expect
      .poll(() => listControlPushes(stack))
      .toMatchObject([{ body: expect.stringMatching(/^31 µg/) }])
    await expect(getNotificationBanner(page)).toContainText('30 µg/m³ (Fair) at the Katoomba')
    expect(listAppPushes(stack)).toHaveLength(1)
  },
)

test('a launch from a push opens Fire Detail, and the next launch opens Home', async ({
  app,
  page,
  startStack,
}) => {
  const stack = await launchWithWatch(app, startStack)
  await waitForRegistration(app)
  await putWarning(stack, 'emergency')
  await expect(getNotificationBanner(page)).toBeVisible()
  const [launchPush] = listAppPushes(stack)

  await changeNotifications(page, { launchPush })
  await app.relaunch()
  await expect(page).toHaveURL(new RegExp(`/fire/${launchPush.eventId}\\?placeId=katoomba`))
  await expect(app.getText(/Medlow Bath/i).first()).toBeVisible()

  await app.relaunch()
  await expect(app.getPlaceCard('Katoomba')).toContainText('Emergency Warning')
  await expect(app.getButton('Alerts, 1 unread')).toBeVisible()
})

test(
  'am I covered: each part of the watch is listed, and a test alert arrives',
  { tag: '@insight' },
  async ({ app, page, startStack }) => {
    await launchWithWatch(app, startStack)

    await expect(app.getText(/^Confirmed by Southerly’s server/)).toBeVisible()
    await expect(app.getText('Allowed')).toBeVisible()
    await waitForRegistration(app)
    await expect(app.getText('NSW Rural Fire Service incidents')).toBeVisible()
    await expect(app.getText(/^Up to date · Updated/)).toBeVisible()
    await expect(app.getText(/^Katoomba.*km away$/)).toBeVisible()

    await app.getButton('Send a test alert').click()
    await expect(getNotificationBanner(page)).toContainText('Test alert: Katoomba')
  },
)

test('a sixth test alert is refused with the time to wait', async ({
  app,
  page,
  startStack,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 429/)
  await launchWithWatch(app, startStack)

  for (let count = 0; count < 6; count += 1) {
    const response = page.waitForResponse('**/test-alert')
    await app.getButton('Send a test alert').click()
    await response
  }

  await expect(app.getText(/^Too many test alerts\. Try again in \d+ min\.$/)).toBeVisible()
})

test(
  'what did I miss: without a push channel, Alerts lists each rise and opens the fire',
  { tag: '@insight' },
  async ({ app, page, startStack }) => {
    await presetNotifications(page, { hasPushChannel: false })
    const stack = await launchWithWatch(app, startStack)
    await putWarning(stack, 'watchAndAct')
    await putWarning(stack, 'emergency')

    await app.relaunch()
    await app.getButton('Alerts, 2 unread').click()
    await expect(app.getButton(/^New\. Emergency Warning: Katoomba/)).toBeVisible()
    await app.getButton(/^New\. Watch and Act: Katoomba/).click()

    await expect(page).toHaveURL(/\/fire\/.+\?placeId=katoomba/)
    await expect(app.getText('Emergency Warning').first()).toBeVisible()
    // The fire is now an Emergency Warning, so only its history shows the earlier level.
    await expect(app.getText('Watch and Act')).toBeVisible()
    expect(stack.sentPushes).toEqual([])
  },
)
