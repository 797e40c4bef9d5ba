import '@/lib/load-env-file'
import { parseArgs } from 'node:util'
import { coordinatesSchema, type Coordinates } from '@southerly/core'
import { z } from 'zod'
import { numericSchema } from '@/lib/fetchers/decode'
import { getSource } from '@/lib/sources/catalog'
import { readLiveSource, readSavedSource } from './read-source'
import { runCommand } from './run-command'

const USAGE = 'Usage: npm run -s feed:read -- <source-id> [file…] [--near=lat,lon]'

const nearSchema = z
  .tuple([numericSchema, numericSchema])
  .transform(([lat, lon]) => ({ lat, lon }))
  .pipe(coordinatesSchema)

function parseNear(text: string): Coordinates {
  const { data: coordinates } = nearSchema.safeParse(text.split(','))
  if (!coordinates) {
    throw new Error(`--near must be latitude,longitude, such as -33.71,150.31; received "${text}"`)
  }
  return coordinates
}

interface CommandLine {
  values: { near?: string; help?: boolean }
  positionals: string[]
}

function parseCommandLine(): CommandLine {
  try {
    return parseArgs({
      options: { near: { type: 'string' }, help: { type: 'boolean' } },
      allowPositionals: true,
    })
  } catch (cause) {
    const [firstSentence] = (cause as Error).message.split(/\.\s/)
    throw new Error(`${firstSentence}. ${USAGE}`, { cause })
  }
}

await runCommand(async () => {
  const { values, positionals } = parseCommandLine()
  if (values.help) return console.log(USAGE)
  const [sourceId, ...filePaths] = positionals
  if (!sourceId) throw new Error(USAGE)

  const source = getSource(sourceId.toLowerCase())
  const near = values.near === undefined ? null : parseNear(values.near)
  const output =
    filePaths.length > 0
      ? await readSavedSource(source, filePaths, near)
      : await readLiveSource(source, process.env, near)
  console.log(JSON.stringify(output, null, 2))
})
