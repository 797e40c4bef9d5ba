import postgres from 'postgres'

/** A connection pool. Result columns are converted from snake_case to camelCase. */
export type Database = postgres.Sql
export type Transaction = postgres.TransactionSql
export type Queryable = Database | Transaction

export function connectDatabase(
  databaseUrl: string,
  maxConnections: number = 10,
  options: postgres.Options<Record<string, never>> = {},
): Database {
  return postgres(databaseUrl, {
    max: maxConnections,
    connect_timeout: 5,
    idle_timeout: 90,
    // Seconds between reconnection attempts. The default grows to 20, which prolongs an outage.
    backoff: () => 0.5,
    transform: { column: { from: postgres.toCamel, to: postgres.fromCamel } },
    onnotice: () => {},
    ...options,
  })
}

/** Calls `onReconnect` each time the server is reachable again after a lost connection, until the pool ends. */
export async function listenForReconnect(sql: Database, onReconnect: () => void): Promise<void> {
  let connectionCount = 0
  // Nothing notifies this channel. The driver reopens a listening connection and reports each time.
  await sql.listen(
    'reconnect',
    () => {},
    () => {
      connectionCount += 1
      if (connectionCount > 1) onReconnect()
    },
  )
}
