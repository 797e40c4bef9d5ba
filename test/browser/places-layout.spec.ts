import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildMonitor } from '../../dev/fixture-api/fixtures'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const LONG_NAME = 'Grandma and Grandpa’s farm at Mundaring!'
const PLACES = [{ ...SEED_PLACES.mundaring, name: LONG_NAME }, SEED_PLACES.katoomba]

/** By path: text that shows once the screen has its data. */
const LOADED_TEXTS = {
  '/search': 'Capital cities',
  '/place/new?name=Perth&lat=-31.95&lon=115.86': /µg\/m³ at Caversham/,
  '/place/mundaring/edit': /µg\/m³ at Caversham/,
  '/places': 'Katoomba, NSW',
  '/browse': '1 monitor',
  '/browse/WA': 'Cities',
  '/browse/WA/region-swan': 'Extremely poor',
  '/settings': /up to date$/,
  '/settings/categories': '25 to below 50',
  '/settings/sources': 'Air monitors',
  '/settings/widgets': 'Sizes',
  '/settings/about': 'Privacy',
}

for (const [path, loadedText] of Object.entries(LOADED_TEXTS)) {
  test(`${path} is accessible and fits a small screen with large text`, async ({
    app,
    page,
    fixtureApi,
  }) => {
    fixtureApi.fixtures.monitors = [buildMonitor({ pm25: 1200, isIndicative: true })]
    await app.launch({ apiUrl: fixtureApi.url, places: PLACES, path })
    await expect(app.getText(loadedText)).toBeVisible()

    await expectNoSeriousAxeViolations(page)
    await applySmallScreenAndLargeText(page)
    await expect.poll(() => listClippedText(page)).toEqual([])
  })
}
