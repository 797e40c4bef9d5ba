import { countFires } from '@southerly/core'
import { buildSourceHealth, getInstantBeforeNow } from '../../core/test/builders'

export * from '../../core/test/builders'

export const KATOOMBA = {
  id: 'katoomba',
  name: 'Katoomba',
  lat: -33.72,
  lon: 150.31,
  isCurrentLocation: false,
}

export function buildFire(overrides = {}) {
  return {
    id: 'fire-1',
    sourceId: 'nsw-fires',
    agency: 'NSW RFS',
    state: 'NSW',
    kind: 'warning',
    warningLevel: 'advice',
    title: 'Bushfire, Megalong',
    status: 'Not contained',
    action: null,
    description: null,
    isFinished: false,
    geometry: { type: 'Point', coordinates: [150.364, -33.72] },
    areaType: null,
    updatedAt: getInstantBeforeNow(18),
    url: null,
    missingSince: null,
    retiredAt: null,
    distanceKm: 5,
    bearingDegrees: 90,
    ...overrides,
  }
}

export function buildFireConditions(fires = [], sources = [buildSourceHealth()]) {
  return { radiusKm: 25, ...countFires(fires), sources }
}

export function buildSnapshot(data, ageMinutes = 0) {
  return { data, fetchedAt: getInstantBeforeNow(ageMinutes) }
}
