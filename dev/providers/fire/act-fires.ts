import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatInZone, formatLevel, getAction } from './formatting'
import { getFireNumber, getIssueNumber } from './identifiers'
import { listOutlinePoints } from './shapes'
import { buildFiller, listSourceFires } from './source-fires'

function formatTime(instant: Date): string {
  return formatInZone(instant, 'Australia/Sydney', 'dd MMM yyyy HH:mm:ss')
}

function renderCommonFields(fire: ScenarioFire, type: string): object {
  return {
    id: String(getFireNumber(fire)),
    region: fire.state.toLowerCase(),
    type,
    location: fire.locality,
    latitude: String(fire.lat),
    longitude: String(fire.lon),
    time_of_call: formatTime(fire.updatedAt),
  }
}

function renderIncident(fire: ScenarioFire, type: string): object {
  return {
    ...renderCommonFields(fire, type),
    event_type: 'incident',
    title: `${type} - ${fire.locality}`,
    status: fire.status ?? 'On Scene',
    alert_level: formatLevel(fire, ''),
    updated: formatTime(fire.updatedAt),
  }
}

function renderWarning(fire: ScenarioFire, now: Date): object {
  const level = formatLevel(fire, 'Advice').replace('Warning', 'warning')
  const coordinates = listOutlinePoints(fire).map(({ lat, lon }) => ({ lat, lng: lon }))
  return {
    ...renderCommonFields(fire, 'GRASS AND BUSH FIRE'),
    event_type: 'warning group warning',
    node_id: String(getIssueNumber(fire)),
    title: `${level.toUpperCase()}: Bushfire - ${fire.locality} - ${getAction(fire)}`,
    status: fire.status ?? '',
    description: fire.text ?? '',
    warning_level: level,
    last_updated: formatTime(now),
    polygon: coordinates.length > 0 ? { type: 'polygon', coordinates } : { type: '' },
  }
}

function renderFire(fire: ScenarioFire, now: Date): object {
  if (fire.kind === 'warning') return renderWarning(fire, now)
  const type = fire.kind === 'plannedBurn' ? 'HAZARD REDUCTION BURN' : 'GRASS AND BUSH FIRE'
  return renderIncident(fire, type)
}

/** The real feed has no known smoke notices, so none is rendered. */
export function createActFiresStandIn(scenario: Scenario): Hono {
  return new Hono().get('/act-gov-esa/incidents/feed', (context) => {
    const items = listSourceFires(scenario, 'act-fires')
      .filter((fire) => fire.kind !== 'smokeNotice')
      .map((fire) => renderFire(fire, scenario.getNow()))
    const interstateCopies = listSourceFires(scenario, 'nsw-fires').map((fire) =>
      renderIncident(fire, 'Bush Fire'),
    )
    const ambulanceCall = renderIncident(buildFiller(scenario, 'ACT'), 'AMBULANCE RESPONSE')
    return context.json([...items, ...interstateCopies, ambulanceCall])
  })
}
