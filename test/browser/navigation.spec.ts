import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildFire } from '../../dev/fixture-api/fixtures'
import { readUserData } from './support/places'
import { expect, test } from './support/test'

test.beforeEach(async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.fires = [buildFire({ id: 'warning' })]
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
})

/** Both presses land before the next screen covers the control, as during a phone's transition. */
function doubleTap(control) {
  return control.evaluate((element) => {
    element.click()
    element.click()
  })
}

function pressBack(page) {
  return page.getByRole('link', { name: /back$/ }).click()
}

async function renameFromPlaceDetail(app, name) {
  await app.getPlaceCard('Mundaring').click()
  await app.getButton('Edit place').click()
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name)
}

async function moveToHobartFromPlaces(app) {
  await app.openTab('Places')
  await app.getButton(/^Edit Mundaring/).click()
  await app.getButton('Search').click()
  await app.getButton(/^Hobart/).click()
  await app.getButton('Save').click()
  await expect(app.getButton(/^Edit Mundaring, Hobart/)).toBeVisible()
}

test('a double tap opens a screen once', async ({ app, page }) => {
  await doubleTap(app.getPlaceCard('Mundaring'))
  for (const name of ['Compare forecasts', /Sawyers Valley/, /^Notifications, /, 'Edit place']) {
    await doubleTap(app.getButton(name))
    await expect(app.getButton('Compare forecasts')).toBeHidden()
    await pressBack(page)
    await expect(app.getButton('Compare forecasts')).toBeVisible()
  }

  await pressBack(page)

  await expect(app.getPlaceCard('Mundaring')).toBeVisible()
})

test('a link to the Fires tab replaces the screens left open in it', async ({ app, page }) => {
  await app.openTab('Fires')
  await app.getButton(/Sawyers Valley/).click()
  await expect(app.getText('Agency message')).toBeVisible()
  await app.openTab('Home')
  await app.getPlaceCard('Mundaring').click()

  await app.getButton('See other distances').click()

  await expect(page.getByRole('radio', { name: 'Mundaring' })).toBeChecked()
  await expect(page.getByText('Agency message')).toHaveCount(0)
})

test('saving an edit returns to the screen that opened it', async ({ app, page }) => {
  await renameFromPlaceDetail(app, 'The farm')

  await app.getButton('Save').click()

  await expect(page.getByRole('heading', { name: 'The farm' })).toBeVisible()
  await expect(app.getButton('Compare forecasts')).toBeVisible()
})

test('a rename keeps a move that was saved in another tab', async ({ app, page }) => {
  await renameFromPlaceDetail(app, 'The farm')
  await moveToHobartFromPlaces(app)
  await app.openTab('Home')

  await app.getButton('Save').click()

  await expect
    .poll(async () => (await readUserData(page)).places)
    .toMatchObject([{ name: 'The farm', lat: expect.closeTo(-42.9, 1) }])
})

test('an unsaved name is still guarded after a move in another tab', async ({ app, page }) => {
  await renameFromPlaceDetail(app, 'The farm')
  await moveToHobartFromPlaces(app)
  await app.openTab('Home')

  await pressBack(page)

  await expect(app.getText('Discard changes?')).toBeVisible()
})
