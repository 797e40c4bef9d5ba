import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { CAP_ALERT_DEFAULTS, renderCapArea, renderCapParameters } from './cap'
import { formatInZone, formatLevel, getAction } from './formatting'
import { computeHexId, getFireNumber, getIssueNumber } from './identifiers'
import { buildFiller, listSourceFires } from './source-fires'
import { createXmlResponse } from './xml'

const TIME_ZONE = 'Australia/Hobart'

interface Product {
  category: string
  event: string
  eventCode: string
  status: string
}

const BUSHFIRE: Product = {
  category: 'Fire',
  event: 'Bushfire',
  eventCode: 'bushFire',
  status: 'Actual',
}
// The real feed has published genuine smoke alerts with the status "Test".
const SMOKE: Product = {
  category: 'Fire',
  event: 'Smoke Alert',
  eventCode: 'smoke',
  status: 'Test',
}
const STORM: Product = { category: 'Met', event: 'Storm', eventCode: 'storm', status: 'Actual' }

function renderContentObject(fire: ScenarioFire, product: Product): object {
  const level = formatLevel(fire, 'Not Yet Known')
  const alert = {
    identifier: `${getFireNumber(fire)}-${getIssueNumber(fire)}`,
    sent: formatInZone(fire.updatedAt, TIME_ZONE),
    ...CAP_ALERT_DEFAULTS,
    status: product.status,
    incidents: `TFS:${getFireNumber(fire)}`,
    info: {
      category: product.category,
      event: product.event,
      eventCode: renderCapParameters({ AUeventLIST: product.eventCode }),
      senderName: 'Tasmania Fire Service',
      headline: `${product.event} ${formatLevel(fire, '')} - ${fire.locality} - ${getAction(fire)}`,
      description: fire.text,
      instruction: 'Unknown',
      web: `https://alert.tas.gov.au/?id=${computeHexId(fire.key)}`,
      parameter: renderCapParameters({ Status: fire.status ?? 'Going', AlertLevel: level }),
      area: renderCapArea(fire, '10'),
    },
  }
  return { xmlContent: { embeddedXMLContent: { alert } } }
}

export function createTasWarningsStandIn(scenario: Scenario): Hono {
  return new Hono().get('/data/cap-au.xml', () => {
    const alerts = listSourceFires(scenario, 'tas-warnings').map((fire) =>
      renderContentObject(fire, fire.kind === 'smokeNotice' ? SMOKE : BUSHFIRE),
    )
    const storm: ScenarioFire = { ...buildFiller(scenario, 'TAS'), warningLevel: 'watchAndAct' }
    return createXmlResponse({
      EDXLDistribution: {
        '@xmlns': 'urn:oasis:names:tc:emergency:EDXL:DE:1.0',
        dateTimeSent: formatInZone(scenario.getNow(), TIME_ZONE),
        distributionStatus: 'Actual',
        contentObject: [...alerts, renderContentObject(storm, STORM)],
      },
    })
  })
}
