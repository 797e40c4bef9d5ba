import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MAX_AREA_TILE_SPAN, MAX_MAP_ZOOM, getAreaBounds, projectLat, snapToArea } from './map-area'

const viewportArbitrary = fc
  .tuple(
    fc.integer({ min: 1000, max: 1500 }),
    fc.integer({ min: -500, max: -100 }),
    fc.integer({ min: -120, max: 48 }),
    fc.integer({ min: -120, max: 60 }),
  )
  .map(([lonTenths, latTenths, widthExponent, heightExponent]) => {
    const [west, south] = [lonTenths / 10, latTenths / 10]
    return [west, south, west + 2 ** (widthExponent / 10), south + 2 ** (heightExponent / 10)]
  })

test('projects the edge of the first row of zoom 2 tiles to a quarter', () => {
  expect(projectLat(66.51326)).toBeCloseTo(0.25, 6)
})

test('an area contains its viewport', () => {
  fc.assert(
    fc.property(viewportArbitrary, ([west, south, east, north]) => {
      const [areaWest, areaSouth, areaEast, areaNorth] = getAreaBounds(
        snapToArea([west, south, east, north]),
      )
      return areaWest <= west && areaSouth <= south && areaEast >= east && areaNorth >= north
    }),
    { seed: 1 },
  )
})

test('an area never spans more tiles than the server accepts', () => {
  fc.assert(
    fc.property(viewportArbitrary, ([west, south, east, north]) => {
      const { minX, minY, maxX, maxY } = snapToArea([west, south, east, north])
      return Math.max(maxX - minX, maxY - minY) < MAX_AREA_TILE_SPAN
    }),
    { seed: 2, numRuns: 1000 },
  )
})

test('nearby viewports share an area', () => {
  expect(snapToArea([115.52, -32.5, 116.32, -31.5])).toEqual(
    snapToArea([115.6, -32.45, 116.45, -31.42]),
  )
})

test('a viewport of one point gets the highest zoom', () => {
  expect(snapToArea([116, -32, 116, -32]).zoom).toBe(MAX_MAP_ZOOM)
})

test('an area ends at the antimeridian', () => {
  expect(getAreaBounds(snapToArea([170, -45, 190, -30]))[2]).toBe(180)
})
