import { ApiError } from '../api/errors'
import type { InstallationScope } from './installation-scope'
import { MatchSet } from './match-set'
import { lockWatch } from './watches'

/** Queues a test push for a watch. Throws a 404 if the server has no watch of `placeId`. */
export async function enqueueTestAlert(
  { sql, installIdHash, now }: InstallationScope,
  placeId: string,
): Promise<void> {
  await sql.begin(async (transaction) => {
    const watch = await lockWatch(transaction, installIdHash, placeId)
    if (!watch) throw new ApiError(404, 'not_found', 'placeId: this place has no watch')
    const matches = new MatchSet()
    matches.add(watch, { type: 'test' }, 0)
    await matches.enqueue(transaction, now)
  })
}
