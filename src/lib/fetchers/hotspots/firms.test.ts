import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createSavedResponseContext } from '../saved-responses'
import { fetchHotspots } from './firms'

const NOW = new Date('2027-01-08T12:20:00Z')

// Made-up detections in the layout of the FIRMS files.
const ROW = {
  latitude: '-33.60512',
  longitude: '150.34487',
  bright_ti4: '341.2',
  acq_date: '2027-01-08',
  acq_time: '0412',
  satellite: 'N20',
  confidence: 'nominal',
  frp: '18.4',
}
const HOTSPOT = {
  lat: -33.60512,
  lon: 150.34487,
  detectedAt: new Date('2027-01-08T04:12:00Z'),
  satellite: 'NOAA-20',
  confidence: 'nominal',
  powerMw: 18.4,
}
const HEADER = Object.keys(ROW).join(',')
const HTML_PAGE = '<html><body>File Unavailable</body></html>'

function formatCsv(...rowOverrides) {
  const rows = rowOverrides.map((overrides) => Object.values({ ...ROW, ...overrides }).join(','))
  return [HEADER, ...rows, ''].join('\n')
}

function fetchFromFiles(firstFile, secondFile = HEADER) {
  const bodies = [firstFile, secondFile].map((text) => Buffer.from(text))
  return fetchHotspots(createSavedResponseContext(bodies, NOW))
}

describe('rows', () => {
  test.each([
    ['a clean file', formatCsv({})],
    ['a byte order mark and CRLF', `\uFEFF${formatCsv({}).replaceAll('\n', '\r\n')}`],
    ['CR line endings', formatCsv({}).replaceAll('\n', '\r')],
    ['upper case', formatCsv({}).toUpperCase()],
    ['spaces around fields', formatCsv({}).replaceAll(',', ' , ')],
    ['empty rows', `\n${formatCsv({})}\n,,,\n`],
    ['an extra column', formatCsv({}).replaceAll('\n', ',extra\n')],
    ['an unpadded time', formatCsv({ acq_time: '412' })],
    ['a time with a colon', formatCsv({ acq_time: '04:12' })],
    ['an abbreviated confidence', formatCsv({ confidence: 'n' })],
  ])('reads %s', async (_name, csv) => {
    expect(await fetchFromFiles(csv)).toEqual({
      hotspots: [HOTSPOT],
      builtAt: HOTSPOT.detectedAt,
      rejected: [],
      satelliteErrors: [],
    })
  })

  test.each([
    ['29', 'low'],
    ['30', 'nominal'],
    ['80', 'high'],
    ['', null],
  ])('a MODIS row with confidence "%s" is %s', async (confidence, expected) => {
    const csv = formatCsv({ satellite: 'T', confidence }).replace('bright_ti4', 'brightness')

    const { hotspots } = await fetchFromFiles(csv)

    expect(hotspots).toEqual([{ ...HOTSPOT, satellite: 'Terra', confidence: expected }])
  })

  test.each([
    ['-0.4', 0],
    ['', null],
  ])('a power of "%s" is %s', async (frp, expected) => {
    const { hotspots } = await fetchFromFiles(formatCsv({ frp }))

    expect(hotspots[0].powerMw).toBe(expected)
  })

  test.each([
    ['New Zealand', { latitude: '-45.9', longitude: '168.5' }],
    ['Papua New Guinea', { latitude: '-9.44', longitude: '147.18' }],
  ])('a detection in %s is dropped and not counted as rejected', async (_name, position) => {
    expect(await fetchFromFiles(formatCsv(position))).toMatchObject({ hotspots: [], rejected: [] })
  })

  test.each([
    [{ latitude: '' }, 'latitude'],
    [{ longitude: 'east' }, 'longitude'],
    [{ acq_date: '2027-02-30' }, 'acq_date'],
    [{ acq_time: '2561' }, 'acq_time'],
    [{ acq_time: '' }, 'acq_time'],
    [{ satellite: 'N\0' }, 'satellite'],
    [{ acq_date: '2027-01-09' }, 'in the future'],
  ])('a row with %j is rejected and the rest load', async (overrides, cause) => {
    expect(await fetchFromFiles(formatCsv(overrides, {}))).toMatchObject({
      hotspots: [HOTSPOT],
      rejected: [{ reason: expect.stringContaining(cause) }],
    })
  })

  test('an arbitrary line between two rows loses neither', async () => {
    const [, row] = formatCsv({}).split('\n')

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary-ascii', maxLength: 60 }), async (line) => {
        const { hotspots } = await fetchFromFiles([HEADER, row, line, row].join('\n'))

        expect(hotspots).toEqual([HOTSPOT, HOTSPOT])
      }),
      { seed: 6, numRuns: 150 },
    )
  })

  test('rows that span the chunks of a large file stay whole', async () => {
    const { hotspots } = await fetchFromFiles(formatCsv(...Array(1500).fill({})))

    expect(hotspots).toEqual(Array(1500).fill(HOTSPOT))
  })
})

describe('files', () => {
  test('a header with no rows means no detections', async () => {
    expect(await fetchFromFiles(HEADER)).toMatchObject({ hotspots: [], satelliteErrors: [] })
  })

  test("one satellite's failure does not lose the other's detections", async () => {
    expect(await fetchFromFiles(HTML_PAGE, formatCsv({ satellite: 'N21' }))).toMatchObject({
      hotspots: [{ satellite: 'NOAA-21' }],
      satelliteErrors: [expect.stringContaining('NOAA-20: Expected a CSV header')],
    })
  })

  test('a file in which every row is rejected is a failure', async () => {
    const { satelliteErrors } = await fetchFromFiles(formatCsv({ acq_date: '08/01/2027' }))

    expect(satelliteErrors).toEqual([expect.stringContaining('rows were rejected (acq_date')])
  })

  test('the poll fails if both satellites fail', async () => {
    await expect(fetchFromFiles(HTML_PAGE, '')).rejects.toThrow(/NOAA-20: .+; NOAA-21: /)
  })
})
