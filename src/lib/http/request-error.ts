/** A failed provider request. The message is public: it holds no path, query, header or body. */
export class ProviderRequestError extends Error {
  readonly isRetryable: boolean
  /** The delay that the provider requested in `Retry-After`, or 0. */
  readonly retryAfterMs: number

  constructor(message: string, options: { isRetryable: boolean; retryAfterMs?: number }) {
    super(message)
    this.name = 'ProviderRequestError'
    this.isRetryable = options.isRetryable
    this.retryAfterMs = options.retryAfterMs ?? 0
  }
}
