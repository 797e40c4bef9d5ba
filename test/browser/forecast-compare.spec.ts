import { MODEL_IDS } from '@southerly/core'
import { SEED_PLACES } from '../../dev/browser/app-driver'
import { buildForecast, buildMonitor } from '../../dev/fixture-api/fixtures'
import { getBars, tapHour } from './support/charts'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

/** Wed 18:00 in Perth. Each forecast peaks 20 hours later, at Thu 14:00. */
const START_AT = '2027-01-06T10:00:00Z'
/** Wed 08:00 in Perth. */
const RUN_AT = '2027-01-06T00:00:00Z'

const VERY_POOR_COLOR = 'rgb(244, 96, 106)'

function setPeaks(fixtureApi, peaks) {
  fixtureApi.fixtures.forecasts = MODEL_IDS.map((model, index) => ({
    ...buildForecast(model, peaks[index]),
    startAt: START_AT,
    runAt: RUN_AT,
  }))
}

async function openForecastCompare(app, fixtureApi, place = SEED_PLACES.mundaring) {
  await app.launch({ apiUrl: fixtureApi.url, places: [place] })
  await app.getPlaceCard(place.name).click()
  await app.getButton('Compare forecasts').click()
  const getCard = (name) => app.page.getByRole('group', { name, exact: true })
  return {
    geoscf: getCard('GEOS-CF'),
    cams: getCard('CAMS'),
    silam: getCard('SILAM'),
    scores: getCard('Which model has been right here?'),
  }
}

test.beforeEach(async ({ page, fixtureApi }) => {
  await page.clock.install({ time: START_AT })
  setPeaks(fixtureApi, [20, 30, 120])
})

test(
  'check 4: peaks of 20, 30 and 120 show three rows and "Models disagree"',
  { tag: '@acceptance' },
  async ({ app, fixtureApi }) => {
    const { geoscf, cams, silam } = await openForecastCompare(app, fixtureApi)

    await expect(geoscf).toContainText('Peak 20 µg/m³, Thu 14:00 AWST')
    await expect(cams).toContainText('Peak 30 µg/m³')
    await expect(silam).toContainText('Peak 120 µg/m³')
    for (const row of [geoscf, cams, silam]) await expect(getBars(row)).toHaveCount(48)
    await expect(getBars(silam).nth(20)).toHaveCSS('fill', VERY_POOR_COLOR)
    await expect(app.getText('Models disagree')).toBeVisible()
  },
)

test(
  'check 5: a failed model reads "Unavailable" and the other two render',
  { tag: '@acceptance' },
  async ({ app, fixtureApi }) => {
    fixtureApi.fixtures.forecasts[1].values = []

    const { geoscf, cams, silam } = await openForecastCompare(app, fixtureApi)

    await expect(cams).toContainText('Unavailable – last run 08:00 AWST')
    await expect(getBars(geoscf)).toHaveCount(48)
    await expect(getBars(silam)).toHaveCount(48)
    await expect(getBars(cams)).toHaveCount(0)
  },
)

test('peaks one category apart have no badge', async ({ app, fixtureApi }) => {
  setPeaks(fixtureApi, [20, 30, 49])

  const { silam } = await openForecastCompare(app, fixtureApi)

  await expect(silam).toContainText('Peak 49')
  await expect(app.getText(/agree/i)).toHaveCount(0)
})

test('the rows share one scale', async ({ app, fixtureApi }) => {
  const { cams, silam } = await openForecastCompare(app, fixtureApi)

  const camsPeak = await getBars(cams).nth(20).boundingBox()
  const silamPeak = await getBars(silam).nth(20).boundingBox()

  expect(silamPeak.height / camsPeak.height).toBeCloseTo(120 / 30)
})

test('touching an hour shows it in every row', async ({ app, fixtureApi }) => {
  const { geoscf, silam } = await openForecastCompare(app, fixtureApi)

  await tapHour(geoscf, 0, 48)

  await expect(geoscf).toContainText('18:00 AWST · 2 µg/m³ · Good')
  await expect(silam).toContainText('18:00 AWST · 12 µg/m³ · Good')
})

test('a short run states its coverage and leaves the rest empty', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.forecasts[2].values = Array(31).fill(0)

  const { silam } = await openForecastCompare(app, fixtureApi)

  await expect(silam).toContainText('covers 31 of 48 h')
  await expect(getBars(silam).filter({ visible: true })).toHaveCount(31)
})

test("the periods above the place's own threshold expand to a list", async ({
  app,
  page,
  fixtureApi,
}) => {
  await openForecastCompare(app, fixtureApi, {
    ...SEED_PLACES.mundaring,
    watch: { pm25Threshold: 29 },
  })

  await app.getButton('Show all 3 periods').click()

  await expect(page.getByRole('listitem')).toHaveText([
    /1 of 3 models.*Thu 07:00 to 13:00 AWST/,
    /2 of 3 models.*Thu 13:00 to 16:00 AWST/,
    /1 of 3 models.*Thu 16:00 to 22:00 AWST/,
  ])
})

test('it opens offline from the conditions that Home cached', async ({ app, fixtureApi }) => {
  await app.launch({ apiUrl: fixtureApi.url, places: [SEED_PLACES.mundaring] })
  await expect(app.getPlaceCard('Mundaring')).toContainText('Very poor')
  await app.disconnectNetwork()

  await app.relaunch('/place/mundaring/forecast')

  await expect(app.getText(/^Peak 120 µg\/m³/)).toBeVisible()
  await expect(app.getText(/^Offline – showing data from/)).toBeVisible()
})

test('too few pairs show no score', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.modelScores = {
    status: 'tooFewPairs',
    monitor: buildMonitor(),
    pairCount: 23,
  }

  const { scores } = await openForecastCompare(app, fixtureApi)

  await expect(scores).toContainText(/needs 24 hours.*Caversham, 19 km away, has 23/)
  await expect(scores).not.toContainText('Mean error')
})

test('with no monitor the scores say so', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.modelScores = { status: 'noMonitor' }

  const { scores } = await openForecastCompare(app, fixtureApi)

  await expect(scores).toContainText('No monitor within 50 km')
})

test('a failed scores request leaves the forecasts', async ({
  app,
  fixtureApi,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 500/)
  fixtureApi.faults.set('/model-scores', 'serverError')

  const { silam, scores } = await openForecastCompare(app, fixtureApi)

  await expect(scores).toContainText('Model scores unavailable')
  await expect(getBars(silam)).toHaveCount(48)
})

for (const [timeZone, expected] of [
  ['Australia/Perth', 'Thu 21:30 AWST'],
  ['Australia/Brisbane', 'Thu 23:30 AEST'],
  ['Australia/Broken_Hill', 'Fri 00:00 ACDT'],
]) {
  test(`a phone in Sydney shows a 13:30Z peak in ${timeZone} as ${expected}`, async ({
    app,
    fixtureApi,
  }) => {
    fixtureApi.fixtures.timeZone = timeZone
    // Hour 20, the peak, is 2027-01-07T13:30Z.
    fixtureApi.fixtures.forecasts[0].startAt = '2027-01-06T17:30:00Z'

    const { geoscf } = await openForecastCompare(app, fixtureApi)

    await expect(geoscf).toContainText(`Peak 20 µg/m³, ${expected}`)
  })
}

test.describe('a full Forecast Compare', () => {
  test.beforeEach(async ({ app, fixtureApi }) => {
    const score = { meanError: 112.4, bias: -101.3 }
    setPeaks(fixtureApi, [20, 30, 1204.5])
    fixtureApi.fixtures.forecasts[0].values = []
    fixtureApi.fixtures.modelScores = {
      status: 'scored',
      monitor: buildMonitor(),
      pairCount: 160,
      models: MODEL_IDS.map((model) => ({ model, score: model === 'geoscf' ? null : score })),
      persistence: score,
    }
    const place = { ...SEED_PLACES.mundaring, name: 'Grandma and Grandpa’s place in Mundaring' }
    const { scores } = await openForecastCompare(app, fixtureApi, place)
    await expect(scores).toContainText('Bias −101.3, ran low')
    await app.getButton('Show all 3 periods').click()
  })

  test('has no serious accessibility violation', ({ page }) => expectNoSeriousAxeViolations(page))

  test('clips no text at 320 points and 200%', async ({ page }) => {
    await applySmallScreenAndLargeText(page)

    await expect.poll(() => listClippedText(page)).toEqual([])
  })
})
