import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildMonitor, getInstantBeforeNow } from '../../dev/fixture-api/fixtures'
import { denyLocation, grantLocation, listStoredPlaceNames } from './support/places'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const PLACES = [SEED_PLACES.mundaring, SEED_PLACES.katoomba, SEED_PLACES.broome]

function launchPlaces(app, fixtureApi) {
  return app.launch({ apiUrl: fixtureApi.url, places: PLACES, path: '/places' })
}

async function browseWesternAustralia(app, fixtureApi) {
  await launchPlaces(app, fixtureApi)
  await app.getButton(/^Browse regions/).click()
  await app.getButton(/^Western Australia/).click()
}

test('dragging a handle reorders the places', async ({ app, page, fixtureApi }) => {
  await launchPlaces(app, fixtureApi)
  await app.getButton('Edit Broome, Broome, WA').hover()
  const firstRow = (await app.getButton(/^Edit Mundaring/).boundingBox())!
  const lastRow = (await app.getButton(/^Edit Broome/).boundingBox())!
  const handleX = firstRow.x - 24

  await page.mouse.move(handleX, firstRow.y + firstRow.height / 2)
  await page.mouse.down()
  // The row grows once the drag is active.
  await expect
    .poll(async () => (await app.getButton(/^Edit Mundaring/).boundingBox())!.width)
    .toBeGreaterThan(firstRow.width)
  await page.mouse.move(handleX, lastRow.y + lastRow.height - 10, { steps: 10 })
  await expect
    .poll(async () => (await app.getButton(/^Edit Broome/).boundingBox())!.y)
    .toBeLessThan(lastRow.y - 10)
  await page.mouse.up()

  await expect.poll(() => listStoredPlaceNames(page)).toEqual(['Katoomba', 'Broome', 'Mundaring'])
})

test('the keyboard moves a place down twice without losing focus', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchPlaces(app, fixtureApi)
  await app.getButton('Reorder').click()

  await app.getButton('Move Mundaring down').press('Enter')
  await expect(app.getButton('Move Mundaring up')).toBeEnabled()
  await page.keyboard.press('Enter')

  await expect.poll(() => listStoredPlaceNames(page)).toEqual(['Katoomba', 'Broome', 'Mundaring'])
})

test('confirming a deletion removes the place and updates the count', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchPlaces(app, fixtureApi)

  await app.getButton('Delete Katoomba').click()
  await app.getButton('Delete').click()

  await expect(app.getText('Saved · 2 of 20')).toBeVisible()
  expect(await listStoredPlaceNames(page)).toEqual(['Mundaring', 'Broome'])
})

test('the dialog takes focus, and cancelling returns it', async ({ app, page, fixtureApi }) => {
  await launchPlaces(app, fixtureApi)
  await app.getButton('Delete Katoomba').press('Enter')
  await expect(page.getByRole('alertdialog').locator(':focus')).toContainText('Delete Katoomba?')
  await expectNoSeriousAxeViolations(page)

  await page.keyboard.press('Escape')

  await expect(app.getButton('Delete Katoomba')).toBeFocused()
})

test('the location switch adds a card that is not counted', async ({ app, page, fixtureApi }) => {
  await grantLocation(page)
  await launchPlaces(app, fixtureApi)

  await page.getByRole('switch', { name: 'Current location' }).click()

  await expect.poll(() => listStoredPlaceNames(page)).toContain('Current location')
  await expect(app.getText('Saved · 3 of 20')).toBeVisible()
})

test('with location denied, the switch stays off and offers Open Settings', async ({
  app,
  page,
  fixtureApi,
}) => {
  await denyLocation(page)
  await launchPlaces(app, fixtureApi)
  const locationSwitch = page.getByRole('switch', { name: 'Current location' })

  await locationSwitch.click()
  await app.getButton(/^Open Settings/).click()

  await expect(app.getText('On a phone, this opens the system settings.')).toBeVisible()
  await expect(locationSwitch).not.toBeChecked()
})

test('Browse shows fresh, stale, expired and indicative monitors', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.monitors = [
    buildMonitor({ pm25: 60 }),
    buildMonitor({ name: 'Duncraig', pm25: 8, ageMinutes: 310, isIndicative: true }),
    buildMonitor({ name: 'Armadale', ageMinutes: 25 * 60 }),
  ]
  await browseWesternAustralia(app, fixtureApi)

  await app.getButton('Perth, 3 monitors').click()

  await expect(app.getButton(/ monitor, /)).toContainText([
    /Armadale.*No recent reading\W*$/,
    /Caversham.*min ago.*Poor.*60 µg\/m³/,
    /Duncraig.*stale · 5 h ago · indicative/,
  ])
})

test('Browse says when a state’s air source is down', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.sourceOverrides['wa-air'] = {
    status: 'failing',
    isAvailable: false,
    currentAsOf: getInstantBeforeNow(130),
  }
  await browseWesternAustralia(app, fixtureApi)

  await app.getButton(/^All WA monitors/).click()

  await expect(app.getButton(/^Caversham monitor/)).toBeVisible()
  await expect(app.getText('WA air data unavailable')).toBeVisible()
})

for (const [kind, buttonName, expectedName] of [
  ['monitor', /^Caversham monitor/, 'Caversham'],
  ['region', /^Save Swan as a place/, 'Swan'],
  ['town', 'Add Aveley', 'Aveley'],
] as const) {
  test(`a ${kind} in Browse is saved as a place`, async ({ app, fixtureApi }) => {
    await browseWesternAustralia(app, fixtureApi)
    await app.getButton('Swan, 1 monitor').click()

    await app.getButton(buttonName).click()
    await app.getButton('Save').click()

    await expect(app.getButton(`Delete ${expectedName}`)).toBeInViewport()
  })
}

test('a region without a monitor lists those within 50 km', async ({ app, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [], path: '/browse/WA/region-mundaring' })

  await expect(app.getText('Monitors within 50 km')).toBeVisible()
  await expect(app.getButton(/^Caversham monitor/)).toBeVisible()
})
