import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { placeIdSchema, watchInputSchema } from '@southerly/core'
import { z } from 'zod'
import { describeValidationError } from '@/lib/validation'
import { parseCaptureTime } from '../../scripts/capture-files'

const replayWatchSchema = watchInputSchema.extend({
  placeId: placeIdSchema,
  installId: z.string().min(1),
})
export type ReplayWatch = z.infer<typeof replayWatchSchema>

/** One poll. A source that makes several requests has one file for each, in name order. */
export interface Capture {
  capturedAt: Date
  paths: string[]
}

/** Groups the files that are named by UTC time into polls, oldest first. Other files are ignored. */
export async function listCaptures(directory: string): Promise<Capture[]> {
  const pathsByTime = new Map<number, string[]>()
  for (const fileName of (await readdir(directory)).sort()) {
    const time = parseCaptureTime(fileName)?.getTime()
    if (time === undefined) continue
    pathsByTime.set(time, [...(pathsByTime.get(time) ?? []), join(directory, fileName)])
  }
  if (pathsByTime.size === 0) {
    throw new Error(`${directory} has no file named by UTC time, such as 2026-01-09T034919Z.json`)
  }
  return [...pathsByTime]
    .sort(([firstTime], [secondTime]) => firstTime - secondTime)
    .map(([time, paths]) => ({ capturedAt: new Date(time), paths }))
}

export async function readWatches(path: string): Promise<ReplayWatch[]> {
  const text = new TextDecoder().decode(await readFile(path))
  try {
    return z.array(replayWatchSchema).parse(JSON.parse(text))
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? describeValidationError(cause) : 'it is not JSON'
    throw new Error(`Invalid watches in ${path}: ${reason}`, { cause })
  }
}
