import type { FireEvent, Monitor, Reading } from '@southerly/core'

export interface ProviderRequest {
  url: string
  method?: 'GET' | 'HEAD' | 'POST'
  headers?: Record<string, string>
  body?: string
  /** The timeout of one attempt, including the body transfer. */
  timeoutMs?: number
  /** Non-2xx statuses that are returned to the caller instead of being thrown. */
  acceptedStatuses?: number[]
}

export interface ProviderResponse {
  status: number
  headers: Headers
  body: Uint8Array
}

/** Performs a request with retries. A 304 is resolved internally to the previous response. */
export type HttpClient = (request: ProviderRequest) => Promise<ProviderResponse>

/** JSON state that a fetcher keeps across polls and restarts, such as a queued job id. */
export interface Checkpoint {
  /** The last saved value, or null. The fetcher validates it. */
  value: unknown
  /** Commits immediately, even if the poll later fails. */
  save(value: unknown): Promise<void>
}

export interface FetchContext {
  sendRequest: HttpClient
  baseUrl: string
  credential: string | null
  now: Date
  checkpoint: Checkpoint
}

export interface RejectedRecord {
  reason: string
}

export interface FetchResult {
  /** The feed's own build time, or for periodic data the time of its newest item. Null if unknown. */
  builtAt: Date | null
  rejected: RejectedRecord[]
}

export interface AirFetchResult extends FetchResult {
  monitors: Monitor[]
  /** Normalised, unique by monitor and time, and never later than `now`. */
  readings: Reading[]
}

/** A fire event as its feed reports it, before ingest assigns the stable id. */
export interface FireRecord extends Omit<
  FireEvent,
  'id' | 'sourceId' | 'missingSince' | 'retiredAt'
> {
  /** The most stable identifier that the feed offers. Unique within one result. */
  feedKey: string
  /** True if a re-issue gets a new `feedKey`, so ingest must find its predecessor by area overlap. */
  matchesByOverlap: boolean
}

export interface RejectedFireRecord extends RejectedRecord {
  /** Null if the key itself is unreadable. A known event with this key keeps its last good version. */
  feedKey: string | null
  /** True if the record is, or may be, a fire warning. */
  isWarning: boolean
}

export interface FireFetchResult extends FetchResult {
  events: FireRecord[]
  rejected: RejectedFireRecord[]
  /** Keys of building, vehicle and unspecified fires. A known event retyped as one stays listed. */
  otherFireKeys: string[]
}

/** Fetchers translate only. They throw an error that names the cause if the response has the wrong shape. */
export type AirFetcher = (context: FetchContext) => Promise<AirFetchResult>
export type FireFetcher = (context: FetchContext) => Promise<FireFetchResult>
