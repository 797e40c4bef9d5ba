import type { AlertLog } from '@southerly/core'
import { z } from 'zod'
import type { KeyValueStorage } from '../services'
import { loadDocumentStore, type DocumentStore } from '../storage/document-store'
import type { UserData } from '../storage/user-data'

/** The server retries only an installation's newest push, so a short history finds every duplicate. */
const MAX_PUSH_ID_COUNT = 100

const alertStateSchema = z.object({
  /** The installation that the ids belong to. */
  installId: z.uuid(),
  readAlertIds: z.array(z.string()),
  /** Oldest first. */
  receivedPushIds: z.array(z.string()),
})
export type AlertState = z.infer<typeof alertStateSchema>

function createAlertState(installId: string): AlertState {
  return { installId, readAlertIds: [], receivedPushIds: [] }
}

/** Loads the alert state, and erases it whenever a reset replaces the install id. */
export async function loadAlertState(
  storage: KeyValueStorage,
  userData: DocumentStore<UserData>,
): Promise<DocumentStore<AlertState>> {
  const store = await loadDocumentStore(storage, {
    key: 'southerly.alertState',
    version: 1,
    schema: alertStateSchema,
    createInitialValue: () => createAlertState(userData.getState().installId),
  })

  async function eraseRetiredState({ installId }: UserData): Promise<void> {
    if (store.getState().installId === installId) return
    try {
      await store.update(() => createAlertState(installId))
      await store.deleteBackup()
    } catch {
      // The next change or launch tries again. The retired ids match no new alert meanwhile.
    }
  }

  await eraseRetiredState(userData.getState())
  userData.subscribe(eraseRetiredState)
  return store
}

export function listUnreadAlerts(state: AlertState, alerts: AlertLog[]): AlertLog[] {
  const readIds = new Set(state.readAlertIds)
  return alerts.filter(({ id }) => !readIds.has(id))
}

/** `alerts` is the whole history, so the ids of alerts that have left it are dropped. */
export function markAlertsRead(state: AlertState, alerts: AlertLog[]): AlertState {
  if (listUnreadAlerts(state, alerts).length === 0) return state
  return { ...state, readAlertIds: alerts.map(({ id }) => id) }
}

/** Records a push's id, and resolves to true unless it was already recorded. */
export async function recordPushId(
  store: DocumentStore<AlertState>,
  pushId: string,
): Promise<boolean> {
  let isNew = true
  try {
    await store.update((state) => {
      isNew = !state.receivedPushIds.includes(pushId)
      const receivedPushIds = [...state.receivedPushIds, pushId].slice(-MAX_PUSH_ID_COUNT)
      return isNew ? { ...state, receivedPushIds } : state
    })
  } catch {
    // Storage is full. The push is still presented, and so would its duplicate be.
  }
  return isNew
}
