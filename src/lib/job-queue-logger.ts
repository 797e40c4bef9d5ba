import { Logger } from 'graphile-worker'
import { logger } from './logger'

/** Routes graphile-worker's messages to the JSON log. Below errors they repeat what the tasks log. */
export const jobQueueLogger = new Logger(() => (level, message) => {
  logger[level === 'error' ? 'error' : 'debug']({ component: 'job-queue' }, message)
})
