import { floorToHour, formatClock, formatWeekday } from '@southerly/core'
import { addHours } from 'date-fns/addHours'
import { SEED_PLACES } from '../../dev/browser/app-driver'
import { Scenario } from '../../dev/providers/scenario'
import { expect, test } from './support/test'

const SOURCE_IDS = ['wa-air', 'wa-warnings', 'wa-incidents', 'wa-burns', 'silam']
const PERTH = 'Australia/Perth'

/** Caversham has risen from 38 to 60 in 3 h, and a Watch and Act is 14 km north-east of Mundaring. */
async function startStackWithFire(startStack) {
  const scenario = new Scenario({ hasSampleFires: false })
  const now = new Date()
  scenario.addReading('Caversham', { observedAt: addHours(now, -3), pm25: 38 })
  scenario.putFire({
    key: 'chidlow',
    state: 'WA',
    kind: 'warning',
    warningLevel: 'watchAndAct',
    locality: 'Chidlow',
    lat: -31.81,
    lon: 116.275,
  })
  const stack = await startStack({ scenario, sourceIds: SOURCE_IDS })
  // Western Australia's feed has only the latest hour, so each reading needs its own poll.
  scenario.addReading('Caversham', { observedAt: now, pm25: 60 })
  await stack.pollSources(['wa-air'])
  return stack
}

async function launchWithMundaring(app, stack) {
  await app.launch({ ...stack, places: [SEED_PLACES.mundaring] })
  return app.getPlaceCard('Mundaring')
}

test(
  'both screens say when the models are above the threshold',
  { tag: '@insight' },
  async ({ app, page, startStack }) => {
    const startAt = addHours(floorToHour(new Date()), 30)
    const endAt = addHours(startAt, 4)
    const computePlumePm25 = (_point, validAt) => (validAt >= startAt && validAt < endAt ? 80 : 5)
    const scenario = new Scenario()
    scenario.forecastFields.set('geoscf', computePlumePm25)
    scenario.forecastFields.set('cams', () => 5)
    scenario.forecastFields.set('silam', computePlumePm25)
    const stack = await startStack({ scenario, sourceIds: ['geoscf', 'cams', 'silam'] })
    const start = `${formatWeekday(startAt, PERTH)} ${formatClock(startAt, PERTH)}`
    const expected = new RegExp(
      `^2 of 3 models are above your threshold of 25 from ${start} to (\\w+ )?${formatClock(endAt, PERTH)} AWST\\.$`,
    )
    const card = await launchWithMundaring(app, stack)

    await card.click()
    await expect(app.getText(expected)).toBeVisible()

    await app.getButton('Compare forecasts').click()
    await expect(page.getByRole('group', { name: 'SILAM' })).toContainText(
      `Peak 80 µg/m³, ${start}`,
    )
    await expect(app.getText(expected)).toBeVisible()
  },
)

test(
  'a card shows the trend, and its fire the compass direction',
  { tag: '@insight' },
  async ({ app, startStack }) => {
    const stack = await startStackWithFire(startStack)

    const card = await launchWithMundaring(app, stack)
    await expect(card).toContainText('Up 22 in 3 h')

    await card.click()
    await expect(app.getText('14 km NE')).toBeVisible()
  },
)

test(
  'the sample history scores each model beside "Same as yesterday"',
  { tag: '@insight' },
  async ({ app, page, startStack }) => {
    const stack = await startStack({ sourceIds: ['wa-air', 'silam'], hasSampleHistory: true })
    const card = await launchWithMundaring(app, stack)

    await card.click()
    await app.getButton('Compare forecasts').click()

    const scores = page.getByRole('group', { name: 'Which model has been right here?' })
    await expect(scores).toContainText(/16\d hourly readings at Caversham, 19 km away/)
    await expect(scores.getByRole('listitem')).toHaveText(
      ['GEOS-CF', 'CAMS', 'SILAM', 'Same as yesterday'].map(
        (label) => new RegExp(`^${label}Mean error [\\d.]+ µg/m³Bias [+−]?\\d`),
      ),
    )
  },
)

test(
  'a place shares as dated text that credits the agencies',
  { tag: '@insight' },
  async ({ app, page, context, startStack }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    const stack = await startStackWithFire(startStack)
    const sourcesResponse = page.waitForResponse('**/sources')
    const card = await launchWithMundaring(app, stack)
    await card.click()
    await sourcesResponse
    await expect(page.getByRole('img', { name: /^Hourly PM2\.5/ })).toBeVisible()

    await app.getButton('Share').click()

    await expect(app.getText(/^Copied/)).toBeVisible()
    const text = await page.evaluate(() => navigator.clipboard.readText())
    expect(text.replaceAll(/\w{3} \d+ \w+ \d\d:\d\d AWST/g, '<time>').split('\n')).toEqual([
      'Mundaring, as of <time>',
      'Fires: 1 fire within 25 km, highest level Watch and Act.',
      'Air: Poor, PM2.5 60 µg/m³ at Caversham, 19 km away, <time>. Up 22 in 3 h.',
      expect.stringContaining('GEOS-CF unavailable, CAMS unavailable, SILAM'),
      '',
      expect.stringMatching(
        /^Sources: WA Department of Water.*Fire and Emergency Services; Finnish/,
      ),
      expect.stringContaining('not an official warning'),
    ])
  },
)
