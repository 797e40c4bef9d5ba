import { chromium } from '@playwright/test'
import { CleanupStack } from '@/lib/cleanup-stack'
import { logger } from '@/lib/logger'
import { buildApi, startStack, type Stack } from '../stack'
import { AppDriver, type SeedPlace } from './app-driver'
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from './chromium'
import { buildWebExport, serveWebExport } from './web-export'

export interface SampleApp {
  stack: Stack
  /** Launches the app in a new browser context with `places` saved. */
  launchApp(places: SeedPlace[], deviceScaleFactor?: number): Promise<AppDriver>
}

/** Builds the app and the API, serves them with the sample data, runs `callback` and stops everything. */
export async function runWithSampleApp(
  callback: (sampleApp: SampleApp) => Promise<void>,
): Promise<void> {
  logger.level = 'warn'
  await buildApi()
  await buildWebExport()

  const cleanups = new CleanupStack()
  try {
    const stack = await startStack({ hasSampleHistory: true })
    cleanups.add(() => stack.stop())
    const appServer = await serveWebExport()
    cleanups.add(() => appServer.close())
    const browser = await chromium.launch(getLaunchOptions())
    cleanups.add(() => browser.close())

    await callback({
      stack,
      launchApp: async (places, deviceScaleFactor = 1) => {
        const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, deviceScaleFactor })
        const app = new AppDriver(page, appServer.url)
        await app.launch({ ...stack, places })
        return app
      },
    })
  } finally {
    await cleanups.runAll()
  }
}
