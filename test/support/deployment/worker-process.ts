import { execaNode } from 'execa'
import { ROOT_DIRECTORY } from '../../../dev/server-process'

/** Spawns a worker entry as `npm run worker` does. */
export function spawnWorker(
  [entryPath, ...entryArguments]: string[],
  variables: Record<string, string>,
) {
  const subprocess = execaNode(entryPath, entryArguments, {
    nodeOptions: ['--import', 'tsx'],
    cwd: ROOT_DIRECTORY,
    env: { LOG_LEVEL: 'info', ...variables },
    ipc: false,
    reject: false,
  })
  const worker = {
    log: '',
    hasExited: false,
    exitCode: subprocess.then((result) => {
      worker.hasExited = true
      return result.exitCode
    }),
    /** Resolves to the exit code. */
    sendSignal(signal: NodeJS.Signals) {
      if (!worker.hasExited) process.kill(subprocess.pid!, signal)
      return worker.exitCode
    },
  }
  subprocess.stderr.on('data', (chunk) => (worker.log += chunk))
  return worker
}
