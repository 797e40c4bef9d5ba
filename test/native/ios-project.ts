import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { XcodeProject } from '@bacons/xcode'
import plist from 'plist'

const APP_GROUPS_KEY = 'com.apple.security.application-groups'

/** Reads the property list whose path is the value of the build setting `settingName`. */
async function readPropertyList(iosDirectory, target, settingName) {
  const filePath = path.join(iosDirectory, target.getDefaultBuildSetting(settingName))
  return plist.parse(await readFile(filePath, 'utf8'))
}

function checkExtensionTarget(appTarget, extensionTarget) {
  assert.equal(extensionTarget?.props.productType, 'com.apple.product-type.app-extension')
  assert.deepEqual(
    extensionTarget.props.fileSystemSynchronizedGroups.map((group) => group.props.path),
    ['widgets'],
  )
  const embeddedFiles = appTarget.props.buildPhases
    .filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef))
  assert.ok(
    embeddedFiles.includes(extensionTarget.props.productReference),
    'The app target does not embed the widget extension',
  )
}

async function checkAppGroup(iosDirectory, appTarget, extensionTarget) {
  const swiftPath = path.join(iosDirectory, '../targets/widgets/SnapshotFile.swift')
  const [, swiftAppGroup] = (await readFile(swiftPath, 'utf8')).match(/appGroup = "(.+)"/)
  for (const target of [appTarget, extensionTarget]) {
    const entitlements = await readPropertyList(iosDirectory, target, 'CODE_SIGN_ENTITLEMENTS')
    assert.deepEqual(entitlements[APP_GROUPS_KEY], [swiftAppGroup])
  }
}

function checkPermissions(appInfo) {
  const usageKeys = Object.keys(appInfo).filter((key) => key.endsWith('UsageDescription'))
  assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription'])
  assert.deepEqual(appInfo.UIBackgroundModes, ['processing'])
}

export async function checkIosProject(projectDirectory: string): Promise<void> {
  const iosDirectory = path.join(projectDirectory, 'ios')
  const project = XcodeProject.open(path.join(iosDirectory, 'Southerly.xcodeproj/project.pbxproj'))
  const { targets } = project.rootObject.props
  const appTarget = targets.find((target) => target.props.name === 'Southerly')
  const extensionTarget = targets.find((target) => target.props.name === 'SoutherlyWidgets')

  checkExtensionTarget(appTarget, extensionTarget)
  const extensionInfo = await readPropertyList(iosDirectory, extensionTarget, 'INFOPLIST_FILE')
  assert.equal(
    extensionInfo.NSExtension.NSExtensionPointIdentifier,
    'com.apple.widgetkit-extension',
  )
  await checkAppGroup(iosDirectory, appTarget, extensionTarget)
  checkPermissions(await readPropertyList(iosDirectory, appTarget, 'INFOPLIST_FILE'))
}
