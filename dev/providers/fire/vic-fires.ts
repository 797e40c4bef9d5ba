import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatInZone, formatLevel, getAction } from './formatting'
import { getFireNumber, getIssueNumber } from './identifiers'
import { buildFeature, buildMarker, buildMarkerAndArea } from './shapes'
import { buildFiller, isNotice, listSourceFires } from './source-fires'

function renderMessage(fire: ScenarioFire, category: string, event: string): object {
  const id = String(getIssueNumber(fire))
  const level = formatLevel(fire, 'Community Update')
  const issuedAt = formatInZone(fire.updatedAt, 'Australia/Melbourne')
  const heading = `${level.toUpperCase()} - ${event.toUpperCase()} - ${getAction(fire)}`
  return buildFeature(buildMarkerAndArea(fire), {
    feedType: 'warning',
    cap: {
      category,
      event,
      senderName: 'Country Fire Authority',
      contact: 'duty.officer@example.invalid',
    },
    sourceOrg: 'EMV',
    sourceId: id,
    id,
    category1: level,
    category2: category,
    status: 'Moderate',
    name: level.replace(' and ', ' & '),
    action: getAction(fire),
    statewide: 'N',
    location: fire.locality,
    created: issuedAt,
    updated: issuedAt,
    text: `${heading}\n\n${fire.text ?? ''}`,
  })
}

function renderIncident(fire: ScenarioFire, category1: string, category2: string): object {
  return buildFeature(buildMarker(fire), {
    feedType: 'incident',
    sourceOrg: fire.state === 'NSW' ? 'NSW/RFS' : 'VIC/CFA',
    sourceTitle: fire.locality,
    id: fire.kind === 'plannedBurn' ? getFireNumber(fire) : `ESTA:${getFireNumber(fire)}`,
    category1,
    category2,
    status: fire.status ?? (fire.kind === 'plannedBurn' ? 'In Progress' : 'Responding'),
    location: fire.locality,
    sizeFmt: 'Small',
    created: fire.updatedAt.toISOString(),
    updated: fire.kind === 'plannedBurn' ? undefined : fire.updatedAt.toISOString(),
  })
}

function renderFire(fire: ScenarioFire): object {
  if (fire.kind === 'smokeNotice') return renderMessage(fire, 'Health', 'Air Quality')
  if (fire.kind === 'plannedBurn') return renderIncident(fire, 'Planned Burn', 'Planned Burn')
  // Incidents are points, so one with an area is published as a community update.
  const isMessage = isNotice(fire) || fire.areaRadiusKm !== undefined
  return isMessage
    ? renderMessage(fire, 'Fire', 'Bushfire')
    : renderIncident(fire, 'Fire', 'Bushfire')
}

export function createVicFiresStandIn(scenario: Scenario): Hono {
  return new Hono().get('/public/events-geojson.json', (context) => {
    const filler = buildFiller(scenario, 'VIC')
    const features = [
      ...listSourceFires(scenario, 'vic-fires').map(renderFire),
      renderIncident(filler, 'Tree Down', 'Tree Down'),
      renderMessage({ ...filler, warningLevel: 'watchAndAct' }, 'Met', 'Riverine Flood'),
      renderIncident(buildFiller(scenario, 'NSW'), 'Fire', 'Bushfire'),
    ]
    const properties = { lastUpdated: scenario.getNow().toISOString() }
    return context.json({ type: 'FeatureCollection', features, properties })
  })
}
