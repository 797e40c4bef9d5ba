import type { Queryable } from './client'

export const POLL_TASK = 'poll'

/** Unstarted jobs with one key are merged. A running or crashed job never blocks its successor. */
export function getPollJobKey(sourceId: string): string {
  return `${POLL_TASK}:${sourceId}`
}

/** Asks a running worker to poll a source now. The request is dropped if that source is being polled. */
export async function requestPoll(sql: Queryable, sourceId: string): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${POLL_TASK}, json_build_object('sourceId', ${sourceId}::text),
      max_attempts => 1, job_key => ${getPollJobKey(sourceId)})`
}
