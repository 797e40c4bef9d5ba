import { fileURLToPath } from 'node:url'
import { execa } from 'execa'
import sirv from 'sirv'
import { listenOnLoopback, type RunningServer } from '../listen'

export const DEV_APP_DIRECTORY = fileURLToPath(new URL('../app', import.meta.url))

/** Stops the Expo CLI from contacting Expo's servers or opening a browser. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
}

export async function buildWebExport(): Promise<void> {
  await execa('expo', ['export', '--platform', 'web'], {
    cwd: DEV_APP_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
  })
}

export function serveWebExport(): Promise<RunningServer> {
  return listenOnLoopback(sirv(`${DEV_APP_DIRECTORY}/dist`, { single: true, dotfiles: true }))
}
