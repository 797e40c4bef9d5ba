import {
  doBoundsIntersect,
  getAreaBounds,
  snapToArea,
  type Bounds,
  type MapArea,
} from '@southerly/core'

/** No source reports anything outside these bounds. */
const DATA_BOUNDS: Bounds = [110, -45, 162, -8]

/** True if a response for `areaBounds` holds everything that there is to see in `viewport`. */
export function coversViewport(areaBounds: Bounds, viewport: Bounds): boolean {
  if (!doBoundsIntersect(viewport, DATA_BOUNDS)) return doBoundsIntersect(viewport, areaBounds)
  const [west, south, east, north] = viewport
  const [dataWest, dataSouth, dataEast, dataNorth] = DATA_BOUNDS
  const [areaWest, areaSouth, areaEast, areaNorth] = areaBounds
  return (
    areaWest <= Math.max(west, dataWest) &&
    areaSouth <= Math.max(south, dataSouth) &&
    areaEast >= Math.min(east, dataEast) &&
    areaNorth >= Math.min(north, dataNorth)
  )
}

/** Keeps `loadedArea` while it serves the viewport, so that a small move makes no request. */
export function chooseArea(viewport: Bounds, loadedArea: MapArea | null): MapArea {
  const area = snapToArea(viewport)
  const isReusable =
    loadedArea?.zoom === area.zoom && coversViewport(getAreaBounds(loadedArea), viewport)
  return isReusable ? loadedArea : area
}
