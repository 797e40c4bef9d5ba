import { pushPayloadSchema, type PushPayload } from '@southerly/core'
import {
  AndroidImportance,
  PermissionStatus,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationBehavior,
  type NotificationChannel,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications'
import { Platform } from 'react-native'
import type { NotificationPermission, NotificationService } from '@/lib/alerts/notifications'

const ANDROID_CHANNEL_ID = 'alerts'

/** Idempotent. Resolves to the channel with the user's own settings, or to null where there are no channels. */
async function createAndroidChannel(): Promise<NotificationChannel | null> {
  if (Platform.OS !== 'android') return null
  return setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Fire and air alerts',
    importance: AndroidImportance.HIGH,
  })
}

/** Creates the channel first, because Android 13's prompt and every remote push require it. */
async function resolvePermission(
  readStatus: () => Promise<NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  const channel = await createAndroidChannel()
  if (channel?.importance === AndroidImportance.NONE) return 'denied'

  const { status, granted, canAskAgain } = await readStatus()
  if (status === PermissionStatus.GRANTED) return 'granted'
  // On Android, `granted` is the runtime permission alone. `status` also reflects the app's master switch.
  return canAskAgain && !granted ? 'prompt' : 'denied'
}

/** Hides a remote notification: the push channel reports it, and the app presents it unless it is a duplicate. */
async function getForegroundBehavior({ request }: Notification): Promise<NotificationBehavior> {
  const { trigger } = request
  const isRemote = trigger !== null && 'type' in trigger && trigger.type === 'push'
  return {
    shouldShowBanner: !isRemote,
    shouldShowList: !isRemote,
    shouldPlaySound: !isRemote,
    shouldSetBadge: false,
  }
}

async function presentPush(payload: PushPayload): Promise<void> {
  await createAndroidChannel()
  await scheduleNotificationAsync({
    identifier: payload.id,
    content: { title: payload.title, body: payload.body, data: payload, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
  })
}

function subscribeToTaps(handler: (payload: PushPayload) => void): () => void {
  let lastIdentifier: string | null = null

  function handleResponse(response: NotificationResponse): void {
    const { identifier, content } = response.notification.request
    // An uncleared response is reported again when the app is next opened in the same process.
    clearLastNotificationResponse()
    // The launching tap can arrive both as the last response and as an event.
    if (identifier === lastIdentifier) return
    lastIdentifier = identifier
    const payload = pushPayloadSchema.safeParse(content.data).data
    if (payload) handler(payload)
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

export function createNotificationService(): NotificationService {
  setNotificationHandler({ handleNotification: getForegroundBehavior })
  return {
    getPermission: () => resolvePermission(getPermissionsAsync),
    requestPermission: () => resolvePermission(requestPermissionsAsync),
    presentPush,
    onTap: subscribeToTaps,
  }
}
