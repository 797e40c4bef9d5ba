import { z } from 'zod'

function convertToText(value: unknown): string {
  if (typeof value === 'string') return value.trim()
  if (typeof value === 'number') return String(value)
  const isXmlElement = typeof value === 'object' && value !== null && '#text' in value
  return isXmlElement ? convertToText(value['#text']) : ''
}

/** A value that a later step validates, or a missing one. */
export const uncheckedSchema = z.unknown().optional()

/** A string, a number or an XML element's content as trimmed text. Any other value is ''. */
export const textSchema = uncheckedSchema.transform(convertToText)

/** An object whose listed fields are read with `textSchema`. All other fields are discarded. */
export function createTextFieldsSchema<Name extends string>(
  ...names: Name[]
): z.ZodObject<Record<Name, typeof textSchema>> {
  const shape = Object.fromEntries(names.map((name) => [name, textSchema]))
  return z.object(shape as Record<Name, typeof textSchema>)
}

export const featureCollectionSchema = z.object({ features: z.array(z.unknown()) })
