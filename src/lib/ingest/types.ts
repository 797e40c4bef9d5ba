import type { FireEvent, Observation } from '@southerly/core'
import type { Database, Transaction } from '../db/client'
import type { Dataset } from '../db/dataset-versions'
import type { PollSummary } from '../db/source-states'
import type { FetchContext } from '../fetchers/types'
import type { SourceDefinition } from '../sources/types'

/** The outcome of a poll's network phase. */
export interface FetchedPoll extends PollSummary {
  /**
   * Writes the data and its alerts in the poll's transaction. `now` is the time after the fetch.
   * Returns the datasets that changed.
   */
  storeChanges(transaction: Transaction, now: Date): Promise<Dataset[]>
}

/** Fetches one source. `sql` is for reads before the fetch; all writes belong in `storeChanges`. */
export type SourcePoller = (
  source: SourceDefinition,
  context: FetchContext,
  sql: Database,
) => Promise<FetchedPoll>

/** An event that a poll added or changed. */
export interface FireEventChange {
  /** Null if the event is new, or returned more than 10 minutes after leaving the feed and was not held. */
  previous: FireEvent | null
  current: FireEvent
}

/** A monitor's latest value, where it is later than the one held before the poll. */
export interface NewObservation extends Observation {
  monitorId: string
}
