import { instantSchema } from '@southerly/core'
import { z } from 'zod'
import type { CacheFiles } from '../services'

const MAX_FILE_COUNT = 1000

const cacheMetaSchema = z.object({
  key: z.string(),
  fetchedAt: instantSchema,
  etag: z.string().nullable(),
})
export type CacheMeta = z.infer<typeof cacheMetaSchema>

const cacheFileSchema = z.object({ meta: cacheMetaSchema, data: z.unknown() })

export interface CacheEntry<Data> {
  meta: CacheMeta
  data: Data
}

/** One file per response, holding the ETag together with its body. Entries never expire by age. */
export class ResponseCache {
  constructor(private readonly files: CacheFiles) {}

  /** Returns null if the entry is missing, corrupt or does not match `schema`. */
  readEntry<Data>(key: string, schema: z.ZodType<Data>): CacheEntry<Data> | null {
    try {
      const text = this.files.readText(getFileName(key))
      if (text === null) return null
      const { meta, data } = cacheFileSchema.parse(JSON.parse(text))
      return meta.key === key ? { meta, data: schema.parse(data) } : null
    } catch {
      return null
    }
  }

  writeEntry(entry: CacheEntry<unknown>): void {
    try {
      this.files.writeText(getFileName(entry.meta.key), JSON.stringify(entry))
    } catch {
      // Storage is full. The response is still displayed, and the previous entry keeps its own date.
    }
  }

  /** Deletes the least recently written files beyond `maxFileCount`. */
  pruneEntries(maxFileCount: number = MAX_FILE_COUNT): void {
    const newestFirst = this.files.listFiles().sort((a, b) => b.modifiedAtMs - a.modifiedAtMs)
    for (const { name } of newestFirst.slice(maxFileCount)) this.files.deleteFile(name)
  }

  deleteAllEntries(): void {
    this.pruneEntries(0)
  }
}

function getFileName(key: string): string {
  return `${key.replace(/[^\w.-]/g, '_')}.json`
}
