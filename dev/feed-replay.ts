import { parseArgs } from 'node:util'
import type { ServerPushChannel } from '@southerly/core'
import { deliverDuePushes } from '@/lib/alerts/delivery'
import { hashInstallId } from '@/lib/alerts/installation-scope'
import { saveInstallation } from '@/lib/alerts/installations'
import { saveWatch } from '@/lib/alerts/watches'
import type { Database } from '@/lib/db/client'
import { getSource } from '@/lib/sources/catalog'
import { readCapture } from '../scripts/capture-files'
import { runCommand } from '../scripts/run-command'
import { createTemporaryDatabase } from './database'
import { listCaptures, readWatches, type Capture, type ReplayWatch } from './feed-replay/inputs'
import { pollSavedResponses } from './feed-replay/poll-saved-responses'

const USAGE = 'Usage: npm run -s feed:replay -- <source-id> <directory> --watches=<file>'

async function saveWatches(sql: Database, watches: ReplayWatch[], now: Date): Promise<void> {
  for (const { installId, placeId, ...input } of watches) {
    const scope = { sql, installIdHash: hashInstallId(installId), now }
    const pushToken = scope.installIdHash.toString('hex')
    await saveInstallation(scope, { pushToken, platform: 'replay' })
    await saveWatch(scope, placeId, input)
  }
}

/** A file that is unreadable, oversized or malformed is a failed poll, which is reported on stderr. */
async function pollCapture(sql: Database, sourceId: string, capture: Capture): Promise<void> {
  const { error } = await Promise.all(capture.paths.map(readCapture)).then(
    (bodies) => pollSavedResponses(sql, sourceId, bodies, capture.capturedAt),
    (cause: Error) => ({ error: cause.message }),
  )
  if (error) console.error(`${capture.paths[0]}: the poll failed: ${error}`)
}

function createPrintingChannel(at: Date): ServerPushChannel {
  return {
    send: async (_token, { placeIds, title, body }) =>
      console.log(JSON.stringify({ at, placeIds, title, body })),
  }
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { watches: { type: 'string' } },
  })
  if (positionals.length !== 2 || values.watches === undefined) throw new Error(USAGE)
  const source = getSource(positionals[0])
  const captures = await listCaptures(positionals[1])
  const watches = await readWatches(values.watches)

  const { sql, drop } = await createTemporaryDatabase()
  try {
    for (const [index, capture] of captures.entries()) {
      const { capturedAt } = capture
      await pollCapture(sql, source.id, capture)
      if (index === 0) await saveWatches(sql, watches, capturedAt)
      const channel = createPrintingChannel(capturedAt)
      await deliverDuePushes({ sql, channel, getNow: () => capturedAt })
    }
  } finally {
    await drop()
  }
})
