import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { escapeMarkup, formatInZone, formatLevel } from './formatting'
import { getFireNumber } from './identifiers'
import { buildArea, buildFeature, buildMarker, computeHectares } from './shapes'
import { buildFiller, listSourceFires } from './source-fires'

function renderGeometry(fire: ScenarioFire): object {
  const area = buildArea(fire)
  if (area === null) return buildMarker(fire)
  const nestedCollection = { type: 'GeometryCollection', geometries: [area] }
  return { type: 'GeometryCollection', geometries: [buildMarker(fire), nestedCollection] }
}

function renderItem(fire: ScenarioFire, type: string): object {
  const category = formatLevel(
    fire,
    fire.kind === 'plannedBurn' ? 'Planned Burn' : 'Not Applicable',
  )
  const lines = [
    `ALERT LEVEL: ${category}`,
    `LOCATION: ${fire.locality}`,
    `STATUS: ${fire.status ?? (fire.kind === 'warning' ? 'Out of control' : 'Under control')}`,
    `TYPE: ${type}`,
    'FIRE: Yes',
    `SIZE: ${computeHectares(fire)} ha`,
    ...(fire.text ? [`MAJOR FIRE UPDATE: ${fire.text}`] : []),
    'RESPONSIBLE AGENCY: Rural Fire Service',
    `UPDATED: ${formatInZone(fire.updatedAt, 'Australia/Sydney', 'd MMM yyyy HH:mm')}`,
  ]
  return buildFeature(renderGeometry(fire), {
    title: fire.locality,
    link: 'https://www.rfs.nsw.gov.au/fire-information/fires-near-me',
    category,
    guid: `https://incidents.rfs.nsw.gov.au/api/v1/incidents/${getFireNumber(fire)}`,
    guid_isPermaLink: 'true',
    pubDate: formatInZone(fire.updatedAt, 'UTC', 'dd/MM/yyyy h:mm:ss a'),
    description: escapeMarkup(lines.join('\n')).replaceAll('\n', ' <br />'),
  })
}

/** The real feed has no smoke notices and no call to action, so neither is rendered. */
export function createNswFiresStandIn(scenario: Scenario): Hono {
  return new Hono().get('/feeds/majorIncidents.json', (context) => {
    const features = listSourceFires(scenario, 'nsw-fires')
      .filter((fire) => fire.kind !== 'smokeNotice')
      .map((fire) =>
        renderItem(fire, fire.kind === 'plannedBurn' ? 'Hazard Reduction' : 'Bush Fire'),
      )
    const crash = renderItem(buildFiller(scenario, 'NSW'), 'MVA/Transport')
    return context.json({ type: 'FeatureCollection', features: [...features, crash] })
  })
}
