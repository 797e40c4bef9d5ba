import { RADII_KM, type RadiusKm } from '@southerly/core'
import Flatbush from 'flatbush'
import type { MatchableWatch } from '../db/alert-matching'
import type { BoundingBox } from '../geo/sphere'

/** Above this many changed watches, one rebuild of the base costs less than searching around them. */
const DEFAULT_MAX_CHANGE_COUNT = 20_000

/** An immutable spatial index over watches that have the same radius. */
interface Segment {
  tree: Flatbush
  watches: MatchableWatch[]
}

function buildSegments(allWatches: MatchableWatch[]): Map<RadiusKm, Segment> {
  const segments = new Map<RadiusKm, Segment>()
  for (const radiusKm of RADII_KM) {
    const watches = allWatches.filter((watch) => watch.radiusKm === radiusKm)
    if (watches.length === 0) continue
    const tree = new Flatbush(watches.length)
    for (const { lon, lat } of watches) tree.add(lon, lat)
    tree.finish()
    segments.set(radiusKm, { tree, watches })
  }
  return segments
}

function searchSegment(segment: Segment | undefined, bounds: BoundingBox): MatchableWatch[] {
  return segment?.tree.search(...bounds).map((index) => segment.watches[index]) ?? []
}

/** A spatial index of watches. Flatbush is static, so recent changes overlay a base that is rebuilt rarely. */
export class WatchIndex {
  private base = buildSegments([])
  private overlay = buildSegments([])
  /** By watch id, the versions that supersede the base. Null marks a deletion. */
  private readonly changes = new Map<number, MatchableWatch | null>()

  constructor(
    watches: MatchableWatch[],
    private readonly maxChangeCount: number = DEFAULT_MAX_CHANGE_COUNT,
  ) {
    this.base = buildSegments(watches)
  }

  applyChanges(savedWatches: MatchableWatch[], deletedIds: number[]): void {
    if (savedWatches.length === 0 && deletedIds.length === 0) return
    for (const watch of savedWatches) this.changes.set(watch.id, watch)
    for (const id of deletedIds) this.changes.set(id, null)

    const changedWatches = [...this.changes.values()].filter((watch) => watch !== null)
    if (this.changes.size <= this.maxChangeCount) {
      this.overlay = buildSegments(changedWatches)
      return
    }
    const baseWatches = [...this.base.values()].flatMap(({ watches }) => watches)
    this.base = buildSegments(this.omitSuperseded(baseWatches).concat(changedWatches))
    this.overlay = buildSegments([])
    this.changes.clear()
  }

  /** Returns the watches inside `bounds` whose radius is `radiusKm`. */
  search(radiusKm: RadiusKm, bounds: BoundingBox): MatchableWatch[] {
    return this.omitSuperseded(searchSegment(this.base.get(radiusKm), bounds)).concat(
      searchSegment(this.overlay.get(radiusKm), bounds),
    )
  }

  private omitSuperseded(baseWatches: MatchableWatch[]): MatchableWatch[] {
    return baseWatches.filter(({ id }) => !this.changes.has(id))
  }
}
