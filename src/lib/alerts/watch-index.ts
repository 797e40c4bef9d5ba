import { RADII_KM, type Bounds, type RadiusKm } from '@southerly/core'
import Flatbush from 'flatbush'
import type { MatchableWatch } from '../db/alert-matching'
import { WatchTable } from './watch-table'

/** Above this many changed watches, the overlay is merged into the base. */
const DEFAULT_MAX_CHANGE_COUNT = 50_000
const WHOLE_WORLD: Bounds = [-180, -90, 180, 90]

/** An immutable spatial index over watches that have the same radius. */
interface Segment {
  tree: Flatbush
  watches: WatchTable
}

function buildTree(count: number, getWatch: (index: number) => MatchableWatch): Flatbush {
  const tree = new Flatbush(count)
  for (let index = 0; index < count; index += 1) {
    const { lon, lat } = getWatch(index)
    tree.add(lon, lat)
  }
  tree.finish()
  return tree
}

/** Stores the watches in the tree's own order, so that a search reads memory almost sequentially. */
function buildSegment(source: WatchTable, sourceIndexes: number[]): Segment {
  const getWatch = (index: number): MatchableWatch => source.get(sourceIndexes[index])
  const watches = new WatchTable(sourceIndexes.length)
  for (const index of buildTree(sourceIndexes.length, getWatch).search(...WHOLE_WORLD)) {
    watches.append(getWatch(index))
  }
  return { watches, tree: buildTree(watches.length, (index) => watches.get(index)) }
}

function buildSegments(source: WatchTable): Map<RadiusKm, Segment> {
  const indexesByRadius = new Map(RADII_KM.map((radiusKm) => [radiusKm, [] as number[]]))
  source.forEach(({ radiusKm }, index) => indexesByRadius.get(radiusKm)?.push(index))
  const segments = new Map<RadiusKm, Segment>()
  for (const [radiusKm, indexes] of indexesByRadius) {
    if (indexes.length > 0) segments.set(radiusKm, buildSegment(source, indexes))
  }
  return segments
}

/** A spatial index of watches. Flatbush is static, so recent changes overlay a base that is rebuilt rarely. */
export class WatchIndex {
  private base: Map<RadiusKm, Segment>
  private overlay = new Map<RadiusKm, Segment>()
  /** By watch id, the versions that supersede the base. Null marks a deletion. */
  private readonly changes = new Map<number, MatchableWatch | null>()

  constructor(
    watches: WatchTable,
    private readonly maxChangeCount: number = DEFAULT_MAX_CHANGE_COUNT,
  ) {
    this.base = buildSegments(watches)
  }

  applyChanges(savedWatches: WatchTable, deletedIds: number[]): void {
    if (savedWatches.length === 0 && deletedIds.length === 0) return
    savedWatches.forEach((watch) => this.changes.set(watch.id, watch))
    for (const id of deletedIds) this.changes.set(id, null)

    const watches = new WatchTable()
    for (const watch of this.changes.values()) {
      if (watch) watches.append(watch)
    }
    if (this.changes.size <= this.maxChangeCount) {
      this.overlay = buildSegments(watches)
      return
    }

    for (const segment of this.base.values()) {
      segment.watches.forEach((watch) => {
        if (!this.changes.has(watch.id)) watches.append(watch)
      })
    }
    this.base = buildSegments(watches)
    this.overlay.clear()
    this.changes.clear()
  }

  /** Visits the watches inside `bounds` whose radius is `radiusKm`. */
  search(radiusKm: RadiusKm, bounds: Bounds, visit: (watch: MatchableWatch) => void): void {
    for (const segments of [this.base, this.overlay]) {
      const segment = segments.get(radiusKm)
      if (!segment) continue
      for (const index of segment.tree.search(...bounds)) {
        const watch = segment.watches.get(index)
        if (segments === this.overlay || !this.changes.has(watch.id)) visit(watch)
      }
    }
  }
}
