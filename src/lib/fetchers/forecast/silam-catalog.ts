import { differenceInHours } from 'date-fns/differenceInHours'
import { z } from 'zod'
import { decodeText, decodeXml, quoteExcerpt } from '../decode'
import type { ProviderResponse } from '../types'

/** The length of a run whose catalogue entry states none. */
const DEFAULT_RUN_HOUR_COUNT = 168

const RUN_PATH_PATTERN = /_RUN_(\d{4}-\d\d-\d\dT\d\d:00:00Z)$/i
const DATASET_NAME_PATTERN = /silam_glob_v\d+(?:_\d+){0,3}_sfc\b/g

const datasetSchema = z.object({
  '@urlPath': z.string().optional(),
  timeCoverage: z.object({ end: z.iso.datetime({ offset: true }).optional() }).optional(),
  get dataset(): z.ZodOptional<z.ZodArray<typeof datasetSchema>> {
    return z.array(datasetSchema).optional()
  },
})
type CatalogDataset = z.infer<typeof datasetSchema>

export interface SilamRunInfo {
  runAt: Date
  hourCount: number
}

function listRuns(dataset: CatalogDataset): SilamRunInfo[] {
  const runAt = new Date(RUN_PATH_PATTERN.exec(dataset['@urlPath'] ?? '')?.[1] ?? NaN)
  if (Number.isNaN(runAt.getTime())) return (dataset.dataset ?? []).flatMap(listRuns)
  const end = dataset.timeCoverage?.end
  return [{ runAt, hourCount: end ? differenceInHours(end, runAt) : DEFAULT_RUN_HOUR_COUNT }]
}

/** Returns the newest complete run of a THREDDS runs catalogue, whose order is arbitrary. */
export function decodeNewestSilamRun(response: ProviderResponse): SilamRunInfo {
  const { catalog } = decodeXml(response, z.object({ catalog: datasetSchema }), ['dataset'])
  const runs = listRuns(catalog).sort(
    (first, second) => second.runAt.getTime() - first.runAt.getTime(),
  )
  if (runs.length === 0) throw new Error('Expected at least one run in the catalogue')
  const [newest, previous = newest] = runs
  // A run that is shorter than its predecessor may still be being written.
  return newest.hourCount < previous.hourCount ? previous : newest
}

/** Returns the name of the global surface dataset with the highest version in the root catalogue. */
export function decodeNewestSilamDataset(response: ProviderResponse): string {
  const text = decodeText(response)
  const names = [...text.matchAll(DATASET_NAME_PATTERN)].map(([name]) => name)
  // Without its suffix, v6_1 sorts before v6_1_1.
  const newestPrefix = names
    .map((name) => name.replace(/_sfc$/, ''))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .at(-1)
  if (newestPrefix === undefined) {
    throw new Error(`Expected a silam_glob_v*_sfc dataset in ${quoteExcerpt(text)}`)
  }
  return `${newestPrefix}_sfc`
}
