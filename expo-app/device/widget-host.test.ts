import { ExtensionStorage } from '@bacons/apple-targets'
import { Directory, Paths } from 'expo-file-system'
import { deviceWidgetHost } from './widget-host'

jest.mock('expo-constants', () => ({ expoConfig: { extra: { appGroup: 'group.example' } } }))

function setSharedContainers(containers) {
  jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue(containers)
}

test('on iOS the snapshot is written to the App Group', () => {
  const groupDirectory = new Directory(Paths.cache, 'group')
  groupDirectory.create()
  setSharedContainers({ 'group.example': groupDirectory })
  deviceWidgetHost.writeSnapshotText('{}')
  expect(groupDirectory.list().map(({ name }) => name)).toEqual(['widget-snapshot.json'])
})

test('on iOS a missing entitlement gives an error that names the App Group', () => {
  setSharedContainers({})
  expect(() => deviceWidgetHost.writeSnapshotText('{}')).toThrow('App Group "group.example"')
})

test('on iOS a reload goes to WidgetKit', async () => {
  const reloadWidget = jest.spyOn(ExtensionStorage, 'reloadWidget')
  await deviceWidgetHost.reloadWidgets(jest.fn())
  expect(reloadWidget).toHaveBeenCalledTimes(1)
})
