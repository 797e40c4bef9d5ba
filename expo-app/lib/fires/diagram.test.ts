import { computeDistanceKm } from '@southerly/core'
import fc from 'fast-check'
import { KATOOMBA, buildFire } from '@/test/fire-builders'
import { DIAGRAM_SIZE, buildDiagram, describeGeometry } from './diagram'

const PROXIMITY = { place: KATOOMBA, distanceKm: 5, bearingDegrees: 90 }
const POINT = buildFire().geometry

function buildSquareRing(west, south, sizeDegrees) {
  const [east, north] = [west + sizeDegrees, south + sizeDegrees]
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]
}

test('the line from the place ends at a point event', () => {
  const { markers, nearestPoint } = buildDiagram(POINT, PROXIMITY)
  expect(nearestPoint).toEqual({
    x: expect.closeTo(markers[0].x, 0),
    y: expect.closeTo(markers[0].y, 0),
  })
})

test('north is up', () => {
  const { markers, placePoint } = buildDiagram(
    { type: 'Point', coordinates: [150.31, -33.6] },
    PROXIMITY,
  )
  expect(markers[0].y).toBeLessThan(placePoint.y)
})

test('a point with no place is centred and has a scale', () => {
  expect(buildDiagram(POINT, null)).toMatchObject({
    markers: [{ x: DIAGRAM_SIZE.width / 2, y: DIAGRAM_SIZE.height / 2 }],
    scaleBar: { lengthKm: 0.5 },
  })
})

test('a hole is a subpath of its polygon', () => {
  const coordinates = [buildSquareRing(150, -34, 0.3), buildSquareRing(150.1, -33.9, 0.1)]
  const { polygonPaths } = buildDiagram({ type: 'Polygon', coordinates }, null)
  expect(polygonPaths).toEqual([expect.stringMatching(/^M[^M]+ZM[^M]+Z$/)])
})

test('the scale bar gives the great-circle distance to within 1%', () => {
  const offsetDegrees = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 1000)
  fc.assert(
    fc.property(offsetDegrees, offsetDegrees, (latOffset, lonOffset) => {
      const point = { lat: KATOOMBA.lat + latOffset, lon: KATOOMBA.lon + lonOffset }
      const { markers, placePoint, scaleBar } = buildDiagram(
        { type: 'Point', coordinates: [point.lon, point.lat] },
        PROXIMITY,
      )
      const drawnLength = Math.hypot(markers[0].x - placePoint.x, markers[0].y - placePoint.y)
      const expectedKm = computeDistanceKm(KATOOMBA, point)
      const errorKm = Math.abs((drawnLength / scaleBar.width) * scaleBar.lengthKm - expectedKm)
      expect(errorKm).toBeLessThanOrEqual(expectedKm / 100)
    }),
    { seed: 8, numRuns: 200 },
  )
})

test('an area is described by the extent of its polygons, without its marker', () => {
  const polygon = { type: 'Polygon', coordinates: [buildSquareRing(150, -34, 0.1)] }
  expect(describeGeometry({ type: 'GeometryCollection', geometries: [POINT, polygon] })).toBe(
    '9.2 km east to west, 11 km north to south',
  )
})

test('a point is described by its coordinates', () => {
  expect(describeGeometry(POINT)).toBe('33.7200° S, 150.3640° E')
})
