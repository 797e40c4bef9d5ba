import { File, type Directory } from 'expo-file-system'

/** Writes to a temporary file and renames it, so a reader never sees partial content. */
export function writeFileAtomically(
  directory: Directory,
  name: string,
  content: string | Uint8Array,
): void {
  const temporaryFile = new File(directory, `${name}.tmp`)
  temporaryFile.write(content)
  temporaryFile.moveSync(new File(directory, name), { overwrite: true })
}
