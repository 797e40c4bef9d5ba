import { snapToArea } from '@southerly/core'
import { VIEWPORT } from '@/test/map-data'
import { chooseArea } from './area'

const LOADED_AREA = snapToArea(VIEWPORT)

test('keeps the loaded area while it covers the viewport at the same zoom', () => {
  expect(chooseArea([115, -32.1, 117, -32], LOADED_AREA)).toBe(LOADED_AREA)
})

test.each([
  ['a pan beyond its edge', [118, -33, 120, -31]],
  ['a zoom in', [115.8, -32.2, 116.2, -31.8]],
  ['a move out of Australia', [174, -38, 176, -36]],
])('replaces the loaded area after %s', (_move, viewport) => {
  expect(chooseArea(viewport, LOADED_AREA)).toEqual(snapToArea(viewport))
})
