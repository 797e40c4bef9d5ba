import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '../services'

export interface DocumentDefinition<Value> {
  key: string
  /** The format version. Increment it with each incompatible change, and upgrade older values in `parseDocument`. */
  version: number
  schema: z.ZodType<Value>
  createInitialValue(): Value
}

/** A persisted value. Subscribe to it with zustand's `useStore`. */
export interface DocumentStore<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Runs after earlier updates and publishes the result once it is stored. A failure changes nothing. */
  update(applyChange: (current: Value) => Value): Promise<void>
  /** Deletes the copy that was kept of a damaged document. */
  deleteBackup(): Promise<void>
}

/** The stored document was written by a later version of the app, so it must not be overwritten. */
export class NewerFormatError extends Error {}

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() })

/** Returns null if `text` is not a valid document. */
function parseDocument<Value>(
  text: string,
  { key, version, schema }: DocumentDefinition<Value>,
): Value | null {
  let envelope: z.infer<typeof envelopeSchema>
  try {
    envelope = envelopeSchema.parse(JSON.parse(text))
  } catch {
    return null
  }
  if (envelope.version > version) {
    throw new NewerFormatError(
      `${key} has format version ${envelope.version}, expected at most ${version}`,
    )
  }
  return schema.safeParse(envelope.value).data ?? null
}

/** Loads a versioned, schema-checked document. Rejects, and writes nothing, if storage cannot be read. */
export async function loadDocumentStore<Value>(
  storage: KeyValueStorage,
  definition: DocumentDefinition<Value>,
): Promise<DocumentStore<Value>> {
  const { key, version, schema } = definition
  const backupKey = `${key}.backup`
  const serializeValue = (value: Value): string => JSON.stringify({ version, value })

  const storedText = await storage.getItem(key)
  const storedValue = storedText === null ? null : parseDocument(storedText, definition)
  const initialValue = storedValue ?? schema.parse(definition.createInitialValue())
  if (serializeValue(initialValue) !== storedText) {
    if (storedText !== null) await storage.setItem(backupKey, storedText)
    await storage.setItem(key, serializeValue(initialValue))
  }

  const { setState, ...readers } = createStore<Value>(() => initialValue)
  let lastUpdate: Promise<unknown> = Promise.resolve()

  async function storeChange(applyChange: (current: Value) => Value): Promise<void> {
    const changedValue = applyChange(readers.getState())
    if (changedValue === readers.getState()) return
    const validValue = schema.parse(changedValue)
    await storage.setItem(key, serializeValue(validValue))
    setState(validValue, true)
  }

  return {
    ...readers,
    update: (applyChange) => {
      const result = lastUpdate.then(() => storeChange(applyChange))
      lastUpdate = Promise.allSettled([result])
      return result
    },
    deleteBackup: () => storage.removeItem(backupKey),
  }
}
