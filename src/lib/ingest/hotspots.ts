import { HOTSPOT_MAX_AGE_MS, insertHotspots } from '../db/hotspots'
import { fetchHotspots } from '../fetchers/hotspots/firms'
import { logger } from '../logger'
import type { SourcePoller } from './types'

/** Adds new detections and removes none, so a satellite whose file fails keeps its stored ones. */
export const pollHotspotSource: SourcePoller = async (source, context) => {
  const { hotspots, rejected, satelliteErrors, builtAt } = await fetchHotspots(context)
  const isIncomplete = satelliteErrors.length > 0
  if (isIncomplete) logger.warn({ sourceId: source.id, satelliteErrors }, 'A satellite file failed')

  const cutoffMs = context.now.getTime() - HOTSPOT_MAX_AGE_MS
  const recentHotspots = hotspots.filter(({ detectedAt }) => detectedAt.getTime() >= cutoffMs)
  return {
    // Files without rows keep the stored times, so the source becomes late.
    builtAt: builtAt ?? undefined,
    newestItemAt: builtAt ?? undefined,
    rejectedCount: rejected.length,
    isIncomplete,
    storeChanges: async (transaction) => {
      const insertedCount = await insertHotspots(transaction, recentHotspots)
      return insertedCount > 0 ? ['hotspots'] : []
    },
  }
}
