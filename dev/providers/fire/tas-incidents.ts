import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatHtmlParagraphs, formatInZone } from './formatting'
import { getFireNumber } from './identifiers'
import { buildFeature, buildMarkerAndArea } from './shapes'
import { buildFiller, isNotice, listSourceFires } from './source-fires'

function renderItem(fire: ScenarioFire, typeName: string): object {
  return buildFeature(buildMarkerAndArea(fire), {
    id: String(getFireNumber(fire)),
    feedType: isNotice(fire) ? 'warning' : 'incident',
    title: fire.locality,
    address: fire.locality,
    type: { name: typeName },
    status: fire.status ?? (fire.kind === 'plannedBurn' ? 'Patrol' : 'Going'),
    location: { lat: fire.lat, lng: fire.lon },
    changed: formatInZone(fire.updatedAt, 'UTC'),
    bodyHtml: formatHtmlParagraphs(fire.text),
  })
}

/** Like the real feed, it repeats the warnings of the CAP feed. */
export function createTasIncidentsStandIn(scenario: Scenario): Hono {
  return new Hono().get('/data/data.geojson', (context) => {
    const features = ['tas-incidents', 'tas-warnings']
      .flatMap((sourceId) => listSourceFires(scenario, sourceId))
      .map((fire) =>
        renderItem(fire, fire.kind === 'plannedBurn' ? 'Fuel Reduction Burn' : 'Bushfire'),
      )
    return context.json({
      type: 'FeatureCollection',
      features: [...features, renderItem(buildFiller(scenario, 'TAS'), 'Structure Fire')],
      properties: { updatedAt: scenario.getNow().toISOString() },
    })
  })
}
