import { HOUR_MS } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import { listTitles, offsetNorth, setUpAlertHarness } from '../../../test/support/alert-harness'
import { createWatchingPhone } from '../../../test/support/phone'

const { addReading, advanceMinutes, pollAndDeliver, putFire } = setUpAlertHarness()

/** No other stand-in monitor is within 200 km of this one. */
const TAMWORTH = { lat: -31.11, lon: 150.914 }
const NEAR_ROZELLE = { lat: -33.85, lon: 151.15 }

function getHoursAgo(hours) {
  return new Date(Date.now() - hours * HOUR_MS)
}

/** Publishes one Tamworth reading per hour. Returns the number of pushes after each. */
async function publishHourly(values) {
  const pushCounts = []
  for (const pm25 of values) {
    advanceMinutes(60)
    addReading('Tamworth', pm25)
    pushCounts.push((await pollAndDeliver('nsw-air')).length)
  }
  return pushCounts
}

describe('arming', () => {
  test('acceptance 8: a reading of 30, then 31 an hour later, gives exactly one push', async () => {
    await createWatchingPhone(TAMWORTH)

    expect(await publishHourly([30, 31])).toEqual([1, 0])
  })

  test('a watch re-arms strictly below 80% of the threshold, or 6 h after its push', async () => {
    await createWatchingPhone(TAMWORTH)

    const pushCounts = await publishHourly([25, 30, 31, 20, 26, 19.9, 26, 40, 40, 40, 40, 40, 40])

    expect(pushCounts).toEqual([0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1])
  })

  test('exactly 80% does not re-arm where floating-point multiplication says it is below', async () => {
    await createWatchingPhone({ ...TAMWORTH, pm25Threshold: 12 })

    expect(await publishHourly([13, 9.6, 13])).toEqual([1, 0, 0])
  })

  test('a null reading does not re-arm', async () => {
    await createWatchingPhone(TAMWORTH)

    expect(await publishHourly([30, null, 30])).toEqual([1, 0, 0])
  })

  test.each([
    ['a repeated PUT', {}, 0],
    ['a move of 9 km', offsetNorth(9, TAMWORTH), 0],
    ['a move of 11 km', offsetNorth(11, TAMWORTH), 1],
    ['a new threshold', { pm25Threshold: 26 }, 1],
  ])(
    'after %s of a disarmed watch, the push count is as expected',
    async (_name, edit, pushCount) => {
      const phone = await createWatchingPhone(TAMWORTH)
      await publishHourly([30])

      await phone.putWatch('home', { ...TAMWORTH, ...edit })

      expect(await publishHourly([31])).toEqual([pushCount])
    },
  )

  test('fire alerts neither disarm nor re-arm', async () => {
    await createWatchingPhone(TAMWORTH)
    const pushCounts = []

    for (const key of ['first', 'second']) {
      putFire({ key, state: 'NSW', ...TAMWORTH })
      expect(await pollAndDeliver('nsw-fires')).toHaveLength(1)
      pushCounts.push(...(await publishHourly([30])))
    }

    expect(pushCounts).toEqual([1, 0])
  })
})

describe('which readings are new', () => {
  test('a reading from before the watch was saved does not push', async () => {
    await publishHourly([80])
    await createWatchingPhone(TAMWORTH)

    expect(await pollAndDeliver('nsw-air')).toEqual([])
  })

  test('an hour first sent as null pushes when it is filled', async () => {
    await createWatchingPhone(TAMWORTH)
    await publishHourly([10, null])

    addReading('Tamworth', 30)

    expect(await pollAndDeliver('nsw-air')).toHaveLength(1)
  })

  test('an earlier hour that is filled late does not push', async () => {
    await createWatchingPhone(TAMWORTH)
    await publishHourly([null, 10])

    addReading('Tamworth', 80, getHoursAgo(1))

    expect(await pollAndDeliver('nsw-air')).toEqual([])
  })

  test.each([
    [3, 1],
    [4, 0],
  ])('a reading that arrives %d h late gives %d pushes', async (hours, pushCount) => {
    await createWatchingPhone(TAMWORTH)
    addReading('Tamworth', 80, getHoursAgo(hours))

    expect(await pollAndDeliver('nsw-air')).toHaveLength(pushCount)
  })
})

describe('which monitor counts', () => {
  test('with a stale nearest monitor, the push names the next one and its distance', async () => {
    await createWatchingPhone(NEAR_ROZELLE)
    addReading('Rozelle', 19, getHoursAgo(20))
    addReading('Randwick', 80)

    expect(await pollAndDeliver('nsw-air')).toMatchObject([
      {
        type: 'pm25',
        title: 'PM2.5 above your threshold: Home',
        body: '80 µg/m³ (Poor) at the Randwick monitor, 13 km from Home. Your threshold is 25. Hour ending Fri 8 Jan 21:00 AEDT.',
      },
    ])
  })

  test('a high reading does not push while a nearer monitor is fresh', async () => {
    await createWatchingPhone(NEAR_ROZELLE)
    addReading('Rozelle', 19, getHoursAgo(2))
    addReading('Randwick', 80)

    expect(await pollAndDeliver('nsw-air')).toEqual([])
  })

  test('the range is 50 km, or the radius if that is larger', async () => {
    await createWatchingPhone({ name: '45 km', radiusKm: 10, ...offsetNorth(45, TAMWORTH) })
    await createWatchingPhone({ name: '55 km', radiusKm: 50, ...offsetNorth(55, TAMWORTH) })
    await createWatchingPhone({ name: '95 km', radiusKm: 100, ...offsetNorth(95, TAMWORTH) })
    addReading('Tamworth', 80)

    expect(listTitles(await pollAndDeliver('nsw-air')).sort()).toEqual([
      'PM2.5 above your threshold: 45 km',
      'PM2.5 above your threshold: 95 km',
    ])
  })

  test('Broome gets no push when every Northern Territory monitor reads 80', async () => {
    await createWatchingPhone({ name: 'Broome', lat: -17.96, lon: 122.24, radiusKm: 100 })
    await createWatchingPhone({ name: 'Darwin', lat: -12.46, lon: 130.84 })
    for (const name of ['Palmerston', 'Winnellie', 'Stokes Hill', 'Katherine']) addReading(name, 80)

    expect(listTitles(await pollAndDeliver('nt-air'))).toEqual([
      'PM2.5 above your threshold: Darwin',
    ])
  })
})
