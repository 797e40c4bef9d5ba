import { load } from 'cheerio'
import { DEV_APP_DIRECTORY, EXPO_ENVIRONMENT } from './browser/web-export'
import { startServerProcess, type ServerProcess } from './server-process'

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
    directory: DEV_APP_DIRECTORY,
    variables: {
      ...EXPO_ENVIRONMENT,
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
  if (!response.ok) {
    const { message }: { message: string } = await response.json()
    throw new Error(`The app failed to bundle: ${message}`)
  }
  await response.arrayBuffer()
}
