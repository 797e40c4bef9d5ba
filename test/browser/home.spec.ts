import { SEED_PLACES, buildSeedPlaces } from '../../dev/browser/app-driver'
import {
  buildFire,
  buildForecast,
  buildMonitor,
  getInstantBeforeNow,
} from '../../dev/fixture-api/fixtures'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const POOR_COLOR = 'rgb(242, 138, 46)'
const STALE_COLOR = 'rgb(176, 163, 150)'

async function launchWithMundaring(app, fixtureApi) {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
  return app.getPlaceCard('Mundaring')
}

test(
  'check 2: a reading of 60 colours the card poor',
  { tag: '@acceptance' },
  async ({ app, fixtureApi }) => {
    fixtureApi.fixtures.monitors = [buildMonitor({ pm25: 60 })]

    const card = await launchWithMundaring(app, fixtureApi)

    await expect(card.getByText('60', { exact: true })).toHaveCSS('color', POOR_COLOR)
    await expect(card.getByText('Poor', { exact: true }).locator('..')).toHaveCSS(
      'background-color',
      POOR_COLOR,
    )
  },
)

test(
  'check 3: a reading from 5 h ago is greyed and labelled stale',
  { tag: '@acceptance' },
  async ({ app, fixtureApi }) => {
    fixtureApi.fixtures.monitors = [buildMonitor({ pm25: 60, ageMinutes: 300 })]

    const card = await launchWithMundaring(app, fixtureApi)

    await expect(card).toContainText('stale · 5 h ago')
    await expect(card.getByText('60', { exact: true })).toHaveCSS('color', STALE_COLOR)
  },
)

test('a reading turns stale while Home stays open', async ({ app, page, fixtureApi }) => {
  await page.clock.install()
  const card = await launchWithMundaring(app, fixtureApi)
  await expect(card).toContainText('min ago')

  await page.clock.fastForward('03:00:00')

  await expect(card).toContainText('stale · 3 h ago')
})

test('a reading older than 24 h is hidden', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.monitors = [buildMonitor({ ageMinutes: 25 * 60 })]

  const card = await launchWithMundaring(app, fixtureApi)

  await expect(card).toContainText('No recent reading')
  await expect(card).not.toContainText('µg/m³')
})

test('a stale nearest monitor gains a line for a fresh one', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.monitors = [
    buildMonitor({ pm25: 19, ageMinutes: 20 * 60, distanceKm: 3 }),
    buildMonitor({ name: 'Armadale', pm25: 80, distanceKm: 12 }),
  ]

  const card = await launchWithMundaring(app, fixtureApi)

  await expect(card).toContainText('stale · 20 h ago')
  await expect(card).toContainText('80 µg/m³ at Armadale, 12 km away')
})

test('a far monitor keeps its colour to its own line', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.monitors = [buildMonitor({ name: 'Winnellie', pm25: 80, distanceKm: 1110 })]

  const card = await launchWithMundaring(app, fixtureApi)

  await expect(card).toContainText('No monitor within 50 km')
  await expect(card).toContainText('80 µg/m³ at Winnellie, 1110 km away')
  await expect(card.getByText('80', { exact: true })).toHaveCount(0)
})

test('an unavailable fire source replaces "No fires reported"', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.sourceOverrides['wa-warnings'] = {
    status: 'failing',
    isAvailable: false,
    currentAsOf: getInstantBeforeNow(30),
  }

  const card = await launchWithMundaring(app, fixtureApi)

  await expect(card).toContainText(/WA fire data unavailable since .*\d\d:\d\d AWST/)
  await expect(card).not.toContainText('No fires')
})

test('a place in New Zealand is outside coverage', async ({ app, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.auckland] })

  await expect(app.getPlaceCard('Auckland')).toContainText('Outside coverage')
})

test('with no places Home reads "Add a place"', async ({ app, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [] })

  await expect(app.getText('Add a place')).toBeVisible()
  await expect(app.getButton('Choose a place')).toBeVisible()
})

test('a refresh starts with one request per place', async ({ app, fixtureApi }) => {
  const listPlaceRequests = () =>
    fixtureApi.requests
      .map(({ path }) => path)
      .filter((path) => /^\/(conditions|fires|readings|forecasts)/.test(path))

  await app.launch({ apiUrl: fixtureApi.url, places: buildSeedPlaces(20) })

  await expect.poll(() => listPlaceRequests().slice(0, 20)).toEqual(Array(20).fill('/conditions'))
})

test('a full card has no serious accessibility violation', async ({ app, page, fixtureApi }) => {
  fixtureApi.fixtures.monitors = [buildMonitor({ pm25: 60 })]
  fixtureApi.fixtures.earlierValues['wa-caversham'] = [38, 45, 52]
  fixtureApi.fixtures.forecasts = [
    buildForecast('geoscf', 20),
    buildForecast('cams', 30),
    buildForecast('silam', 120),
  ]
  fixtureApi.fixtures.fires = [buildFire({ id: 'warning', warningLevel: 'watchAndAct' })]
  const card = await launchWithMundaring(app, fixtureApi)
  await expect(card).toContainText('1 fire within 25 km')

  await expectNoSeriousAxeViolations(page)
})

test('every capital shows a reading, three forecast peaks and fires on the real server', async ({
  app,
  page,
  startStack,
}) => {
  const capitals = [
    { name: 'Sydney', lat: -33.87, lon: 151.21 },
    { name: 'Melbourne', lat: -37.81, lon: 144.96 },
    { name: 'Brisbane', lat: -27.47, lon: 153.03 },
    { name: 'Adelaide', lat: -34.93, lon: 138.6 },
    { name: 'Perth', lat: -31.95, lon: 115.86 },
    { name: 'Hobart', lat: -42.88, lon: 147.33 },
    { name: 'Darwin', lat: -12.46, lon: 130.84 },
    { name: 'Canberra', lat: -35.28, lon: 149.13 },
  ]
  const stack = await startStack({ hasSampleHistory: true })
  await page.setViewportSize({ width: 390, height: 1600 })

  await app.launch({
    ...stack,
    places: capitals.map((capital) => ({ ...capital, id: capital.name, watch: { radiusKm: 50 } })),
  })

  for (const { name } of capitals) {
    const card = app.getPlaceCard(name)
    await expect(card).toContainText('PM2.5 at ')
    await expect(card).toContainText(/\d+ fires? within 50 km/)
    await expect(card.getByText(/^(Good|Fair|Poor|Very poor|Extremely poor)$/)).toHaveCount(4)
  }
})
