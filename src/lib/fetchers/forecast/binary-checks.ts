import { normalizeTerm, quoteExcerpt } from '../decode'

const EXCERPT_BYTE_COUNT = 100

/** Throws unless `bytes` starts with `signature`. Providers send error pages with status 200. */
export function assertSignature(bytes: Uint8Array, signature: string, formatName: string): void {
  const start = Buffer.from(bytes.subarray(0, EXCERPT_BYTE_COUNT)).toString('latin1')
  if (!start.startsWith(signature)) {
    throw new Error(`Expected ${formatName}, received ${quoteExcerpt(start)}`)
  }
}

/** `pattern` is matched against `units` in lower case. */
export function assertUnits(variableName: string, units: string, pattern: RegExp): void {
  if (!pattern.test(normalizeTerm(units))) {
    throw new Error(`Unexpected units ${quoteExcerpt(units)} of the variable ${variableName}`)
  }
}
