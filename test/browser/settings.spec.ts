import { SEED_PLACES } from '../../dev/browser/app-driver'
import { getInstantBeforeNow } from '../../dev/fixture-api/fixtures'
import { selectSearchResult } from './support/places'
import { expect, test } from './support/test'

function launchSettings(app, fixtureApi, path = '/settings') {
  return app.launch({ apiUrl: fixtureApi.url, places: [], path })
}

function getNswAirRow(page) {
  return page.getByRole('link', { name: /^NSW Air Quality Monitoring Network/ })
}

test('Settings shows the version', async ({ app, fixtureApi }) => {
  await launchSettings(app, fixtureApi)

  await expect(app.getText(/^Version \d+\.\d+\.\d+$/)).toBeVisible()
})

test('a source shows its status, last update, coverage, cadence and credit', async ({
  app,
  page,
  fixtureApi,
}) => {
  fixtureApi.fixtures.sourceOverrides['nsw-air'] = {
    status: 'failing',
    isAvailable: false,
    currentAsOf: getInstantBeforeNow(130),
  }
  await launchSettings(app, fixtureApi)

  await app.getButton(/^Data sources/).click()

  await expect(getNswAirRow(page)).toContainText(
    /Failing.*Updated 2 h ago.*New South Wales.*Checked every 10 min.*Credit: NSW Department/s,
  )
})

test('a cached "Up to date" becomes unknown as it ages offline', async ({
  app,
  page,
  fixtureApi,
}) => {
  await page.clock.install()
  await launchSettings(app, fixtureApi, '/settings/sources')
  await expect(getNswAirRow(page)).toContainText('Up to date')

  await app.disconnectNetwork()
  await page.clock.fastForward('01:00:00')

  await expect(getNswAirRow(page)).toContainText('Status unknown')
})

test('About has all of the fixed wording', async ({ app, fixtureApi }) => {
  await launchSettings(app, fixtureApi)

  await app.getButton(/^About/).click()

  for (const text of [
    /independent information service\. It is not an official emergency-warning or health-advice/,
    'Follow your state or territory emergency and health authorities.',
    'Coverage and update times differ by source.',
    'PM2.5 counts fine particles from all sources. It does not link smoke to any particular fire.',
    'Research forecasts of total PM2.5. They are not official forecasts.',
    /watched places’ names and locations under a random identifier/,
  ]) {
    await expect(app.getText(text)).toBeVisible()
  }
})

test('About opens the server’s privacy page', async ({ app, page, fixtureApi }) => {
  await page.route('**/privacy', (route) => route.fulfill({ status: 204 }))
  await launchSettings(app, fixtureApi, '/settings/about')
  const privacyRequest = page.waitForRequest('**/privacy')

  await app.getButton('Privacy policy').click()

  expect((await privacyRequest).url()).toBe(`${fixtureApi.url}/privacy`)
})

test('Reset all data returns to First run and leaves no trace of a place', async ({
  app,
  page,
  fixtureApi,
}) => {
  await app.launch({
    apiUrl: fixtureApi.url,
    places: [{ ...SEED_PLACES.broome, id: 'nanna', name: 'Nanna’s' }],
  })
  await expect(app.getPlaceCard('Nanna’s')).toContainText('Caversham')
  await app.openTab('Settings')

  await app.getButton('Reset all data').click()
  await app.getButton('Reset').click()

  await expect(app.getButton('I understand')).toBeVisible()
  const storedEntries = await page.evaluate(() => Object.entries(localStorage))
  expect(storedEntries.filter(([, value]) => /Nanna’s|"nanna"|lat=/.test(value))).toEqual([])
})

test('a place can be added straight after a reset', async ({ app, fixtureApi }) => {
  await launchSettings(app, fixtureApi)
  await app.getButton('Reset all data').click()
  await app.getButton('Reset').click()

  await app.getButton('I understand').click()
  await app.getButton('Choose a place').click()
  await selectSearchResult(app, 'Hobart')
  await app.getButton('Save').click()

  await expect(app.getPlaceCard('Hobart')).toContainText('PM2.5 at')
})
