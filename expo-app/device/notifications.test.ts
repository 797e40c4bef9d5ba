import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createNotificationService } from './notifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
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
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'prompt'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is the permission %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status)
  expect(await createNotificationService().getPermission()).toBe(expected)
})

test('Android has its channel before the permission is requested', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }))
  expect(await createNotificationService().requestPermission()).toBe('granted')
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
