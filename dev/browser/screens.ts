import type { NearbyFire } from '@southerly/core'
import { SEED_PLACES, type AppDriver, type SeedPlace } from './app-driver'

export interface ScreenDefinition {
  name: string
  path: string
  /** Text that is on the screen once it shows the sample data. */
  readyText: string | RegExp
}

/** The saved places that `listScreens` expects. */
export const SCREEN_PLACES: SeedPlace[] = [
  { ...SEED_PLACES.mundaring, watch: { enabled: true, radiusKm: 50 } },
  SEED_PLACES.katoomba,
  SEED_PLACES.broome,
]

/** Lists every screen, for a server at `apiUrl` that holds the sample data and history. */
export async function listScreens(apiUrl: string): Promise<ScreenDefinition[]> {
  const { lat, lon } = SEED_PLACES.mundaring
  const response = await fetch(`${apiUrl}/fires?lat=${lat}&lon=${lon}&radiusKm=50`)
  const [fire] = (await response.json()) as NearbyFire[]
  return [
    { name: 'first-run', path: '/welcome', readyText: 'I understand' },
    { name: 'home', path: '/', readyText: /^PM2\.5 at / },
    { name: 'place-detail', path: '/place/mundaring', readyText: /^Last 24 hours/ },
    { name: 'forecast-compare', path: '/place/mundaring/forecast', readyText: /^Peak / },
    {
      name: 'notification-settings',
      path: '/place/mundaring/notifications',
      readyText: 'Send a test alert',
    },
    { name: 'edit-place', path: '/place/mundaring/edit', readyText: 'Save' },
    {
      name: 'add-place',
      path: '/place/new?name=Huonville&lat=-43.031&lon=147.048',
      readyText: 'Save',
    },
    { name: 'pin-drop', path: '/place/new', readyText: /pin/ },
    { name: 'search', path: '/search', readyText: 'Hobart' },
    { name: 'map', path: '/map', readyText: 'GEOS-CF' },
    { name: 'map-place', path: '/map?placeId=mundaring', readyText: 'GEOS-CF' },
    { name: 'fires', path: '/fires', readyText: fire.title },
    { name: 'fire-detail', path: `/fire/${fire.id}?placeId=mundaring`, readyText: fire.title },
    { name: 'alerts', path: '/alerts', readyText: /Mundaring/ },
    { name: 'places', path: '/places', readyText: 'Katoomba' },
    { name: 'browse', path: '/browse', readyText: 'Western Australia' },
    { name: 'browse-state', path: '/browse/WA', readyText: 'Perth' },
    { name: 'browse-area', path: '/browse/NSW/city-sydney', readyText: /^Penrith/ },
    { name: 'settings', path: '/settings', readyText: 'Reset all data' },
    { name: 'settings-categories', path: '/settings/categories', readyText: 'Very poor' },
    { name: 'settings-sources', path: '/settings/sources', readyText: 'Up to date' },
    { name: 'settings-widgets', path: '/settings/widgets', readyText: 'Medium' },
    { name: 'settings-about', path: '/settings/about', readyText: /^Southerly is an independent/ },
  ]
}

export async function openScreen(app: AppDriver, screen: ScreenDefinition): Promise<void> {
  await app.relaunch(screen.path)
  await app.getText(screen.readyText).first().waitFor()
}
