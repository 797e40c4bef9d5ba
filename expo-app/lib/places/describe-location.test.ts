import { SAMPLE_GAZETTEER } from '@/test/sample-gazetteer'
import { describeLocation, nameLocation } from './describe-location'

describe.each([
  ['at a locality', { lat: -31.9, lon: 116.171 }, 'Mundaring, WA', 'Mundaring'],
  ['near a locality', { lat: -31.9, lon: 116.3 }, '12 km from Mundaring, WA', 'Near Mundaring'],
  ['far from every locality', { lat: -36.85, lon: 174.76 }, null, ''],
])('a point %s', (_, point, expectedDescription, expectedName) => {
  test(`is described as ${expectedDescription}`, () => {
    expect(describeLocation(point, SAMPLE_GAZETTEER.places)).toBe(expectedDescription)
  })

  test(`is named "${expectedName}" and keeps its coordinates`, () => {
    expect(nameLocation(point, SAMPLE_GAZETTEER.places)).toEqual({ ...point, name: expectedName })
  })
})
