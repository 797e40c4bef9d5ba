import { projectLat } from '@southerly/core'
import { getMap } from './support/map'
import { expect, test } from './support/test'

/** Drags the point to the centre of a map that shows all of Australia, and presses it there. */
async function dropPin(page, { lat, lon }) {
  await expect(page.getByText('Darwin', { exact: true })).toBeVisible()
  const { x, y, width, height } = (await getMap(page).boundingBox())!
  const pixelsPerDegree = width / (156.5 - 110.5)
  const offsetX = (lon - 133.5) * pixelsPerDegree
  const offsetY =
    (projectLat(lat) - (projectLat(-44) + projectLat(-10)) / 2) * 360 * pixelsPerDegree
  const [centerX, centerY] = [x + width / 2, y + height / 2]

  await page.mouse.move(centerX + offsetX / 2, centerY + offsetY / 2)
  await page.mouse.down()
  await page.mouse.move(centerX - offsetX / 2, centerY - offsetY / 2, { steps: 4 })
  // Releasing at rest prevents inertia.
  await page.waitForTimeout(200)
  await page.mouse.up()
  await getMap(page).click()
}

test.beforeEach(({ app, fixtureApi }) =>
  app.launch({ apiUrl: fixtureApi.url, places: [], path: '/place/new' }),
)

test('a dropped pin is saved as a place', async ({ app, page }) => {
  await dropPin(page, { lat: -23.5, lon: 133.5 })
  await app.getButton('Use this location').click()
  await expect(app.getText(/23\.\d+° S, 133\.\d+° E/)).toBeVisible()

  await page.getByRole('textbox').fill('The block')
  await app.getButton('Save').click()

  await app.openTab('Home')
  await expect(app.getPlaceCard('The block')).toBeVisible()
})

test('a pin in New Zealand is outside coverage', async ({ app, page }) => {
  await dropPin(page, { lat: -43.5, lon: 171.5 })

  await expect(app.getText(/43\.\d+° S, 171\.\d+° E/)).toBeVisible()
  await expect(app.getText('Outside coverage')).toBeVisible()
})
