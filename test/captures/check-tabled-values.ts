// Runs feed:read on real air, forecast and hotspot captures, which are not part of this repository.
// Usage: tsx test/captures/check-tabled-values.ts <samples directory>
import assert from 'node:assert/strict'
import { resolve } from 'node:path'
import { runCommand } from '../../scripts/run-command'
import { runNpmScript } from '../support/commands'

/** `expectedValues` are rounded to 0.1, as on ingest, and keyed by monitor id or name. */
function assertReadings({ monitors, readings }, observedAt, expectedValues) {
  for (const [idOrName, expected] of Object.entries(expectedValues)) {
    const monitor = monitors.find(({ id, name }) => id === idOrName || name === idOrName)
    const values = readings
      .filter((reading) => reading.monitorId === monitor?.id && reading.observedAt === observedAt)
      .map(({ pm25 }) => pm25)
    assert.deepEqual({ [idOrName]: values }, { [idOrName]: [expected] })
  }
}

function assertCoordinates({ monitors }, monitorName, expected) {
  const { lat, lon } = monitors.find(({ name }) => name === monitorName)
  assert.deepEqual([lat, lon], expected)
}

function listDistinctTimes({ readings }) {
  return [...new Set(readings.map(({ observedAt }) => observedAt))]
}

/** Counts the monitors of one grade, and their readings that have a value. */
function countByGrade({ monitors, readings }, isIndicative) {
  const ids = monitors
    .filter((monitor) => monitor.isIndicative === isIndicative)
    .map(({ id }) => id)
  const values = readings.filter(({ monitorId, pm25 }) => ids.includes(monitorId) && pm25 !== null)
  return { monitorCount: ids.length, valueCount: values.length }
}

function describeStrongestHotspot({ events }) {
  const [strongest] = events.toSorted((first, second) => second.powerMw - first.powerMw)
  const [lon, lat] = strongest.geometry.coordinates
  return [strongest.powerMw, lat, lon, strongest.updatedAt]
}

function defineHotspotCase(fileName, australianCount, strongest) {
  return {
    sourceId: 'hotspots',
    fileNames: [fileName],
    checkOutput(output) {
      assert.equal(output.events.length, australianCount)
      if (strongest) assert.deepEqual(describeStrongestHotspot(output), strongest)
    },
  }
}

const CASES = [
  {
    sourceId: 'nsw-air',
    fileNames: ['sites-rebuilt-2026-10-06.json', 'observations-current-2026-05-16.json'],
    checkOutput(output) {
      const observedAt = '2026-05-16T08:00:00.000Z'
      assert.deepEqual(listDistinctTimes(output), [observedAt])
      assert.deepEqual(countByGrade(output, false), { monitorCount: 48, valueCount: 34 })
      assert.deepEqual(countByGrade(output, true), { monitorCount: 39, valueCount: 21 })
      assertReadings(output, observedAt, { 'nsw-39': 1.8, 'nsw-2560': 0, 'nsw-500': null })
      assertCoordinates(output, 'Rozelle', [-33.86433, 151.16395])
    },
  },
  {
    sourceId: 'nsw-air',
    fileNames: ['sites-trimmed-2026-10-16.json', 'observations-query-2026-10-16.json'],
    checkOutput(output) {
      assert.equal(output.readings.length, 8)
      assert.equal(countByGrade(output, false).valueCount, 6)
      assertReadings(output, '2026-10-15T22:00:00.000Z', { 'nsw-39': 5.9 })
      assertReadings(output, '2026-10-15T20:00:00.000Z', { 'nsw-33': 2.4 })
      assertReadings(output, '2026-10-16T14:00:00.000Z', { 'nsw-33': null, 'nsw-39': null })
      assertCoordinates(output, 'Randwick', [-33.93175, 151.24278])
    },
  },
  {
    sourceId: 'vic-air',
    fileNames: ['sites-parameters-2024-05-10.json'],
    checkOutput(output) {
      const observedAt = '2024-05-10T05:00:00.000Z'
      assert.deepEqual(listDistinctTimes(output), [observedAt])
      assert.equal(output.monitors.length, 89)
      assert.equal(countByGrade(output, false).valueCount, 27)
      assert.equal(countByGrade(output, true).valueCount, 60)
      assertReadings(output, observedAt, {
        Alphington: 9.7,
        Footscray: 22.9,
        Echuca: null,
        Benalla: null,
      })
    },
  },
  {
    sourceId: 'vic-air',
    fileNames: ['sites-parameters-one-site-2024-05-07.json'],
    checkOutput(output) {
      assert.equal(output.readings.length, 1)
      assertReadings(output, '2024-05-07T13:00:00.000Z', { 'Box Hill': 13.3 })
      assertCoordinates(output, 'Box Hill', [-37.8287277, 145.1324])
    },
  },
  {
    sourceId: 'act-air',
    fileNames: ['rows-2026-10-16.json'],
    checkOutput(output) {
      assert.equal(output.readings.length, 3)
      assertReadings(output, '2026-10-15T15:00:00.000Z', { Monash: 0.2, Civic: 0, Florey: null })
    },
  },
  {
    sourceId: 'act-air',
    fileNames: ['index-only-2020-01-08.json'],
    checkOutput(output) {
      assert.equal(output.readings.length, 973)
      assert.equal(countByGrade(output, false).valueCount, 0)
    },
  },
  {
    sourceId: 'geoscf',
    fileNames: ['fcst-20261028_09z.das', 'fcst-20261028_09z-pm25-point.ascii'],
    checkOutput({ forecast }) {
      assert.equal(forecast.runAt, '2026-10-28T09:00:00.000Z')
      assert.deepEqual([forecast.lat, forecast.lon, forecast.hours.length], [39, -77, 49])
      // The file stamps the middle of each hour, and validAt is its start.
      const [peak] = forecast.hours.toSorted((first, second) => second.pm25 - first.pm25)
      assert.deepEqual(forecast.hours.at(0), { validAt: '2026-10-29T20:00:00.000Z', pm25: 10.6 })
      assert.deepEqual(peak, { validAt: '2026-10-30T11:00:00.000Z', pm25: 29.4 })
      assert.deepEqual(forecast.hours.at(-1), { validAt: '2026-10-31T20:00:00.000Z', pm25: 5.2 })
    },
  },
  defineHotspotCase('firms-viirs-snpp-ausnz-24h-20200125.csv', 2225, [
    303.7,
    -36.20525,
    149.42787,
    '2020-01-24T04:24:00.000Z',
  ]),
  defineHotspotCase('firms-modis-ausnz-7d-20200105.csv', 34_239, [
    7109.7,
    -35.883,
    147.489,
    '2020-01-03T04:55:00.000Z',
  ]),
  defineHotspotCase('firms-modis-global-24h.csv', 1134, [
    2560.68,
    -27.12154,
    146.25719,
    '2025-11-23T23:52:00.000Z',
  ]),
  defineHotspotCase('firms-viirs-n20-excerpt-20261007.csv', 0, null),
  defineHotspotCase('firms-viirs-n21-excerpt-20261007.csv', 0, null),
]

async function checkCase(samplesDirectory, { sourceId, fileNames, checkOutput }) {
  const filePaths = fileNames.map((fileName) => resolve(samplesDirectory, sourceId, fileName))
  const { exitCode, stdout, stderr } = await runNpmScript('feed:read', [sourceId, ...filePaths])
  assert.equal(exitCode, 0, stderr)
  const output = JSON.parse(stdout)
  assert.deepEqual(output.rejected, [])
  checkOutput(output)
}

await runCommand(async () => {
  const samplesDirectory = process.argv[2]
  if (!samplesDirectory) throw new Error('Usage: check-tabled-values.ts <samples directory>')
  for (const testCase of CASES) {
    const label = `${testCase.sourceId}/${testCase.fileNames.at(-1)}`
    try {
      await checkCase(samplesDirectory, testCase)
    } catch (cause) {
      throw new Error(`FAIL ${label}: ${cause.message}`, { cause })
    }
    console.log(`ok ${label}`)
  }
})
