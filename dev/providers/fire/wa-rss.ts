import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatHtmlParagraphs, formatInZone, formatLevel, getAction } from './formatting'
import { computeHexId, getFireNumber } from './identifiers'
import { formatOutline } from './shapes'
import { buildFiller, listSourceFires } from './source-fires'
import { createXmlResponse } from './xml'

function formatRssTime(instant: Date): string {
  return formatInZone(instant, 'Australia/Perth', 'EEE, dd MMM yyyy HH:mm:ss xx')
}

function renderItem(fire: ScenarioFire, section: string, title: string, html: string): object {
  const guid = computeHexId(fire.key)
  return {
    title,
    link: `https://emergency.wa.gov.au/${section}/${guid}`,
    description: { '#cdata': html },
    pubDate: formatRssTime(fire.updatedAt),
    guid: { '@isPermaLink': 'false', '#text': guid },
    'geo:long': fire.lon,
    'geo:lat': fire.lat,
    'georss:alertLevel': '',
    'georss:polygon': formatOutline(fire),
  }
}

function renderWarning(fire: ScenarioFire, hazard: string): object {
  const isSmokeNotice = fire.kind === 'smokeNotice'
  const type = isSmokeNotice ? 'Smoke Alert' : `${hazard} ${formatLevel(fire, 'Advice')}`
  const title = `${type} ${isSmokeNotice ? 'for' : `${getAction(fire)} -`} ${fire.locality}`
  const html = [
    '<table><tr><td><img src="https://example.invalid/logo.png" alt="Logo" /></td></tr><tr><td>',
    `<p data-warning-type="${type}"><strong>${type}</strong></p>`,
    `${formatHtmlParagraphs(fire.text)}</p></td></tr></table>`,
  ].join('\n')
  return renderItem(fire, 'warnings', title, html)
}

function renderIncident(fire: ScenarioFire, type: string): object {
  const incidentNumber = getFireNumber(fire) % 1_000_000
  const title = `${type} (${fire.locality}, SAMPLE SHIRE, SAMPLE REGION, CAD-ID: ${incidentNumber})`
  const html = `${type} <incidentNumber>${incidentNumber}</incidentNumber>`
  return renderItem(fire, 'incidents', title, html)
}

function createRssResponse(items: object[], now: Date): Response {
  return createXmlResponse({
    rss: {
      '@version': '2.0',
      '@xmlns:georss': 'https://www.ogc.org/standard/georss/',
      '@xmlns:geo': 'https://www.w3.org/2003/01/geo/wgs84_pos#',
      channel: { lastBuildDate: formatRssTime(now), ttl: 1, item: items },
    },
  })
}

export function createWaWarningsStandIn(scenario: Scenario): Hono {
  return new Hono().get('/rss/warnings', () => {
    const items = listSourceFires(scenario, 'wa-warnings').map((fire) =>
      renderWarning(fire, 'Bushfire'),
    )
    const heatwave = renderWarning(buildFiller(scenario, 'WA'), 'Heatwave')
    return createRssResponse([...items, heatwave], scenario.getNow())
  })
}

export function createWaIncidentsStandIn(scenario: Scenario): Hono {
  return new Hono().get('/rss/incidents', () => {
    const items = listSourceFires(scenario, 'wa-incidents').map((fire) =>
      renderIncident(fire, fire.kind === 'plannedBurn' ? 'Burn Off' : 'Bushfire'),
    )
    const crash = renderIncident(buildFiller(scenario, 'WA'), 'Road Crash')
    return createRssResponse([...items, crash], scenario.getNow())
  })
}
