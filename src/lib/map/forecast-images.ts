import { hash } from 'node:crypto'
import { FORECAST_HOUR_COUNT, HOUR_MS, floorToHour, type MapForecast } from '@southerly/core'
import pLimit from 'p-limit'
import { ApiError } from '../api/errors'
import { isNotModified } from '../api/response'
import type { ForecastGrid } from '../forecast/grid'
import type { HeldForecast } from '../forecast/held-forecasts'
import type { ImageParams } from './query-schemas'
import { getImageBounds, renderForecastImage } from './render-forecast'

/** A day more than the slider spans, so that a cached list still fills it as it ages. */
const LISTED_HOUR_COUNT = FORECAST_HOUR_COUNT + 24

interface RenderedImage {
  bytes: Buffer<ArrayBuffer>
  etag: string
}

/** Keyed by an hour's cells, so the images of a replaced run are collected with it. */
const renderedImages = new WeakMap<Int32Array, Promise<RenderedImage>>()

/** Leaves half of Node.js's thread pool free to compress other responses. */
const queueRender = pLimit(2)

function getImage(grid: ForecastGrid, cells: Int32Array): Promise<RenderedImage> {
  let image = renderedImages.get(cells)
  if (!image) {
    image = queueRender(async () => {
      const bytes = await renderForecastImage(grid, cells)
      return { bytes, etag: `"${hash('sha1', bytes, 'base64url')}"` }
    })
    renderedImages.set(cells, image)
    image.catch(() => renderedImages.delete(cells))
  }
  return image
}

/** Formats as YYYYMMDDHHMM in UTC. */
function formatPathTime(instant: Date | number): string {
  return new Date(instant).toISOString().slice(0, 16).replace(/\D/g, '')
}

/** Lists a model's images from the previous hour, which a phone with a slow clock still shows. */
export function describeForecastImages(
  { model, runAt, grid }: HeldForecast,
  now: Date,
): MapForecast {
  if (runAt === null || grid === null)
    return { model, runAt: runAt?.toISOString() ?? null, bounds: null, hours: [] }

  const startMs = floorToHour(now).getTime() - HOUR_MS
  const hours = [...grid.hours.keys()]
    .filter((timeMs) => timeMs >= startMs && timeMs <= startMs + LISTED_HOUR_COUNT * HOUR_MS)
    .map((timeMs) => ({
      validAt: new Date(timeMs).toISOString(),
      imagePath: `/map/forecasts/${model}/${formatPathTime(runAt)}/${formatPathTime(timeMs)}.png`,
    }))
  return { model, runAt: runAt.toISOString(), bounds: getImageBounds(grid), hours }
}

/** Throws a 404 unless `params` name an hour of an available model's held run. */
export async function createImageResponse(
  request: Request,
  forecasts: HeldForecast[],
  { model, run, file }: ImageParams,
  cacheControl: string,
): Promise<Response> {
  const grid = forecasts.find(
    (held) => held.model === model && held.runAt !== null && formatPathTime(held.runAt) === run,
  )?.grid
  const validAt = file.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)\.png$/, '$1-$2-$3T$4:$5Z')
  const cells = grid?.hours.get(Date.parse(validAt))
  if (!grid || !cells)
    throw new ApiError(404, 'not_found', `No image ${file} is held for run ${run} of ${model}`)

  const image = await getImage(grid, cells)
  const headers = { 'Cache-Control': cacheControl, ETag: image.etag }
  return isNotModified(request, image.etag)
    ? new Response(null, { status: 304, headers })
    : new Response(image.bytes, { headers: { ...headers, 'Content-Type': 'image/png' } })
}
