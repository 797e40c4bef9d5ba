import { describe, expect, test, vi } from 'vitest'
import { encodeCamsZip } from '../../../../dev/providers/forecast/cams-file'
import { createMemoryCheckpoint } from '../saved-responses'
import { fetchCams } from './cams'

// Removes the delay between status checks.
vi.mock('node:timers/promises', async (importOriginal) => ({
  ...(await importOriginal()),
  setTimeout: async () => {},
}))

const NOW = new Date('2027-01-08T12:20:00Z')
const DUE_RUN_AT = new Date('2027-01-08T00:00:00Z')
const PREVIOUS_RUN_AT = new Date('2027-01-07T12:00:00Z')
const TOKEN = 'made-up-token'
const DOWNLOAD_URL = 'https://downloads.invalid/job-1.zip'
const SAVED_JOB = { jobId: 'job-1', runAt: DUE_RUN_AT.toISOString(), submissionCount: 1 }

const ZIP = await encodeCamsZip(
  { latitudes: [-34], longitudes: [151], validTimes: [DUE_RUN_AT], values: Float64Array.of(7) },
  DUE_RUN_AT,
)

function buildJsonResponse(status, document) {
  return { status, body: Buffer.from(JSON.stringify(document)) }
}

function buildJobResponse(status, jobID = 'job-1') {
  return buildJsonResponse(200, { jobID, status })
}

function buildResultsResponse(overrides = {}) {
  const value = { href: DOWNLOAD_URL, 'file:size': ZIP.length, ...overrides }
  return buildJsonResponse(200, { asset: { value } })
}

const ACCEPTED = buildJobResponse('accepted')
const SUCCESSFUL = buildJobResponse('successful')
const DOWNLOAD = { status: 200, body: ZIP }
const COMPLETION = [SUCCESSFUL, buildResultsResponse(), DOWNLOAD]
const NOT_PUBLISHED = buildJsonResponse(400, {
  title: 'invalid request',
  detail: 'Request has not produced a valid combination of values',
})
const JOB_FAILURE = [
  buildJobResponse('failed'),
  buildJsonResponse(400, { title: 'The job has failed', traceback: 'archive offline' }),
]

/** Answers requests in order without a network, and repeats the last response. */
function createContext(responses, savedJob = null) {
  const requests = []
  const checkpoint = Object.assign(createMemoryCheckpoint(), { value: savedJob })
  const sendRequest = async (request) => {
    requests.push(request)
    return responses[requests.length - 1] ?? responses.at(-1)
  }
  return {
    baseUrl: 'https://api.invalid',
    credential: TOKEN,
    now: NOW,
    checkpoint,
    sendRequest,
    requests,
  }
}

function listSubmittedRuns({ requests }) {
  const inputs = requests.filter(({ body }) => body).map(({ body }) => JSON.parse(body).inputs)
  return inputs.map(({ date, time }) => `${date} ${time}`)
}

describe('the queue', () => {
  test('a job is submitted, awaited and downloaded', async () => {
    const context = createContext([ACCEPTED, ACCEPTED, buildJobResponse('Running'), ...COMPLETION])

    expect(await fetchCams(context, null)).toMatchObject({ model: 'cams', runAt: DUE_RUN_AT })
    expect(context.checkpoint.value).toBeNull()
  })

  test('a job that outlasts the poll is saved, and is not a failure', async () => {
    const context = createContext([ACCEPTED])

    expect(await fetchCams(context, null)).toBeNull()
    expect(context.checkpoint.value).toEqual(SAVED_JOB)
  })

  test('a saved job is resumed without a new submission', async () => {
    const context = createContext(COMPLETION, SAVED_JOB)

    expect(await fetchCams(context, PREVIOUS_RUN_AT)).toMatchObject({ runAt: DUE_RUN_AT })
    expect(listSubmittedRuns(context)).toEqual([])
  })

  test('a saved job for an outdated run is abandoned', async () => {
    const savedJob = { ...SAVED_JOB, runAt: '2027-01-07T00:00:00.000Z' }
    const context = createContext([ACCEPTED, ...COMPLETION], savedJob)

    await fetchCams(context, null)

    expect(listSubmittedRuns(context)).toEqual(['2027-01-08/2027-01-08 00:00'])
  })

  test('a saved job that the provider has deleted is submitted again', async () => {
    const notFound = buildJsonResponse(404, { title: 'job not found' })
    const context = createContext([notFound, ACCEPTED, ...COMPLETION], SAVED_JOB)

    expect(await fetchCams(context, null)).toMatchObject({ runAt: DUE_RUN_AT })
  })

  test('a failed job is submitted again', async () => {
    const context = createContext([ACCEPTED, ...JOB_FAILURE, ACCEPTED, ...COMPLETION])

    expect(await fetchCams(context, null)).toMatchObject({ runAt: DUE_RUN_AT })
  })

  test('the third failure of a job fails the poll with its reason', async () => {
    const responses = [...JOB_FAILURE, ACCEPTED, ...JOB_FAILURE, ACCEPTED, ...JOB_FAILURE]

    await expect(fetchCams(createContext(responses, SAVED_JOB), null)).rejects.toThrow(
      'The job failed 3 times (The job has failed: archive offline)',
    )
  })
})

describe('a run that is not published yet', () => {
  test('the run 12 hours earlier is requested instead', async () => {
    const context = createContext([NOT_PUBLISHED, ACCEPTED])

    await fetchCams(context, null)

    expect(listSubmittedRuns(context)).toEqual([
      '2027-01-08/2027-01-08 00:00',
      '2027-01-07/2027-01-07 12:00',
    ])
  })

  test('the earlier run is not requested if it is already held', async () => {
    const context = createContext([NOT_PUBLISHED])

    expect(await fetchCams(context, PREVIOUS_RUN_AT)).toBeNull()
    expect(context.requests).toHaveLength(1)
  })

  test('any other refusal of the request is a failure', async () => {
    const refusal = buildJsonResponse(400, { title: 'invalid request', detail: 'unknown format' })

    await expect(fetchCams(createContext([refusal]), null)).rejects.toThrow('unknown format')
  })
})

describe('the token', () => {
  test('goes to the API and not to the download host', async () => {
    const context = createContext([ACCEPTED, ...COMPLETION])

    await fetchCams(context, null)

    const urlsWithoutToken = context.requests
      .filter((request) => !JSON.stringify(request).includes(TOKEN))
      .map(({ url }) => url)
    expect(urlsWithoutToken).toEqual([DOWNLOAD_URL])
  })

  test('a refusal names its cause and omits the token', async () => {
    const refusal = buildJsonResponse(403, { title: 'licences not accepted', detail: TOKEN })

    await expect(fetchCams(createContext([refusal]), null)).rejects.toThrow(
      'HTTP 403 (licences not accepted: [token])',
    )
  })
})

describe('the download', () => {
  test('a file of the wrong size fails the poll and keeps the job for the next', async () => {
    const results = buildResultsResponse({ 'file:size': 5 })
    const context = createContext([SUCCESSFUL, results, DOWNLOAD], SAVED_JOB)

    await expect(fetchCams(context, null)).rejects.toThrow('Expected a download of 5 bytes')
    expect(context.checkpoint.value).toEqual(SAVED_JOB)
  })

  test('an unencrypted address on another host is not requested', async () => {
    const results = buildResultsResponse({ href: 'http://downloads.invalid/job-1.zip' })
    const context = createContext([SUCCESSFUL, results], SAVED_JOB)

    await expect(fetchCams(context, null)).rejects.toThrow('Expected an https download address')
    expect(context.requests).toHaveLength(2)
  })
})
