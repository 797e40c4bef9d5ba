import { DAY_MS, type WarningLevel } from '@southerly/core'
import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatInZone } from './formatting'
import { getFireNumber, getIssueNumber } from './identifiers'
import { buildArea, buildFeature, buildMarker } from './shapes'
import { buildFiller, listSourceFires } from './source-fires'

const TIME_ZONE = 'Australia/Darwin'
const SERVICE_PATH = '/arcgis/rest/services/Hosted/Fire_Incidents/FeatureServer'

const WARNING_CATEGORIES: Record<WarningLevel, string> = {
  none: 'fire',
  advice: 'bushfire-advice',
  watchAndAct: 'bushfire-watch',
  emergency: 'bushfire-emergency',
}

/** The notification time is part of a fire's identity, so it depends only on the fire's key. */
function getNotificationTime(fire: ScenarioFire): Date {
  return new Date(Date.UTC(2020, 0) + (getFireNumber(fire) % (365 * DAY_MS)))
}

function renderProperties(fire: ScenarioFire): object {
  const isBurn = fire.kind === 'plannedBurn'
  const fireCategory = WARNING_CATEGORIES[fire.kind === 'warning' ? fire.warningLevel : 'none']
  return {
    objectid: getIssueNumber(fire),
    f_category: isBurn ? 'plannedburn' : fireCategory,
    f_status: 'active',
    f_eventtype: isBurn ? 'Permit Burn' : 'Grass and Scrub Fire',
    f_location: fire.locality,
    f_datenotified: formatInZone(getNotificationTime(fire), TIME_ZONE),
    f_lastupdate: formatInZone(fire.updatedAt, TIME_ZONE),
    status: fire.status ?? 'Active',
    alert_level: 'Advice',
    current_situation: fire.text ?? null,
  }
}

/** Renders layers 0 to 2: rural fires, the fire service's jobs, and the polygons. */
function renderLayers(scenario: Scenario): object[][] {
  const fires = listSourceFires(scenario, 'nt-fires').filter((fire) => fire.kind !== 'smokeNotice')
  const mappedFires = fires.filter((fire) => fire.areaRadiusKm !== undefined)
  const filler = buildFiller(scenario, 'NT')
  const alarm = { ...renderProperties(filler), f_category: 'alarm', f_eventtype: 'Fire Alarm' }
  return [
    fires.map((fire) => buildFeature(buildMarker(fire), renderProperties(fire))),
    [buildFeature(buildMarker(filler), alarm)],
    mappedFires.map((fire) => buildFeature(buildArea(fire), renderProperties(fire))),
  ]
}

/** The real feed has no smoke notices and no call to action, so neither is rendered. */
export function createNtFiresStandIn(scenario: Scenario): Hono {
  return new Hono().get(`${SERVICE_PATH}/:layerId{[0-2]}/query`, (context) => {
    const features = renderLayers(scenario)[Number(context.req.param('layerId'))]
    return context.json({ type: 'FeatureCollection', features })
  })
}
