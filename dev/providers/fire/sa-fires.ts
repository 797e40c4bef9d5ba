import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { CAP_ALERT_DEFAULTS, renderCapArea, renderCapParameters } from './cap'
import { formatInZone, formatLevel, getAction } from './formatting'
import { getFireNumber } from './identifiers'
import { buildFiller, isNotice, listSourceFires } from './source-fires'
import { createXmlResponse } from './xml'

const TIME_ZONE = 'Australia/Adelaide'

type Categories = [category: string, subCategory: string]

const CATEGORIES: Record<ScenarioFire['kind'], Categories> = {
  warning: ['Fire', 'Scrub and Grass Fire'],
  incident: ['Fire', 'Grass Fire'],
  smokeNotice: ['Fire', 'Smoke'],
  plannedBurn: ['Burn off', 'Burn Off Prescribed'],
}

function renderEntry(fire: ScenarioFire, [category, subCategory]: Categories): object {
  const sent = formatInZone(fire.updatedAt, TIME_ZONE)
  const identifier = `F${getFireNumber(fire)}-${sent}`
  const info = {
    category: 'Fire',
    event: subCategory,
    senderName: 'South Australian Country Fire Service',
    headline: `${fire.locality} : ${subCategory}`.toUpperCase(),
    description: fire.text ?? 'Not Available',
    web: 'https://www.cfs.sa.gov.au/incidents',
    parameter: renderCapParameters({
      Location: fire.locality,
      IncidentLevel: '1',
      Status: fire.status ?? (fire.kind === 'plannedBurn' ? 'Controlled' : 'Going'),
      WarningLevel: formatLevel(fire, isNotice(fire) ? 'Public Notice' : 'Incident'),
      CallToAction: isNotice(fire) ? getAction(fire) : '',
      Category: category,
      SubCategory: subCategory,
    }),
    area: renderCapArea(fire, '0.0'),
  }
  return {
    id: identifier,
    title: { '@type': 'text', '#text': info.headline },
    updated: sent,
    content: { '@type': 'text/xml', alert: { identifier, sent, ...CAP_ALERT_DEFAULTS, info } },
  }
}

/** No real South Australian warning or smoke notice has been captured, so their form is inferred. */
export function createSaFiresStandIn(scenario: Scenario): Hono {
  return new Hono().get('/feeds/prod/cap-au.xml', () => {
    const fires = listSourceFires(scenario, 'sa-fires')
    return createXmlResponse({
      feed: {
        '@xmlns': 'http://www.w3.org/2005/Atom',
        id: 'https://www.cfs.sa.gov.au',
        updated: formatInZone(scenario.getNow(), TIME_ZONE),
        entry: [
          ...fires.map((fire) => renderEntry(fire, CATEGORIES[fire.kind])),
          renderEntry(buildFiller(scenario, 'SA'), ['Fire', 'Structure Fire']),
        ],
      },
    })
  })
}
