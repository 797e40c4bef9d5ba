import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { getLayerToggle, getMap, getMarker, openMundaringMap } from './support/map'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

test.beforeEach(({ app, fixtureApi }) => openMundaringMap(app, fixtureApi))

test("a warning's shape opens its sheet, which leads to Fire Detail", async ({ app, page }) => {
  await page.locator('.map-polygon').click({ position: { x: 12, y: 12 } })
  await expect(page.getByRole('dialog', { name: 'Bushfire, Wooroloo' })).toContainText(
    'Leave Immediately',
  )

  await app.getButton('View details').click()

  await expect(app.getText('A bushfire is burning in forest east of the highway.')).toBeVisible()
})

test("a burn's marker opens its sheet", async ({ page }) => {
  await getMarker(page, /^Prescribed burn/).click()

  await expect(page.getByRole('dialog')).toContainText('Planned burn')
})

test("a monitor's sheet shows its chart and saves it as a place", async ({ app, page }) => {
  await getMarker(page, /^Caversham/).click()
  await expect(page.getByLabel(/^Hourly PM2.5 at Caversham/)).toBeVisible()

  await app.getButton('Save as a place').click()
  await app.getButton('Save').click()

  await expect(getMarker(page, /^Caversham, saved place/)).toBeVisible()
})

test("a hotspot's sheet carries the note and leads to the sources", async ({ app, page }) => {
  await getLayerToggle(page, 'Hotspots').check()
  await getMarker(page, /^Hotspot/).click()
  await expect(page.getByRole('dialog')).toContainText(
    /Satellite detections; may not be fires.*NOAA-20 satellite, high confidence/,
  )

  await app.getButton('View data sources').click()

  await expect(page).toHaveURL(/\/settings\/sources/)
})

test("a place's sheet leads to Place Detail", async ({ app, page }) => {
  await getMarker(page, /^Mundaring/).click()
  await expect(page.getByRole('dialog')).toContainText('1 fire within 25 km')

  await app.getButton('View place').click()

  await expect(page).toHaveURL(/\/place\/mundaring/)
})

test("a press on the map gives each model's value for that point", async ({ page }) => {
  await getMap(page).click({ position: { x: 100, y: 150 } })

  await expect(page.getByRole('dialog')).toContainText(/GEOS-CF3 µg.*CAMS12 µg.*SILAMUnavailable/)
})

test('a sheet takes the focus and returns it', async ({ app, page }) => {
  await app.getButton('Legend').click()
  await expect(page.getByRole('heading', { name: 'Legend' })).toBeFocused()

  await app.getButton('Close').click()

  await expect(app.getButton('Legend')).toBeFocused()
})

test('a sheet passes axe and holds at 320 points with large text', async ({ page }) => {
  await getMarker(page, /^Bushfire/).click()
  await expect(page.getByRole('heading', { name: 'Bushfire, Wooroloo' })).toBeFocused()

  await expectNoSeriousAxeViolations(page)
  await applySmallScreenAndLargeText(page)
  expect(await listClippedText(page)).toEqual([])
})

test('the link from Fire Detail returns to the same map, without stacking another', async ({
  app,
  page,
}) => {
  await getMarker(page, /^Prescribed burn/).click()
  await app.getButton('View details').click()

  await app.getButton('Show on map').click()

  await expect(getMarker(page, /^Prescribed burn/)).toBeInViewport()
  await expect(page.getByRole('region', { name: 'Map', includeHidden: true })).toHaveCount(1)
})

test('a cluster that zooming cannot separate opens the sheet of its latest hotspot', async ({
  app,
  page,
  fixtureApi,
}) => {
  fixtureApi.fixtures.hotspots = Array(200).fill(fixtureApi.fixtures.hotspots[0])
  await app.relaunch('/map?placeId=mundaring')
  await getLayerToggle(page, 'Hotspots').check()
  await getMarker(page, /^200 hotspots/).click()
  await expect(getMarker(page, /^Caversham/)).toHaveCount(0)

  await getMarker(page, /^200 hotspots/).click()

  await expect(page.getByRole('dialog')).toContainText('The latest of 200 detections here')
})
