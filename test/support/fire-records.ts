import type { PolygonGeometry } from '@southerly/core'
import type { FireRecord } from '@/lib/fetchers/types'

/** A rectangle 0.1° high. `offset` and `width` are in hundredths of a degree east of 145°E. */
export function buildRectangle(offset: number, width = 10): PolygonGeometry {
  const west = 145 + offset / 100
  const east = 145 + (offset + width) / 100
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, -37.1],
        [east, -37.1],
        [east, -37],
        [west, -37],
        [west, -37.1],
      ],
    ],
  }
}

/** A made-up Advice from a feed that mints a new key for each re-issue. */
export function buildWarningRecord(
  feedKey: string,
  overrides: Partial<FireRecord> = {},
): FireRecord {
  return {
    feedKey,
    matchesByOverlap: true,
    agency: 'Example Fire Service',
    state: 'VIC',
    kind: 'warning',
    warningLevel: 'advice',
    title: 'Example Creek',
    status: '',
    action: 'Stay Informed',
    description: null,
    isFinished: false,
    geometry: buildRectangle(0),
    areaType: 'warningArea',
    updatedAt: '2027-01-08T00:00:00.000Z',
    url: null,
    ...overrides,
  }
}

/** A made-up incident with a stable key. */
export function buildIncidentRecord(feedKey: string, overrides: Partial<FireRecord> = {}) {
  return buildWarningRecord(feedKey, {
    matchesByOverlap: false,
    kind: 'incident',
    warningLevel: 'none',
    status: 'Responding',
    action: null,
    geometry: { type: 'Point', coordinates: [145, -37] },
    areaType: null,
    ...overrides,
  })
}
