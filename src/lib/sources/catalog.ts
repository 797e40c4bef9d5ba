import { AIR_SOURCES } from './air'
import { FIRE_SOURCES } from './fire'
import { NATIONAL_SOURCES } from './national'
import type { SourceDefinition } from './types'

export const SOURCES: SourceDefinition[] = [...AIR_SOURCES, ...FIRE_SOURCES, ...NATIONAL_SOURCES]

export function getSource(sourceId: string): SourceDefinition {
  const source = SOURCES.find(({ id }) => id === sourceId)
  if (!source) {
    const knownIds = SOURCES.map(({ id }) => id).join(', ')
    throw new Error(`Unknown source id "${sourceId}". Expected one of: ${knownIds}`)
  }
  return source
}
