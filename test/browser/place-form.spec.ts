import { SEED_PLACES, buildSeedPlaces } from '../../dev/browser/app-driver'
import {
  getSearchField,
  grantLocation,
  listStoredPlaceNames,
  readUserData,
  selectSearchResult,
} from './support/places'
import { expect, test } from './support/test'

async function launchSearch(app, fixtureApi, places = []) {
  await app.launch({ apiUrl: fixtureApi.url, places })
  await app.getButton('Add a place').click()
}

async function openMundaringEditor(app, fixtureApi) {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring], path: '/places' })
  await app.getButton(/^Edit Mundaring/).click()
}

function getNameField(page) {
  return page.getByRole('textbox', { name: 'Name' })
}

function pressBack(page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click()
}

test(
  'check 11: a 21st place is blocked with "20 places maximum"',
  { tag: '@acceptance' },
  async ({ app, page, fixtureApi }) => {
    await launchSearch(app, fixtureApi, buildSeedPlaces(20))
    await selectSearchResult(app, 'Katoomba')

    await app.getButton('Save').click()

    await expect(app.getText('20 places maximum')).toBeVisible()
    expect(await listStoredPlaceNames(page)).toHaveLength(20)
  },
)

test('a watch that is switched on while adding reaches the server', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchSearch(app, fixtureApi)
  await selectSearchResult(app, 'Katoomba')

  await page.getByRole('switch', { name: 'Watch this place' }).click()
  await page.getByRole('radio', { name: '50 km' }).click()
  await app.getButton('Save').click()

  const { installId } = await readUserData(page)
  await expect
    .poll(() => [...(fixtureApi.installations.watches.get(installId)?.values() ?? [])])
    .toMatchObject([{ name: 'Katoomba', enabled: true, radiusKm: 50 }])
})

test('the current location has no name or location to edit', async ({ app, page, fixtureApi }) => {
  await grantLocation(page)
  await launchSearch(app, fixtureApi)
  await app.getButton('Use my location').click()
  await expect(app.getPlaceCard('Current location')).toBeVisible()

  await app.relaunch('/place/current-location/edit')

  await expect(app.getButton(/^Notifications, Off/)).toBeVisible()
  await expect(getNameField(page)).toBeHidden()
  await expect(app.getButton('Move pin')).toBeHidden()
})

test('a failed save says so and keeps the typed name', async ({ app, page, fixtureApi }) => {
  await openMundaringEditor(app, fixtureApi)
  await getNameField(page).fill('Home')
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full')
    }
  })

  await app.getButton('Save').click()

  await expect(app.getText(/^Not saved/)).toBeVisible()
  await expect(getNameField(page)).toHaveValue('Home')
})

test('a double tap on Save adds one place', async ({ app, page, fixtureApi }) => {
  await launchSearch(app, fixtureApi)
  await selectSearchResult(app, 'Katoomba')

  await app.getButton('Save').evaluate((button: HTMLElement) => {
    button.click()
    button.click()
  })

  await expect(app.getPlaceCard('Katoomba')).toBeVisible()
  expect(await listStoredPlaceNames(page)).toEqual(['Katoomba'])
})

test('a place is found and saved offline once the gazetteer is cached', async ({
  app,
  fixtureApi,
}) => {
  await launchSearch(app, fixtureApi)
  await expect(app.getText('Capital cities')).toBeVisible()
  await app.disconnectNetwork()
  await app.relaunch()

  await app.getButton('Add a place').click()
  await selectSearchResult(app, 'Cobargo')
  await app.getButton('Save').click()

  await expect(app.getPlaceCard('Cobargo')).toContainText('Air and fire data unavailable')
})

test('without the gazetteer, search says that it is unavailable', async ({
  app,
  page,
  fixtureApi,
}) => {
  await page.route('**/gazetteer', (route) => route.abort('internetdisconnected'))
  await launchSearch(app, fixtureApi)

  await getSearchField(page).fill('Perth')

  await expect(app.getButton(/^Browse regions/)).toBeHidden()
  await expect(app.getText('Place names unavailable')).toBeVisible()
})

test('an unlisted place is saved by dropping a pin', async ({ app, page, fixtureApi }) => {
  await launchSearch(app, fixtureApi)
  await getSearchField(page).fill('Birdsville')
  await app.getButton('Drop a pin').click()
  await expect(app.getButton('Use this location')).toBeDisabled()

  await page.mouse.click(240, 340)
  await app.getButton('Use this location').click()
  await getNameField(page).fill('Station')
  await app.getButton('Save').click()

  await expect(app.getPlaceCard('Station')).toContainText('PM2.5 at')
})

test('coordinates in New Zealand read "Outside coverage" before saving', async ({
  app,
  page,
  fixtureApi,
}) => {
  await launchSearch(app, fixtureApi)

  await getSearchField(page).fill('36.85 S 174.76 E')
  await app.getButton('36.8500° S, 174.7600° E').click()

  await expect(app.getText('Outside coverage')).toBeVisible()
})

test('a name of 41 characters is refused beside its field', async ({ app, page, fixtureApi }) => {
  await openMundaringEditor(app, fixtureApi)

  await getNameField(page).fill('x'.repeat(41))
  await app.getButton('Save').click()

  await expect(app.getText('Use 40 characters or fewer')).toBeVisible()
  await expect(getNameField(page)).toBeFocused()
  expect(await listStoredPlaceNames(page)).toEqual(['Mundaring'])
})

test('a typed name survives a change of location', async ({ app, page, fixtureApi }) => {
  await openMundaringEditor(app, fixtureApi)
  await getNameField(page).fill('  Mum’s   <b>house</b> ')

  await app.getButton('Search').click()
  await selectSearchResult(app, 'Katoomba')
  await app.getButton('Save').click()

  await expect(app.getButton('Edit Mum’s <b>house</b>, Katoomba, NSW')).toBeVisible()
})

test('going back from the map returns to the form', async ({ app, page, fixtureApi }) => {
  await openMundaringEditor(app, fixtureApi)
  await getNameField(page).fill('Home')
  await app.getButton('Move pin').click()
  await expect(app.getButton('Use this location')).toBeVisible()

  await pressBack(page)

  await expect(getNameField(page)).toHaveValue('Home')
})

test('"Keep editing" keeps unsaved text', async ({ app, page, fixtureApi }) => {
  await openMundaringEditor(app, fixtureApi)
  await getNameField(page).fill('Home')

  await pressBack(page)
  await app.getButton('Keep editing').click()

  await expect(page.getByRole('alertdialog')).toBeHidden()
  await expect(getNameField(page)).toHaveValue('Home')
})

test('"Discard" leaves the place unchanged', async ({ app, page, fixtureApi }) => {
  await openMundaringEditor(app, fixtureApi)
  await getNameField(page).fill('Home')

  await pressBack(page)
  await app.getButton('Discard').click()

  await expect(app.getButton(/^Edit Mundaring/)).toBeVisible()
})

test('deleting from an edited form returns to Places', async ({ app, page, fixtureApi }) => {
  await openMundaringEditor(app, fixtureApi)
  await getNameField(page).fill('Home')

  await app.getButton('Delete place').click()
  await app.getButton('Delete').click()

  await expect(app.getButton('Choose a place')).toBeVisible()
})

test('saving from a deep link lands on the tab’s first screen', async ({ app, fixtureApi }) => {
  const path = '/(tabs)/(default)/place/new?name=Farm&lat=-31.9&lon=116.17'
  await app.launch({ apiUrl: fixtureApi.url, places: [], path })

  await app.getButton('Save').click()

  await expect(app.getPlaceCard('Farm')).toBeVisible()
})
