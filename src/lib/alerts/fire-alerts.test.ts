import { alertLogSchema, pushPayloadSchema } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import { listTitles, offsetNorth, setUpAlertHarness } from '../../../test/support/alert-harness'
import { HOME, createWatchingPhone } from '../../../test/support/phone'

const harness = setUpAlertHarness()
const { advanceMinutes, pollAndDeliver, publishFire, putFire } = harness

const INCIDENT = { kind: 'incident', warningLevel: 'none' }
const BURN = { kind: 'plannedBurn', warningLevel: 'none' }
const COVERING_AREA = { ...HOME, areaRadiusKm: 5 }
const NEARBY_AREA = { ...offsetNorth(15), areaRadiusKm: 5 }

describe('eligibility', () => {
  test('acceptance 7: a new burn and a new incident do not push in warnings-only mode', async () => {
    await createWatchingPhone({ name: 'Warnings only', fireMode: 'warningsOnly' })
    await createWatchingPhone({ name: 'Everything', includePlannedBurns: true })
    putFire({ key: 'burn', ...BURN, ...offsetNorth(6) })
    putFire({ key: 'incident', ...INCIDENT })

    expect(listTitles(await pollAndDeliver())).toEqual(['Incident: Everything'])
  })

  test('a burn pushes only in all-reports mode with burns included', async () => {
    await createWatchingPhone({ name: 'No burns' })
    await createWatchingPhone({ name: 'Burns', includePlannedBurns: true })
    await createWatchingPhone({
      name: 'Warnings',
      fireMode: 'warningsOnly',
      includePlannedBurns: true,
    })

    expect(listTitles(await publishFire(BURN))).toEqual(['Planned burn: Burns'])
  })

  test('a smoke notice pushes in warnings-only mode', async () => {
    await createWatchingPhone({ fireMode: 'warningsOnly' })

    expect(listTitles(await publishFire({ kind: 'smokeNotice' }))).toEqual(['Smoke notice: Home'])
  })

  test('a finished fire pushes only when it rekindles', async () => {
    await createWatchingPhone()

    expect(await publishFire({ ...INCIDENT, status: 'Safe' })).toEqual([])
    expect(await publishFire({ ...INCIDENT, status: 'Responding' })).toHaveLength(1)
  })

  test('a fire 24.5 km away is inside a 25 km radius, and one 31.7 km away is not', async () => {
    const phone = await createWatchingPhone({ lat: -31.9, lon: 116.17 })
    putFire({
      ...INCIDENT,
      state: 'WA',
      key: 'near',
      locality: 'Nearville',
      lat: -31.9,
      lon: 116.43,
    })
    putFire({ ...INCIDENT, state: 'WA', key: 'far', locality: 'Farville', lat: -32.1, lon: 116.41 })

    expect(await pollAndDeliver('wa-incidents')).toMatchObject([
      { body: expect.stringMatching(/Nearville/i) },
    ])
    expect(await phone.listAlerts()).toHaveLength(1)
  })
})

describe('changes to a known event', () => {
  test('a warning re-issued under a new agency id pushes again only at a higher level', async () => {
    await createWatchingPhone()
    const [firstPush] = await publishFire(NEARBY_AREA)

    expect(await publishFire(NEARBY_AREA)).toEqual([])
    expect(await publishFire({ ...NEARBY_AREA, warningLevel: 'watchAndAct' })).toMatchObject([
      { eventId: firstPush.eventId, warningLevel: 'watchAndAct' },
    ])
  })

  test('a fall does not push, and a rise back to the earlier level does', async () => {
    await createWatchingPhone()
    await publishFire({ ...COVERING_AREA, warningLevel: 'emergency' })

    expect(await publishFire({ ...COVERING_AREA, warningLevel: 'watchAndAct' })).toEqual([])
    expect(await publishFire({ ...COVERING_AREA, warningLevel: 'emergency' })).toHaveLength(1)
  })

  test('a growing warning pushes only the place whose radius it enters', async () => {
    await createWatchingPhone({ name: 'Newly in range' })
    await createWatchingPhone({ name: 'Already in range', radiusKm: 100 })
    await publishFire({ ...offsetNorth(110), areaRadiusKm: 75 })

    const pushes = await publishFire({ ...offsetNorth(95), areaRadiusKm: 85 })

    expect(listTitles(pushes)).toEqual(['Advice: Newly in range'])
  })

  test('a nearby warning pushes again when it grows to cover the place', async () => {
    await createWatchingPhone({ radiusKm: 100 })
    const [firstPush] = await publishFire({ ...offsetNorth(100), areaRadiusKm: 75 })

    expect(await publishFire({ ...offsetNorth(75), areaRadiusKm: 100 })).toMatchObject([
      { eventId: firstPush.eventId, body: expect.stringContaining('Inside warning area') },
    ])
  })

  test('an incident at Advice pushes when it becomes a warning at the same level', async () => {
    const place = { lat: -33.7, lon: 150.3 }
    await createWatchingPhone(place)
    putFire({ ...place, state: 'NSW', status: 'Under control' })
    await pollAndDeliver('nsw-fires')

    putFire({ ...place, state: 'NSW', status: 'Out of control' })

    expect(listTitles(await pollAndDeliver('nsw-fires'))).toEqual(['Advice: Home'])
  })

  test('a new action at Watch and Act pushes only the places inside the area', async () => {
    await createWatchingPhone({ name: 'Inside' })
    await createWatchingPhone({ name: 'Outside', ...offsetNorth(15) })
    const warning = { ...COVERING_AREA, warningLevel: 'watchAndAct' }
    await publishFire({ ...warning, action: 'Prepare to Leave' })

    const pushes = await publishFire({ ...warning, action: 'Leave Now' })

    expect(listTitles(pushes)).toEqual(['Watch and Act: Inside'])
  })

  test.each([
    ['a new action at Advice', 'advice', 'Threat is Reduced'],
    ['the same action in other letter case', 'emergency', 'LEAVE  NOW.'],
  ])('%s does not push', async (_name, warningLevel, action) => {
    await createWatchingPhone()
    await publishFire({ ...COVERING_AREA, warningLevel, action: 'Leave Now' })

    expect(await publishFire({ ...COVERING_AREA, warningLevel, action })).toEqual([])
  })

  test.each([
    [9, 0],
    [11, 1],
  ])(
    'a fire that returns %d minutes after leaving the feed gives %d pushes',
    async (minutes, pushCount) => {
      await createWatchingPhone()
      await publishFire(INCIDENT)
      harness.scenario.fires.clear()
      await pollAndDeliver()
      advanceMinutes(1)
      await pollAndDeliver()
      advanceMinutes(minutes - 1)

      expect(await publishFire(INCIDENT)).toHaveLength(pushCount)
    },
  )

  test('after 31 events, then 1, then 39, only the 8 new ones alert', async () => {
    const phone = await createWatchingPhone()
    const publishIncidents = (count) => {
      harness.scenario.fires.clear()
      for (let index = 0; index < count; index += 1) putFire({ ...INCIDENT, key: `fire-${index}` })
      return pollAndDeliver()
    }
    await publishIncidents(31)
    await publishIncidents(1)
    advanceMinutes(20)

    expect(await publishIncidents(39)).toMatchObject([
      { body: expect.stringContaining('Plus 7 more alerts') },
    ])
    expect(await phone.listAlerts()).toHaveLength(39)
  })
})

describe('one push per installation and poll', () => {
  test('one warning near two places gives one push that names both, and two log entries', async () => {
    const phone = await createWatchingPhone()
    await phone.putWatch('mum', { name: 'Mum', ...offsetNorth(1) })

    expect(await publishFire()).toMatchObject([
      { title: 'Advice: Mum and Home', placeIds: ['mum', 'home'] },
    ])
    expect(listTitles(await phone.listAlerts())).toEqual(['Advice: Mum', 'Advice: Home'])
  })

  test('30 Advices and one Emergency Warning give one push led by the emergency, and 31 log entries', async () => {
    const phone = await createWatchingPhone()
    for (let index = 0; index < 30; index += 1) putFire({ key: `advice-${index}` })

    expect(await publishFire({ warningLevel: 'emergency', ...offsetNorth(20) })).toMatchObject([
      { title: 'Emergency Warning: Home', body: expect.stringContaining('Plus 30 more alerts') },
    ])
    expect(new Set((await phone.listAlerts()).map(({ id }) => id)).size).toBe(31)
  })
})

test('a push states the place, level, action, distance, agency and local time', async () => {
  await createWatchingPhone()

  const [push] = await publishFire({ warningLevel: 'emergency', action: 'Evacuate Immediately' })

  expect(pushPayloadSchema.parse(push)).toMatchObject({
    title: 'Emergency Warning: Home',
    body: 'Evacuate Immediately. Home: 5 km away. Bushfire – Example Creek. CFA, Fri 8 Jan 21:00 AEDT.',
  })
})

test('a log entry keeps the facts of its own time after the event changes', async () => {
  const phone = await createWatchingPhone()
  await publishFire({ ...NEARBY_AREA, warningLevel: 'emergency' })
  await publishFire(NEARBY_AREA)

  expect(alertLogSchema.array().parse(await phone.listAlerts())).toMatchObject([
    { title: 'Emergency Warning: Home', warningLevel: 'emergency' },
  ])
})

test('agency text with quotes, a backslash or half an emoji stays text', async () => {
  const phone = await createWatchingPhone()

  const [push] = await publishFire({ locality: `O'Neil "Creek" \\N \ud83d` })

  expect(push.body).toContain(`O'Neil "Creek" \\N`)
  expect(await phone.listWatches()).toMatchObject([{ lastAlertAt: push.createdAt }])
})
