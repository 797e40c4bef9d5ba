import { logger } from '@/lib/logger'
import { startWorker, type WorkerOptions } from './start-worker'

/** Shorter than the 30 s that most supervisors allow between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve)
    process.on('SIGINT', resolve)
  })
}

async function runUntilSignal(options: WorkerOptions): Promise<void> {
  const shutdownSignal = waitForShutdownSignal()
  const worker = await startWorker(options)
  logger.info('Worker started')
  if (!options.pushChannel) {
    logger.warn('PUSH_CHANNEL_MODULE is not set: alerts reach the history and no push is sent')
  }

  const signal = await Promise.race([shutdownSignal, worker.stopped])
  if (!signal) throw new Error('The job queue stopped unexpectedly')

  logger.info({ signal }, 'Worker stopping')
  setTimeout(() => {
    logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`)
    process.exit(1)
  }, SHUTDOWN_TIMEOUT_MS)
  await worker.stop()
  logger.info('Worker stopped')
}

/** Runs a worker until SIGTERM or SIGINT, then exits, because a push channel may keep sockets open. */
export async function runWorkerProcess(loadOptions: () => Promise<WorkerOptions>): Promise<never> {
  // graphile-worker does not await the query that completes a job, so it rejects unhandled
  // during a database outage. The next scheduled job replaces the uncompleted one.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'))
  try {
    await runUntilSignal(await loadOptions())
    process.exit(0)
  } catch (error) {
    logger.fatal({ err: error }, 'Worker failed')
    process.exit(1)
  }
}
