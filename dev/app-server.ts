import path from 'node:path'
import { load } from 'cheerio'
import { ROOT_DIRECTORY, startServerProcess, type ServerProcess } from './server-process'

export interface AppServerOptions {
  port: number
  apiUrl: string
  pushUrl: string
  hasSampleData: boolean
}

export interface AppServer extends ServerProcess {
  url: string
}

/** Starts Expo's web development server for dev/app on the loopback interface. */
export async function startAppServer(options: AppServerOptions): Promise<AppServer> {
  const url = `http://localhost:${options.port}`
  const server = await startServerProcess({
    command: ['expo', 'start', '--web', '--localhost', '--port', String(options.port)],
    directory: path.join(ROOT_DIRECTORY, 'dev/app'),
    variables: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Prevents the download of React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: options.apiUrl,
      EXPO_PUBLIC_PUSH_URL: options.pushUrl,
      EXPO_PUBLIC_HAS_SAMPLE_DATA: String(options.hasSampleData),
    },
    readinessUrl: url,
  })
  return { ...server, url }
}

/** Requests the page's bundle, which Metro builds on the first request. */
export async function buildFirstBundle(appUrl: string): Promise<void> {
  const html = await (await fetch(appUrl)).text()
  const bundlePath = load(html)('script[src]').attr('src')
  if (!bundlePath) throw new Error(`The page at ${appUrl} references no bundle`)

  const response = await fetch(new URL(bundlePath, appUrl))
  await response.arrayBuffer()
  if (!response.ok) throw new Error(`The app failed to bundle. The cause is at ${response.url}`)
}
