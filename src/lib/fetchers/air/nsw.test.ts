import { expect, test, vi } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { fetchNswAir } from './nsw'

// The fixtures are made up.
const SITE = { Site_Id: 7, SiteName: 'SAMPLE HILL ', Latitude: -33.8, Longitude: 151, Region: 'A' }

function buildRow(fields = {}, parameter = {}) {
  return {
    Site_Id: 7,
    Parameter: {
      ParameterCode: 'PM2.5',
      Units: 'µg/m³',
      Frequency: 'Hourly average',
      ...parameter,
    },
    Date: '2027-01-08',
    Hour: 8,
    Value: 12.34,
    ...fields,
  }
}

function fetchRows(rows, sites = [SITE]) {
  return fetchNswAir(createContext([sites, rows]))
}

test('the hour is its end in standard time, also in summer', async () => {
  const result = await fetchRows([buildRow(), buildRow({ Date: '2027-01-07', Hour: 24 })])

  expect(listValues(result)).toEqual([
    ['nsw-7', '2027-01-07T14:00Z', 12.3],
    ['nsw-7', '2027-01-07T22:00Z', 12.3],
  ])
})

test('the 24-hour mean and other pollutants are ignored', async () => {
  const { readings } = await fetchRows([
    buildRow({ Value: 80 }, { Frequency: '24h rolling average derived from 1h average' }),
    buildRow({ Value: 90 }, { ParameterCode: 'PM10' }),
    buildRow(),
  ])

  expect(readings).toMatchObject([{ pm25: 12.3 }])
})

test('rows wrapped in Values are accepted', async () => {
  expect((await fetchRows({ Values: [buildRow()] })).readings).toHaveLength(1)
})

test('a rural sensor is indicative', async () => {
  const { monitors } = await fetchRows([buildRow({}, { ParameterCode: 'PM2.5d' })])

  expect(monitors).toMatchObject([{ name: 'Sample Hill', isIndicative: true }])
})

test.each([
  ['SA Sample Lands', 'SA'],
  ['Sample CMA', 'VIC'],
  ['Sample LLS', 'NSW'],
])('a site in the region %s is in %s', async (region, state) => {
  const { monitors } = await fetchRows([buildRow()], [{ ...SITE, Region: region }])

  expect(monitors).toMatchObject([{ id: 'nsw-7', source: 'nsw-air', state }])
})

test('the test site and regional totals are skipped without being rejected', async () => {
  const sites = [SITE, { ...SITE, Site_Id: 805 }, { ...SITE, Site_Id: 10_000_000, Latitude: null }]
  const rows = sites.map(({ Site_Id }) => buildRow({ Site_Id }))

  expect(await fetchRows(rows, sites)).toMatchObject({ monitors: [{ id: 'nsw-7' }], rejected: [] })
})

test('a row for an unlisted site is rejected', async () => {
  const { rejected } = await fetchRows([buildRow(), buildRow({ Site_Id: 8 })])

  expect(rejected).toEqual([{ reason: 'Site 8 is not in the site list' }])
})

test("the query runs from yesterday to tomorrow by the network's date", async () => {
  const context = createContext([[SITE], [buildRow()]], new Date('2027-01-08T14:30:00Z'))
  const sendRequest = vi.spyOn(context, 'sendRequest')

  await fetchNswAir(context)

  expect(JSON.parse(sendRequest.mock.calls[1][0].body)).toMatchObject({
    StartDate: '2027-01-08',
    EndDate: '2027-01-10',
  })
})

test.each([
  [{ Units: 'mg/m³' }, 'found "mg/m³"'],
  [{ Frequency: 'Daily average' }, 'found "PM2.5 Daily average"'],
])('a response with only %j fails the poll', async (parameter, message) => {
  await expect(fetchRows([buildRow({}, parameter)])).rejects.toThrow(message)
})
