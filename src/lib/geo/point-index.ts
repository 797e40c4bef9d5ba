import { computeDistanceKm, type Coordinates } from '@southerly/core'
import Flatbush from 'flatbush'
import { computeRadiusBounds } from './sphere'

/** Widens a search box so that floating-point error cannot exclude a point on its edge. */
const SEARCH_MARGIN_KM = 0.001

export interface Neighbor<Item> {
  item: Item
  distanceKm: number
}

export interface PointIndex<Item> {
  /** Returns null if no item satisfies `isEligible`. */
  findNearest(origin: Coordinates, isEligible?: (item: Item) => boolean): Neighbor<Item> | null
  /** Nearest first. The radius is inclusive. */
  findWithinRadius(origin: Coordinates, radiusKm: number): Neighbor<Item>[]
}

/** Indexes `items` for queries by great-circle distance. */
export function createPointIndex<Item extends Coordinates>(items: Item[]): PointIndex<Item> {
  if (items.length === 0) return { findNearest: () => null, findWithinRadius: () => [] }

  const tree = new Flatbush(items.length)
  for (const { lat, lon } of items) tree.add(lon, lat)
  tree.finish()

  function findWithinRadius(origin: Coordinates, radiusKm: number): Neighbor<Item>[] {
    return tree
      .search(...computeRadiusBounds(origin, radiusKm + SEARCH_MARGIN_KM))
      .map((index) => ({ item: items[index], distanceKm: computeDistanceKm(origin, items[index]) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm)
  }

  function findNearest(
    origin: Coordinates,
    isEligible: (item: Item) => boolean = () => true,
  ): Neighbor<Item> | null {
    // The nearest item in degrees gives an upper bound on the nearest distance in kilometres.
    const [candidateIndex] = tree.neighbors(origin.lon, origin.lat, 1, Infinity, (index) =>
      isEligible(items[index]),
    )
    if (candidateIndex === undefined) return null
    const neighbors = findWithinRadius(origin, computeDistanceKm(origin, items[candidateIndex]))
    return neighbors.find(({ item }) => isEligible(item)) ?? null
  }

  return { findNearest, findWithinRadius }
}
