import { SEED_PLACES, buildSeedPlaces } from '../../dev/browser/app-driver'
import { buildFire, getInstantBeforeNow } from '../../dev/fixture-api/fixtures'
import { LONG_NAME_PLACE, buildEmergency, getFireRows } from './support/fires'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const NO_FIRES = /^No fires reported within 25 km as of \d\d:\d\d AWST$/
const BURN = { id: 'burn', kind: 'plannedBurn', warningLevel: 'none', title: 'Burn, Karragullen' }

function launchFires(app, fixtureApi, fires, places = [SEED_PLACES.mundaring]) {
  fixtureApi.fixtures.fires = fires
  return app.launch({ apiUrl: fixtureApi.url, places, path: '/fires' })
}

function startOutage(fixtureApi) {
  fixtureApi.fixtures.sourceOverrides['wa-warnings'] = {
    isAvailable: false,
    currentAsOf: getInstantBeforeNow(30),
  }
}

test(
  'check 6: at radius 50 an emergency at 40 km is listed before an advice at 5 km',
  { tag: '@acceptance' },
  async ({ app, page, fixtureApi }) => {
    fixtureApi.fixtures.fires = [buildFire({ id: 'advice', distanceKm: 5 }), buildEmergency()]
    await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })

    await app.openTab('Fires')
    await page.getByRole('radio', { name: '50 km' }).click()

    await expect(getFireRows(page)).toHaveText([/Emergency Warning40 km NE/, /Advice5 km E/])
  },
)

test('a row is spoken as one label with its compass direction', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchFires(app, fixtureApi, [buildEmergency({ distanceKm: 20 })])

  await expect(getFireRows(page)).toHaveAccessibleName(
    /^Emergency Warning\. Bushfire, Toodyay\. Leave Immediately\. 20 km north-east\. Out of control\. DFES, updated 1\d min ago$/,
  )
})

test('with no places the tab asks for one', async ({ app, fixtureApi }) => {
  await launchFires(app, fixtureApi, [], [])

  await expect(app.getText('Add a place')).toBeVisible()
})

test('choosing a place outside Australia replaces "No fires reported"', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchFires(app, fixtureApi, [], [SEED_PLACES.mundaring, SEED_PLACES.auckland])
  await expect(app.getText(NO_FIRES)).toBeVisible()

  await page.getByRole('radio', { name: 'Auckland' }).click()

  await expect(app.getText('Outside coverage')).toBeVisible()
  await expect(app.getText(NO_FIRES)).toBeHidden()
})

test('an unavailable source gives no count of 0', async ({ app, page, fixtureApi }) => {
  startOutage(fixtureApi)
  await launchFires(app, fixtureApi, [])

  await expect(app.getText(/^WA fire data unavailable since/)).toBeVisible()
  await expect(page.getByRole('checkbox', { name: 'count unavailable' })).toHaveCount(3)
})

test('held fires and those of an unavailable source stay listed, dated', async ({
  app,
  page,
  fixtureApi,
}) => {
  startOutage(fixtureApi)
  const heldFire = buildFire({ id: 'held', distanceKm: 9, missingSince: getInstantBeforeNow(40) })
  await launchFires(app, fixtureApi, [buildFire({ id: 'advice' }), heldFire])

  await expect(getFireRows(page)).toHaveText([
    /Last known report, as of .*\d\d:\d\d/,
    /Missing from the agency’s feed since .*\d\d:\d\d/,
  ])
})

test('a cached empty list is not "No fires reported" once the conditions count a fire', async ({
  app,
  fixtureApi,
}) => {
  await launchFires(app, fixtureApi, [])
  await expect(app.getText(NO_FIRES)).toBeVisible()

  fixtureApi.fixtures.fires = [buildEmergency({ distanceKm: 8 })]
  fixtureApi.faults.set('/fires', 'hang')
  await app.relaunch('/fires')

  await expect(app.getText('Emergency Warning')).toBeVisible()
  await expect(app.getText('The latest reports have not loaded yet')).toBeVisible()
  await expect(app.getText(NO_FIRES)).toBeHidden()
})

test('a toggle that hides every report says so until "Show all"', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchFires(app, fixtureApi, [buildFire(BURN)])

  await page.getByRole('checkbox', { name: 'Planned burns, 1' }).click()

  await expect(app.getText('1 report hidden by the filters')).toBeVisible()
  await expect(app.getText(NO_FIRES)).toBeHidden()
  await expect(getFireRows(page)).toHaveCount(0)
  await app.getText('Show all').click()
  await expect(getFireRows(page)).toHaveCount(1)
})

test('a failed first load can be retried', async ({
  app,
  page,
  fixtureApi,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 500/)
  fixtureApi.faults.set('*', 'serverError')
  await launchFires(app, fixtureApi, [buildFire({ id: 'advice' })])
  await expect(app.getText('Fire data unavailable')).toBeVisible()

  fixtureApi.faults.clear()
  await app.getButton('Try again').click()

  await expect(getFireRows(page)).toHaveCount(1)
})

test('a link to the last of 20 places scrolls its chip into view', async ({
  app,
  page,
  fixtureApi,
}) => {
  await app.launch({
    apiUrl: fixtureApi.url,
    places: buildSeedPlaces(20),
    path: '/fires?placeId=place-20',
  })

  await expect(page.getByRole('radio', { name: 'Place 20', checked: true })).toBeInViewport()
})

test('Place Detail links to the full list of its place', async ({ app, page, fixtureApi }) => {
  fixtureApi.fixtures.fires = Array.from({ length: 7 }, (_, index) =>
    buildFire({ id: `fire-${index}` }),
  )
  await app.launch({ apiUrl: fixtureApi.url, places: buildSeedPlaces(2) })
  await app.getPlaceCard('Place 2').click()

  await app.getButton('See all 7 reports').click()

  await expect(page.getByRole('radio', { name: 'Place 2' })).toBeChecked()
  await expect(getFireRows(page)).toHaveCount(7)
})

test('500 fires scroll to the end with few rows mounted', async ({ app, page, fixtureApi }) => {
  const fires = Array.from({ length: 500 }, (_, index) =>
    buildFire({ id: `fire-${index}`, title: `Fire ${index + 1}`, distanceKm: 1 + index / 25 }),
  )
  await launchFires(app, fixtureApi, fires)
  // react-native-web renders the second batch in an idle callback, which continuous input can starve.
  await expect(app.getText('Fire 15')).toBeAttached()
  await app.getText('Fire 1').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 4000)
    await expect(app.getText('Fire 500')).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [50] })

  expect(await getFireRows(page).count()).toBeLessThan(100)
})

test('the list is accessible and holds at 320 points and 200% text', async ({
  app,
  page,
  fixtureApi,
}) => {
  const fires = [
    buildEmergency({ distanceKm: 0, bearingDegrees: null }),
    buildFire({ id: 'finished', kind: 'incident', warningLevel: 'none', isFinished: true }),
    buildFire(BURN),
  ]
  await launchFires(app, fixtureApi, fires, [LONG_NAME_PLACE])
  await page.getByRole('checkbox', { name: 'Planned burns, 1' }).click()
  await expect(getFireRows(page)).toHaveCount(2)

  await expectNoSeriousAxeViolations(page)
  await applySmallScreenAndLargeText(page)
  expect(await listClippedText(page)).toEqual([])
})
