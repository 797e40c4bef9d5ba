import type { CacheFiles } from '@/lib/services'

const TEXT_PREFIX = 'cacheFile:'
const MODIFIED_AT_PREFIX = 'cacheFileModifiedAt:'

/** Stands in for expo-file-system, which has no browser implementation. */
export const browserCacheFiles: CacheFiles = {
  readText: (name) => localStorage.getItem(TEXT_PREFIX + name),
  writeText: (name, text) => {
    localStorage.setItem(TEXT_PREFIX + name, text)
    localStorage.setItem(MODIFIED_AT_PREFIX + name, String(Date.now()))
  },
  getImageUri: (name) => browserCacheFiles.readText(name),
  writeImage: (name, pngBytes) => {
    const base64 = btoa(Array.from(pngBytes, (byte) => String.fromCharCode(byte)).join(''))
    browserCacheFiles.writeText(name, `data:image/png;base64,${base64}`)
  },
  deleteFile: (name) => {
    localStorage.removeItem(TEXT_PREFIX + name)
    localStorage.removeItem(MODIFIED_AT_PREFIX + name)
  },
  listFiles: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(TEXT_PREFIX))
      .map((key) => key.slice(TEXT_PREFIX.length))
      .map((name) => ({
        name,
        modifiedAtMs: Number(localStorage.getItem(MODIFIED_AT_PREFIX + name)),
      })),
}
