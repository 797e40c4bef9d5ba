import { CATEGORY_COLORS, getCategory, mapForecastSchema } from '@southerly/core'
import { PNG } from 'pngjs'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { readValidBody, sendGet } from '../../../../../test/support/api-request'
import { setUpTestDatabase } from '../../../../../test/support/database'
import { storeForecastRun } from '../../../../../test/support/forecasts'
import { GET as getPointForecasts } from '../../forecasts/route'
import { GET as getImage } from './[model]/[run]/[file]/route'
import { GET } from './route'

const RUN_AT = '2027-01-08T12:00:00.000Z'
const DARWIN = { lat: -12.4634, lon: 130.8456 }
const PERTH = { lat: -31.9523, lon: 115.8613 }
const HOBART = { lat: -42.8821, lon: 147.3272 }

const database = setUpTestDatabase()

beforeEach(() => void vi.setSystemTime('2027-01-08T12:20:00Z'))
afterEach(() => void vi.useRealTimers())

function storeCamsRun(field, overrides = {}) {
  return storeForecastRun(database.sql, {
    model: 'cams',
    runAt: RUN_AT,
    hourCount: 2,
    field,
    ...overrides,
  })
}

async function getCamsImages() {
  const forecasts = await readValidBody(await sendGet(GET), mapForecastSchema.array())
  return forecasts.find(({ model }) => model === 'cams')
}

function requestImage(imagePath, headers = {}) {
  const [model, run, file] = imagePath.split('/').slice(3)
  const request = new Request(`http://localhost${imagePath}`, { headers })
  return getImage(request, { params: Promise.resolve({ model, run, file }) })
}

/** Returns the #rrggbbaa that a Web Mercator map shows at a point. It shares no code with the renderer. */
async function readPixel(imagePath, [west, south, east, north]: number[], { lat, lon }) {
  const response = await requestImage(imagePath)
  const { width, height, data } = PNG.sync.read(Buffer.from(await response.arrayBuffer()))
  const toNorthing = (degrees) => Math.log(Math.tan(Math.PI / 4 + (degrees * Math.PI) / 360))
  const x = Math.floor((width * (lon - west)) / (east - west))
  const y = Math.floor(
    (height * (toNorthing(north) - toNorthing(lat))) / (toNorthing(north) - toNorthing(south)),
  )
  const offset = 4 * (y * width + x)
  return `#${data.toString('hex', offset, offset + 4)}`
}

async function readFirstHourPixel(point) {
  const { bounds, hours } = await getCamsImages()
  return readPixel(hours[0].imagePath, bounds, point)
}

test.each([0.2, 0.25, 0.4])(
  'on a %f° grid, the pixel at Darwin, Perth and Hobart has the category that /forecasts gives',
  async (stepDegrees) => {
    // Every cell differs from its eight neighbours and from its own next hour.
    const values = [15, 30, 70, 150, 400]
    const field = ({ lat, lon }, validAt) =>
      values[
        (Math.round(-lat / stepDegrees) * 2 +
          Math.round(lon / stepDegrees) +
          validAt.getUTCHours()) %
          5
      ]
    await storeCamsRun(field, { stepDegrees })
    const { bounds, hours } = await getCamsImages()

    for (const city of [DARWIN, PERTH, HOBART]) {
      const [, forecast] = await (await sendGet(getPointForecasts, city)).json()
      const { validAt, pm25 } = forecast.hours[1]
      const { imagePath } = hours.find((hour) => hour.validAt === validAt)

      expect(await readPixel(imagePath, bounds, city)).toContain(CATEGORY_COLORS[getCategory(pm25)])
    }
  },
)

test('good air is transparent', async () => {
  await storeCamsRun(() => 24.9)

  expect(await readFirstHourPixel(PERTH)).toMatch(/00$/)
})

test('a missing cell is grey, not transparent', async () => {
  await storeCamsRun(({ lon }) => (lon < 120 ? NaN : 1))

  expect(await readFirstHourPixel(PERTH)).toBe('#b0a39670')
})

test('a model without a run lists no images', async () => {
  expect(await getCamsImages()).toEqual({ model: 'cams', runAt: null, bounds: null, hours: [] })
})

test("lists an image for the slider's last hour", async () => {
  await storeCamsRun(() => 1, { hourCount: 96 })

  expect((await getCamsImages()).hours).toContainEqual({
    validAt: '2027-01-10T12:00:00.000Z',
    imagePath: '/map/forecasts/cams/202701081200/202701101200.png',
  })
})

test('an image is cacheable for good', async () => {
  await storeCamsRun(() => 1)

  const { headers } = await requestImage('/map/forecasts/cams/202701081200/202701081200.png')

  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable')
})

test('an image answers 304 to its own ETag', async () => {
  await storeCamsRun(() => 1)
  const [{ imagePath }] = (await getCamsImages()).hours
  const { headers } = await requestImage(imagePath)

  expect((await requestImage(imagePath, { 'If-None-Match': headers.get('ETag') })).status).toBe(304)
})

test.each([
  ['a replaced run', 'cams/202701080000/202701081200.png', 404],
  ['an hour outside the run', 'cams/202701081200/202701091200.png', 404],
  ['an impossible date', 'cams/202701081200/202799991200.png', 404],
  ['an unknown model', 'gfs/202701081200/202701081200.png', 400],
])('%s is an error that is not cached', async (_name, path, expectedStatus) => {
  await storeCamsRun(() => 1)

  const { status, headers } = await requestImage(`/map/forecasts/${path}`)

  expect([status, headers.get('Cache-Control')]).toEqual([expectedStatus, 'no-store'])
})
