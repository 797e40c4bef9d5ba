import {
  computePointBounds,
  type Bounds,
  type Coordinates,
  type FireEvent,
  type MapArea,
  type MapFire,
} from '@southerly/core'
import { computeGeometryBounds } from '../geo/distance'
import { clusterPoints } from './cluster'
import { getClusterOptions } from './cluster-options'
import { listVisiblePolygons, measureScreenExtent } from './fire-polygons'
import { findMarkerPosition } from './marker-position'

/** In screen points. A fire of this size keeps its own marker and shape. */
const MIN_UNCLUSTERED_EXTENT = 32
/** Finished incidents and burns would crowd a wider view. */
const MIN_FINISHED_FIRE_ZOOM = 6

interface LocatedFire extends Coordinates {
  event: FireEvent
  bounds: Bounds
}

const locatedFires = new WeakMap<FireEvent, LocatedFire>()

function locateFire(event: FireEvent): LocatedFire {
  const fire = locatedFires.get(event) ?? {
    ...findMarkerPosition(event.geometry),
    bounds: computeGeometryBounds(event.geometry),
    event,
  }
  locatedFires.set(event, fire)
  return fire
}

/** True for warnings, smoke notices and unfinished incidents that carry a warning level. */
function isWarning({ kind, warningLevel, isFinished }: FireEvent): boolean {
  if (kind === 'incident') return warningLevel !== 'none' && !isFinished
  return kind === 'warning' || kind === 'smokeNotice'
}

function listCorners({ bounds: [west, south, east, north] }: LocatedFire): Coordinates[] {
  return [
    { lon: west, lat: south },
    { lon: east, lat: north },
  ]
}

function toMapFire(members: LocatedFire[], area: MapArea): MapFire {
  const [{ event, lat, lon }] = members
  return {
    type: 'fire',
    id: event.id,
    agency: event.agency,
    kind: event.kind,
    warningLevel: event.warningLevel,
    title: event.title,
    status: event.status,
    action: event.action,
    isFinished: event.isFinished,
    updatedAt: event.updatedAt,
    missingSince: event.missingSince,
    lat,
    lon,
    count: members.length,
    bounds: computePointBounds(members.flatMap(listCorners)),
    polygons: members.length === 1 ? listVisiblePolygons(event.geometry, area) : [],
  }
}

/**
 * `events` are those whose bounds intersect `area`. A warning is never clustered, and a cluster
 * never mixes kinds or finished with unfinished events.
 */
export function buildFireFeatures(events: FireEvent[], area: MapArea): MapFire[] {
  const fires = events
    .filter((event) => isWarning(event) || !event.isFinished || area.zoom >= MIN_FINISHED_FIRE_ZOOM)
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map(locateFire)

  const groups: LocatedFire[][] = []
  const clusterableFires = new Map<string, LocatedFire[]>()
  for (const fire of fires) {
    const { event, bounds } = fire
    if (isWarning(event) || measureScreenExtent(bounds, area.zoom) >= MIN_UNCLUSTERED_EXTENT) {
      groups.push([fire])
      continue
    }
    const classKey = `${event.kind} ${event.isFinished}`
    const firesOfClass = clusterableFires.get(classKey) ?? []
    firesOfClass.push(fire)
    clusterableFires.set(classKey, firesOfClass)
  }
  for (const firesOfClass of clusterableFires.values()) {
    groups.push(...clusterPoints(firesOfClass, getClusterOptions('fire', area.zoom)))
  }
  return groups.map((members) => toMapFire(members, area))
}
