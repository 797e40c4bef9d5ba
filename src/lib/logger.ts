import { pino } from 'pino'

/**
 * JSON logs on stderr, which leaves stdout to command output.
 * Never pass install ids, push tokens, provider keys, coordinates or place names.
 */
export const logger = pino(
  {
    level: process.env.LOG_LEVEL ?? 'info',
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
