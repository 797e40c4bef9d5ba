import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'
import which from 'which'

/** A phone in Sydney. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-AU',
  timezoneId: 'Australia/Sydney',
  colorScheme: 'dark',
} satisfies BrowserContextOptions

export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true })
  if (!executablePath)
    throw new Error('Chromium was not found. Put `chromium` on PATH or set CHROMIUM_PATH.')
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-first-run',
    ],
  }
}
