import { z } from 'zod'
import { collapseWhitespace, decodeJson, normalizeTerm, numericSchema } from '../decode'
import type { FetchContext, ProviderRequest, ProviderResponse } from '../types'
import { DOWNLOAD_TIMEOUT_MS, FORECAST_AREA } from './download'

const DATASET = 'cams-global-atmospheric-composition-forecasts'
const LAST_LEAD_HOUR = 96
const API_TIMEOUT_MS = 60_000
const AUTHORIZATION_STATUSES = [401, 403]
const MAX_REASON_LENGTH = 160

/** North, west, south, east. Each must be a multiple of 0.4°, so the north edge is rounded out. */
const AREA = [-8.8, FORECAST_AREA.west, FORECAST_AREA.south, FORECAST_AREA.east]

const jobStatusSchema = z
  .string()
  .transform(normalizeTerm)
  .pipe(z.enum(['accepted', 'running', 'successful', 'failed', 'rejected', 'dismissed', 'deleted']))

const jobSchema = z.object({ jobID: z.string().regex(/^[\w-]+$/), status: jobStatusSchema })

const resultsSchema = z.object({
  asset: z.object({ value: z.object({ href: z.url(), 'file:size': numericSchema }) }),
})

const errorSchema = z.object({
  title: z.string(),
  detail: z.string().nullish(),
  traceback: z.string().nullish(),
})

export interface JobAsset {
  url: string
  byteCount: number
}

export type JobOutcome =
  | { status: 'pending' }
  | { status: 'failed'; reason: string }
  | { status: 'successful'; asset: JobAsset }

function describeApiError(response: ProviderResponse, { credential }: FetchContext): string {
  const { title, detail, traceback } = decodeJson(response, errorSchema)
  const reason = collapseWhitespace([title, detail ?? traceback].filter(Boolean).join(': '))
  const redactedReason = credential ? reason.replaceAll(credential, '[token]') : reason
  return redactedReason.slice(0, MAX_REASON_LENGTH)
}

async function sendApiRequest(
  context: FetchContext,
  path: string,
  options: Pick<ProviderRequest, 'method' | 'body'> & { acceptedStatuses: number[] },
): Promise<ProviderResponse> {
  if (context.credential === null) throw new Error('CAMS_API_TOKEN is not set')
  const response = await context.sendRequest({
    ...options,
    url: `${context.baseUrl}${path}`,
    headers: { 'PRIVATE-TOKEN': context.credential, 'Content-Type': 'application/json' },
    timeoutMs: API_TIMEOUT_MS,
    acceptedStatuses: [...options.acceptedStatuses, ...AUTHORIZATION_STATUSES],
  })
  // The body tells the operator whether the token or the licence is the cause.
  if (AUTHORIZATION_STATUSES.includes(response.status)) {
    const reason = describeApiError(response, context)
    throw new Error(`The provider responded with HTTP ${response.status} (${reason})`)
  }
  return response
}

/** Queues the extraction of a run. Returns the job's id, or null if the run is not published yet. */
export async function submitJob(context: FetchContext, runAt: Date): Promise<string | null> {
  const [date, time] = runAt.toISOString().slice(0, 16).split('T')
  const inputs = {
    variable: ['particulate_matter_2.5um'],
    date: [`${date}/${date}`],
    time: [time],
    leadtime_hour: Array.from({ length: LAST_LEAD_HOUR + 1 }, (_, hour) => String(hour)),
    type: ['forecast'],
    data_format: 'netcdf_zip',
    area: AREA,
  }
  const response = await sendApiRequest(context, `/processes/${DATASET}/execution`, {
    method: 'POST',
    body: JSON.stringify({ inputs }),
    acceptedStatuses: [400],
  })
  if (response.status !== 400) return decodeJson(response, jobSchema).jobID

  const reason = describeApiError(response, context)
  if (normalizeTerm(reason).includes('valid combination')) return null
  throw new Error(`The provider responded with HTTP 400 (${reason})`)
}

/** Returns a job's current outcome. An expired job or result counts as failed. */
export async function fetchJobOutcome(context: FetchContext, jobId: string): Promise<JobOutcome> {
  const job = await sendApiRequest(context, `/jobs/${jobId}`, { acceptedStatuses: [404] })
  if (job.status === 404) return { status: 'failed', reason: describeApiError(job, context) }
  const { status } = decodeJson(job, jobSchema)
  if (status === 'accepted' || status === 'running') return { status: 'pending' }

  // For a job that did not succeed, this endpoint gives the reason.
  const results = await sendApiRequest(context, `/jobs/${jobId}/results`, {
    acceptedStatuses: [400, 404],
  })
  if (results.status >= 400) return { status: 'failed', reason: describeApiError(results, context) }
  const { href, 'file:size': byteCount } = decodeJson(results, resultsSchema).asset.value
  return { status: 'successful', asset: { url: href, byteCount } }
}

/** Downloads a job's file. It is on another host, so the request carries no token. */
export async function downloadAsset(
  { sendRequest, baseUrl }: FetchContext,
  { url, byteCount }: JobAsset,
): Promise<Uint8Array> {
  const { protocol, origin } = new URL(url)
  if (protocol !== 'https:' && origin !== new URL(baseUrl).origin) {
    throw new Error(`Expected an https download address, received the scheme "${protocol}"`)
  }
  const { body } = await sendRequest({ url, timeoutMs: DOWNLOAD_TIMEOUT_MS })
  if (body.byteLength !== byteCount) {
    throw new Error(`Expected a download of ${byteCount} bytes, received ${body.byteLength}`)
  }
  return body
}
