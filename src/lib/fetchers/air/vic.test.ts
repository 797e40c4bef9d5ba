import { expect, test } from 'vitest'
import { createContext, listValues } from '../../../../test/support/air-fetcher'
import { fetchVicAir } from './vic'

// The fixtures are made up.
function buildParameter(name, timeSeriesName, reading = {}) {
  const defaults = { until: '2027-01-08T05:00:00Z', averageValue: 9.71, unit: '&micro;g/m&sup3;' }
  return { name, timeSeriesReadings: [{ timeSeriesName, readings: [{ ...defaults, ...reading }] }] }
}

function buildSite(fields = {}) {
  return {
    siteID: 'AB-12',
    siteName: 'Sample Park',
    siteType: 'Standard',
    geometry: { type: 'Point', coordinates: [-37.8, 145] },
    parameters: [buildParameter('PM2.5', '1HR_AV')],
    ...fields,
  }
}

function fetchSites(...records) {
  return fetchVicAir(createContext([{ records }]))
}

test('the 1-hour PM2.5 series is found at any position', async () => {
  const parameters = [
    buildParameter('PM10', '1HR_AV', { averageValue: 80 }),
    buildParameter('PM2.5', '24HR_AV', { averageValue: 90 }),
    buildParameter('PM2.5', '1HR_AV'),
  ]

  expect(listValues(await fetchSites(buildSite({ parameters })))).toEqual([
    ['vic-ab-12', '2027-01-08T05:00Z', 9.7],
  ])
})

test('coordinates have the latitude first', async () => {
  expect((await fetchSites(buildSite())).monitors).toMatchObject([{ lat: -37.8, lon: 145 }])
})

test('a sensor that reports Particles is indicative', async () => {
  const site = buildSite({ parameters: [buildParameter('Particles', '1HR_AV')] })

  expect((await fetchSites(site)).monitors).toMatchObject([{ isIndicative: true }])
})

test('a reading without a value or unit is a gap', async () => {
  const gap = buildParameter('PM2.5', '1HR_AV', { averageValue: undefined, unit: undefined })

  expect((await fetchSites(buildSite({ parameters: [gap] }))).readings).toMatchObject([
    { pm25: null },
  ])
})

test('a camera is skipped without being rejected', async () => {
  const camera = buildSite({ siteID: 'camera', siteType: 'Camera', parameters: undefined })

  expect(await fetchSites(buildSite(), camera)).toMatchObject({
    monitors: [{ id: 'vic-ab-12' }],
    rejected: [],
  })
})

test('a site with swapped coordinates is rejected and the rest load', async () => {
  const swapped = buildSite({ siteID: 'swapped', geometry: { coordinates: [145, -37.8] } })

  expect(await fetchSites(buildSite(), swapped)).toMatchObject({
    monitors: [{ id: 'vic-ab-12' }],
    rejected: [{ reason: expect.stringContaining('geometry.coordinates') }],
  })
})

test('the unwrapped response for one site is accepted', async () => {
  expect((await fetchVicAir(createContext([buildSite()]))).readings).toHaveLength(1)
})

test('another unit fails the poll', async () => {
  const site = buildSite({ parameters: [buildParameter('PM2.5', '1HR_AV', { unit: 'ppb' })] })

  await expect(fetchSites(site)).rejects.toThrow('found "ppb"')
})
