// Checks the CAMS file reader against two real downloads, which are not part of this repository.
// They hold wind (u10), because no real download with PM2.5 in the current layout is known.
// Usage: tsx test/captures/check-cams-decoder.ts <samples directory>
import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { decodeCamsRun, readCamsFields } from '@/lib/fetchers/forecast/cams-decoder'
import { runCommand } from '../../scripts/run-command'

const TOLERANCE = 1e-5

// The expected values, in m/s, are those of the reference netCDF C library.
const CAPTURES = [
  {
    fileName: 'forecast-wind-1run-20260204.zip',
    shape: [13, 1, 11, 13],
    points: [
      { lat: 37, lon: 9, validAt: '2026-02-03T00:00Z', expected: 3.96159 },
      { lat: 35, lon: 13, validAt: '2026-02-03T06:00Z', expected: 1.50884 },
      { lat: 33, lon: 13.8, validAt: '2026-02-03T12:00Z', expected: -3.34232 },
    ],
  },
  {
    fileName: 'forecast-wind-2runs-20260225.zip',
    shape: [13, 2, 15, 15],
    points: [
      { lat: 51.6, lon: -6.8, validAt: '2026-02-24T00:00Z', expected: 4.07168 },
      { lat: 50, lon: -4, validAt: '2026-02-25T05:00Z', expected: 1.03777 },
      { lat: 46, lon: -1.2, validAt: '2026-02-25T12:00Z', expected: -1.46452 },
    ],
  },
]

function findCoordinateIndex(coordinates, degrees) {
  return coordinates.findIndex((coordinate) => Math.abs(coordinate - degrees) < TOLERANCE)
}

function readValue(fields, { lat, lon, validAt }) {
  const validAtMs = Date.parse(validAt)
  const field = fields.find(({ validTimesMs }) => validTimesMs.includes(validAtMs))
  const values = field.hourlyValues[field.validTimesMs.indexOf(validAtMs)]
  const row = findCoordinateIndex(field.latitudes, lat)
  return values[row * field.longitudes.length + findCoordinateIndex(field.longitudes, lon)]
}

async function checkCapture(samplesDirectory, { fileName, shape, points }) {
  const zip = await readFile(join(samplesDirectory, 'cams', fileName))
  const fields = await readCamsFields(zip, 'u10')

  const [{ validTimesMs, latitudes, longitudes }] = fields
  assert.deepEqual([validTimesMs.length, fields.length, latitudes.length, longitudes.length], shape)
  for (const point of points) {
    const actual = readValue(fields, point)
    assert.ok(
      Math.abs(actual - point.expected) < TOLERANCE,
      `${fileName}: received ${actual} for ${JSON.stringify(point)}`,
    )
  }
  await assert.rejects(decodeCamsRun(zip), /Expected the variable pm2p5/)
  console.log(`ok cams/${fileName}`)
}

await runCommand(async () => {
  const samplesDirectory = process.argv[2]
  if (!samplesDirectory) throw new Error('Usage: check-cams-decoder.ts <samples directory>')
  for (const capture of CAPTURES) await checkCapture(samplesDirectory, capture)
})
