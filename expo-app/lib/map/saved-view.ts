import { boundsSchema, modelIdSchema } from '@southerly/core'
import { z } from 'zod'
import { AUSTRALIA_BOUNDS } from '@/constants/map'
import type { ResponseCache } from '../api/response-cache'
import { MAP_LAYERS } from './layers'

/** The view is stored with the responses that it shows, so "Reset all data" deletes both. */
const CACHE_KEY = 'map-view'

const mapViewSchema = z.object({
  viewport: boundsSchema,
  /** The last area whose features loaded. They stay on the map while another area's are missing. */
  loadedArea: z
    .object({ zoom: z.int(), minX: z.int(), minY: z.int(), maxX: z.int(), maxY: z.int() })
    .nullable(),
  layers: z.array(z.enum(MAP_LAYERS)),
  /** Null until the user picks one. */
  model: modelIdSchema.nullable(),
  /** The start of the chosen forecast hour in epoch milliseconds. A past hour means the current one. */
  validAtMs: z.number(),
})
export type MapView = z.infer<typeof mapViewSchema>

const DEFAULT_VIEW: MapView = {
  viewport: AUSTRALIA_BOUNDS,
  loadedArea: null,
  layers: ['fires', 'air', 'forecast', 'burns'],
  model: null,
  validAtMs: 0,
}

export function readMapView(cache: ResponseCache): MapView {
  return cache.readEntry(CACHE_KEY, mapViewSchema)?.data ?? DEFAULT_VIEW
}

export function writeMapView(cache: ResponseCache, view: MapView, now: Date): void {
  cache.writeEntry({
    meta: { key: CACHE_KEY, fetchedAt: now.toISOString(), etag: null },
    data: view,
  })
}
