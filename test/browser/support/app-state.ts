import type { Page } from '@playwright/test'

/** Sends the app to the background and brings it back. */
export function resumeFromBackground(page: Page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }
  })
}
