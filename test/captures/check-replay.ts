// Replays Victoria's fires of 9 January 2026 for every Victorian place, and checks that no rise in a
// place's warning level is missed and that re-issued warnings do not flood anyone.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { DEFAULT_WATCH_SETTINGS, FIRE_KIND_LABELS, getLevelRank } from '@southerly/core'
import { FIRE_FETCHERS } from '../../src/lib/fetchers/fire'
import { createSavedResponseContext } from '../../src/lib/fetchers/saved-responses'
import { listLocalities } from '../../src/lib/gazetteer/localities'
import { listCaptures } from '../../dev/feed-replay/inputs'
import { runCommand } from '../../scripts/run-command'
import { runNpmScript } from '../support/commands'
import { computePlainDistanceKm } from '../support/plain-distance'

const SOURCE_ID = 'vic-fires'
const SEQUENCE_PATH = 'vic-fires/sequence-2026-01-09'
const MIN_PLACE_COUNT = 843
const RADIUS_KM = 25
const MAX_WARNING_PUSH_COUNT = 900

function buildWatches() {
  const places = listLocalities().filter(({ state }) => state === 'VIC')
  return places.map(({ name, lat, lon }, index) => ({
    ...DEFAULT_WATCH_SETTINGS,
    enabled: true,
    fireMode: 'warningsOnly',
    radiusKm: RADIUS_KM,
    installId: randomUUID(),
    placeId: `place-${index}`,
    name,
    lat,
    lon,
  }))
}

async function runReplay(directory: string, watches) {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'southerly-replay-'))
  try {
    const watchesPath = join(temporaryDirectory, 'watches.json')
    await writeFile(watchesPath, JSON.stringify(watches))
    const result = await runNpmScript('feed:replay', [
      SOURCE_ID,
      directory,
      `--watches=${watchesPath}`,
    ])
    assert.equal(result.exitCode, 0, result.stderr)
    return result.stdout.split('\n').map((line) => JSON.parse(line))
  } finally {
    await rm(temporaryDirectory, { recursive: true })
  }
}

/** Returns the highest level rank within the radius of `watch`, and the highest that covers it. */
function findHighestRanks(warnings, watch) {
  const ranks = { nearby: 0, covering: 0 }
  for (const { geometry, warningLevel } of warnings) {
    const distanceKm = computePlainDistanceKm(geometry, watch)
    if (distanceKm <= RADIUS_KM) ranks.nearby = Math.max(ranks.nearby, getLevelRank(warningLevel))
    if (distanceKm === 0) ranks.covering = Math.max(ranks.covering, getLevelRank(warningLevel))
  }
  return ranks
}

/** Finds the rises from the parsed captures alone, without ingest, event ids or the matcher. */
async function listRises(directory: string, watches) {
  const rises = []
  const previousRanks = new Map()
  for (const { paths, capturedAt } of await listCaptures(directory)) {
    const context = createSavedResponseContext([await readFile(paths[0])], capturedAt)
    const { events } = await FIRE_FETCHERS[SOURCE_ID](context)
    const warnings = events.filter(({ kind }) => kind === 'warning')
    for (const watch of watches) {
      const ranks = findHighestRanks(warnings, watch)
      const previous = previousRanks.get(watch) ?? ranks
      if (ranks.nearby > previous.nearby || ranks.covering > previous.covering) {
        rises.push({ at: capturedAt.toISOString(), watch })
      }
      previousRanks.set(watch, ranks)
    }
  }
  return rises
}

await runCommand(async () => {
  assert(process.argv[2], 'Usage: tsx test/captures/check-replay.ts <samples directory>')
  const directory = resolve(process.argv[2], SEQUENCE_PATH)
  const watches = buildWatches()
  assert(watches.length >= MIN_PLACE_COUNT, `Expected at least ${MIN_PLACE_COUNT} places`)

  const pushes = await runReplay(directory, watches)
  const warningPushes = pushes.filter(
    ({ title }) => !title.startsWith(FIRE_KIND_LABELS.smokeNotice),
  )
  const rises = await listRises(directory, watches)
  const missedRises = rises.filter(
    ({ at, watch }) =>
      !warningPushes.some((push) => push.at === at && push.placeIds.includes(watch.placeId)),
  )
  console.log(
    `${watches.length} places: ${rises.length} rises, ${missedRises.length} missed, ` +
      `${warningPushes.length} pushes about fire warnings, ${pushes.length} in all`,
  )

  assert(rises.length > 0, 'The captures contain no rise')
  assert.deepEqual(
    missedRises.map(({ at, watch }) => `${watch.name} at ${at}`),
    [],
  )
  assert(
    warningPushes.length <= MAX_WARNING_PUSH_COUNT,
    `Expected at most ${MAX_WARNING_PUSH_COUNT} pushes about fire warnings`,
  )
})
