import { setTimeout as sleep } from 'node:timers/promises'

const CHECK_INTERVAL_MS = 50

/** Resolves once `isReady` returns true. `description` completes "waiting for" in the timeout error. */
export async function waitUntil(
  description: string,
  isReady: () => boolean | Promise<boolean>,
  timeoutMs: number = 120_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs
  while (!(await isReady())) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`)
    }
    await sleep(CHECK_INTERVAL_MS)
  }
}
