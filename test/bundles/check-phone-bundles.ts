// Fails if a release bundle for either platform contains development, test or server code.
import assert from 'node:assert/strict'
import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { execa } from 'execa'
import { EXPO_ENVIRONMENT } from '../../dev/browser/web-export'

const REQUIRED_SOURCES = [
  '/expo-app/index.tsx',
  '/expo-app/device/services.ts',
  '/core/src/bands.ts',
]
const FORBIDDEN_SOURCE =
  /^\/(dev|test|bench|src|scripts|expo-app\/test)\/|^\/(expo-app|core)\/.*\.test\.tsx?$|node_modules\/(leaflet|react-native-web|@southerly\/dev-app)\//

async function listBundledSources(outputDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform)
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'))
  return JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8')).sources
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'southerly-bundles-'))
try {
  await execa(
    'expo',
    ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: new URL('../../expo-app', import.meta.url),
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://southerly.example' },
      preferLocal: true,
    },
  )
  for (const platform of ['ios', 'android']) {
    const sources = await listBundledSources(outputDirectory, platform)
    const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source))
    assert.deepEqual(missingSources, [])
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
      [],
    )
    console.log(`${platform}: ${sources.length} modules, none from dev/`)
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true })
}
