import { fileURLToPath } from 'node:url'
import { execa } from 'execa'

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

/** Runs `npm run -s <script> -- <args>` as a user would. It resolves for any exit code. */
export function runNpmScript(script: string, args: string[], env: Record<string, string> = {}) {
  return execa('npm', ['run', '-s', script, '--', ...args], {
    cwd: PROJECT_DIRECTORY,
    env,
    reject: false,
  })
}
