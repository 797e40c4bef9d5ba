import type { Queryable } from './client'

export type Dataset = 'sources' | 'air' | 'fires' | 'forecasts' | 'hotspots'

/** Every public read starts with the version query, so this timeout detects a hung database. */
const VERSION_QUERY_TIMEOUT_MS = 3000

/** Call this last in the transaction that changes the dataset: it locks the dataset's row until commit. */
export async function incrementDatasetVersion(sql: Queryable, dataset: Dataset): Promise<void> {
  await sql`
    insert into dataset_versions (dataset, version) values (${dataset}, 1)
    on conflict (dataset) do update set version = dataset_versions.version + 1`
}

export async function selectDatasetVersions(sql: Queryable): Promise<Map<Dataset, string>> {
  const rows = await sql<{ dataset: Dataset; version: string }[]>`
    select dataset, version from dataset_versions
  `.signal(AbortSignal.timeout(VERSION_QUERY_TIMEOUT_MS))
  return new Map(rows.map(({ dataset, version }) => [dataset, version]))
}
