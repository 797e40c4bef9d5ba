import { STATE_CODES } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import { FIRE_FETCHERS } from '@/lib/fetchers/fire'
import { measureProximity, prepareGeometry } from '@/lib/geo/distance'
import { FIRE_SOURCES } from '@/lib/sources/fire'
import { runFetcherOnStandIn } from '../../../test/support/stand-in'
import { Scenario, type FireInput } from '../scenario'
import { FIRE_STAND_INS } from '.'
import { getFireSourceId } from './source-fires'

const NOW = new Date('2027-01-08T03:20:00Z')
const STATES_WITH_NOTICES = ['VIC', 'QLD', 'SA', 'WA', 'TAS'] as const

function buildFire(overrides: Partial<FireInput>): FireInput {
  return {
    key: 'scripted',
    state: 'VIC',
    kind: 'warning',
    warningLevel: 'advice',
    locality: 'Wattle Flat',
    lat: -31.912345,
    lon: 141.456789,
    ...overrides,
  }
}

function fetchSource(sourceId: string, fires: FireInput[]) {
  const scenario = new Scenario({ getNow: () => NOW, hasSampleFires: false })
  for (const fire of fires) scenario.putFire(fire)
  return runFetcherOnStandIn(sourceId, FIRE_FETCHERS[sourceId], FIRE_STAND_INS, scenario)
}

async function fetchEvents(...fires: FireInput[]) {
  return (await fetchSource(getFireSourceId(fires[0]), fires)).events
}

describe.each(STATE_CODES)('a fire scripted in %s', (state) => {
  test.each([
    ['warning', 'advice'],
    ['warning', 'watchAndAct'],
    ['warning', 'emergency'],
    ['incident', 'none'],
    ['plannedBurn', 'none'],
  ] as const)('is read back as %s at %s', async (kind, warningLevel) => {
    const fire = buildFire({ state, kind, warningLevel })
    expect(await fetchEvents(fire)).toMatchObject([
      {
        state,
        kind,
        warningLevel,
        title: expect.stringContaining('Wattle Flat'),
        isFinished: false,
        geometry: { type: 'Point', coordinates: [fire.lon, fire.lat] },
        updatedAt: NOW.toISOString(),
      },
    ])
  })

  test('has an area around its position', async () => {
    const fire = buildFire({ state, areaRadiusKm: 5 })
    const [{ geometry }] = await fetchEvents(fire)
    const threeKmNorth = { lat: fire.lat + 0.027, lon: fire.lon }
    expect(measureProximity(prepareGeometry(geometry), threeKmNorth).distanceKm).toBe(0)
  })

  test('keeps markup characters in its locality and text', async () => {
    const fire = buildFire({ state, locality: "O'Hare & Sons <Rd>", text: 'Wind < 20 & "falling"' })
    expect(await fetchEvents(fire)).toMatchObject([
      {
        title: expect.stringContaining(fire.locality),
        description: expect.stringContaining(fire.text),
      },
    ])
  })
})

// The Western Australian feed has no status.
test.each(STATE_CODES.filter((state) => state !== 'WA'))(
  'an incident scripted in %s can be finished',
  async (state) => {
    const fire = buildFire({ state, kind: 'incident', warningLevel: 'none', status: 'Safe' })
    expect(await fetchEvents(fire)).toMatchObject([{ isFinished: true }])
  },
)

test.each(STATES_WITH_NOTICES)('a smoke notice scripted in %s is read back', async (state) => {
  const events = await fetchEvents(buildFire({ state, kind: 'smokeNotice' }))
  expect(events).toMatchObject([{ kind: 'smokeNotice' }])
})

test.each([...STATES_WITH_NOTICES, 'ACT'] as const)(
  'an action scripted in %s is read back',
  async (state) => {
    const events = await fetchEvents(buildFire({ state, action: 'Take Shelter Now' }))
    expect(events).toMatchObject([{ action: 'Take Shelter Now' }])
  },
)

test.each([
  ['NSW', 'nsw-burns'],
  ['WA', 'wa-burns'],
] as const)('a mapped burn in %s is published by %s', async (state, sourceId) => {
  const burn = buildFire({ state, kind: 'plannedBurn', warningLevel: 'none', areaRadiusKm: 1 })
  const { events } = await fetchSource(sourceId, [burn])
  expect(events).toMatchObject([{ kind: 'plannedBurn', areaType: 'fireArea' }])
})

describe('a warning re-issued at a higher level', () => {
  async function fetchKeys(state) {
    const fire = buildFire({ state })
    const [original] = await fetchEvents(fire)
    const [reissue] = await fetchEvents(fire, { ...fire, warningLevel: 'emergency' })
    return [original.feedKey, reissue.feedKey]
  }

  test.each(STATE_CODES.filter((state) => state !== 'VIC'))(
    'keeps its key in %s',
    async (state) => {
      const [originalKey, reissueKey] = await fetchKeys(state)
      expect(reissueKey).toBe(originalKey)
    },
  )

  test('gets a new key in VIC', async () => {
    const [originalKey, reissueKey] = await fetchKeys('VIC')
    expect(reissueKey).not.toBe(originalKey)
  })
})

test.each(FIRE_SOURCES)('$id yields nothing from its filler items', async ({ id }) => {
  expect(await fetchSource(id, [])).toMatchObject({ events: [], rejected: [] })
})

test.each(FIRE_SOURCES.filter((source) => source.frozenAfterMinutes !== null))(
  '$id has a build time that follows the clock',
  async ({ id }) => {
    expect((await fetchSource(id, [])).builtAt).toEqual(NOW)
  },
)
