import { defineConfig } from '@playwright/test'
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from './dev/browser/chromium'

process.env.LOG_LEVEL ??= 'silent'

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  tsconfig: 'tsconfig.json',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
})
