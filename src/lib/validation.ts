import type { z } from 'zod'

/** Formats the first issue on one line as "path: message". */
export function describeValidationError(error: z.ZodError): string {
  const { path, message } = error.issues[0]
  return path.length > 0 ? `${path.join('.')}: ${message}` : message
}
