import { Directory, File, Paths } from 'expo-file-system'
import type { CacheFiles } from '@/lib/services'
import { writeFileAtomically } from './write-file'

/** Uses the document directory, because the system may purge the cache directory while the phone is offline. */
export function createCacheFiles(): CacheFiles {
  const directory = new Directory(Paths.document, 'responses')

  function writeFile(name: string, content: string | Uint8Array): void {
    directory.create({ idempotent: true })
    writeFileAtomically(directory, name, content)
  }

  return {
    readText: (name) => {
      const file = new File(directory, name)
      return file.exists ? file.textSync() : null
    },
    writeText: writeFile,
    getImageUri: (name) => {
      const file = new File(directory, name)
      return file.exists ? file.uri : null
    },
    writeImage: writeFile,
    deleteFile: (name) => new File(directory, name).delete(),
    listFiles: () => {
      const entries = directory.exists ? directory.list() : []
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, modifiedAtMs: file.lastModified ?? 0 }))
    },
  }
}
