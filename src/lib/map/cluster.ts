import { getWorldSize, projectLat, projectLon, type Coordinates } from '@southerly/core'
import Flatbush from 'flatbush'

const SPACING_GROWTH_FACTOR = 1.25

export interface ClusterOptions {
  zoom: number
  /** The least distance between two clusters on each axis, in screen points. 0 clusters nothing. */
  spacing: number
  /** The spacing grows until there are at most this many clusters. */
  maxClusterCount: number
}

/**
 * Groups the items whose markers would overlap. `items` must be in descending order of significance:
 * each group forms around its first item, so its marker can show that item at its true position.
 */
export function clusterPoints<Item extends Coordinates>(
  items: Item[],
  { zoom, spacing, maxClusterCount }: ClusterOptions,
): Item[][] {
  if (items.length === 0) return []
  if (spacing === 0 && items.length <= maxClusterCount) return items.map((item) => [item])

  const worldSize = getWorldSize(zoom)
  const xValues = items.map(({ lon }) => projectLon(lon) * worldSize)
  const yValues = items.map(({ lat }) => projectLat(lat) * worldSize)
  const tree = new Flatbush(items.length)
  xValues.forEach((x, index) => tree.add(x, yValues[index]))
  tree.finish()

  function groupWithin(distance: number): Item[][] {
    const isGrouped = new Uint8Array(items.length)
    const groups: Item[][] = []
    for (let index = 0; index < items.length; index++) {
      if (isGrouped[index]) continue
      if (groups.length === maxClusterCount) return groupWithin(distance * SPACING_GROWTH_FACTOR)
      isGrouped[index] = 1
      const group = [items[index]]
      const [x, y] = [xValues[index], yValues[index]]
      for (const neighbor of tree.search(x - distance, y - distance, x + distance, y + distance)) {
        if (!isGrouped[neighbor]) group.push(items[neighbor])
        isGrouped[neighbor] = 1
      }
      groups.push(group)
    }
    return groups
  }

  return groupWithin(Math.max(1, spacing))
}
