import { SEED_PLACES } from '../../dev/browser/app-driver'
import {
  denyLocation,
  getSearchField,
  grantLocation,
  readUserData,
  selectSearchResult,
} from './support/places'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const FOOTER_TEXT =
  'Independent information, not an official warning or health-advice service. Follow your state or territory authorities. In an emergency call 000.'

async function completeFirstRun(app, choice) {
  await app.getButton('I understand').click()
  await app.getButton(choice).click()
}

test(
  'check 1: with location denied, a searched and saved Perth shows its air on Home',
  { tag: '@acceptance' },
  async ({ app, page, startStack }) => {
    await denyLocation(page)
    await app.launch(await startStack({ sourceIds: ['wa-air'] }))
    await completeFirstRun(app, 'Use my location')

    await selectSearchResult(app, 'Perth')
    await app.getButton('Save').click()

    const card = app.getPlaceCard('Perth')
    await expect(card).toContainText(
      /[\d.]+µg\/m³(Good|Fair|Poor|Very poor|Extremely poor)PM2\.5 at/,
    )
    await expect(card).toContainText(/just now|\d+ (min|h) ago/)
  },
)

test('a new user saves Katoomba and sees its air and fires from the real server', async ({
  app,
  startStack,
}) => {
  await app.launch(await startStack({ sourceIds: ['nsw-air', 'nsw-fires'] }))
  await completeFirstRun(app, 'Choose a place')

  await selectSearchResult(app, 'Katoomba')
  await app.getButton('Save').click()

  const card = app.getPlaceCard('Katoomba')
  await expect(card).toContainText(/PM2\.5 at .+ km away/)
  await expect(card).toContainText(/\d+ fires? within 25 km/)
})

test('the notice names both authorities and the emergency number', async ({
  app,
  page,
  fixtureApi,
}) => {
  await app.launch({ apiUrl: fixtureApi.url })

  await expect(
    app.getText(/not an official emergency-warning or health-advice service/),
  ).toBeVisible()
  await expect(
    app.getText('Follow your state or territory emergency and health authorities.'),
  ).toBeVisible()
  await expect(app.getButton('In an emergency call 000.')).toBeVisible()
  await expectNoSeriousAxeViolations(page)
})

test('leaving the first search leads to the empty Home', async ({ app, page, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url })
  await completeFirstRun(app, 'Choose a place')
  await expect(getSearchField(page)).toBeFocused()

  await page.getByLabel(/back$/i).click()

  await expect(app.getText('Add a place')).toBeVisible()
})

test('"Use my location" shows a card for the position, rounded to three decimals', async ({
  app,
  page,
  fixtureApi,
}) => {
  await grantLocation(page)
  await app.launch({ apiUrl: fixtureApi.url })

  await completeFirstRun(app, 'Use my location')

  await expect(app.getPlaceCard('Current location')).toContainText('Caversham')
  expect((await readUserData(page)).places).toMatchObject([{ lat: -31.9, lon: 116.167 }])
})

test('revoking the location permission hides the card', async ({ app, page, fixtureApi }) => {
  await grantLocation(page)
  await app.launch({ apiUrl: fixtureApi.url })
  await completeFirstRun(app, 'Use my location')
  await expect(app.getPlaceCard('Current location')).toBeVisible()

  await denyLocation(page)
  await app.relaunch()

  await expect(app.getText('Add a place')).toBeVisible()
  await expect(app.getPlaceCard('Current location')).toBeHidden()
})

test('the footer has its exact wording on every tab', async ({ app, page, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })

  for (const name of ['Map', 'Fires', 'Places', 'Settings', 'Home'] as const) {
    await app.openTab(name)
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible()
    await expect(app.getText(FOOTER_TEXT)).toBeInViewport({ ratio: 1 })
  }
})

test('the footer opens the dialler with 000', async ({ app, page, context, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [] })
  const requestedUrls: string[] = []
  const session = await context.newCDPSession(page)
  session.on('Page.frameRequestedNavigation', ({ url }) => requestedUrls.push(url))
  await session.send('Page.enable')

  await page.getByRole('link', { name: FOOTER_TEXT }).click()

  await expect.poll(() => requestedUrls).toEqual(['tel:000'])
})

test('a position that cannot be read again is the last known location on every screen', async ({
  app,
  page,
  fixtureApi,
}) => {
  await grantLocation(page)
  await app.launch({ apiUrl: fixtureApi.url })
  await completeFirstRun(app, 'Use my location')
  await expect(app.getPlaceCard('Current location')).toBeVisible()
  await page.context().setGeolocation(null)

  await app.relaunch()

  await app.getPlaceCard('Last known location').click()
  await expect(page.getByRole('heading', { name: 'Last known location' })).toBeVisible()
  await app.openTab('Fires')
  await expect(page.getByRole('radio', { name: 'Last known location' })).toBeChecked()
})
