import { SEED_PLACES } from '../../dev/browser/app-driver'
import { getInstantBeforeNow } from '../../dev/fixture-api/fixtures'
import { Scenario } from '../../dev/providers/scenario'
import { LONG_NAME_PLACE, buildEmergency, getFireRows } from './support/fires'
import { applySmallScreenAndLargeText, listClippedText } from './support/layout'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

const CHIDLOW_WARNING = {
  key: 'chidlow',
  state: 'WA',
  kind: 'warning',
  warningLevel: 'advice',
  locality: 'Chidlow',
  lat: -31.9,
  lon: 116.3,
}

function launchFireDetail(app, fixtureApi, fire, place = SEED_PLACES.mundaring) {
  fixtureApi.fixtures.fires = [fire]
  return app.launch({
    apiUrl: fixtureApi.url,
    places: [place],
    path: `/fire/${fire.id}?placeId=${place.id}`,
  })
}

function startStackWithWarning(startStack) {
  const scenario = new Scenario({ hasSampleFires: false })
  scenario.putFire(CHIDLOW_WARNING)
  return startStack({ scenario, sourceIds: ['wa-warnings', 'wa-incidents', 'wa-burns'] })
}

async function openOnlyFire(app, apiUrl) {
  await app.launch({ apiUrl, places: [SEED_PLACES.mundaring] })
  await app.openTab('Fires')
  await getFireRows(app.page).click()
}

test('a link opens the level, action, status, distance, text and area', async ({
  app,
  page,
  fixtureApi,
}) => {
  const fire = buildEmergency()
  await launchFireDetail(app, fixtureApi, fire)

  for (const text of [
    'Emergency Warning',
    'Leave Immediately',
    'Status: Out of control',
    '40 km NE of Mundaring',
    fire.description,
    /^DFES · .*\d\d:\d\d AWST$/,
  ])
    await expect(app.getText(text)).toBeVisible()
  await expect(
    page.getByRole('img', { name: 'Diagram of the warning area relative to Mundaring' }),
  ).toBeVisible()
})

test('a listed fire opens before its own request answers', async ({ app, fixtureApi }) => {
  const fire = buildEmergency({ distanceKm: 20 })
  fixtureApi.fixtures.fires = [fire]
  fixtureApi.faults.set('/fires/emergency', 'hang')

  await openOnlyFire(app, fixtureApi.url)

  await expect(app.getText(fire.description)).toBeVisible()
  await expect(app.page.getByRole('progressbar')).toBeVisible()
})

test('the button opens the agency page', async ({ app, page, context, fixtureApi }) => {
  const url = `${fixtureApi.url}/sources`
  await launchFireDetail(app, fixtureApi, buildEmergency({ url }))
  const navigation = context.waitForEvent('request', (request) => request.isNavigationRequest())

  await page.getByRole('button', { name: 'Open agency page' }).click()

  expect((await navigation).url()).toBe(url)
})

test('markup in agency text stays text', async ({ app, page, fixtureApi }) => {
  const description = '<b>Leave now</b> <img src="x" onerror="console.error(1)"> &amp; stay out'
  await launchFireDetail(app, fixtureApi, buildEmergency({ description }))

  await expect(app.getText(description)).toBeVisible()
  await expect(page.locator('b, img[src=x]')).toHaveCount(0)
})

test('a javascript: link has no button', async ({ app, fixtureApi }) => {
  await launchFireDetail(app, fixtureApi, buildEmergency({ url: 'javascript:alert(1)' }))

  await expect(app.getText('Agency message')).toBeVisible()
  await expect(app.getButton('Open agency page')).toHaveCount(0)
})

test('"Show on map" opens the Map tab', async ({ app, page, fixtureApi }) => {
  await launchFireDetail(app, fixtureApi, buildEmergency())

  await app.getButton('Show on map').click()

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible()
})

test('a retired fire reads "No longer listed by the agency"', async ({ app, fixtureApi }) => {
  await launchFireDetail(app, fixtureApi, buildEmergency({ retiredAt: getInstantBeforeNow(5) }))

  await expect(app.getText('No longer listed by the agency').first()).toBeInViewport()
  await expect(app.getText('Last status: Out of control')).toBeVisible()
})

test('a fire whose source is down says since when', async ({ app, fixtureApi }) => {
  fixtureApi.fixtures.sourceOverrides['wa-warnings'] = {
    isAvailable: false,
    currentAsOf: getInstantBeforeNow(30),
  }
  await launchFireDetail(app, fixtureApi, buildEmergency())

  await expect(app.getText(/^WA fire data unavailable since .*\d\d:\d\d/)).toBeVisible()
})

test('an unknown fire leads to the current fires', async ({
  app,
  page,
  fixtureApi,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 404/)
  await app.launch({
    apiUrl: fixtureApi.url,
    places: [SEED_PLACES.mundaring],
    path: '/fire/unknown',
  })
  await expect(app.getText('Report not found')).toBeVisible()

  await app.getButton('See current fires').click()

  await expect(page.getByRole('radio', { name: 'Mundaring' })).toBeChecked()
})

test('the screen is accessible and holds at 320 points and 200% text', async ({
  app,
  page,
  fixtureApi,
}) => {
  const fire = buildEmergency({ missingSince: getInstantBeforeNow(5) })
  fixtureApi.fixtures.revisions[fire.id] = [{ ...fire, recordedAt: fire.updatedAt }]
  await launchFireDetail(app, fixtureApi, fire, LONG_NAME_PLACE)
  await expect(app.getText('First recorded')).toBeVisible()

  await expectNoSeriousAxeViolations(page)
  await applySmallScreenAndLargeText(page)
  expect(await listClippedText(page)).toEqual([])
})

test(
  'a fire shows its level changes over time',
  { tag: '@insight' },
  async ({ app, page, startStack }) => {
    const stack = await startStackWithWarning(startStack)
    for (const warningLevel of ['emergency', 'watchAndAct']) {
      stack.scenario.putFire({ ...CHIDLOW_WARNING, warningLevel })
      await stack.pollSources(['wa-warnings'])
    }

    await openOnlyFire(app, stack.apiUrl)

    await expect(page.getByRole('listitem')).toHaveText([
      /^Level lowered.*\d\d:\d\d AWST.*Watch and Act/,
      /^Level raised.*\d\d:\d\d AWST.*Emergency Warning/,
      /^First recorded.*\d\d:\d\d AWST.*Advice/,
    ])
  },
)

test(
  'a fire shares as dated, attributed plain text',
  { tag: '@insight' },
  async ({ app, page, context, startStack }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    const stack = await startStackWithWarning(startStack)
    await openOnlyFire(app, stack.apiUrl)

    await app.getButton('Share').click()

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(
        /^Advice: .*Chidlow.*\n12 km E of Mundaring\nSource: DFES, updated \w{3} \d+ \w+ \d\d:\d\d AWST\n.*Via Southerly, as of .*call 000\.$/s,
      )
  },
)
