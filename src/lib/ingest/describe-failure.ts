import { collapseWhitespace } from '../fetchers/decode'
import { ProviderRequestError } from '../http/request-error'

const MAX_DESCRIPTION_LENGTH = 240

/** A quoted excerpt can end inside an echoed credential, so a prefix identifies it. */
const CREDENTIAL_PREFIX_LENGTH = 6

/** Fetchers throw a plain `Error` without a code. Other errors come from libraries, the database or a defect. */
function isPublicError(error: unknown): error is Error {
  if (error instanceof ProviderRequestError) return true
  return error instanceof Error && error.constructor === Error && !('code' in error)
}

function redactText(text: string, credential: string | null): string {
  const textWithoutUrls = text.replace(/\bhttps?:\/\/[^\s"]+/gi, '[address]')
  if (credential === null) return textWithoutUrls
  const prefix = credential.slice(0, CREDENTIAL_PREFIX_LENGTH)
  return textWithoutUrls
    .replaceAll(credential, '[redacted]')
    .replace(/[^\s"]+/g, (word) => (word.includes(prefix) ? '[redacted]' : word))
}

/** Returns a copy of `error` for the log, without URLs or the credential. */
export function redactError(error: unknown, credential: string | null): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error))
  return { name, message: redactText(message, credential), stack: redactText(stack, credential) }
}

/** Returns the one-line cause that `GET /sources` publishes. */
export function describeFetchFailure(error: unknown, credential: string | null): string {
  if (!isPublicError(error)) return 'The response could not be processed'
  const printableText = redactText(error.message, credential).replace(/\p{Cc}/gu, ' ')
  return collapseWhitespace(printableText).slice(0, MAX_DESCRIPTION_LENGTH)
}
