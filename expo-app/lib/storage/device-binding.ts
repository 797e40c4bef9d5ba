import { randomUUID } from 'expo-crypto'
import type { KeyValueStorage } from '../services'
import type { DocumentStore } from './document-store'
import type { UserData } from './user-data'

const DEVICE_ID_KEY = 'southerly.deviceId'

/**
 * Replaces the install id if the stored data was restored from another phone's backup. Two phones
 * with one install id would overwrite each other's watches and push token. The old id is not
 * retired, because the other phone may still use it.
 */
export async function bindInstallIdToDevice(
  storage: KeyValueStorage,
  userData: DocumentStore<UserData>,
  deviceId: string | null,
): Promise<void> {
  const storedDeviceId = await storage.getItem(DEVICE_ID_KEY)
  if (deviceId === null || deviceId === storedDeviceId) return
  if (storedDeviceId !== null) {
    await userData.update((current) => ({ ...current, installId: randomUUID() }))
  }
  await storage.setItem(DEVICE_ID_KEY, deviceId)
}
