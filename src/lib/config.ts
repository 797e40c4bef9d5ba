import { z } from 'zod'
import { SOURCES } from './sources/catalog'
import type { SourceDefinition } from './sources/types'

export type Environment = Record<string, string | undefined>

export interface ProviderSettings {
  /** The provider's address without a trailing slash. */
  baseUrl: string
  /** The value of the source's `credentialVariable`. */
  credential: string | null
  /** False if the source requires a credential and has none. */
  isConfigured: boolean
}

const databaseUrlSchema = z
  .string('is required')
  .pipe(z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }))

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''))
  .optional()

/** Parses one environment variable. A blank value counts as unset. The error omits the value, which may be secret. */
export function readVariable<Value>(
  environment: Environment,
  name: string,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(environment[name]?.trim() || undefined)
  if (!result.success) {
    throw new Error(
      `Invalid configuration: ${name} ${result.error.issues[0].message}. See .env.example.`,
    )
  }
  return result.data
}

export function readDatabaseUrl(environment: Environment): string {
  return readVariable(environment, 'DATABASE_URL', databaseUrlSchema)
}

/** The address is `<SOURCE_ID>_URL`, else `PROVIDER_BASE_URL/<source-id>`, else the provider's own. */
export function readProviderSettings(
  environment: Environment,
  source: SourceDefinition,
): ProviderSettings {
  const urlVariable = `${source.id.toUpperCase().replaceAll('-', '_')}_URL`
  const sourceUrl = readVariable(environment, urlVariable, baseUrlSchema)
  const sharedUrl = readVariable(environment, 'PROVIDER_BASE_URL', baseUrlSchema)
  const credential = source.credentialVariable
    ? readVariable(environment, source.credentialVariable, z.string().nullable().default(null))
    : null
  return {
    baseUrl: sourceUrl ?? (sharedUrl ? `${sharedUrl}/${source.id}` : source.defaultBaseUrl),
    credential,
    isConfigured: !source.credentialVariable || credential !== null,
  }
}

/** Returns the settings of every source, keyed by source id. */
export function readAllProviderSettings(
  environment: Environment,
): Record<string, ProviderSettings> {
  return Object.fromEntries(
    SOURCES.map((source) => [source.id, readProviderSettings(environment, source)]),
  )
}
