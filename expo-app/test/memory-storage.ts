import type { CacheFiles, KeyValueStorage } from '@/lib/services'

export function createMemoryKeyValueStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries))
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  }
}

export function createMemoryCacheFiles(): CacheFiles {
  const files = new Map<string, { text: string; modifiedAtMs: number }>()
  let writeCount = 0
  return {
    readText: (name) => files.get(name)?.text ?? null,
    writeText: (name, text) => void files.set(name, { text, modifiedAtMs: ++writeCount }),
    getImageUri: (name) => (files.has(name) ? `file:///${name}` : null),
    writeImage: (name) => void files.set(name, { text: '', modifiedAtMs: ++writeCount }),
    deleteFile: (name) => void files.delete(name),
    listFiles: () => [...files].map(([name, { modifiedAtMs }]) => ({ name, modifiedAtMs })),
  }
}
