import type { Locator, Page } from '@playwright/test'
import type { PushPayload } from '@southerly/core'
import type { NOTIFICATION_SCRIPT_KEY, NotificationScript } from '../app/notifications/script'

// dev/app is a CommonJS package, so only its types can be imported by name.
const SCRIPT_KEY: typeof NOTIFICATION_SCRIPT_KEY = 'dev.notificationScript'

/** Sets the system's state for the first launch. Call it before `AppDriver.launch`. */
export async function presetNotifications(
  page: Page,
  script: Partial<NotificationScript>,
): Promise<void> {
  await page.addInitScript(
    ([key, text]) => {
      if (location.protocol !== 'http:') return
      if (localStorage.getItem(key) === null) localStorage.setItem(key, text)
    },
    [SCRIPT_KEY, JSON.stringify(script)],
  )
}

/** Replaces the system's state. The running app reads it when it next returns to the foreground. */
export async function changeNotifications(
  page: Page,
  script: Partial<NotificationScript>,
): Promise<void> {
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [SCRIPT_KEY, JSON.stringify(script)],
  )
}

/** Passes `payload` to the local channel's `onReceive` handlers. */
export async function deliverPush(page: Page, payload: PushPayload): Promise<void> {
  await page.evaluate((push) => globalThis.deliverPush(push), payload)
}

export function getNotificationBanner(page: Page): Locator {
  return page.getByRole('button', { name: /^Notification: / })
}
