/**
 * Wraps `runTask` so that concurrent callers share runs and one run is in progress at a time.
 * Each caller gets the result of a run that started after its call. If the run in progress
 * rejects, the callers that wait for the next run reject with it.
 */
export function coalesceCalls<Result>(runTask: () => Promise<Result>): () => Promise<Result> {
  let currentRun: Promise<Result> | null = null
  let nextRun: Promise<Result> | null = null

  function ensureRun(): Promise<Result> {
    currentRun ??= runTask().finally(() => (currentRun = null))
    return currentRun
  }

  return () => {
    if (nextRun) return nextRun
    if (!currentRun) return ensureRun()
    nextRun = currentRun.finally(() => (nextRun = null)).then(ensureRun)
    return nextRun
  }
}
