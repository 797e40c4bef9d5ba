import { SEED_PLACES } from '../../dev/browser/app-driver'
import { expect, test } from './support/test'

const SETTINGS_PATH = '/place/mundaring/notifications'

async function launchWithWatch(app, startStack) {
  const stack = await startStack({ sourceIds: [] })
  const places = [{ ...SEED_PLACES.mundaring, watch: { enabled: true } }]
  await app.launch({ apiUrl: stack.apiUrl, places, path: SETTINGS_PATH })
  await expect(app.getText('Watch active')).toBeVisible()
  await expect(app.getText('This phone is registered')).toBeVisible()
  return stack
}

async function listWatches(stack) {
  return [...(await stack.sql`select place_id, radius_km, pm25_threshold from watches`)]
}

async function countInstallations(stack) {
  return (await stack.sql`select from installations`).count
}

test('the last offline edit reaches the server after a relaunch', async ({
  app,
  page,
  startStack,
}) => {
  const stack = await launchWithWatch(app, startStack)
  await app.disconnectNetwork()
  await page.getByRole('radio', { name: '50 km' }).click()
  await page.getByRole('textbox', { name: 'PM2.5 threshold' }).fill('12')
  await page.getByRole('radio', { name: '100 km' }).click()

  await app.relaunch(SETTINGS_PATH)
  await expect(app.getText('Not active yet').first()).toBeVisible()
  await app.reconnectNetwork()

  await expect(app.getText('Watch active')).toBeVisible()
  expect(await listWatches(stack)).toEqual([
    { placeId: 'mundaring', radiusKm: 100, pm25Threshold: 12 },
  ])
})

test('deleting a place deletes its watch on the server', async ({ app, startStack }) => {
  const stack = await launchWithWatch(app, startStack)
  expect(await listWatches(stack)).toHaveLength(1)

  await app.relaunch('/place/mundaring/edit')
  await app.getButton('Delete place').click()
  await app.getButton('Delete').click()

  await expect.poll(() => listWatches(stack)).toEqual([])
})

test('an offline reset deletes the old installation once the server is reachable', async ({
  app,
  startStack,
}) => {
  const stack = await launchWithWatch(app, startStack)
  await app.disconnectNetwork()
  await app.openTab('Settings')
  await app.getButton('Reset all data').click()
  await app.getButton('Reset').click()
  await expect(app.getButton('I understand')).toBeVisible()
  await app.relaunch()
  expect(await countInstallations(stack)).toBe(1)

  await app.reconnectNetwork()

  await expect.poll(() => countInstallations(stack)).toBe(0)
})

test('the watch and the token are sent again after the server loses them', async ({
  app,
  startStack,
}) => {
  const stack = await launchWithWatch(app, startStack)
  await stack.sql`truncate installations cascade`

  await app.relaunch()

  await expect
    .poll(async () => [
      ...(await stack.sql`select place_id, push_token from watches join installations on installations.id = installation_id`),
    ])
    .toEqual([{ placeId: 'mundaring', pushToken: expect.any(String) }])
})
