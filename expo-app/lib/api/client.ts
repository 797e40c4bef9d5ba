import axios, { isAxiosError, type AxiosInstance } from 'axios'
import type { z } from 'zod'
import { CorrectedClock } from './corrected-clock'
import type { CacheEntry, ResponseCache } from './response-cache'

const REQUEST_TIMEOUT_MS = 10_000

export const INSTALL_ID_HEADER = 'X-Install-Id'

/** A GET endpoint with its parameters. `path` is also the cache key and the query key. */
export interface Resource<Data> {
  path: string
  schema: z.ZodType<Data>
  refreshIntervalMs: number
}

/** `offline` means that no response arrived. `server` is an error status or an invalid body. */
export type RequestFailure = 'offline' | 'notFound' | 'server'

export function classifyFailure(error: unknown): RequestFailure {
  if (!isAxiosError(error)) return 'server'
  if (!error.response?.status) return 'offline'
  return error.response.status === 404 ? 'notFound' : 'server'
}

export class ApiClient {
  /** For writes. It adds the install id unless the request sets `INSTALL_ID_HEADER` itself. */
  readonly http: AxiosInstance
  /** Use this, not `new Date()`, for any time that is compared with one from the server. */
  readonly clock: CorrectedClock

  constructor(
    apiUrl: string,
    getInstallId: () => string,
    readonly cache: ResponseCache,
  ) {
    this.clock = new CorrectedClock(cache)
    this.http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS })
    this.http.interceptors.request.use((config) => {
      if (!config.headers.has(INSTALL_ID_HEADER))
        config.headers.set(INSTALL_ID_HEADER, getInstallId())
      return config
    })
  }

  readCachedResource<Data>({ path, schema }: Resource<Data>): CacheEntry<Data> | null {
    return this.cache.readEntry(path, schema)
  }

  /** Sends a conditional GET and caches the result. A 304 renews the `fetchedAt` of `cached`. */
  async fetchResource<Data>(
    resource: Resource<Data>,
    signal?: AbortSignal,
    cached: CacheEntry<Data> | null = this.readCachedResource(resource),
  ): Promise<CacheEntry<Data>> {
    let response = await this.http.get<unknown>(resource.path, {
      signal,
      headers: { 'If-None-Match': cached?.meta.etag },
      validateStatus: (status) => status === 200 || status === 304,
    })
    if (response.status === 304 && !cached)
      response = await this.http.get(resource.path, { signal })

    const { data, etag } =
      response.status === 304 && cached
        ? { data: cached.data, etag: cached.meta.etag }
        : { data: resource.schema.parse(response.data), etag: response.headers.etag ?? null }
    this.clock.recordServerDate(response.headers.date)
    const fetchedAt = this.clock.getNow().toISOString()
    const entry = { meta: { key: resource.path, fetchedAt, etag }, data }
    this.cache.writeEntry(entry)
    return entry
  }
}
