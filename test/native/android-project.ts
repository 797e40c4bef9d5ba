import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { load } from 'cheerio'
import { execa } from 'execa'
import { widgetSizeSchema } from '../../expo-app/widgets/android/sizes'

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
]

async function readXml(filePath) {
  return load(await readFile(filePath, 'utf8'), { xml: true })
}

function listNames(elements) {
  return elements.toArray().map((element) => element.attribs['android:name'])
}

function getClassName(qualifiedName) {
  return qualifiedName.split('.').at(-1)
}

/** Lists the permissions that Gradle merges in from the linked npm packages. */
async function listLibraryPermissions(projectDirectory) {
  async function runAutolinking(command) {
    const { stdout } = await execa(
      'expo-modules-autolinking',
      [command, '--platform', 'android', '--json'],
      { cwd: projectDirectory, preferLocal: true },
    )
    return JSON.parse(stdout)
  }

  const { modules } = await runAutolinking('resolve')
  const { dependencies } = await runAutolinking('react-native-config')
  const libraries = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
  const manifests = await Promise.all(
    libraries
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map(readXml),
  )
  return manifests.flatMap((manifest) => listNames(manifest('uses-permission')))
}

async function checkPermissions(projectDirectory, manifest) {
  const declaredPermissions = new Set([
    ...listNames(manifest('uses-permission')),
    ...(await listLibraryPermissions(projectDirectory)),
  ])
  const blockedPermissions = listNames(manifest('uses-permission[tools\\:node="remove"]'))
  assert.deepEqual(
    [...declaredPermissions].filter((name) => !blockedPermissions.includes(name)).sort(),
    EXPECTED_PERMISSIONS,
  )
}

async function checkWidgets(mainDirectory, manifest) {
  const providers = manifest('meta-data[android\\:name="android.appwidget.provider"]')
  assert.deepEqual(
    listNames(providers.parent('receiver')).map(getClassName),
    widgetSizeSchema.options,
  )
  assert.ok(
    listNames(manifest('activity')).includes('.WidgetConfigurationActivity'),
    'The manifest does not declare WidgetConfigurationActivity',
  )
  for (const provider of providers) {
    const resourcePath = provider.attribs['android:resource'].replace('@', 'res/')
    const providerInfo = await readXml(path.join(mainDirectory, `${resourcePath}.xml`))
    const activityName = providerInfo('appwidget-provider').attr('android:configure')
    assert.equal(getClassName(activityName), 'WidgetConfigurationActivity')
  }
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main')
  const manifest = await readXml(path.join(mainDirectory, 'AndroidManifest.xml'))
  await checkWidgets(mainDirectory, manifest)
  await checkPermissions(projectDirectory, manifest)
}
