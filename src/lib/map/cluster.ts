import { getWorldSize, projectLat, unprojectLat, type Coordinates } from '@southerly/core'

const SPACING_GROWTH_FACTOR = 1.25

export interface ClusterOptions {
  zoom: number
  /** The least distance between two clusters on each axis, in screen points. 0 clusters nothing. */
  spacing: number
  /** The spacing grows until there are at most this many clusters. */
  maxClusterCount: number
}

/** The edges, in degrees, are those of a square on the screen around the first member. */
interface Cluster<Item> {
  west: number
  south: number
  east: number
  north: number
  members: Item[]
}

/** `radius` is a fraction of the world's width. */
function createCluster<Item extends Coordinates>(item: Item, radius: number): Cluster<Item> {
  const y = projectLat(item.lat)
  return {
    west: item.lon - radius * 360,
    south: unprojectLat(y + radius),
    east: item.lon + radius * 360,
    north: unprojectLat(y - radius),
    members: [item],
  }
}

/**
 * Groups the items whose markers would overlap. `items` must be in descending order of significance:
 * each group forms around its first item, so its marker can show that item at its true position.
 */
export function clusterPoints<Item extends Coordinates>(
  items: Item[],
  options: ClusterOptions,
): Item[][] {
  const { zoom, maxClusterCount } = options
  if (options.spacing === 0 && items.length <= maxClusterCount) return items.map((item) => [item])

  const spacing = Math.max(1, options.spacing)
  const clusters: Cluster<Item>[] = []
  for (const item of items) {
    const { lat, lon } = item
    const cluster = clusters.find(
      (square) =>
        lon >= square.west && lon <= square.east && lat >= square.south && lat <= square.north,
    )
    if (cluster) {
      cluster.members.push(item)
    } else if (clusters.length < maxClusterCount) {
      clusters.push(createCluster(item, spacing / getWorldSize(zoom)))
    } else {
      return clusterPoints(items, { ...options, spacing: spacing * SPACING_GROWTH_FACTOR })
    }
  }
  return clusters.map(({ members }) => members)
}
