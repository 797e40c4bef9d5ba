import { hash } from 'node:crypto'
import type { InstallationScope } from '../alerts/installation-scope'
import type { Database } from '../db/client'
import { consumeRateLimit, type RateLimit } from '../db/rate-limits'
import { findClientNetwork, readTrustedProxyHops } from './client-address'
import { ApiError } from './errors'

export const RATE_LIMITS = {
  installation: { name: 'writes per installation', maxCount: 120, windowSeconds: 60 },
  // High, because a mobile carrier puts thousands of phones behind one address.
  address: { name: 'writes per address', maxCount: 3000, windowSeconds: 60 },
  testAlert: { name: 'test alerts', maxCount: 5, windowSeconds: 600 },
} satisfies Record<string, RateLimit>

async function enforceRateLimit(
  sql: Database,
  limit: RateLimit,
  key: string | Buffer,
): Promise<void> {
  const retryAfterMs = await consumeRateLimit(sql, limit, hash('sha256', key, 'base64url'))
  if (retryAfterMs === null) return
  const message = `The limit of ${limit.maxCount} ${limit.name} in ${limit.windowSeconds} seconds was reached`
  throw new ApiError(429, 'rate_limited', message, {
    'Retry-After': String(Math.max(1, Math.ceil(retryAfterMs / 1000))),
  })
}

/** Throws a 429. A write refused for its installation does not count against others at its address. */
export async function enforceWriteLimits(
  { sql, installIdHash }: InstallationScope,
  headers: Headers,
): Promise<void> {
  await enforceRateLimit(sql, RATE_LIMITS.installation, installIdHash)
  const network = findClientNetwork(headers, readTrustedProxyHops(process.env))
  if (network !== null) await enforceRateLimit(sql, RATE_LIMITS.address, network)
}

/** Throws a 429. */
export function enforceTestAlertLimit({ sql, installIdHash }: InstallationScope): Promise<void> {
  return enforceRateLimit(sql, RATE_LIMITS.testAlert, installIdHash)
}
