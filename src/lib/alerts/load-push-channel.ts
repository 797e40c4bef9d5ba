import { pathToFileURL } from 'node:url'
import type { ServerPushChannel } from '@southerly/core'
import { z } from 'zod'
import { readVariable, type Environment } from '../config'

const VARIABLE_NAME = 'PUSH_CHANNEL_MODULE'

/** Imports the default export of the file at `PUSH_CHANNEL_MODULE`. Returns null if the variable is unset. */
export async function loadPushChannel(environment: Environment): Promise<ServerPushChannel | null> {
  const modulePath = readVariable(environment, VARIABLE_NAME, z.string().optional())
  if (modulePath === undefined) return null

  const channelModule = await import(pathToFileURL(modulePath).href).catch((cause: Error) => {
    const message = `Invalid configuration: ${VARIABLE_NAME} could not be imported: ${cause.message}`
    throw new Error(message, { cause })
  })
  if (typeof channelModule.default?.send !== 'function') {
    throw new Error(
      `Invalid configuration: the default export of ${VARIABLE_NAME} must have a send(token, payload) method`,
    )
  }
  return channelModule.default
}
