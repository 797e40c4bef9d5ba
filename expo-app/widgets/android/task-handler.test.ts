import { HOUR_MS } from '@southerly/core'
import { AppRegistry, NativeModules, Platform } from 'react-native'
import { deletePlace } from '@/lib/storage/user-data-changes'
import { KATOOMBA, NOW, createWidgetPhone } from '@/test/widget-builders'

jest.mock('@/lib/device-time-zone', () => ({ getDeviceTimeZone: () => 'Australia/Sydney' }))

// The library selects its native module on import. Only that module is replaced.
const nativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() }
Platform.OS = 'android'
NativeModules.AndroidWidget = nativeModule
const { registerWidgetTaskHandler } = require('react-native-android-widget')
const { deviceWidgetHost } = require('@/device/widget-host')
const { publishWidgets } = require('../publish')
const { handleWidgetTask } = require('./task-handler')

const WIDGET_ID = 7

let phone

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW })
  nativeModule.getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === 'Small' ? [{ widgetName, widgetId: WIDGET_ID }] : [],
  )
  phone = await createWidgetPhone(deviceWidgetHost)
  await publishWidgets(phone.runtime, deviceWidgetHost)
  nativeModule.drawWidgetById.mockClear()
})

function sendEvent(widgetAction, { widgetName = 'Small', services = phone.services } = {}) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
  registerWidgetTaskHandler((task) => handleWidgetTask(services, task))
  const [, getTask] = registerTask.mock.lastCall
  return getTask()({ widgetAction, widgetName, widgetId: WIDGET_ID })
}

function getDrawnTree() {
  return nativeModule.drawWidgetById.mock.lastCall[0].light
}

function listDrawnText(node = getDrawnTree()) {
  return node.type === 'TextWidget' ? [node.props.text] : node.children.flatMap(listDrawnText)
}

test('the small widget shows the place, value, category and time', async () => {
  await sendEvent('WIDGET_RESIZED')
  expect(listDrawnText()).toEqual([
    'Katoomba',
    '60',
    'PM2.5\nµg/m³',
    'Poor',
    'Thu 21:00',
    '35 km away, Penrith',
  ])
})

test("the medium widget adds each model's peak", async () => {
  await sendEvent('WIDGET_RESIZED', { widgetName: 'Medium' })
  expect(listDrawnText().slice(-3)).toEqual(['48 h forecast peak, µg/m³', 'CAMS', 'Good, 8'])
})

test('the large widget adds the fires and the chart', async () => {
  await sendEvent('WIDGET_RESIZED', { widgetName: 'Large' })
  expect(listDrawnText()).toEqual(
    expect.arrayContaining([expect.stringMatching(/^No fires reported/), '12 h of readings']),
  )
})

test('a tap opens the place', async () => {
  await sendEvent('WIDGET_RESIZED')
  expect(getDrawnTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'southerly://place/katoomba' },
  })
})

test("the periodic update shows the server's new reading", async () => {
  phone.serveReading(150)
  await sendEvent('WIDGET_UPDATE')
  expect(listDrawnText()).toContain('Very poor')
})

test('the periodic update ages the reading while offline', async () => {
  jest.setSystemTime(NOW.getTime() + 4 * HOUR_MS)
  await sendEvent('WIDGET_UPDATE')
  expect(listDrawnText()).toContain('stale, Thu 21:00')
})

test('a widget ages on a phone whose clock is 10 h behind', async () => {
  jest.setSystemTime(NOW.getTime() - 10 * HOUR_MS)
  phone.runtime.api.clock.recordServerDate(NOW.toUTCString())
  await publishWidgets(phone.runtime, deviceWidgetHost)
  jest.setSystemTime(Date.now() + 4 * HOUR_MS)

  await sendEvent('WIDGET_RESIZED')

  expect(listDrawnText()).toContain('stale, Thu 21:00')
})

test.each([
  ['truncated', (text) => text.slice(0, 100)],
  ['of another version', (text) => JSON.stringify({ ...JSON.parse(text), version: 2 })],
])('a snapshot that is %s shows "Data unavailable"', async (_, damageText) => {
  deviceWidgetHost.writeSnapshotText(damageText(deviceWidgetHost.readSnapshotText()))
  await sendEvent('WIDGET_RESIZED')
  expect(listDrawnText()).toContain('Data unavailable')
})

test('the periodic update replaces an unreadable snapshot', async () => {
  deviceWidgetHost.writeSnapshotText('{')
  await sendEvent('WIDGET_UPDATE')
  await sendEvent('WIDGET_RESIZED')
  expect(listDrawnText()).toContain('Poor')
})

test('unreadable storage shows "Data unavailable"', async () => {
  const keyValueStorage = { getItem: () => Promise.reject(new Error('I/O error')) }
  await sendEvent('WIDGET_UPDATE', { services: { ...phone.services, keyValueStorage } })
  expect(listDrawnText()).toContain('Data unavailable')
})

test('removing a widget deletes its binding', async () => {
  await sendEvent('WIDGET_DELETED')
  expect(phone.runtime.widgetBindings.getState()).toEqual({})
})

test('publishing redraws a widget whose place was deleted', async () => {
  await phone.runtime.userData.update((userData) => deletePlace(userData, KATOOMBA.id))
  await publishWidgets(phone.runtime, deviceWidgetHost)
  expect(listDrawnText()).toContain('Place removed')
})
