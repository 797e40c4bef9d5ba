import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatInZone } from './formatting'
import { getFireNumber } from './identifiers'
import { buildArea, buildFeature } from './shapes'
import { listSourceFires } from './source-fires'

function renderBurn(fire: ScenarioFire, now: Date): object {
  const area = buildArea(fire)
  return buildFeature(area && { type: 'MultiPolygon', coordinates: [area.coordinates] }, {
    burn_id: `PHS_${getFireNumber(fire)}`,
    location: fire.locality,
    burn_stat: fire.status ?? 'Active - Planned Ignitions Today',
    burn_purpose: fire.text ?? 'Bushfire Risk Management',
    burn_est_start: '11:00',
    burn_target_date: formatInZone(now, 'Australia/Perth', 'EEEE, dd MMM yyyy'),
    burn_target_lat: fire.lat,
    burn_target_long: fire.lon,
  })
}

/** Every feature of the real feed is a current burn, so it has no filler and may be empty. */
export function createWaBurnsStandIn(scenario: Scenario): Hono {
  return new Hono().get('/geoserver/kaartdijin-boodja-public/ows', (context) => {
    const now = scenario.getNow()
    const features = listSourceFires(scenario, 'wa-burns').map((fire) => renderBurn(fire, now))
    return context.json({ type: 'FeatureCollection', features, totalFeatures: features.length })
  })
}
