import type { Installation, InstallationInput } from '@southerly/core'
import {
  deleteInstallation,
  lockInstallation,
  lockOrCreateInstallation,
  updateInstallation,
} from '../db/installations'
import { resumePushes } from '../db/outbox'
import { deleteWatch, selectWatches } from '../db/watches'
import { selectWorkerStatus } from '../db/worker-heartbeats'
import type { InstallationScope } from './installation-scope'
import { beginWatchWrite } from './watch-write'

/** Stores the push token. Unexpired pushes that were waiting for a token become due. */
export async function saveInstallation(
  { sql, installIdHash, now }: InstallationScope,
  input: InstallationInput,
): Promise<Installation> {
  const { createdAt } = await sql.begin(async (transaction) => {
    const installation = await lockOrCreateInstallation(transaction, installIdHash, now)
    await updateInstallation(transaction, installation.id, input)
    if (input.pushToken !== installation.pushToken) await resumePushes(transaction, installation.id)
    return installation
  })
  const { hasPushChannel } = await selectWorkerStatus(sql)
  return { ...input, createdAt: createdAt.toISOString(), isPushChannelConfigured: hasPushChannel }
}

/** Erases the installation with its watches, token and alerts. Does nothing if it is unknown. */
export async function removeInstallation({
  sql,
  installIdHash,
  now,
}: InstallationScope): Promise<void> {
  await beginWatchWrite(sql, async (transaction) => {
    const installation = await lockInstallation(transaction, installIdHash)
    if (!installation) return
    for (const watch of await selectWatches(transaction, installation.id)) {
      await deleteWatch(transaction, watch.id, now)
    }
    await deleteInstallation(transaction, installation.id)
  })
}
