import { getLevelRank, type FireEvent } from '@southerly/core'
import { measureOverlap, prepareOverlapShape, type OverlapShape } from '../geo/overlap'

const MIN_OVERLAP_RATIO = 0.5

type Matchable = Pick<FireEvent, 'geometry' | 'kind' | 'warningLevel'>

function attachShapes<Item extends Matchable>(items: Item[]): [Item, OverlapShape][] {
  return items.flatMap((item) => {
    const shape = prepareOverlapShape(item.geometry)
    return shape ? [[item, shape]] : []
  })
}

/** Breaks ties between messages that share one area. It is 0 for the same kind and level. */
function computeDissimilarity(first: Matchable, second: Matchable): number {
  const levelDifference = getLevelRank(first.warningLevel) - getLevelRank(second.warningLevel)
  return Math.abs(levelDifference) + (first.kind === second.kind ? 0 : 1)
}

/** Maps each re-issued record to the withdrawn event that it replaces: best overlap first, one to one. */
export function matchReissues<NewRecord extends Matchable, Withdrawn extends Matchable>(
  newRecords: NewRecord[],
  withdrawnEvents: Withdrawn[],
): Map<NewRecord, Withdrawn> {
  const matches = new Map<NewRecord, Withdrawn>()
  if (newRecords.length === 0 || withdrawnEvents.length === 0) return matches

  const withdrawnShapes = attachShapes(withdrawnEvents)
  const candidates = attachShapes(newRecords).flatMap(([record, recordShape]) =>
    withdrawnShapes.flatMap(([event, eventShape]) => {
      const ratio = measureOverlap(recordShape, eventShape, MIN_OVERLAP_RATIO)
      if (ratio === null) return []
      return { record, event, ratio, dissimilarity: computeDissimilarity(record, event) }
    }),
  )
  candidates.sort(
    (first, second) => second.ratio - first.ratio || first.dissimilarity - second.dissimilarity,
  )

  const matchedEvents = new Set<Withdrawn>()
  for (const { record, event } of candidates) {
    if (matches.has(record) || matchedEvents.has(event)) continue
    matches.set(record, event)
    matchedEvents.add(event)
  }
  return matches
}
