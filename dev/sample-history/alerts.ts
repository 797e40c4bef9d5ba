import { MONITOR_RANGE_KM, computeDistanceKm, floorToHour, roundToTenth } from '@southerly/core'
import { subHours } from 'date-fns/subHours'
import { createFireSnapshot, type AlertSnapshot } from '@/lib/alerts/snapshot'
import { insertSnapshots } from '@/lib/db/alert-snapshots'
import type { Database, Queryable } from '@/lib/db/client'
import { insertFireRevisions, selectFireEventsByIds, upsertFireEvents } from '@/lib/db/fire-events'
import { selectActiveMonitors } from '@/lib/db/monitors'
import type { StoredWatch } from '@/lib/db/watches'
import { isCovered } from '@/lib/geo/coverage'
import { measureProximity, prepareGeometry } from '@/lib/geo/distance'
import { logger } from '@/lib/logger'
import { SAMPLE_FIRE_VERSIONS, buildSampleFire, getSampleFireId } from './alert-samples'

const CHECK_INTERVAL_MS = 500
const READING_AGE_HOURS = 20

interface SampleAlert {
  snapshot: AlertSnapshot
  distanceKm: number
  sentAt: Date
}

async function insertSentAlert(
  sql: Queryable,
  watch: StoredWatch,
  { snapshot, distanceKm, sentAt }: SampleAlert,
): Promise<void> {
  const snapshotIds = await insertSnapshots(sql, [snapshot], sentAt)
  await sql`
    insert into alert_history (installation_id, id, created_at, sent_at, watch_ids, snapshot_ids, distances_metres)
    values (
      ${watch.installationId}, nextval(pg_get_serial_sequence('outbox', 'id')), ${sentAt}, ${sentAt},
      ${[watch.id]}::integer[], ${snapshotIds}::integer[], ${[Math.round(distanceKm * 1000)]}::integer[]
    )`
}

async function insertFireAlerts(sql: Queryable, watch: StoredWatch, now: Date): Promise<void> {
  for (const version of SAMPLE_FIRE_VERSIONS) {
    const event = buildSampleFire(watch, version, now)
    const sentAt = new Date(event.updatedAt)
    await upsertFireEvents(sql, [event])
    await insertFireRevisions(sql, [event.id], sentAt)
    if (!version.isAlerted) continue
    const { distanceKm } = measureProximity(prepareGeometry(event.geometry), watch)
    await insertSentAlert(sql, watch, { snapshot: createFireSnapshot(event), distanceKm, sentAt })
  }
}

/** Inserts nothing if no monitor is in range. */
async function insertPm25Alert(sql: Queryable, watch: StoredWatch, now: Date): Promise<void> {
  const monitor = (await selectActiveMonitors(sql, now))
    .map((candidate) => ({ ...candidate, distanceKm: computeDistanceKm(watch, candidate) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .at(0)
  if (!monitor || monitor.distanceKm > MONITOR_RANGE_KM) return
  const sentAt = subHours(now, READING_AGE_HOURS)
  const snapshot: AlertSnapshot = {
    type: 'pm25',
    monitorName: monitor.name,
    isIndicative: monitor.isIndicative,
    pm25: roundToTenth(watch.pm25Threshold + 38.4),
    observedAt: floorToHour(sentAt).toISOString(),
    threshold: watch.pm25Threshold,
  }
  await insertSentAlert(sql, watch, { snapshot, distanceKm: monitor.distanceKm, sentAt })
}

/** Adds made-up past alerts, once per installation, around its first watch in Australia. It sends no push. */
export async function seedAlertHistory(sql: Database, now: Date): Promise<void> {
  const watches = await sql<StoredWatch[]>`select * from watches order by id`
  for (const watch of watches.filter(isCovered)) {
    const sampleId = getSampleFireId(watch.installationId, 'warning')
    const isSeeded = (await selectFireEventsByIds(sql, [sampleId])).length > 0
    if (isSeeded) continue
    await sql.begin(async (transaction) => {
      await insertFireAlerts(transaction, watch, now)
      await insertPm25Alert(transaction, watch, now)
    })
  }
}

/** Runs `seedAlertHistory` as watches appear. Returns the function that stops it. */
export function startAlertHistorySeeder(sql: Database, getNow: () => Date): () => Promise<void> {
  let activeRun: Promise<void> | null = null
  const timer = setInterval(() => {
    activeRun ??= seedAlertHistory(sql, getNow())
      .catch((error) => logger.warn({ err: error }, 'Seeding the sample alerts failed'))
      .finally(() => (activeRun = null))
  }, CHECK_INTERVAL_MS)
  return async () => {
    clearInterval(timer)
    await activeRun
  }
}
