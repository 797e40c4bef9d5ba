import { createHash } from 'node:crypto'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { execa } from 'execa'
import { runOnMaintenanceDatabase } from '../database'
import { ROOT_DIRECTORY } from '../server-process'

const INPUT_DIRECTORIES = ['core/src', 'src']
const INPUT_FILES = ['next.config.ts', 'package-lock.json']

/** `next build` empties .next, so this file exists only after a complete build by `buildApi`. */
const INPUT_HASH_PATH = path.join(ROOT_DIRECTORY, '.next/input-hash')

async function hashBuildInputs(): Promise<string> {
  const filePaths = INPUT_FILES.map((name) => path.join(ROOT_DIRECTORY, name))
  for (const directory of INPUT_DIRECTORIES) {
    const entries = await readdir(path.join(ROOT_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    })
    const sourceFiles = entries.filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    filePaths.push(...sourceFiles.map((entry) => path.join(entry.parentPath, entry.name)))
  }
  const hash = createHash('sha256')
  for (const filePath of filePaths.sort()) hash.update(filePath).update(await readFile(filePath))
  return hash.digest('hex')
}

/** Runs `next build` unless the build is current. Concurrent test processes share one build. */
export async function buildApi(): Promise<void> {
  await runOnMaintenanceDatabase((sql) =>
    sql.begin(async (transaction) => {
      await transaction`select pg_advisory_xact_lock(hashtext(${INPUT_HASH_PATH}))`
      const inputHash = await hashBuildInputs()
      if (inputHash === (await readFile(INPUT_HASH_PATH, 'utf8').catch(() => null))) return

      await execa('next', ['build'], {
        cwd: ROOT_DIRECTORY,
        preferLocal: true,
        env: { NODE_ENV: 'production', NEXT_TELEMETRY_DISABLED: '1' },
      })
      await writeFile(INPUT_HASH_PATH, inputHash)
    }),
  )
}
