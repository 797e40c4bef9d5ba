import { installationSchema, watchSchema } from '@southerly/core'
import { describe, expect, test } from 'vitest'
import { createLocalPushChannel } from '../../../dev/push/local-channel'
import { offsetNorth, setUpAlertHarness } from '../../../test/support/alert-harness'
import { buildWatchInput, createPhone, createWatchingPhone } from '../../../test/support/phone'

const { database, deliverPushes, enqueueFire } = setUpAlertHarness()

function putWatches(phone, count) {
  return Promise.all(Array.from({ length: count }, (_, index) => phone.putWatch(`place-${index}`)))
}

function buildExpectedError(status, messagePattern) {
  return { status, body: { error: { message: expect.stringMatching(messagePattern) } } }
}

describe('PUT /watches/{placeId}', () => {
  test('creates the installation and the watch', async () => {
    const phone = createPhone()

    const { body } = await phone.putWatch('home', { name: `  Mum's  "place" ` })

    expect(watchSchema.parse(body)).toMatchObject({ placeId: 'home', name: `Mum's "place"` })
    expect(await phone.listWatches()).toEqual([body])
  })

  test('replaces the watch of the same place', async () => {
    const phone = await createWatchingPhone()

    await phone.putWatch('home', { radiusKm: 100 })

    expect(await phone.listWatches()).toMatchObject([{ radiusKm: 100 }])
  })

  test('removes the watch if enabled is false', async () => {
    const phone = await createWatchingPhone()

    expect(await phone.putWatch('home', { enabled: false })).toMatchObject({
      status: 200,
      body: { enabled: false },
    })
    expect(await phone.listWatches()).toEqual([])
  })

  test('accepts a current location that has left Australia', async () => {
    const phone = await createWatchingPhone({ isCurrentLocation: true })

    await phone.putWatch('home', { isCurrentLocation: true, lat: 90, lon: -180 })
    await enqueueFire()

    expect(await phone.listWatches()).toMatchObject([{ lat: 90, lastAlertAt: null }])
  })

  test('refuses an invalid field by name and changes nothing', async () => {
    const phone = await createWatchingPhone()
    const watchesBefore = await phone.listWatches()
    const invalidFields = [
      ['name', 'x'.repeat(41)],
      ['name', ' '],
      ['name', 'a\u0000b'],
      ['lat', 91],
      ['lon', '145'],
      ['enabled', undefined],
      ['fireMode', 'some'],
      ['includePlannedBurns', null],
      ['radiusKm', 30],
      ['pm25Threshold', 4],
      ['pm25Threshold', 251],
      ['savedAt', 'yesterday'],
      ['savedAt', '0000-01-01T00:00:00Z'],
    ]

    for (const [field, value] of invalidFields) {
      expect(await phone.putWatch('home', { [field]: value })).toMatchObject(
        buildExpectedError(400, `^${field}: `),
      )
    }
    expect(await phone.listWatches()).toEqual(watchesBefore)
  })

  test.each([
    ['an invalid place id', (phone) => phone.putWatch('x'.repeat(65)), 400, '^placeId: '],
    ['a body that is not JSON', (phone) => phone.putRawWatch('{"name":'), 400, '^body: '],
    [
      'a body over 16 kB',
      (phone) => phone.putRawWatch(JSON.stringify(buildWatchInput()).padEnd(16_001)),
      413,
      '16 kB',
    ],
  ])(
    'refuses %s and creates no installation',
    async (_name, sendRequest, status, messagePattern) => {
      expect(await sendRequest(createPhone())).toMatchObject(
        buildExpectedError(status, messagePattern),
      )
      expect(await database.sql`select id from installations`).toEqual([])
    },
  )
})

describe('the limit of 20 watches', () => {
  test('21 concurrent PUTs leave 20', async () => {
    const phone = createPhone()

    const responses = await putWatches(phone, 21)

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      buildExpectedError(409, '20 places maximum'),
    ])
    expect(await phone.listWatches()).toHaveLength(20)
  })

  test('a watch can still be edited at the limit', async () => {
    const phone = createPhone()
    await putWatches(phone, 20)

    expect(await phone.putWatch('place-3', { radiusKm: 10 })).toMatchObject({ status: 200 })
  })

  test('exactly one current-location watch is extra', async () => {
    const phone = createPhone()
    await putWatches(phone, 20)

    expect(await phone.putWatch('here', { isCurrentLocation: true })).toMatchObject({ status: 200 })
    expect(await phone.putWatch('there', { isCurrentLocation: true })).toMatchObject({
      status: 409,
    })
    expect(await phone.putWatch('here', { isCurrentLocation: false })).toMatchObject({
      status: 409,
    })
  })
})

describe('PUT /installation', () => {
  test('reports that no worker has a push channel', async () => {
    const { body } = await createPhone().register()

    expect(installationSchema.parse(body).isPushChannelConfigured).toBe(false)
  })

  test('refuses a token that is not printable ASCII', async () => {
    expect(await createPhone().register('a\u0000b')).toMatchObject(
      buildExpectedError(400, '^pushToken: '),
    )
  })

  test('concurrent registrations of one token leave it with one installation', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => createPhone().register('shared')),
    )

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200])
    expect(
      await database.sql`select id from installations where push_token = 'shared'`,
    ).toHaveLength(1)
  })
})

describe('X-Install-Id', () => {
  test('must be a UUID', async () => {
    expect(await createPhone('1').getWatchesResponse()).toMatchObject(
      buildExpectedError(400, '^X-Install-Id: '),
    )
  })

  test('ignores letter case', async () => {
    const phone = await createWatchingPhone()

    expect(await createPhone(phone.installId.toUpperCase()).listWatches()).toHaveLength(1)
  })

  test('is stored only as a hash', async () => {
    const { installId } = await createWatchingPhone()

    const rows = await database.sql`
      select install_id_hash = sha256(${installId}::text::bytea) as is_hashed from installations`

    expect(rows).toEqual([{ isHashed: true }])
  })

  test('responses are never cached', async () => {
    const { headers } = await createPhone().getWatchesResponse()

    expect(headers.get('Cache-Control')).toBe('private, no-store')
  })
})

describe('isolation between installations', () => {
  test("one cannot read another's watches or alerts, or get its pushes", async () => {
    const owner = await createWatchingPhone({ name: 'Private' })
    const other = await createWatchingPhone({ name: 'Other', ...offsetNorth(200) })
    const channel = createLocalPushChannel()
    await enqueueFire()
    await deliverPushes({ channel })

    expect(await other.listWatches()).toMatchObject([{ name: 'Other' }])
    expect(await other.listAlerts()).toEqual([])
    expect(channel.sentPushes).toMatchObject([{ token: owner.token }])
  })

  test("one cannot change another's watches or alerts", async () => {
    const owner = await createWatchingPhone()
    await enqueueFire()
    const readOwnerData = () => Promise.all([owner.listWatches(), owner.listAlerts()])
    const dataBefore = await readOwnerData()
    const other = await createWatchingPhone({ name: 'Other' })

    await other.deleteWatch('home')
    await other.requestTestAlert('home')
    await other.deleteInstallation()

    expect(await readOwnerData()).toEqual(dataBefore)
  })
})
