import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildFire, buildMonitor } from '../../dev/fixture-api/fixtures'
import { buildEmergency, getFireRows, waitForCachedResponses } from './support/fires'
import { expect, test } from './support/test'

const WARNING_TEXT = buildEmergency().description

/** Opens only Home, and waits for the last resource that the prefetch requests. */
async function loadHomeOnce(app, fixtureApi, fireOverrides = {}) {
  fixtureApi.fixtures.monitors.push(buildMonitor({ name: 'Armadale', distanceKm: 31 }))
  fixtureApi.fixtures.fires = [
    buildEmergency({ distanceKm: 20, ...fireOverrides }),
    buildFire({ id: 'advice', ...fireOverrides }),
  ]
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
  await waitForCachedResponses(app.page, ['fires', 'readings', 'model-scores'])
}

async function relaunchOffline(app, path = '/') {
  await app.disconnectNetwork()
  await app.relaunch(path)
}

function countRequests(fixtureApi, path) {
  return fixtureApi.requests.filter((request) => request.path === path).length
}

test('loaded at 22:00 and relaunched offline at noon, cards and warning text show under a banner that names yesterday', async ({
  app,
  page,
  fixtureApi,
}) => {
  const banner = app.getText('Offline – showing data from Thu 22:00')
  const loadedAt = new Date('2027-01-07T22:00:00+11:00')
  fixtureApi.fixtures.monitors[0].latest.observedAt = loadedAt.toISOString()
  await page.clock.setFixedTime(loadedAt)
  await loadHomeOnce(app, fixtureApi, { updatedAt: loadedAt.toISOString() })

  await app.disconnectNetwork()
  await page.clock.setFixedTime('2027-01-08T12:00:00+11:00')
  await app.relaunch()

  await expect(banner).toBeVisible()
  await expect(app.getPlaceCard('Mundaring')).toContainText('stale · 14 h ago')
  await app.openTab('Fires')
  await getFireRows(page).first().click()
  await expect(app.getText(WARNING_TEXT)).toBeVisible()
  await expect(banner).toBeVisible()
})

test('offline, a smaller radius is answered from the cached list', async ({
  app,
  page,
  fixtureApi,
}) => {
  await loadHomeOnce(app, fixtureApi)
  await relaunchOffline(app)
  await app.openTab('Fires')

  await page.getByRole('radio', { name: '10 km' }).click()

  await expect(getFireRows(page)).toHaveText([/Advice5 km E/])
  await expect(app.getText(/^Offline – showing data from/)).toBeVisible()
})

test('offline, a larger radius is unavailable', async ({ app, page, fixtureApi }) => {
  await loadHomeOnce(app, fixtureApi)
  await relaunchOffline(app)
  await app.openTab('Fires')

  await page.getByRole('radio', { name: '50 km' }).click()

  await expect(app.getText('Fire data unavailable')).toBeVisible()
})

test('a refresh with unchanged conditions requests no details', async ({
  app,
  page,
  fixtureApi,
}) => {
  await page.clock.install()
  await loadHomeOnce(app, fixtureApi)

  for (const expectedCount of [2, 3]) {
    await page.clock.runFor('01:05')
    await expect
      .poll(() => countRequests(fixtureApi, '/conditions'))
      .toBeGreaterThanOrEqual(expectedCount)
  }

  expect(countRequests(fixtureApi, '/fires')).toBe(1)
  expect(countRequests(fixtureApi, '/readings')).toBe(fixtureApi.fixtures.monitors.length)
})

test('a warning issued while Settings is open is cached for offline use', async ({
  app,
  page,
  fixtureApi,
}) => {
  await page.clock.install()
  await loadHomeOnce(app, fixtureApi)
  await app.openTab('Settings')
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()

  fixtureApi.fixtures.fires.push(buildFire({ id: 'new', description: 'A new fire has started.' }))
  await page.clock.fastForward('06:00')
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('A new fire has started.')
  await relaunchOffline(app, '/fire/new')

  await expect(app.getText('A new fire has started.')).toBeVisible()
})

test('a never-opened Place Detail has its chart and fires offline', async ({
  app,
  page,
  fixtureApi,
}) => {
  await loadHomeOnce(app, fixtureApi)
  await relaunchOffline(app)

  await app.getPlaceCard('Mundaring').click()
  await page.getByRole('radio', { name: /^Armadale/ }).click()

  await expect(page.getByRole('img', { name: /^Hourly PM2\.5 at Armadale/ })).toBeVisible()
  await expect(getFireRows(page)).toHaveCount(2)
})

test('a never-opened Forecast Compare has its three models offline', async ({
  app,
  page,
  fixtureApi,
}) => {
  await loadHomeOnce(app, fixtureApi)

  await relaunchOffline(app, '/place/mundaring/forecast')

  await expect(page.getByText(/^Peak \d+/)).toHaveCount(3)
})

test('a never-opened Fire Detail has its text and distance offline', async ({
  app,
  fixtureApi,
}) => {
  await loadHomeOnce(app, fixtureApi)

  await relaunchOffline(app, '/fire/emergency')

  await expect(app.getText(WARNING_TEXT)).toBeVisible()
  await expect(app.getText('20 km NE of Mundaring')).toBeVisible()
})
