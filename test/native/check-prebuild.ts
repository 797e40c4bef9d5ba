// Generates both native projects in a temporary directory and checks their configuration. Nothing is compiled.
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { execa } from 'execa'
import { EXPO_ENVIRONMENT } from '../../dev/browser/web-export'
import { checkAndroidProject } from './android-project'
import { checkIosProject } from './ios-project'

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..')
const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'expo-app')
const EXCLUDED_PATHS = ['ios', 'android', '.expo', '.env']

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'southerly-prebuild-'))
try {
  const projectDirectory = path.join(temporaryDirectory, 'expo-app')
  await cp(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !EXCLUDED_PATHS.includes(path.relative(APP_DIRECTORY, source)),
  })
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
  )
  await execa('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
  })

  await checkIosProject(projectDirectory)
  console.log('ios: widget extension, App Group on both targets, no unused permission')
  await checkAndroidProject(projectDirectory)
  console.log('android: three widgets, configuration activity, no unused permission')
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true })
}
