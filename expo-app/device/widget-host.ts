import { ExtensionStorage } from '@bacons/apple-targets'
import Constants from 'expo-constants'
import { File, Paths, type Directory } from 'expo-file-system'
import { Platform } from 'react-native'
import { requestWidgetUpdate } from 'react-native-android-widget'
import { widgetSizeSchema } from '@/widgets/android/sizes'
import type { WidgetHost } from '@/widgets/host'
import { SNAPSHOT_FILE_NAME } from '@/widgets/snapshot/schema'
import { writeFileAtomically } from './write-file'

function getSnapshotDirectory(): Directory {
  if (Platform.OS === 'android') return Paths.document
  const appGroup: string = Constants.expoConfig?.extra?.appGroup
  const directory = Paths.appleSharedContainers[appGroup]
  if (!directory) throw new Error(`The app is not entitled to the App Group "${appGroup}"`)
  return directory
}

export const deviceWidgetHost: WidgetHost = {
  readSnapshotText: () => {
    const file = new File(getSnapshotDirectory(), SNAPSHOT_FILE_NAME)
    return file.exists ? file.textSync() : null
  },
  writeSnapshotText: (text) =>
    writeFileAtomically(getSnapshotDirectory(), SNAPSHOT_FILE_NAME, text),
  reloadWidgets: async (renderWidget) => {
    if (Platform.OS === 'ios') {
      ExtensionStorage.reloadWidget()
      return
    }
    await Promise.all(
      widgetSizeSchema.options.map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget }),
      ),
    )
  },
}
