import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { runNpmScript } from '../test/support/commands'
import { HOME, buildWatchInput } from '../test/support/phone'
import { FIRE_STAND_INS } from './providers/fire'
import { Scenario } from './providers/scenario'

const WATCH = { ...buildWatchInput(), placeId: 'home', installId: 'first' }

async function renderFeed(warningLevel) {
  const scenario = new Scenario({ hasSampleFires: false })
  scenario.putFire({
    key: 'fire',
    state: 'VIC',
    kind: 'warning',
    warningLevel,
    locality: 'Example',
    areaRadiusKm: 5,
    ...HOME,
  })
  const response = await FIRE_STAND_INS['vic-fires'](scenario).request(
    '/public/events-geojson.json',
  )
  return response.text()
}

async function runReplay(files, watches) {
  const directory = await mkdtemp(join(tmpdir(), 'feed-replay-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  for (const [name, content] of Object.entries({
    ...files,
    'watches.json': JSON.stringify(watches),
  })) {
    await writeFile(join(directory, name), content)
  }
  return runNpmScript('feed:replay', [
    'vic-fires',
    directory,
    `--watches=${directory}/watches.json`,
  ])
}

test('prints the pushes after the first file, and continues past a bad file', async () => {
  const files = {
    '2026-01-09T030000Z.json': await renderFeed('advice'),
    '2026-01-09T031000Z.json': '<html>Unavailable</html>',
    '2026-01-09T032000Z.json': await renderFeed('emergency'),
  }

  const { exitCode, stdout, stderr } = await runReplay(files, [WATCH])

  expect(exitCode).toBe(0)
  expect(stderr).toContain('2026-01-09T031000Z.json: the poll failed')
  expect(JSON.parse(stdout)).toEqual({
    at: '2026-01-09T03:20:00.000Z',
    placeIds: ['home'],
    title: 'Emergency Warning: Home',
    body: expect.stringContaining('Inside warning area'),
  })
})

test('exits 1 and names the field of an invalid watch', async () => {
  const result = await runReplay({ '2026-01-09T030000Z.json': '{}' }, [{ ...WATCH, radiusKm: 30 }])

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('0.radiusKm: ') })
})
