import { classifyFailure, type RequestFailure } from '../api/client'
import { listPendingWrites } from './pending-writes'
import { hasUnansweredWrite } from './sync-state'
import {
  fetchWatchList,
  prepareSyncState,
  removeRetiredId,
  sendPushToken,
  sendWrite,
  type SyncContext,
} from './sync-steps'

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 60_000

/** An unanswered write can reach the server after a newer one, so the result is checked again this much later. */
const RECHECK_DELAY_MS = 30_000

/** `superseded` means that the user's data changed, so the pass's remaining writes are outdated. */
type PassResult = 'succeeded' | 'failed' | 'superseded'

/** Exponential back-off with jitter, so that phones do not all retry at once after an outage. */
function computeRetryDelayMs(retryCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS)
  return maxDelayMs * (0.5 + Math.random() / 2)
}

function captureFailure(step: Promise<void>): Promise<RequestFailure | null> {
  return step.then(() => null, classifyFailure)
}

/**
 * Keeps the server's watches and push token equal to the phone's. It stores no queue: each pass
 * derives its writes from the user's data and the confirmed state, and sends them one at a time.
 */
export class SyncEngine {
  private activeRun: Promise<void> | null = null
  private isPassRequested = false
  private isWatchListStale = true
  private isTokenStale = true
  private isRecheckDue = false
  private isStarted = false
  private retryCount = 0
  /** By retired install id: when this process first deleted it on the server. */
  private readonly firstDeletedAtMs = new Map<string, number>()
  private revalidationTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly context: SyncContext) {}

  /** Syncs now, after each change and after each failure. Returns the function that stops it. */
  start(): () => void {
    this.isStarted = true
    const unsubscribe = this.context.userData.subscribe(() => void this.flushChanges())
    void this.revalidate()
    return () => {
      this.isStarted = false
      clearTimeout(this.revalidationTimer)
      unsubscribe()
    }
  }

  /** Sends the pending writes. Resolves when the attempt ends, and never rejects. */
  flushChanges(): Promise<void> {
    this.isPassRequested = true
    this.activeRun ??= this.runRequestedPasses()
    return this.activeRun
  }

  /** Like `flushChanges`, but also reads the server's watches and sends the token again. */
  revalidate(): Promise<void> {
    this.isWatchListStale = true
    this.isTokenStale = true
    return this.flushChanges()
  }

  private async runRequestedPasses(): Promise<void> {
    clearTimeout(this.revalidationTimer)
    let result: PassResult
    do {
      this.isPassRequested = false
      // A pass rejects only if the phone's storage cannot be written.
      result = await this.runPass().catch((): PassResult => 'failed')
    } while (this.isPassRequested || result === 'superseded')
    this.activeRun = null

    if (result === 'failed') {
      this.scheduleRevalidation(computeRetryDelayMs(this.retryCount))
      this.retryCount += 1
    } else {
      if (this.isRecheckDue) this.scheduleRevalidation(RECHECK_DELAY_MS)
      this.retryCount = 0
    }
  }

  private scheduleRevalidation(delayMs: number): void {
    if (!this.isStarted) return
    this.revalidationTimer = setTimeout(() => {
      this.isRecheckDue = false
      void this.revalidate()
    }, delayMs)
  }

  /** A delayed PUT recreates a deleted installation, so its id is kept until a second, later delete. */
  private async recordDeletion(installId: string): Promise<void> {
    const deletedAtMs = this.firstDeletedAtMs.get(installId) ?? Date.now()
    this.firstDeletedAtMs.set(installId, deletedAtMs)
    if (Date.now() - deletedAtMs < RECHECK_DELAY_MS) this.isRecheckDue = true
    else await removeRetiredId(this.context, installId)
  }

  /** A request without a response ends the pass. Any other failure leaves the later steps to run. */
  private async runPass(): Promise<PassResult> {
    const { context } = this
    const userData = context.userData.getState()
    await prepareSyncState(context, userData)
    const { installId, installation } = context.syncState.getState()
    this.isRecheckDue ||= hasUnansweredWrite(context.syncState.getState())
    const failures: (RequestFailure | null)[] = []

    if (installId !== null && this.isWatchListStale) {
      this.isWatchListStale = false
      const failure = await captureFailure(fetchWatchList(context, installId))
      if (failure) this.isWatchListStale = true
      if (failure === 'offline') return 'failed'
      failures.push(failure)
    }

    for (const write of listPendingWrites(userData, context.syncState.getState())) {
      if (context.userData.getState() !== userData) return 'superseded'
      const failure = await captureFailure(sendWrite(context, write))
      if (failure === 'offline') return 'failed'
      if (!failure && write.type === 'deleteInstallation')
        await this.recordDeletion(write.installId)
      failures.push(failure)
    }

    if (context.userData.getState() !== userData) return 'superseded'
    if (installId !== null && (this.isTokenStale || installation === null)) {
      this.isTokenStale = false
      const failure = await captureFailure(sendPushToken(context, installId))
      if (failure) this.isTokenStale = true
      failures.push(failure)
    }
    return failures.some(Boolean) ? 'failed' : 'succeeded'
  }
}
