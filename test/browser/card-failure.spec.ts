import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildFire } from '../../dev/fixture-api/fixtures'
import { expect, test } from './support/test'

const FAILURE_TITLE = 'This card could not be shown'

/** Makes React throw while it renders an element whose text is `globalThis.failingText`. */
function injectRenderFailure(page, failingText) {
  return page.addInitScript((text) => {
    globalThis.failingText = text
    const descriptor = Object.getOwnPropertyDescriptor(Node.prototype, 'textContent')
    Object.defineProperty(Node.prototype, 'textContent', {
      ...descriptor,
      set(value) {
        if (value === globalThis.failingText) throw new Error('Injected render failure')
        descriptor.set.call(this, value)
      },
    })
  }, failingText)
}

test.beforeEach(({ allowedConsoleErrors }) => {
  allowedConsoleErrors.push(/Injected render failure/)
})

test('a Home card that throws leaves the other cards working', async ({
  app,
  page,
  fixtureApi,
}) => {
  await injectRenderFailure(page, 'Mundaring')
  const places = [SEED_PLACES.mundaring, SEED_PLACES.katoomba]
  await app.launch({ apiUrl: fixtureApi.url, places })
  await expect(app.getText(FAILURE_TITLE)).toBeVisible()

  await app.getPlaceCard('Katoomba').click()

  await expect(app.getText('Air now')).toBeVisible()
})

test('a forecast card that throws leaves the air and fires on Place Detail', async ({
  app,
  page,
  fixtureApi,
}) => {
  fixtureApi.fixtures.fires = [buildFire({ id: 'warning' })]
  await injectRenderFailure(page, 'Next 48 hours')

  await app.launch({
    apiUrl: fixtureApi.url,
    places: [SEED_PLACES.mundaring],
    path: '/place/mundaring',
  })

  await expect(app.getText(FAILURE_TITLE)).toBeVisible()
  await expect(app.getText('Air now')).toBeVisible()
  await expect(app.getButton(/Sawyers Valley/)).toBeVisible()
})

test('"Try again" renders a failed card again', async ({ app, page, fixtureApi }) => {
  await injectRenderFailure(page, 'Mundaring')
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
  await expect(app.getText(FAILURE_TITLE)).toBeVisible()
  await page.evaluate(() => delete globalThis.failingText)

  await app.getButton('Try again').click()

  await expect(app.getPlaceCard('Mundaring')).toContainText('PM2.5 at Caversham')
})
