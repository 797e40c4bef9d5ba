import { DISCLAIMER } from '@southerly/core'
import { SEED_PLACES } from '../../dev/browser/app-driver'
import { SCREEN_PLACES, listScreens, openScreen } from '../../dev/browser/screens'
import { expect, expectNoSeriousAxeViolations, test } from './support/test'

test('every screen has the footer and no serious accessibility violation on the real server', async ({
  app,
  page,
  startStack,
}) => {
  test.slow()
  const stack = await startStack({ hasSampleHistory: true })
  await app.launch({ ...stack, places: SCREEN_PLACES })

  for (const screen of await listScreens(stack.apiUrl)) {
    await test.step(screen.name, async () => {
      await openScreen(app, screen)
      await expect(page.getByRole('link', { name: DISCLAIMER })).toBeInViewport()
      await expectNoSeriousAxeViolations(page)
    })
  }
})

test('a deep link to a place opens in the Home tab', async ({ app, page, fixtureApi }) => {
  await app.launch({
    apiUrl: fixtureApi.url,
    places: [SEED_PLACES.mundaring],
    path: '/place/mundaring',
  })

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true')
})
