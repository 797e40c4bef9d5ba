import { DAY_MS } from '@southerly/core'
import { Hono } from 'hono'
import type { Scenario, ScenarioFire } from '../scenario'
import { formatInZone } from './formatting'
import { getFireNumber } from './identifiers'
import { computeHectares, listOutlinePoints } from './shapes'
import { buildFiller, listSourceFires } from './source-fires'

function formatDay(instant: Date): string {
  return formatInZone(instant, 'Australia/Sydney', 'd/MM/yyyy')
}

function renderBurn(fire: ScenarioFire, firstDay: Date, lastDay: Date): object {
  const vertices = listOutlinePoints(fire).map(({ lat, lon }) => `${lat};${lon}|`)
  return {
    guarReference: `BA-${getFireNumber(fire)}`,
    location: `${fire.locality} HAZARD REDUCTION`,
    leadAgency: 'NSW Rural Fire Service',
    size: `${computeHectares(fire)} ha`,
    startDate: formatDay(firstDay),
    endDate: formatDay(lastDay),
    geometryType: 'MultiPolygon',
    polygons: [{ polygon: vertices.join('') }],
  }
}

export function createNswBurnsStandIn(scenario: Scenario): Hono {
  return new Hono().get('/funnelback/hr-map-data', (context) => {
    const now = scenario.getNow()
    const nextWeek = new Date(now.getTime() + 7 * DAY_MS)
    const results = [
      ...listSourceFires(scenario, 'nsw-burns').map((fire) =>
        renderBurn(fire, fire.updatedAt, now),
      ),
      renderBurn({ ...buildFiller(scenario, 'NSW'), areaRadiusKm: 1 }, nextWeek, nextWeek),
    ]
    return context.json({ resultsSummary: { totalMatching: results.length }, results })
  })
}
