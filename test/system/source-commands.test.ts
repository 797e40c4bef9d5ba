import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { describe, expect, onTestFinished, test } from 'vitest'
import { getSource } from '@/lib/sources/catalog'
import { AIR_STAND_INS } from '../../dev/providers/air'
import { Scenario } from '../../dev/providers/scenario'
import { buildProviderEnvironment, startProviderServer } from '../../dev/providers/server'
import { readLiveSource, readSavedSource } from '../../scripts/read-source'
import { runNpmScript } from '../support/commands'

// The captures are made up. The fire is 0.1° of latitude, or 11.12 km, from ORIGIN.
const ORIGIN = { lat: -33.6, lon: 150.3 }
const FIRE_PATH = 'nsw-fires/2020-01-24T030008Z.json'
const FIRE_CAPTURE = {
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [150.3, -33.7] },
      properties: {
        title: 'Sample Ridge',
        category: 'Watch and Act',
        guid: 'https://example.org/incidents/1',
        pubDate: '24/01/2020 2:50:00 AM',
        description: 'STATUS: Out of control <br />TYPE: Bush Fire',
      },
    },
  ],
}

/** Writes `contentsByPath` to a temporary directory. Anything but a string is written as JSON. */
async function writeFiles(contentsByPath) {
  const directory = await mkdtemp(join(tmpdir(), 'southerly-captures-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  const filePaths = []
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = join(directory, relativePath)
    await mkdir(dirname(filePath), { recursive: true })
    await writeFile(filePath, typeof content === 'string' ? content : JSON.stringify(content))
    filePaths.push(filePath)
  }
  return { directory, filePaths }
}

async function readFiles(sourceId, contentsByPath) {
  const { filePaths } = await writeFiles(contentsByPath)
  return readSavedSource(getSource(sourceId), filePaths, null)
}

describe('feed:read', () => {
  test('--near adds the distance to each event', async () => {
    const { filePaths } = await writeFiles({ [FIRE_PATH]: FIRE_CAPTURE })

    const { stdout } = await runNpmScript('feed:read', [
      'nsw-fires',
      ...filePaths,
      '--near=-33.6, 150.3',
    ])

    expect(JSON.parse(stdout)).toMatchObject({
      events: [{ warningLevel: 'watchAndAct', distanceKm: expect.closeTo(11.12) }],
      rejected: [],
    })
  })

  test('a bad response exits 1 with a one-line cause', async () => {
    const { filePaths } = await writeFiles({ 'page.json': '<html>\n<h1>Unavailable</h1>' })

    expect(await runNpmScript('feed:read', ['nsw-fires', ...filePaths])).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: 'Expected valid JSON, received "<html> <h1>Unavailable</h1>"',
    })
  })

  test('swapped --near coordinates are refused', async () => {
    const { stderr } = await runNpmScript('feed:read', [
      'nsw-fires',
      'unused.json',
      '--near=150.3,-33.6',
    ])

    expect(stderr).toContain('--near must be latitude,longitude')
  })

  test('--near without an equals sign exits 1 with the usage on one line', async () => {
    expect(
      await runNpmScript('feed:read', ['nsw-fires', 'unused.json', '--near', '-33.6,150.3']),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Option '--near'.*--near=lat,lon\]$/),
    })
  })

  test("another source's file is refused", async () => {
    await expect(readFiles('vic-fires', { [FIRE_PATH]: FIRE_CAPTURE })).rejects.toThrow(
      'Expected records of vic-fires',
    )
  })

  test('a directory in place of a file is named', async () => {
    const { directory } = await writeFiles({})

    await expect(readSavedSource(getSource('nsw-fires'), [directory], null)).rejects.toThrow(
      `${directory} is a directory`,
    )
  })

  test('with no file it requests the configured address', async () => {
    const server = await startProviderServer(new Scenario(), AIR_STAND_INS)
    onTestFinished(server.close)
    const environment = {
      ...buildProviderEnvironment(server.url),
      VIC_AIR_URL: `${server.url}/vic-air`,
    }

    const { stdout } = await runNpmScript('feed:read', ['vic-air'], environment)

    expect(JSON.parse(stdout).monitors).toContainEqual(
      expect.objectContaining({ name: 'Footscray' }),
    )
  })

  test('a source without its key names the variable to set', async () => {
    const server = await startProviderServer(new Scenario(), AIR_STAND_INS)
    onTestFinished(server.close)

    await expect(
      readLiveSource(getSource('vic-air'), { PROVIDER_BASE_URL: server.url }, null),
    ).rejects.toThrow('set VIC_AIR_API_KEY')
  })

  test('a UTC time in the file name sets the clock', async () => {
    const rows = ['13', '14'].map((hour) => ({
      name: 'Civic',
      datetime: `2020-01-24T${hour}:00:00.000`,
      pm2_5_1_hr: '8',
    }))

    const { rejected } = await readFiles('act-air', { '2020-01-24T030008Z.json': rows })

    expect(rejected).toEqual([{ reason: 'Civic: 2020-01-24T04:00:00.000Z is in the future' }])
  })

  test('Tasmanian files are read as consecutive polls', async () => {
    const files = ['123000', '124000', '125000', '130000'].map((clock) => [
      `${clock}.txt`,
      `# YYYYMMDD:20200124, HHMMSS: ${clock}\nHT, ${clock}, 9, 20, -42.85, 147.31, 30, Hobart`,
    ])

    const { readings } = await readFiles('tas-air', Object.fromEntries(files))

    expect(readings).toMatchObject([{ observedAt: '2020-01-24T03:00:00.000Z', pm25: 9 }])
  })

  test('the NT data file needs no home page before it', async () => {
    const pollutant = {
      name: 'PM2.5',
      Date: '/Date(1579836600000)/',
      pollutantValue: [{ value: 4, timebase: 60 }],
    }

    const { readings } = await readFiles('nt-air', {
      'data.json': { d: [{ serialCode: 1, pollutants: [pollutant] }] },
    })

    expect(readings).toMatchObject([{ pm25: 4 }])
  })

  test('a missing file is reported with the order of the files', async () => {
    const sites = [{ Site_Id: 1, SiteName: 'Sample', Latitude: -33, Longitude: 151 }]

    await expect(readFiles('nsw-air', { 'sites.json': sites })).rejects.toThrow(
      /request 2 .* the site list, then the observations/,
    )
  })

  test('a file that the fetcher does not request is an error', async () => {
    await expect(
      readFiles('nsw-fires', { 'a.json': FIRE_CAPTURE, 'b.json': FIRE_CAPTURE }),
    ).rejects.toThrow('Too many files: expected 1, received 2')
  })

  test('an oversized file is refused', async () => {
    const { filePaths } = await writeFiles({ 'large.json': '' })
    await truncate(filePaths[0], 65 * 1024 * 1024)

    await expect(readSavedSource(getSource('nsw-fires'), filePaths, null)).rejects.toThrow('64 MB')
  })
})

describe('feed:check', () => {
  async function runCheck(expectations) {
    const { directory } = await writeFiles({
      [FIRE_PATH]: FIRE_CAPTURE,
      'expected.json': expectations,
    })
    return runNpmScript('feed:check', [directory])
  }

  test('matching counts and distances pass', async () => {
    const { exitCode, stdout } = await runCheck({
      [FIRE_PATH]: { counts: { watchAndAct: 1 }, near: [{ ...ORIGIN, distancesKm: [11.13] }] },
    })

    expect(exitCode).toBe(0)
    expect(stdout).toContain('1 of 1 captures match')
  })

  test('each difference is listed and the command exits 1', async () => {
    const { exitCode, stdout } = await runCheck({
      [FIRE_PATH]: {
        counts: { emergency: 1 },
        near: [
          { ...ORIGIN, distancesKm: [11.15] },
          { ...ORIGIN, distancesKm: [] },
        ],
      },
      'nsw-fires/absent.json': { counts: {} },
    })

    expect(exitCode).toBe(1)
    expect(stdout).toContain('emergency: expected 1, found 0')
    expect(stdout).toContain('watchAndAct: expected 0, found 1')
    expect(stdout).toContain('expected 11.15 km, found 11.120 km')
    expect(stdout).toContain('expected 0 events, found 1')
    expect(stdout).toContain('FAIL nsw-fires/absent.json')
  })
})
