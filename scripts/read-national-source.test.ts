import { expect, test } from 'vitest'
import { createSavedResponseContext } from '@/lib/fetchers/saved-responses'
import { getSource } from '@/lib/sources/catalog'
import { encodeCamsZip } from '../dev/providers/forecast/cams-file'
import { encodeGeosCfAscii, formatGeosCfDas } from '../dev/providers/forecast/geoscf'
import { encodeNetcdf3 } from '../dev/providers/forecast/netcdf3-writer'
import { buildSilamFile, formatSilamRunsCatalog } from '../dev/providers/forecast/silam'
import { readNationalSource } from './read-national-source'

const NOW = new Date('2027-01-08T12:20:00Z')
const RUN_AT = new Date('2026-12-01T09:00:00Z')
const GRID = {
  latitudes: [-34],
  longitudes: [150, 151, 152],
  validTimes: [RUN_AT],
  values: Float64Array.of(10, 20, 30),
}
const SAVED_FILES = {
  geoscf: [formatGeosCfDas(RUN_AT), encodeGeosCfAscii(GRID)],
  cams: [await encodeCamsZip(GRID, RUN_AT)],
  silam: [
    formatSilamRunsCatalog('silam', [{ runAt: RUN_AT, hourCount: 168 }]),
    encodeNetcdf3(buildSilamFile(GRID)),
  ],
}

function readSavedFiles(sourceId, files, near = null) {
  const savedBodies = files.map((file) => Buffer.from(file))
  const context = createSavedResponseContext(savedBodies, NOW)
  return readNationalSource({ source: getSource(sourceId), context, savedBodies, near })
}

test.each(Object.keys(SAVED_FILES))('reads an old %s run at its central cell', async (model) => {
  const { forecast } = await readSavedFiles(model, SAVED_FILES[model])

  const runAt = RUN_AT.toISOString()
  expect(forecast).toMatchObject({ model, runAt, lon: 151, hours: [{ validAt: runAt, pm25: 20 }] })
})

test('reads a run at the given point', async () => {
  const { forecast } = await readSavedFiles('geoscf', SAVED_FILES.geoscf, { lat: -34, lon: 151.9 })

  expect(forecast.hours[0].pm25).toBe(30)
})

test('a run without a file of values is an error', async () => {
  await expect(readSavedFiles('geoscf', SAVED_FILES.geoscf.slice(0, 1))).rejects.toThrow(
    'Expected a file of values',
  )
})

test('a single hotspot file gives events with their distance', async () => {
  const csv = 'latitude,longitude,acq_date,acq_time,satellite\n-33,150,2026-12-01,0412,N20'

  const { events } = await readSavedFiles('hotspots', [csv], { lat: -34, lon: 150 })

  expect(events).toMatchObject([
    {
      kind: 'hotspot',
      geometry: { coordinates: [150, -33] },
      distanceKm: expect.closeTo(111.2, 1),
    },
  ])
})
