import { randomUUID } from 'node:crypto'
import type { Locator, Page } from '@playwright/test'
import { DEFAULT_WATCH_SETTINGS, type Place, type WatchSettings } from '@southerly/core'

export const USER_DATA_KEY = 'southerly.userData'

export type SeedPlace = Pick<Place, 'id' | 'name' | 'lat' | 'lon'> & {
  watch?: Partial<WatchSettings>
}

export const SEED_PLACES = {
  mundaring: { id: 'mundaring', name: 'Mundaring', lat: -31.9, lon: 116.17 },
  katoomba: { id: 'katoomba', name: 'Katoomba', lat: -33.7198, lon: 150.3074 },
  broome: { id: 'broome', name: 'Broome', lat: -17.9554, lon: 122.2392 },
  auckland: { id: 'auckland', name: 'Auckland', lat: -36.8485, lon: 174.7633 },
} satisfies Record<string, SeedPlace>

/** Builds `count` places near Perth, named "Place 1" onwards. */
export function buildSeedPlaces(count: number): SeedPlace[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `place-${index + 1}`,
    name: `Place ${index + 1}`,
    lat: -31.9,
    lon: 116 + index / 100,
  }))
}

export interface AppLaunchOptions {
  apiUrl: string
  pushUrl?: string
  /** Stored before the first launch, with First run completed. Omit it for a fresh install. */
  places?: SeedPlace[]
  installId?: string
  path?: string
  hasMapsKey?: boolean
}

function serializeUserData(places: SeedPlace[], installId: string): string {
  const createdAt = new Date().toISOString()
  return JSON.stringify({
    version: 1,
    value: {
      installId,
      retiredInstallIds: [],
      hasAcceptedNotice: true,
      isLocationEnabled: false,
      places: places.map(({ watch, ...place }, order) => ({
        ...place,
        isCurrentLocation: false,
        order,
        createdAt,
      })),
      watches: places.map(({ id, watch }) => ({
        ...DEFAULT_WATCH_SETTINGS,
        ...watch,
        placeId: id,
        savedAt: createdAt,
      })),
    },
  })
}

/** Drives the browser build as a phone, for tests, screenshots and benchmarks. */
export class AppDriver {
  private apiUrl = ''

  constructor(
    readonly page: Page,
    private readonly appUrl: string,
  ) {}

  async launch({
    apiUrl,
    pushUrl = '',
    places,
    installId = randomUUID(),
    path,
    hasMapsKey = true,
  }: AppLaunchOptions): Promise<void> {
    this.apiUrl = apiUrl
    const settings = { apiUrl, pushUrl, hasMapsKey, hasSampleData: true }
    await this.page.context().addInitScript(
      ({ settings, key, userData }) => {
        if (location.protocol !== 'http:') return
        Object.assign(globalThis, { devSettingsOverride: settings })
        if (userData && localStorage.getItem(key) === null) localStorage.setItem(key, userData)
      },
      { settings, key: USER_DATA_KEY, userData: places && serializeUserData(places, installId) },
    )
    await this.relaunch(path)
  }

  /** Starts the app again with its stored data, optionally from a deep link. */
  async relaunch(path: string = '/'): Promise<void> {
    await this.page.goto(this.appUrl + path)
  }

  /** Fails API requests only, because the browser's offline mode would also block `relaunch`. */
  async disconnectNetwork(): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'))
  }

  async reconnectNetwork(): Promise<void> {
    await this.page.unroute(`${this.apiUrl}/**`)
    await this.page.context().setOffline(true)
    await this.page.context().setOffline(false)
  }

  async openTab(name: 'Home' | 'Map' | 'Fires' | 'Places' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click()
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  /** Ignores the screens that stay mounted behind the focused one. */
  getText(text: string | RegExp): Locator {
    const outsideHiddenScreens = this.page.locator(
      ':not([aria-hidden="true"] [data-testid="screen"] *)',
    )
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(outsideHiddenScreens)
  }

  /** Returns a place's card on Home. Its spoken label starts with the name. */
  getPlaceCard(name: string): Locator {
    return this.page
      .getByRole('button')
      .and(this.page.locator(`[aria-label^=${JSON.stringify(`${name}. `)}]`))
  }
}
