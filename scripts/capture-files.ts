import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { assertWithinSizeLimit } from '@/lib/http/attempt'

/** Returns the UTC time in a file name such as `2026-01-09T034919Z.json`, or null if it has none. */
export function parseCaptureTime(filePath: string): Date | null {
  const [timeText = ''] = /\d{4}-\d\d-\d\dT\d{6}Z/.exec(basename(filePath)) ?? []
  const capturedAt = parseISO(timeText)
  return isValid(capturedAt) ? capturedAt : null
}

/** Reads a saved response, with the size limit of a live one. */
export async function readCapture(filePath: string): Promise<Uint8Array> {
  const stats = await stat(filePath)
  if (stats.isDirectory()) throw new Error(`Expected a file, but ${filePath} is a directory`)
  assertWithinSizeLimit(stats.size)
  return readFile(filePath)
}
