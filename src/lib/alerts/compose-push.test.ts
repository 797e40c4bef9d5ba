import { expect, test } from 'vitest'
import { prepareGeometry } from '../geo/distance'
import { composePush } from './compose-push'

const INSTANT = '2027-01-07T13:30:00.000Z'
const READING = {
  type: 'pm25',
  monitorName: 'Example',
  isIndicative: true,
  pm25: 120.5,
  observedAt: INSTANT,
  threshold: 25,
}

function buildWatch(id, overrides = {}) {
  return {
    id,
    placeId: `place-${id}`,
    name: `Place ${id}`,
    lat: -32,
    lon: 116,
    radiusKm: 25,
    timeZone: 'Australia/Perth',
    ...overrides,
  }
}

function buildFire(overrides = {}) {
  return {
    type: 'fire',
    eventId: 'fire',
    kind: 'warning',
    warningLevel: 'advice',
    title: 'Example Creek',
    status: 'Going',
    action: null,
    agency: 'DFES',
    areaType: 'warningArea',
    updatedAt: INSTANT,
    ...overrides,
  }
}

function buildActiveWarning(overrides) {
  return {
    snapshot: buildFire(overrides),
    geometry: prepareGeometry({ type: 'Point', coordinates: [116, -32.1] }),
  }
}

/** Composes a push from one outbox row per `[snapshot, distanceKm]`, each matching every watch. */
function composeFrom(matches, { watches = [buildWatch(1)], activeWarnings = [] } = {}) {
  const rows = matches.map(([, distanceKm], index) => ({
    id: String(index),
    createdAt: new Date(INSTANT),
    watchIds: watches.map(({ id }) => id),
    snapshotIds: watches.map(() => index),
    distancesMetres: watches.map(() => distanceKm * 1000),
  }))
  const snapshots = new Map(matches.map(([snapshot], index) => [index, snapshot]))
  return composePush({ rows, watches, snapshots, activeWarnings })
}

test('the nearest of equal levels leads', () => {
  const push = composeFrom([
    [buildFire({ eventId: 'near' }), 3],
    [buildFire({ eventId: 'far' }), 9],
  ])

  expect(push.eventId).toBe('near')
})

test('a fire Advice leads a smoke notice at Advice that covers the place', () => {
  const push = composeFrom([
    [buildFire({ eventId: 'smoke', kind: 'smokeNotice' }), 0],
    [buildFire(), 20],
  ])

  expect(push.title).toBe('Advice: Place 1')
})

test('a smoke notice at Advice carries no warning level', () => {
  expect(composeFrom([[buildFire({ kind: 'smokeNotice' }), 0]]).warningLevel).toBe('none')
})

test('an older emergency leads a newer reading', () => {
  const push = composeFrom([
    [buildFire({ warningLevel: 'emergency' }), 20],
    [READING, 1],
  ])

  expect(push).toMatchObject({
    warningLevel: 'emergency',
    body: expect.stringContaining('Plus 1 more alert.'),
  })
})

test('only the newest version of an event counts', () => {
  const push = composeFrom([
    [buildFire({ warningLevel: 'emergency', action: 'Leave Now' }), 0],
    [buildFire({ warningLevel: 'emergency', action: 'Too Late to Leave' }), 0],
  ])

  expect(push.body).toBe(
    'Too Late to Leave. Place 1: Inside warning area. Example Creek. DFES, Thu 7 Jan 21:30 AWST.',
  )
})

test("an incident gives the agency's status", () => {
  const push = composeFrom([
    [buildFire({ kind: 'incident', warningLevel: 'none', areaType: 'fireArea' }), 0],
  ])

  expect(push.body).toBe(
    'Place 1: Inside mapped fire area. Example Creek. Going. DFES, Thu 7 Jan 21:30 AWST.',
  )
})

test('a reading from a low-cost sensor is labelled indicative', () => {
  expect(composeFrom([[READING, 12]]).body).toContain(
    '120.5 µg/m³ (Very poor) at the Example indicative monitor, 12 km from Place 1.',
  )
})

test('the title names three places and counts the others', () => {
  const push = composeFrom([[buildFire(), 1]], {
    watches: [1, 2, 3, 4, 5].map((id) => buildWatch(id)),
  })

  expect(push.title).toBe('Advice: Place 1, Place 2, Place 3 and 2 other places')
})

test('the highest active warning is named, and other higher ones are counted', () => {
  const activeWarnings = ['advice', 'watchAndAct', 'emergency'].map((warningLevel) =>
    buildActiveWarning({ eventId: warningLevel, warningLevel }),
  )

  expect(composeFrom([[buildFire(), 1]], { activeWarnings }).body).toContain(
    'Emergency Warning still active for Place 1 (11 km away). 1 other warning also active.',
  )
})

test('a warning that covers the place is named beside a more distant one of the same level', () => {
  const geometry = prepareGeometry({
    type: 'Polygon',
    coordinates: [
      [
        [115, -33],
        [117, -33],
        [116, -31],
        [115, -33],
      ],
    ],
  })
  const activeWarnings = [
    { geometry, snapshot: buildFire({ eventId: 'covering', warningLevel: 'emergency' }) },
  ]

  const push = composeFrom([[buildFire({ warningLevel: 'emergency' }), 20]], { activeWarnings })

  expect(push.body).toContain('Emergency Warning still active for Place 1 (inside warning area).')
})

test('the longest possible payload is under 3.5 kB', () => {
  const text = '🔥'.repeat(2000)
  const longText = { title: text, status: text, action: text, agency: text }
  const watches = Array.from({ length: 21 }, (_, id) =>
    buildWatch(id, { name: '🏠'.repeat(40), placeId: String(id).padEnd(64, 'x') }),
  )
  const activeWarnings = [buildActiveWarning({ ...longText, warningLevel: 'emergency' })]

  const push = composeFrom([[buildFire({ ...longText, kind: 'incident' }), 1]], {
    watches,
    activeWarnings,
  })

  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(3500)
  expect(push.body.isWellFormed()).toBe(true)
})
