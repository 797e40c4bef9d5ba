import { randomUUID } from 'node:crypto'
import { addHours } from 'date-fns/addHours'
import { Hono } from 'hono'
import { LRUCache } from 'lru-cache'
import { z } from 'zod'
import { getDueRunAt } from '@/lib/forecast/run-schedule'
import type { Scenario } from '../scenario'
import { STAND_IN_CREDENTIAL } from '../server'
import { encodeCamsZip } from './cams-file'
import { listSteps, renderModelGrid, type ResponseBody } from './sampling'

const DATASET = 'cams-global-atmospheric-composition-forecasts'

/** A job advances by one status with each status request. */
const JOB_STATUSES = ['accepted', 'running', 'successful']

const submissionSchema = z.object({
  inputs: z.object({
    variable: z.tuple([z.literal('particulate_matter_2.5um')]),
    date: z.tuple([z.string().regex(/^(\d{4}-\d\d-\d\d)\/\1$/)]),
    time: z.tuple([z.enum(['00:00', '12:00'])]),
    leadtime_hour: z.array(z.string().transform(Number).pipe(z.int().min(0).max(120))),
    type: z.tuple([z.literal('forecast')]),
    data_format: z.literal('netcdf_zip'),
    area: z.array(z.number()).length(4),
  }),
})

interface Job {
  id: string
  statusIndex: number
  zip: ResponseBody
}

function createErrorResponse(status: number, title: string, detail: string): Response {
  return Response.json({ type: title, title, status, detail, trace_id: randomUUID() }, { status })
}

function createJobResponse(job: Job, status: number): Response {
  return Response.json(
    { processID: DATASET, type: 'process', jobID: job.id, status: JOB_STATUSES[job.statusIndex] },
    { status },
  )
}

export function createCamsStandIn(scenario: Scenario, stepDegrees: number): Hono {
  const app = new Hono()
  const jobs = new LRUCache<string, Job>({ max: 8 })

  // This route represents the separate download host, so it precedes the token check.
  app.get('/object-store/:jobId/data.zip', (context) => {
    if (context.req.header('PRIVATE-TOKEN')) return context.text('The token was leaked', 400)
    const job = jobs.get(context.req.param('jobId'))
    return job ? context.body(job.zip) : context.notFound()
  })

  app.use(async (context, next) => {
    if (context.req.header('PRIVATE-TOKEN') === STAND_IN_CREDENTIAL) return next()
    return createErrorResponse(401, 'permission denied', 'authentication required')
  })

  app.post(`/processes/${DATASET}/execution`, async (context) => {
    const { data, error } = submissionSchema.safeParse(await context.req.json())
    if (error) return createErrorResponse(422, 'invalid request', z.prettifyError(error))
    const { date, time, area, leadtime_hour: leadHours } = data.inputs
    const runAt = new Date(`${date[0].split('/')[0]}T${time[0]}Z`)
    if (runAt > getDueRunAt('cams', scenario.getNow())) {
      return createErrorResponse(400, 'invalid request', 'no valid combination of values')
    }

    const [north, west, south, east] = area
    const coordinates = {
      latitudes: listSteps(south, north, stepDegrees).reverse(),
      longitudes: listSteps(west, east, stepDegrees),
      validTimes: leadHours.map((hours) => addHours(runAt, hours)),
    }
    const zip = await renderModelGrid(
      scenario,
      { model: 'cams', runAt },
      coordinates,
      encodeCamsZip,
    )
    const job = { id: randomUUID(), statusIndex: 0, zip }
    jobs.set(job.id, job)
    return createJobResponse(job, 201)
  })

  app.get('/jobs/:jobId', (context) => {
    const job = jobs.get(context.req.param('jobId'))
    if (!job) return createErrorResponse(404, 'job not found', 'the job id is unknown')
    job.statusIndex = Math.min(job.statusIndex + 1, JOB_STATUSES.length - 1)
    return createJobResponse(job, 200)
  })

  app.get('/jobs/:jobId/results', (context) => {
    const job = jobs.get(context.req.param('jobId'))
    if (!job || JOB_STATUSES[job.statusIndex] !== 'successful') {
      return createErrorResponse(404, 'job results not ready', 'the job has not finished')
    }
    const { href } = new URL(`../../object-store/${job.id}/data.zip`, context.req.url)
    const value = { type: 'application/zip', href, 'file:size': job.zip.byteLength }
    return context.json({ asset: { value } })
  })
  return app
}
