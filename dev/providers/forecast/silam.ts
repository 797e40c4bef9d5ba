import { addHours } from 'date-fns/addHours'
import { differenceInHours } from 'date-fns/differenceInHours'
import { Hono } from 'hono'
import { z } from 'zod'
import { getDueRunAt } from '@/lib/forecast/run-schedule'
import type { Scenario } from '../scenario'
import { encodeNetcdf3, type NetcdfFile } from './netcdf3-writer'
import { listSteps, renderModelGrid, type SampledGrid } from './sampling'

const RUN_HOUR_COUNT = 168
const FILL_VALUE = -1.74483046e9

/** As on the real server, the origin of the time axis need not be the run's time. */
const TIME_ORIGIN = new Date('2020-01-01T00:00:00Z')
const TIME_UNITS = 'hours since 2020-01-01 00:00:00.000 UTC'

const subsetSchema = z.object({
  var: z.literal('cnc_PM2_5'),
  north: z.coerce.number(),
  south: z.coerce.number(),
  west: z.coerce.number(),
  east: z.coerce.number(),
  time_start: z.iso.datetime(),
  time_end: z.iso.datetime(),
  accept: z.literal('netcdf'),
})

function formatRunName(dataset: string, runAt: Date): string {
  return `${dataset}_RUN_${runAt.toISOString().slice(0, 19)}Z`
}

function formatCatalog(elements: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<catalog xmlns="http://www.unidata.ucar.edu/namespaces/thredds/InvCatalog/v1.0" xmlns:xlink="http://www.w3.org/1999/xlink">
  <dataset name="Made-up sample data">
    ${elements.join('\n    ')}
  </dataset>
</catalog>
`
}

export function formatSilamRunsCatalog(
  dataset: string,
  runs: { runAt: Date; hourCount: number }[],
): string {
  return formatCatalog(
    runs.map(({ runAt, hourCount }) => {
      const name = formatRunName(dataset, runAt)
      const start = `<start>${addHours(runAt, 1).toISOString()}</start>`
      const end = `<end>${addHours(runAt, hourCount).toISOString()}</end>`
      return `<dataset name="${name}" urlPath="${dataset}/runs/${name}"><timeCoverage>${start}${end}</timeCoverage></dataset>`
    }),
  )
}

export function buildSilamFile(grid: SampledGrid): NetcdfFile {
  const { latitudes, longitudes, validTimes, values } = grid
  return {
    dimensions: { time: validTimes.length, lat: latitudes.length, lon: longitudes.length },
    variables: [
      {
        name: 'cnc_PM2_5',
        dimensions: ['time', 'lat', 'lon'],
        attributes: { units: 'kg/m3' },
        values: new Float32Array(
          values.map((pm25) => (Number.isNaN(pm25) ? FILL_VALUE : pm25 * 1e-9)),
        ),
      },
      {
        name: 'time',
        dimensions: ['time'],
        attributes: { units: TIME_UNITS },
        // A stamp marks the end of its hour.
        values: Float64Array.from(validTimes, (hour) => differenceInHours(hour, TIME_ORIGIN) + 1),
      },
      {
        name: 'lat',
        dimensions: ['lat'],
        attributes: { units: 'degrees_north' },
        values: Float32Array.from(latitudes),
      },
      {
        name: 'lon',
        dimensions: ['lon'],
        attributes: { units: 'degrees_east' },
        values: Float32Array.from(longitudes),
      },
    ],
  }
}

export function createSilamStandIn(
  scenario: Scenario,
  stepDegrees: number,
  dataset: string = 'silam_glob_v6_1_sfc',
): Hono {
  const app = new Hono()
  const getRunAt = (): Date => getDueRunAt('silam', scenario.getNow())

  app.get('/catalog/catalog.xml', (context) => {
    const names = ['silam_europe_v6_1', dataset.replace('_sfc', ''), dataset]
    const links = names.map((name) => `<catalogRef xlink:href="${name}/catalog.xml"/>`)
    return context.text(formatCatalog(links))
  })

  app.get(`/catalog/${dataset}/runs/catalog.xml`, (context) => {
    // The newest run is deliberately neither first nor last.
    const runs = [-24, 0, -48].map((offsetHours) => ({
      runAt: addHours(getRunAt(), offsetHours),
      hourCount: RUN_HOUR_COUNT,
    }))
    return context.text(formatSilamRunsCatalog(dataset, runs))
  })

  app.get(`/ncss/grid/${dataset}/runs/:runName`, async (context) => {
    const runAt = getRunAt()
    if (context.req.param('runName') !== formatRunName(dataset, runAt)) return context.notFound()
    const { data: subset, error } = subsetSchema.safeParse(context.req.query())
    if (error) return context.text(z.prettifyError(error), 400)
    const firstStep = differenceInHours(subset.time_start, runAt)
    const lastStep = differenceInHours(subset.time_end, runAt)
    if (firstStep < 1 || lastStep > RUN_HOUR_COUNT) return context.text('Invalid time range', 400)

    const coordinates = {
      latitudes: listSteps(subset.south, subset.north, stepDegrees),
      longitudes: listSteps(subset.west, subset.east, stepDegrees),
      validTimes: listSteps(firstStep, lastStep, 1).map((step) => addHours(runAt, step - 1)),
    }
    const body = await renderModelGrid(scenario, { model: 'silam', runAt }, coordinates, (grid) =>
      encodeNetcdf3(buildSilamFile(grid)),
    )
    return context.body(body)
  })
  return app
}
