import { XMLParser, XMLValidator } from 'fast-xml-parser'
import { z } from 'zod'
import { describeValidationError } from '../validation'
import type { ProviderResponse } from './types'

type ResponseBody = Pick<ProviderResponse, 'body'>

const EXCERPT_LENGTH = 60

/** A number, or a number sent as a string. A blank string is not 0. */
export const numericSchema = z.union(
  [z.number(), z.string().trim().min(1).pipe(z.coerce.number())],
  'expected a number',
)

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

/** Normalises a vocabulary term, so that comparisons ignore letter case and spacing. */
export function normalizeTerm(term: string | null | undefined): string {
  return collapseWhitespace(term ?? '').toLowerCase()
}

/** Quotes the start of a response body for a one-line error message. */
export function quoteExcerpt(text: string): string {
  return JSON.stringify(collapseWhitespace(text.trimStart().slice(0, EXCERPT_LENGTH)))
}

/** Decodes UTF-8 and drops a byte order mark. */
export function decodeText(response: ResponseBody): string {
  return new TextDecoder().decode(response.body)
}

/** Omits the parser's quotation from the middle of the body, which could be part of an echoed key. */
function describeSyntaxError(error: SyntaxError): string {
  const [description] = error.message.split(/, \.*"/)
  return collapseWhitespace(description)
}

function validateRoot<Root>(document: unknown, rootSchema: z.ZodType<Root>, text: string): Root {
  const result = rootSchema.safeParse(document)
  if (!result.success) {
    const cause = describeValidationError(result.error)
    throw new Error(`Unexpected response shape (${cause}) in ${quoteExcerpt(text)}`)
  }
  return result.data
}

/** Parses a JSON body. `rootSchema` should leave records unvalidated, so one bad record rejects only itself. */
export function decodeJson<Root>(response: ResponseBody, rootSchema: z.ZodType<Root>): Root {
  const text = decodeText(response)
  let document: unknown
  try {
    document = JSON.parse(text)
  } catch (cause) {
    // If the body starts like JSON, the excerpt does not show the defect.
    const detail = /^\s*[[{]/.test(text) ? ` (${describeSyntaxError(cause as SyntaxError)})` : ''
    throw new Error(`Expected valid JSON, received ${quoteExcerpt(text)}${detail}`, { cause })
  }
  return validateRoot(document, rootSchema, text)
}

/**
 * Parses a well-formed XML body. Namespace prefixes are removed, values stay strings, attributes
 * get an `@` prefix, and the elements named in `repeatedElements` are always arrays.
 */
export function decodeXml<Root>(
  response: ResponseBody,
  rootSchema: z.ZodType<Root>,
  repeatedElements: string[],
): Root {
  const text = decodeText(response).trimStart()
  if (XMLValidator.validate(text) !== true) {
    throw new Error(`Expected well-formed XML, received ${quoteExcerpt(text)}`)
  }
  const parser = new XMLParser({
    removeNSPrefix: true,
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    parseTagValue: false,
    htmlEntities: true,
    isArray: (name): boolean => repeatedElements.includes(name),
  })
  return validateRoot(parser.parse(text), rootSchema, text)
}
