import path from 'node:path'
import { runCommand } from '../scripts/run-command'
import { runWithSampleApp } from './browser/sample-app'
import { SCREEN_PLACES, listScreens, openScreen } from './browser/screens'

const DEVICE_SCALE_FACTOR = 2

/** The time allowed for secondary requests, fonts and animations after a screen's main content appears. */
const SETTLE_DELAY_MS = 1200

const outputDirectory = process.argv[2] ?? 'screenshots'

await runCommand(() =>
  runWithSampleApp(async ({ stack, launchApp }) => {
    const app = await launchApp(SCREEN_PLACES, DEVICE_SCALE_FACTOR)
    for (const screen of await listScreens(stack.apiUrl)) {
      await openScreen(app, screen)
      await app.page.waitForTimeout(SETTLE_DELAY_MS)
      const outputPath = path.join(outputDirectory, `${screen.name}.png`)
      await app.page.screenshot({ path: outputPath })
      console.log(outputPath)
    }
  }),
)
