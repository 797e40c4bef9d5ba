import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatInZone, formatLevel, getAction } from './formatting'
import { getFireNumber, getIssueNumber } from './identifiers'
import { buildArea, buildFeature, buildMarker } from './shapes'
import { buildFiller, isNotice, listSourceFires } from './source-fires'

const TIME_ZONE = 'Australia/Brisbane'
const STOCK_PARAGRAPH = 'Crews are aware of this fire. There may be smoke nearby.'

function renderWarningFields(fire: ScenarioFire): object {
  return {
    UniqueID: `WARN-${getIssueNumber(fire)}`,
    WarningTitle: `${getAction(fire).toUpperCase()} - ${fire.locality}`,
    WarningLevel: formatLevel(fire, 'Advice'),
    CallToAction: getAction(fire),
  }
}

function renderIncidentFields(fire: ScenarioFire): object {
  return {
    UniqueID: `QF1-${getFireNumber(fire)}`,
    WarningTitle: `Information - ${fire.locality}`,
    WarningLevel: 'Information',
    CallToAction: STOCK_PARAGRAPH,
    CurrentStatus: fire.status ?? 'Going',
    Location: 'Unknown',
    Location_Name: '*DISPATCHER NOTE',
  }
}

function renderItem(fire: ScenarioFire, groupedType: string, now: Date): object {
  return buildFeature(buildArea(fire) ?? buildMarker(fire), {
    ...(isNotice(fire) ? renderWarningFields(fire) : renderIncidentFields(fire)),
    WarningArea: `${fire.locality} `,
    WarningText: (fire.text ?? STOCK_PARAGRAPH).replaceAll('\n', '\r\n'),
    GroupedType: groupedType,
    EventType: 'Fire',
    Latitude: fire.lat,
    Longitude: fire.lon,
    ItemDateTimeLocal_ISO: formatInZone(fire.updatedAt, TIME_ZONE),
    PublishDateLocal_ISO: formatInZone(now, TIME_ZONE),
  })
}

export function createQldFiresStandIn(scenario: Scenario): Hono {
  return new Hono().get('/content/Feeds/BushfireCurrentIncidents/bushfireAlert.json', (context) => {
    const now = scenario.getNow()
    const features = listSourceFires(scenario, 'qld-fires').map((fire) =>
      renderItem(
        fire,
        fire.kind === 'plannedBurn' ? 'FIRE PERMITTED BURN' : 'FIRE VEGETATION',
        now,
      ),
    )
    features.push(renderItem(buildFiller(scenario, 'QLD'), 'FIRE STRUCTURE', now))
    const body = JSON.stringify({ type: 'FeatureCollection', name: 'QFDWarnings', features })
    return context.body(body, 200, { 'Content-Type': 'binary/octet-stream' })
  })
}
