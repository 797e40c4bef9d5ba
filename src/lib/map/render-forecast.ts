import {
  CATEGORIES,
  CATEGORY_COLORS,
  getCategory,
  projectLat,
  unprojectLat,
  type Bounds,
  type Category,
} from '@southerly/core'
import sharp from 'sharp'
import { findCellIndex, readCell, type ForecastGrid, type GridAxis } from '../forecast/grid'

/** The approximate width of a pixel. A cell is always a whole number of pixels wide. */
const PIXEL_DEGREES = 0.05
/** Rows cannot align with cells in Mercator. This height puts a cell's edge within 1.2 km of its latitude. */
const IMAGE_HEIGHT = 2048

/** The opacity is part of the image, because Android ignores that of an overlay. */
const CATEGORY_ALPHAS: Record<Category, string> = {
  good: '00',
  fair: '48',
  poor: '5c',
  veryPoor: '68',
  extremelyPoor: '80',
}

/** Packs the four bytes of a #rrggbbaa colour in the platform's byte order. */
function createPixel(rgbaHex: string): number {
  return new Uint32Array(Uint8Array.from(Buffer.from(rgbaHex.slice(1), 'hex')).buffer)[0]
}

const CATEGORY_PIXELS = CATEGORIES.map((category) =>
  createPixel(CATEGORY_COLORS[category] + CATEGORY_ALPHAS[category]),
)
/** Grey, so that a cell without a value does not look like clean air. */
const MISSING_PIXEL = createPixel('#b0a39670')

function getPixel(pm25: number | null): number {
  if (pm25 === null) return MISSING_PIXEL
  return CATEGORY_PIXELS[CATEGORIES.indexOf(getCategory(pm25))]
}

function getAxisEdges({ start, step, count }: GridAxis): [number, number] {
  return [start - step / 2, start + (count - 0.5) * step]
}

/** Returns the outer edges of the grid's cells, which are the edges of its images. */
export function getImageBounds({ latAxis, lonAxis }: ForecastGrid): Bounds {
  const [west, east] = getAxisEdges(lonAxis)
  const [south, north] = getAxisEdges(latAxis)
  return [west, south, east, north]
}

/** Renders one hour of `grid` as a PNG in Web Mercator. A pixel shows the cell that its centre lies in. */
export async function renderForecastImage(
  grid: ForecastGrid,
  cells: Int32Array,
): Promise<Buffer<ArrayBuffer>> {
  const [, south, , north] = getImageBounds(grid)
  const [top, bottom] = [projectLat(north), projectLat(south)]
  const cellWidth = Math.max(1, Math.round(grid.lonAxis.step / PIXEL_DEGREES))
  const width = cellWidth * grid.lonAxis.count

  const pixels = new Uint32Array(width * IMAGE_HEIGHT)
  const rowPixels = new Uint32Array(width)
  let paintedRowStart: number | null = null
  for (let y = 0; y < IMAGE_HEIGHT; y++) {
    const lat = unprojectLat(top + ((y + 0.5) / IMAGE_HEIGHT) * (bottom - top))
    const rowStart = findCellIndex(grid, { lat, lon: grid.lonAxis.start })
    if (rowStart !== null && rowStart !== paintedRowStart) {
      for (let column = 0; column < grid.lonAxis.count; column++) {
        const pixel = getPixel(readCell(cells, rowStart + column))
        rowPixels.fill(pixel, column * cellWidth, (column + 1) * cellWidth)
      }
      paintedRowStart = rowStart
    }
    pixels.set(rowPixels, y * width)
  }

  // sharp encodes on the thread pool. Adaptive filtering turns a repeated row into zeros.
  return sharp(Buffer.from(pixels.buffer), { raw: { width, height: IMAGE_HEIGHT, channels: 4 } })
    .png({ adaptiveFiltering: true })
    .toBuffer()
}
