// Writes the base map of the browser's map stand-in. Run it with `npx tsx dev/build-base-map.ts`.
import { writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { doBoundsIntersect, type Bounds, type Position } from '@southerly/core'
import type { FeatureCollection, MultiPolygon } from 'geojson'
import simplify from 'simplify-js'
import { feature } from 'topojson-client'
import { listLocalities, type ZonedLocality } from '@/lib/gazetteer/localities'
import { computeGeometryBounds } from '@/lib/geo/distance'
import { STATE_OUTLINES } from '@/lib/geo/source-coverage-areas'
import { clusterPoints } from '@/lib/map/cluster'

const OUTPUT_URL = new URL('app/map/base-map.json', import.meta.url)

const DETAILED_BOUNDS: Bounds = [112, -44, 160, -11]
const REGION_BOUNDS: Bounds = [95, -50, 179, -1]
const DETAILED_TOLERANCE_DEGREES = 0.005
const COARSE_TOLERANCE_DEGREES = 0.06

const MIN_LABEL_ZOOM = 3
const MAX_LABEL_ZOOM = 11
const LABEL_SPACING_PIXELS = 64
/** At the lowest zoom only cities of this size are named, closer together. */
const CITY_POPULATION = 120_000
const CITY_SPACING_PIXELS = 26

function listCoastlines(): Position[][] {
  const topology = createRequire(import.meta.url)('world-atlas/land-10m.json')
  const land = feature(
    topology,
    topology.objects.land,
  ) as unknown as FeatureCollection<MultiPolygon>
  const exteriors = land.features.flatMap(({ geometry }) =>
    geometry.coordinates.map(([exterior]) => exterior as Position[]),
  )
  return exteriors.flatMap((ring) => {
    const bounds = computeGeometryBounds({ type: 'Polygon', coordinates: [ring] })
    const crossesAntimeridian = bounds[0] < 0
    if (crossesAntimeridian || !doBoundsIntersect(bounds, REGION_BOUNDS)) return []
    const tolerance = doBoundsIntersect(bounds, DETAILED_BOUNDS)
      ? DETAILED_TOLERANCE_DEGREES
      : COARSE_TOLERANCE_DEGREES
    const points = simplify(
      ring.map(([x, y]) => ({ x, y })),
      tolerance,
      true,
    )
    const rounded = points.map(({ x, y }): Position => [Number(x.toFixed(3)), Number(y.toFixed(3))])
    return rounded.length > 4 ? [rounded] : []
  })
}

/** Gives each town the lowest zoom at which its name is clear of every larger town's. */
function listTowns(): { name: string; lat: number; lon: number; minZoom: number }[] {
  const towns = listLocalities().toSorted((first, second) => second.population - first.population)
  const minZooms = new Map<ZonedLocality, number>()
  for (let zoom = MIN_LABEL_ZOOM; zoom <= MAX_LABEL_ZOOM; zoom++) {
    const isLowestZoom = zoom === MIN_LABEL_ZOOM
    const candidates = towns.filter((town) => !isLowestZoom || town.population >= CITY_POPULATION)
    const groups = clusterPoints([...new Set([...minZooms.keys(), ...candidates])], {
      zoom,
      spacing: isLowestZoom ? CITY_SPACING_PIXELS : LABEL_SPACING_PIXELS,
      maxClusterCount: Infinity,
    })
    for (const [town] of groups) if (!minZooms.has(town)) minZooms.set(town, zoom)
  }
  return [...minZooms].map(([{ name, lat, lon }, minZoom]) => ({ name, lat, lon, minZoom }))
}

writeFileSync(
  OUTPUT_URL,
  JSON.stringify({
    credit: 'Natural Earth · GeoNames (CC BY 4.0)',
    coastlines: listCoastlines(),
    stateOutlines: Object.values(STATE_OUTLINES),
    towns: listTowns(),
  }),
)
