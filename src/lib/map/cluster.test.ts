import { getWorldSize, projectLat, projectLon } from '@southerly/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { clusterPoints } from './cluster'

const OPTIONS = { zoom: 4, spacing: 32, maxClusterCount: 1000 }

const pointsArbitrary = fc.array(
  fc.record({ lat: fc.integer({ min: -43, max: -11 }), lon: fc.integer({ min: 113, max: 153 }) }),
  { maxLength: 80, size: 'max' },
)

function assertForPoints(predicate) {
  fc.assert(fc.property(pointsArbitrary, predicate), { seed: 1 })
}

test('every point is in exactly one group', () => {
  assertForPoints((points) => {
    const members = clusterPoints(points, OPTIONS).flat()
    return members.length === points.length && new Set(members).size === points.length
  })
})

test('no two groups are within the spacing of each other', () => {
  const measureGap = (first, second) =>
    getWorldSize(OPTIONS.zoom) *
    Math.max(
      Math.abs(projectLon(first.lon) - projectLon(second.lon)),
      Math.abs(projectLat(first.lat) - projectLat(second.lat)),
    )
  assertForPoints((points) => {
    const leaders = clusterPoints(points, OPTIONS).map(([leader]) => leader)
    return leaders.every((leader, index) =>
      leaders.slice(index + 1).every((other) => measureGap(leader, other) > OPTIONS.spacing),
    )
  })
})

test('a group starts with its most significant member', () => {
  assertForPoints((points) =>
    clusterPoints(points, OPTIONS).every(([leader, ...others]) =>
      others.every((other) => points.indexOf(leader) < points.indexOf(other)),
    ),
  )
})

test.each([0, 32])('spacing %i grows until the groups fit maxClusterCount', (spacing) => {
  assertForPoints(
    (points) => clusterPoints(points, { ...OPTIONS, spacing, maxClusterCount: 5 }).length <= 5,
  )
})

test('spacing 0 keeps coincident points apart', () => {
  const points = [
    { lat: -32, lon: 116 },
    { lat: -32, lon: 116 },
  ]

  expect(clusterPoints(points, { ...OPTIONS, spacing: 0 })).toHaveLength(2)
})
