import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createNotificationService } from './notifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const PUSH = {
  id: 'push-1',
  type: 'fire',
  eventId: 'fire-1',
  warningLevel: 'advice',
  title: 'Advice: Home',
  body: 'Home: 5 km away.',
  createdAt: '2027-01-08T12:00:00.000Z',
  placeIds: ['home'],
}

/** Makes the system report a tap until it is cleared. */
function setLaunchResponse(data) {
  const response = {
    notification: { request: { identifier: 'notification-1', content: { data } } },
  }
  Notifications.getLastNotificationResponse.mockReturnValue(response)
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  )
  return response
}

function collectTaps() {
  const taps = []
  createNotificationService().onTap((payload) => taps.push(payload))
  return taps
}

afterEach(() => {
  jest.resetAllMocks()
  jest.restoreAllMocks()
})

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'prompt'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the status %j is the permission %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status)
  expect(await createNotificationService().getPermission()).toBe(expected)
})

test('Android has its channel before the permission is requested', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: Notifications.setNotificationChannelAsync.mock.calls.length > 0 ? 'granted' : 'denied',
  }))
  expect(await createNotificationService().requestPermission()).toBe('granted')
})

test('Android 12, which never prompts, has its channel once the permission is read', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true })
  await createNotificationService().getPermission()
  expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe('alerts')
})

test('a channel that is switched off on Android counts as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true })
  Notifications.setNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  })
  expect(await createNotificationService().getPermission()).toBe('denied')
})

test.each([
  [{ type: 'push' }, false],
  [{ type: 'channel', channelId: 'alerts' }, true],
  [null, true],
])('in the foreground, the trigger %j has a banner: %s', async (trigger, shouldShowBanner) => {
  createNotificationService()
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall
  expect(await handleNotification({ request: { trigger } })).toMatchObject({ shouldShowBanner })
})

test('a tap on a presented push reports that push', async () => {
  await createNotificationService().presentPush(PUSH)
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall
  setLaunchResponse(content.data)

  expect(collectTaps()).toEqual([PUSH])
})

test('the launching tap is not reported to the next launch', () => {
  setLaunchResponse(PUSH)
  expect([collectTaps(), collectTaps()]).toEqual([[PUSH], []])
})

test('a launching tap that also arrives as an event is reported once', () => {
  const response = setLaunchResponse(PUSH)
  const taps = collectTaps()
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall

  listener(response)

  expect(taps).toEqual([PUSH])
})

test('a tap on a notification without a payload is ignored', () => {
  setLaunchResponse({})
  expect(collectTaps()).toEqual([])
})
