import { hash } from 'node:crypto'
import type { Database } from '../db/client'

/** The context of an operation on one installation's data. */
export interface InstallationScope {
  sql: Database
  installIdHash: Buffer
  now: Date
}

/** A random UUID has enough entropy that an unsalted hash cannot be reversed. */
export function hashInstallId(installId: string): Buffer {
  return hash('sha256', installId.toLowerCase(), 'buffer')
}
