import { tz } from '@date-fns/tz'
import { DAY_MS, HOUR_MS } from '@southerly/core'
import { addHours } from 'date-fns/addHours'
import { format } from 'date-fns/format'
import { Hono } from 'hono'
import { getDueRunAt } from '@/lib/forecast/run-schedule'
import type { Scenario } from '../scenario'
import { listSteps, renderModelGrid, type ResponseBody, type SampledGrid } from './sampling'

const COLLECTION = 'aqc_tavg_1hr_glo_L1440x721_slv'
const STEP_COUNT = 120
const SOURCE_STEP_DEGREES = 0.25
const UNIX_EPOCH_DAY = 719_164
const FILL_VALUE = '1.0E15'
const CONSTRAINT_PATTERN =
  /^\?pm25_rh35\[(\d+):1:(\d+)\]\[0:1:0\]\[(\d+):1:(\d+)\]\[(\d+):1:(\d+)\]$/

function formatUtc(instant: Date, pattern: string): string {
  return format(instant, pattern, { in: tz('UTC') }).toLowerCase()
}

/** The real server sends its errors with status 200. */
function formatErrorPage(message: string): string {
  return `<html><head><title>GrADS Data Server - error</title></head><body>${message}</body></html>`
}

export function formatGeosCfDas(runAt: Date): string {
  return `Attributes {
    NC_GLOBAL {
        String title "Made-up sample data in the layout of GEOS-CF";
    }
    time {
        String grads_size "${STEP_COUNT}";
        String grads_min "${formatUtc(runAt, "HH':30z'ddMMMyyyy")}";
        String grads_step "60mn";
        String units "days since 1-1-1 00:00:0.0";
    }
    pm25_rh35 {
        Float32 _FillValue ${FILL_VALUE};
        String long_name "fine particles at rh 35% (ug m-3) ";
    }
}
`
}

function formatValue(pm25: number): string {
  return Number.isNaN(pm25) ? FILL_VALUE : String(Math.round(pm25 * 1e6) / 1e6)
}

export function encodeGeosCfAscii(grid: SampledGrid): ResponseBody {
  const { latitudes, longitudes, validTimes, values } = grid
  const lines = [`pm25_rh35, [${validTimes.length}][1][${latitudes.length}][${longitudes.length}]`]
  for (const hourIndex of validTimes.keys()) {
    for (const row of latitudes.keys()) {
      const offset = (hourIndex * latitudes.length + row) * longitudes.length
      const fields = longitudes.map((_, column) => formatValue(values[offset + column]))
      lines.push(`[${hourIndex}][0][${row}], ${fields.join(', ')}`)
    }
    lines.push('', '')
  }
  const time = validTimes.map((hour) => UNIX_EPOCH_DAY + (hour.getTime() + HOUR_MS / 2) / DAY_MS)
  for (const [name, axis] of Object.entries({ time, lev: [72], lat: latitudes, lon: longitudes })) {
    lines.push(`${name}, [${axis.length}]`, axis.join(', '))
  }
  return new TextEncoder().encode(`${lines.join('\n')}\n`)
}

export function createGeosCfStandIn(scenario: Scenario, stepDegrees: number): Hono {
  const app = new Hono()
  const getRunAt = (): Date => getDueRunAt('geoscf', scenario.getNow())

  app.get(`/${COLLECTION}.latest.das`, (context) => context.text(formatGeosCfDas(getRunAt())))

  app.get(`/${COLLECTION}/:fileName`, async (context) => {
    const runAt = getRunAt()
    const fileName = `${COLLECTION}.${formatUtc(runAt, 'yyyyMMdd_HH')}z.ascii`
    if (context.req.param('fileName') !== fileName) {
      return context.html(formatErrorPage('The requested run is not an available dataset'))
    }
    const constraint = CONSTRAINT_PATTERN.exec(new URL(context.req.url).search)
    if (!constraint) return context.html(formatErrorPage('The constraint is malformed'))
    const [firstStep, lastStep, ...cellIndexes] = constraint.slice(1).map(Number)
    if (lastStep >= STEP_COUNT) return context.html(formatErrorPage('The time is out of range'))

    const [south, north, west, east] = cellIndexes.map((index) => index * SOURCE_STEP_DEGREES)
    const coordinates = {
      latitudes: listSteps(south - 90, north - 90, stepDegrees),
      longitudes: listSteps(west - 180, east - 180, stepDegrees),
      validTimes: listSteps(firstStep, lastStep, 1).map((step) => addHours(runAt, step)),
    }
    return context.body(
      await renderModelGrid(scenario, { model: 'geoscf', runAt }, coordinates, encodeGeosCfAscii),
    )
  })
  return app
}
