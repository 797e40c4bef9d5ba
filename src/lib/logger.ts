import { pino } from 'pino'
import { z } from 'zod'
import { readVariable } from './config'

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']
const logLevelSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
  .default('info')

/**
 * JSON logs on stderr, which leaves stdout to command output.
 * Never pass install ids, push tokens, provider keys, coordinates or place names.
 */
export const logger = pino(
  {
    level: readVariable(process.env, 'LOG_LEVEL', logLevelSchema),
    timestamp: pino.stdTimeFunctions.isoTime,
    // Database errors carry query parameters and row values in their other properties.
    serializers: {
      err: (error: Error & { code?: string }) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack,
      }),
    },
  },
  process.stderr,
)
