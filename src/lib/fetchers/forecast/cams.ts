import { setTimeout as sleep } from 'node:timers/promises'
import { z } from 'zod'
import { getDueRunAt, getPreviousRunAt, isNewerRun } from '../../forecast/run-schedule'
import type { FetchContext } from '../types'
import { downloadAsset, fetchJobOutcome, submitJob, type JobOutcome } from './cams-api'
import { decodeCamsRun } from './cams-decoder'
import type { ForecastFetcher } from './types'

/** A valid job sometimes fails, and succeeds when it is submitted again. */
const MAX_SUBMISSION_COUNT = 3

/** The delay between status checks doubles up to its maximum. One poll waits for about a minute. */
const FIRST_CHECK_DELAY_MS = 250
const MAX_CHECK_DELAY_MS = 4000
const MAX_RECHECK_COUNT = 18

/** The checkpoint: a job that is in the provider's queue, or whose file is not downloaded yet. */
const queuedJobSchema = z.object({
  jobId: z.string(),
  runAt: z.iso.datetime(),
  submissionCount: z.number(),
})
type QueuedJob = z.infer<typeof queuedJobSchema>

/** Returns the due run and the one before it, newest first, where they are newer than the held run. */
function listCandidateRuns(now: Date, heldRunAt: Date | null): Date[] {
  const dueRunAt = getDueRunAt('cams', now)
  const runs = [dueRunAt, getPreviousRunAt('cams', dueRunAt)]
  return runs.filter((runAt) => isNewerRun(runAt, heldRunAt))
}

/** Returns the checkpoint's job, unless its run is no longer a candidate. */
function findResumableJob({ checkpoint }: FetchContext, candidateRuns: Date[]): QueuedJob | null {
  const job = queuedJobSchema.safeParse(checkpoint.value).data
  return job && candidateRuns.some((runAt) => runAt.toISOString() === job.runAt) ? job : null
}

/** Queues the first published run of `candidateRuns`. Returns null if none is published. */
async function queueNewestRun(
  context: FetchContext,
  candidateRuns: Date[],
  submissionCount: number,
): Promise<QueuedJob | null> {
  for (const runAt of candidateRuns) {
    const jobId = await submitJob(context, runAt)
    if (jobId === null) continue
    const job = { jobId, runAt: runAt.toISOString(), submissionCount }
    await context.checkpoint.save(job)
    return job
  }
  return null
}

async function waitForJob(context: FetchContext, jobId: string): Promise<JobOutcome> {
  let outcome = await fetchJobOutcome(context, jobId)
  for (let index = 0; index < MAX_RECHECK_COUNT && outcome.status === 'pending'; index++) {
    await sleep(Math.min(FIRST_CHECK_DELAY_MS * 2 ** index, MAX_CHECK_DELAY_MS))
    outcome = await fetchJobOutcome(context, jobId)
  }
  return outcome
}

/** Fetches Copernicus CAMS through its job queue. A job that outlasts this poll is resumed by the next. */
export const fetchCams: ForecastFetcher = async (context, heldRunAt) => {
  const candidateRuns = listCandidateRuns(context.now, heldRunAt)
  let job =
    findResumableJob(context, candidateRuns) ?? (await queueNewestRun(context, candidateRuns, 1))

  while (job !== null) {
    const outcome = await waitForJob(context, job.jobId)
    if (outcome.status === 'pending') return null
    if (outcome.status === 'successful') {
      const zip = await downloadAsset(context, outcome.asset)
      await context.checkpoint.save(null)
      return decodeCamsRun(zip)
    }
    await context.checkpoint.save(null)
    if (job.submissionCount >= MAX_SUBMISSION_COUNT) {
      throw new Error(`The job failed ${job.submissionCount} times (${outcome.reason})`)
    }
    job = await queueNewestRun(context, candidateRuns, job.submissionCount + 1)
  }
  return null
}
