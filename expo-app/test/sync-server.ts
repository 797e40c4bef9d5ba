import { MAX_PLACE_COUNT } from '@southerly/core'
import { AxiosError } from 'axios'

function buildError(status, message) {
  return { status, data: { error: { code: 'scripted', message } } }
}

const FAULT_RESPONSES = {
  serverError: buildError(500, 'Scripted failure'),
  rateLimited: buildError(429, 'Scripted rate limit'),
  captivePortal: { status: 200, data: '<html>Sign in to this network</html>' },
}

export const SYNC_FAULTS = ['offline', 'lostResponse', ...Object.keys(FAULT_RESPONSES)]

/** An in-memory model of the installation routes, reached through an axios adapter. */
export class SyncServer {
  /** By install id: `{ pushToken, watches }`, with the watches by place id. */
  installations = new Map()
  /** Every attempt, as in "PUT /watches/home". */
  requests = []
  refusedPlaceIds = new Set()
  /** Runs before each request is applied. It may wait, and may return one of `SYNC_FAULTS`. */
  interceptRequest = null

  getWatches(installId) {
    return this.installations.get(installId)?.watches ?? {}
  }

  adapter = async (config) => {
    const request = `${config.method.toUpperCase()} ${config.url}`
    this.requests.push(request)
    const fault = await this.interceptRequest?.(request)
    if (fault === 'offline') throw new AxiosError('Network Error')
    const response = FAULT_RESPONSES[fault] ?? this.applyRequest(config)
    if (fault === 'lostResponse') throw new AxiosError('Network Error')
    if (config.validateStatus(response.status)) return response
    throw new AxiosError('Unexpected status', undefined, config, undefined, response)
  }

  private getOrCreateInstallation(installId) {
    if (!this.installations.has(installId))
      this.installations.set(installId, { pushToken: null, watches: {} })
    return this.installations.get(installId)
  }

  private putWatch(installId, placeId, input) {
    const otherIds = Object.keys(this.getWatches(installId)).filter((id) => id !== placeId)
    if (otherIds.length >= MAX_PLACE_COUNT) return buildError(409, '20 places maximum')
    if (this.refusedPlaceIds.has(placeId)) return buildError(400, 'name: scripted refusal')
    const watch = { ...input, placeId, lastAlertAt: null }
    this.getOrCreateInstallation(installId).watches[placeId] = watch
    return { status: 200, data: watch }
  }

  private applyRequest({ method, url, headers, data }) {
    const installId = headers.get('X-Install-Id')
    const placeId = url.split('/').at(2)
    if (method === 'get') return { status: 200, data: Object.values(this.getWatches(installId)) }
    if (method === 'delete') {
      if (placeId) delete this.getWatches(installId)[placeId]
      else this.installations.delete(installId)
      return { status: 204 }
    }
    const input = JSON.parse(data)
    if (placeId) return this.putWatch(installId, placeId, input)
    this.getOrCreateInstallation(installId).pushToken = input.pushToken
    const createdAt = new Date().toISOString()
    return { status: 200, data: { ...input, createdAt, isPushChannelConfigured: true } }
  }
}
