import type { Page } from '@playwright/test'
import { USER_DATA_KEY, type AppDriver } from '../../../dev/browser/app-driver'

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search places' })
}

/** Searches for `name` and opens the first result. */
export async function selectSearchResult(app: AppDriver, name: string) {
  await getSearchField(app.page).fill(name)
  await app.getText('Capital cities').waitFor({ state: 'hidden' })
  await app
    .getButton(new RegExp(`^${name}, `))
    .first()
    .click()
}

export async function readUserData(page: Page) {
  const text = await page.evaluate((key) => localStorage.getItem(key), USER_DATA_KEY)
  return JSON.parse(text!).value
}

export async function listStoredPlaceNames(page: Page) {
  const { places } = await readUserData(page)
  return places.map(({ name }: { name: string }) => name)
}

/** Grants the location permission, with the phone in Mundaring. */
export async function grantLocation(page: Page) {
  await page.context().setGeolocation({ latitude: -31.90012, longitude: 116.16678 })
  await page.context().grantPermissions(['geolocation'])
}

/** Chromium denies every permission that a grant leaves out. */
export async function denyLocation(page: Page) {
  await page.context().clearPermissions()
  await page.context().grantPermissions([])
}
