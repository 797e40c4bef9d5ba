import { describe, expect, test, vi } from 'vitest'
import { formatGeosCfDas } from '../../../../dev/providers/forecast/geoscf'
import { listHoursAtPoint } from '../../forecast/grid'
import { createSavedResponseContext } from '../saved-responses'
import { fetchGeosCf } from './geoscf'
import { decodeGeosCfAscii, decodeGeosCfDas } from './geoscf-decoder'

const RUN_AT = new Date('2027-01-07T09:00:00Z')
const NOW = new Date('2027-01-08T12:20:00Z')
const DAS = formatGeosCfDas(RUN_AT)
const POINT = { lat: -33.75, lon: 151.25 }

// Made-up values. The stamps are 12:30, 13:30 and 14:30 UTC on 2027-01-08.
const ASCII = `pm25_rh35, [3][1][2][2]
[0][0][0], 1.0, 2.0
[0][0][1], 3.0, 10.625

[1][0][0], 1.0, 2.0
[1][0][1], 3.0, 1.4375E3

[2][0][0], 1.0, 2.0
[2][0][1], 3.0, 5.1796875


time, [3]
739990.5208333334, 739990.5625, 739990.6041666666
lev, [1]
72.0
lat, [2]
-34.0, -33.75
lon, [2]
151.0, 151.25
`

async function decodeHours(text) {
  return listHoursAtPoint(await decodeGeosCfAscii(text), POINT)
}

function createContext(texts, now = NOW) {
  const context = createSavedResponseContext(
    texts.map((text) => Buffer.from(text)),
    now,
  )
  vi.spyOn(context, 'sendRequest')
  return context
}

describe('the attribute document', () => {
  test('the run time is 30 minutes before the first stamp', () => {
    expect(DAS).toContain('"09:30z07jan2027"')
    expect(decodeGeosCfDas(DAS)).toEqual({ runAt: RUN_AT, stepCount: 120 })
  })

  test.each([
    ['another unit', '(ug m-3)', '(kg kg-1)', '(kg kg-1)'],
    ['another time step', '60mn', '180mn', 'grads_step'],
    ['a renamed variable', 'pm25_rh35', 'pm25_rh35_gcc', 'pm25_rh35.long_name'],
    ['an impossible date', '07jan', '31feb', 'not a valid time'],
  ])('rejects %s', (_name, original, replacement, message) => {
    expect(() => decodeGeosCfDas(DAS.replace(original, replacement))).toThrow(message)
  })
})

describe('the values', () => {
  test('each value is dated at the start of its hour', async () => {
    expect(await decodeHours(ASCII)).toEqual([
      { validAt: '2027-01-08T12:00:00.000Z', pm25: 10.6 },
      { validAt: '2027-01-08T13:00:00.000Z', pm25: 1437.5 },
      { validAt: '2027-01-08T14:00:00.000Z', pm25: 5.2 },
    ])
  })

  test.each([
    ['CRLF line ends', ASCII.replaceAll('\n', '\r\n')],
    ['a stray first stamp', ASCII.replace('739990.52', '739960.52')],
    ['a stray middle stamp', ASCII.replace('739990.56', '739960.56')],
  ])('%s changes nothing', async (_name, text) => {
    expect(await decodeHours(text)).toEqual(await decodeHours(ASCII))
  })

  test.each(['1.0E15', '-3.1E38', 'NaN', ''])('the value "%s" is a gap', async (value) => {
    const hours = await decodeHours(ASCII.replace('10.625', value))

    expect(hours.map(({ pm25 }) => pm25)).toEqual([1437.5, 5.2])
  })

  test.each([
    ['an error document', 'Error {\n code = 0;\n};', 'received "Error { code = 0; };"'],
    ['another variable', ASCII.replace('pm25_rh35', 'o3'), 'Expected a pm25_rh35 grid'],
    ['a short row', ASCII.replace(', 10.625', ''), 'Expected 2 values in row [0][0][1]'],
    ['rows out of order', ASCII.replace('[1][0][0]', '[2][0][0]'), 'Expected row [1][0][0]'],
    ['3-hourly stamps', ASCII.replace(/739990.52.*/, '1.0, 1.125, 1.25'), 'consecutive hours'],
    ['an inflated header', ASCII.replace('[3][1]', '[99999999][1]'), 'Expected the axis'],
  ])('rejects %s', async (_name, text, message) => {
    await expect(decodeGeosCfAscii(text)).rejects.toThrow(message)
  })
})

describe('fetchGeosCf', () => {
  const MISSING_RUN_PAGE = '<html>20270107_09z is not an available dataset</html>'

  test('requests the dated run from the current hour, as far east as Lord Howe Island', async () => {
    const context = createContext([DAS, MISSING_RUN_PAGE])

    await fetchGeosCf(context, null)

    expect(context.sendRequest.mock.lastCall[0].url).toContain(
      '_slv.20270107_09z.ascii?pm25_rh35[27:1:38][0:1:0][184:1:324][1168:1:1357]',
    )
  })

  test('a dated run that is not available yet is not a failure', async () => {
    expect(await fetchGeosCf(createContext([DAS, MISSING_RUN_PAGE]), null)).toBeNull()
  })

  test('downloads nothing if the latest run is the held one', async () => {
    expect(await fetchGeosCf(createContext([DAS]), RUN_AT)).toBeNull()
  })

  test('fails if the latest run has ended', async () => {
    const context = createContext([DAS], new Date('2027-01-12T09:00:00Z'))

    await expect(fetchGeosCf(context, null)).rejects.toThrow('no current or future hours')
  })
})
