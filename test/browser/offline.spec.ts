import { SEED_PLACES, buildSeedPlaces } from '../../dev/browser/app-driver'
import { resumeFromBackground } from './support/app-state'
import { expect, test } from './support/test'

const OFFLINE_BANNER = /^Offline – showing data from (\w{3} )?\d\d:\d\d$/

async function loadMundaringOnce(app, fixtureApi) {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
  const card = app.getPlaceCard('Mundaring')
  await expect(card).toContainText('Caversham')
  return card
}

test(
  'check 9: a relaunch in airplane mode shows cached data and the banner',
  { tag: '@acceptance' },
  async ({ app, fixtureApi }) => {
    const card = await loadMundaringOnce(app, fixtureApi)

    await app.disconnectNetwork()
    await app.relaunch()

    await expect(app.getText(OFFLINE_BANNER)).toBeVisible()
    await expect(card).toContainText('PM2.5 at Caversham')
  },
)

test('the banner clears when the connection returns', async ({ app, fixtureApi }) => {
  await loadMundaringOnce(app, fixtureApi)
  await app.disconnectNetwork()
  await app.relaunch()
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible()

  await app.reconnectNetwork()

  await expect(app.getText(OFFLINE_BANNER)).toBeHidden()
})

test('a cached "No fires reported" becomes unavailable as it ages offline', async ({
  app,
  page,
  fixtureApi,
}) => {
  await page.clock.install()
  const card = await loadMundaringOnce(app, fixtureApi)
  await expect(card).toContainText('No fires reported within 25 km as of')

  await app.disconnectNetwork()
  await page.clock.fastForward('30:00')

  await expect(card).toContainText('WA fire data unavailable since')
})

test('with 20 places and a hanging server, cards appear at once and the banner after the timeout', async ({
  app,
  page,
  fixtureApi,
}) => {
  const countCachedConditions = () =>
    page.evaluate(
      () =>
        Object.keys(localStorage).filter((key) => key.startsWith('cacheFile:_conditions')).length,
    )
  await page.setViewportSize({ width: 390, height: 1600 })
  await app.launch({ apiUrl: fixtureApi.url, places: buildSeedPlaces(20) })
  await expect.poll(countCachedConditions).toBeGreaterThanOrEqual(20)

  fixtureApi.faults.set('*', 'hang')
  await app.relaunch()

  await expect(app.getText('PM2.5 at Caversham, 19 km away')).toHaveCount(20)
  expect(await app.getText(OFFLINE_BANNER).count()).toBe(0)
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible()
})

test('a corrupt cache keeps the place and says that its data is unavailable', async ({
  app,
  page,
  fixtureApi,
}) => {
  const card = await loadMundaringOnce(app, fixtureApi)
  await app.disconnectNetwork()
  await page.evaluate(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('cacheFile:'))
    for (const key of cacheKeys) localStorage.setItem(key, '{"meta":')
  })

  await app.relaunch()

  await expect(card).toContainText('Air and fire data unavailable')
})

test('returning to the app refreshes the cards', async ({ app, page, fixtureApi }) => {
  const card = await loadMundaringOnce(app, fixtureApi)
  fixtureApi.fixtures.monitors[0].name = 'Duncraig'

  await resumeFromBackground(page)

  await expect(card).toContainText('Duncraig')
})

test('a card keeps its cached data when its radius changes offline', async ({
  app,
  page,
  fixtureApi,
}) => {
  const card = await loadMundaringOnce(app, fixtureApi)
  await app.disconnectNetwork()
  await app.relaunch('/place/mundaring/notifications')
  const radiusChip = page.getByRole('radio', { name: '100 km' })
  await radiusChip.click()
  await expect(radiusChip).toBeChecked()

  await app.relaunch()

  await expect(card).toContainText(/PM2\.5 at Caversham.*within 25 km/)
})
