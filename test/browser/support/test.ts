import AxeBuilder from '@axe-core/playwright'
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test'
import { AppDriver } from '../../../dev/browser/app-driver'
import { serveWebExport } from '../../../dev/browser/web-export'
import { startFixtureApi, type FixtureApi } from '../../../dev/fixture-api/server'
import { startStack, type Stack } from '../../../dev/stack'

export { expect }

interface TestFixtures {
  app: AppDriver
  fixtureApi: FixtureApi
  /** Starts the real server, which stops when the test ends. */
  startStack: typeof startStack
  /** The real server with the sample data of every source. */
  stack: Stack
  /** Any other console error or uncaught exception fails the test. Push a pattern to allow it. */
  allowedConsoleErrors: RegExp[]
}

/** A server that stops during teardown fails the requests in flight. */
function ignoreConsoleErrors(context: BrowserContext) {
  for (const page of context.pages()) page.removeAllListeners('console')
}

export const test = baseTest.extend<TestFixtures, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      const server = await serveWebExport()
      await use(server.url)
      await server.close()
    },
    { scope: 'worker' },
  ],
  // Chromium itself logs each request that `disconnectNetwork` aborts.
  allowedConsoleErrors: ({}, use) => use([/net::ERR_INTERNET_DISCONNECTED/]),
  fixtureApi: async ({ context }, use) => {
    const fixtureApi = await startFixtureApi()
    await use(fixtureApi)
    ignoreConsoleErrors(context)
    await fixtureApi.close()
  },
  startStack: async ({ context }, use) => {
    let stack: Stack | undefined
    await use(async (options) => (stack = await startStack(options)))
    ignoreConsoleErrors(context)
    await stack?.stop()
  },
  stack: async ({ startStack }, use) => use(await startStack()),
  app: async ({ page, appUrl, allowedConsoleErrors }, use) => {
    const errors: string[] = []
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))
    page.on('pageerror', (error) => errors.push(error.message))
    await use(new AppDriver(page, appUrl))
    expect(
      errors.filter((error) => !allowedConsoleErrors.some((pattern) => pattern.test(error))),
    ).toEqual([])
  },
})

export async function expectNoSeriousAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html.slice(0, 200)) }))
  expect(seriousViolations).toEqual([])
}
