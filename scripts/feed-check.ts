import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { z } from 'zod'
import { decodeJson } from '@/lib/fetchers/decode'
import { checkCapture, expectationSchema } from './check-capture'
import { runCommand } from './run-command'

/** Keyed by each capture's path, relative to the directory. */
const expectationsSchema = z
  .record(z.string(), expectationSchema)
  .refine((expectations) => Object.keys(expectations).length > 0, 'no capture is listed')

async function readExpectations(directory: string): Promise<z.infer<typeof expectationsSchema>> {
  const filePath = join(directory, 'expected.json')
  const body = await readFile(filePath)
  try {
    return decodeJson({ body }, expectationsSchema)
  } catch (cause) {
    throw new Error(`${filePath}: ${(cause as Error).message}`, { cause })
  }
}

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true })
  if (positionals.length !== 1) throw new Error('Usage: npm run -s feed:check -- <directory>')
  const [directory] = positionals
  const entries = Object.entries(await readExpectations(directory))

  let failedCount = 0
  for (const [capturePath, expectation] of entries) {
    const differences = await checkCapture(directory, capturePath, expectation)
    console.log(`${differences.length === 0 ? 'ok  ' : 'FAIL'} ${capturePath}`)
    for (const difference of differences) console.log(`       ${difference}`)
    if (differences.length > 0) failedCount += 1
  }
  if (failedCount > 0) {
    throw new Error(`${failedCount} of ${entries.length} captures differ from expected.json`)
  }
  console.log(`${entries.length} of ${entries.length} captures match expected.json`)
})
