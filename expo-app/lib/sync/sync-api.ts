import {
  apiErrorSchema,
  installationSchema,
  watchSchema,
  type Installation,
  type InstallationInput,
  type Watch,
  type WatchInput,
} from '@southerly/core'
import { HttpStatusCode, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios'
import { INSTALL_ID_HEADER } from '../api/client'

/** Each call names its installation, because a reset can replace the current one at any time. */
export interface SyncApi {
  listWatches(installId: string): Promise<Watch[]>
  /** Resolves to the server's reason if it refuses this input. Rejects on a failure that a retry may fix. */
  putWatch(
    installId: string,
    placeId: string,
    input: WatchInput,
  ): Promise<{ refusal: string | null }>
  deleteWatch(installId: string, placeId: string): Promise<void>
  putInstallation(installId: string, input: InstallationInput): Promise<Installation>
  deleteInstallation(installId: string): Promise<void>
}

const REFUSAL_STATUSES = [
  HttpStatusCode.BadRequest,
  HttpStatusCode.Conflict,
  HttpStatusCode.PayloadTooLarge,
  HttpStatusCode.UnprocessableEntity,
]

export function getWatchPath(placeId: string): string {
  return `/watches/${encodeURIComponent(placeId)}`
}

function getRefusal(error: unknown): string | undefined {
  const response = isAxiosError(error) ? error.response : undefined
  if (!response || !REFUSAL_STATUSES.includes(response.status)) return undefined
  return apiErrorSchema.safeParse(response.data).data?.error.message
}

function buildConfig(installId: string, expectedStatus = HttpStatusCode.Ok): AxiosRequestConfig {
  return {
    headers: { [INSTALL_ID_HEADER]: installId },
    validateStatus: (status) => status === expectedStatus,
  }
}

/** Statuses and bodies are checked, so that a proxy's or captive portal's page never confirms a write. */
export function createSyncApi(http: AxiosInstance): SyncApi {
  return {
    async listWatches(installId) {
      const response = await http.get('/watches', buildConfig(installId))
      return watchSchema.array().parse(response.data)
    },
    async putWatch(installId, placeId, input) {
      try {
        const response = await http.put(getWatchPath(placeId), input, buildConfig(installId))
        watchSchema.parse(response.data)
        return { refusal: null }
      } catch (error) {
        const refusal = getRefusal(error)
        if (refusal === undefined) throw error
        return { refusal }
      }
    },
    async deleteWatch(installId, placeId) {
      await http.delete(getWatchPath(placeId), buildConfig(installId, HttpStatusCode.NoContent))
    },
    async putInstallation(installId, input) {
      const response = await http.put('/installation', input, buildConfig(installId))
      return installationSchema.parse(response.data)
    },
    async deleteInstallation(installId) {
      await http.delete('/installation', buildConfig(installId, HttpStatusCode.NoContent))
    },
  }
}
