import type { SourceKind, StateCode } from '@southerly/core'

/** The static description of a source. It imports no decoder, so the API process can load it. */
export interface SourceDefinition {
  id: string
  name: string
  kind: SourceKind
  state: StateCode | null
  coverage: string
  /** The polling interval. */
  cadenceMinutes: number
  /** The source is frozen once its `builtAt` is older than this. Null if the feed has no build time. */
  frozenAfterMinutes: number | null
  attribution: string
  attributionUrl: string
  /** The provider's address without a trailing slash. The fetcher appends the path. */
  defaultBaseUrl: string
  /** The environment variable that holds the required key or the reference of the publisher's permission. */
  credentialVariable?: string
}
