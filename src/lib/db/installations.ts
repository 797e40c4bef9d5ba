import type { InstallationInput } from '@southerly/core'
import type { Queryable, Transaction } from './client'

export interface StoredInstallation {
  id: number
  pushToken: string | null
  createdAt: Date
}

export async function selectInstallationId(
  sql: Queryable,
  installIdHash: Buffer,
): Promise<number | null> {
  const rows = await sql<{ id: number }[]>`
    select id from installations where install_id_hash = ${installIdHash}`
  return rows.at(0)?.id ?? null
}

/** Locks the installation's row until commit, which serialises its writes. */
export async function lockInstallation(
  transaction: Transaction,
  installIdHash: Buffer,
): Promise<StoredInstallation | null> {
  const rows = await transaction<StoredInstallation[]>`
    select id, push_token, created_at from installations
    where install_id_hash = ${installIdHash} for update`
  return rows.at(0) ?? null
}

export async function lockOrCreateInstallation(
  transaction: Transaction,
  installIdHash: Buffer,
  now: Date,
): Promise<StoredInstallation> {
  // An upsert alone would use up an id on every write.
  const existing = await lockInstallation(transaction, installIdHash)
  if (existing) return existing
  const [installation] = await transaction<StoredInstallation[]>`
    insert into installations (install_id_hash, created_at) values (${installIdHash}, ${now})
    on conflict (install_id_hash) do update set created_at = installations.created_at
    returning id, push_token, created_at`
  return installation
}

/** Stores the token and platform, and takes the token from any other installation that has it. */
export async function updateInstallation(
  transaction: Transaction,
  id: number,
  { pushToken, platform }: InstallationInput,
): Promise<void> {
  if (pushToken !== null) {
    await transaction`select pg_advisory_xact_lock(hashtext('push token'), hashtext(${pushToken}))`
    await transaction`
      update installations set push_token = null where push_token = ${pushToken} and id <> ${id}`
  }
  await transaction`
    update installations set push_token = ${pushToken}, platform = ${platform} where id = ${id}`
}

/** Deletes the installation and its alerts. Its watches must already be deleted. */
export async function deleteInstallation(transaction: Transaction, id: number): Promise<void> {
  // In this order, a row that delivery is moving from the outbox to the history cannot escape.
  await transaction`delete from outbox where installation_id = ${id}`
  await transaction`delete from alert_history where installation_id = ${id}`
  await transaction`delete from installations where id = ${id}`
}

/** Returns tokens by installation id. An installation with no token is omitted. */
export async function selectPushTokens(
  sql: Queryable,
  ids: number[],
): Promise<Map<number, string>> {
  const rows = await sql<{ id: number; pushToken: string | null }[]>`
    select id, push_token from installations where id = any(${ids}::integer[])`
  return new Map(rows.flatMap(({ id, pushToken }) => (pushToken ? [[id, pushToken]] : [])))
}

export async function clearPushTokens(sql: Queryable, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return
  await sql`update installations set push_token = null where push_token = any(${tokens}::text[])`
}
