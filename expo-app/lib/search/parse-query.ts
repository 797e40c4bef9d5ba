import { STATE_CODES, STATE_LABELS, type Coordinates, type StateCode } from '@southerly/core'
import { parseCoordinates } from './parse-coordinates'
import { splitWords } from './split-words'

/** One interpretation of a query. With no `words` it asks for the largest places in `states`. */
export interface NameQuery {
  words: string[]
  states: readonly StateCode[]
}

export type ParsedQuery =
  | { type: 'empty' | 'postcode' | 'invalidCoordinates' }
  | { type: 'coordinates'; points: Coordinates[] }
  | { type: 'name'; interpretations: NameQuery[] }

const COUNTRY_NAME = 'australia'
const POSTCODE_PATTERN = /^\d{4}$/
/** Words that people add to a name, as in "Melbourne CBD" and "Shire of Mundaring". */
const GENERIC_WORDS = ['cbd', 'city', 'council', 'monitor', 'of', 'region', 'shire', 'the']

/** The code and the name of each state, in lower case and without spaces. */
const STATE_SPELLINGS = STATE_CODES.map((state) => ({
  state,
  spellings: [state, STATE_LABELS[state]].map((spelling) => splitWords(spelling).join('')),
}))

function findStates(isMatch: (spelling: string) => boolean): StateCode[] {
  return STATE_SPELLINGS.filter(({ spellings }) => spellings.some(isMatch)).map(
    ({ state }) => state,
  )
}

/** A trailing state may be incomplete, because it is still being typed, or be followed by the country. */
function findTrailingStates(words: string[]): readonly StateCode[] {
  const text = words.join('')
  if (text.length > 1 && COUNTRY_NAME.startsWith(text)) return STATE_CODES
  return findStates((spelling) => (spelling + COUNTRY_NAME).startsWith(text))
}

function findNamedStates(words: string[]): StateCode[] {
  return findStates((spelling) => spelling === words.join(''))
}

/** The literal interpretation comes first, because a name such as Mount Victoria can contain a state's. */
function listInterpretations(words: string[]): NameQuery[] {
  const interpretations: NameQuery[] = [{ words, states: STATE_CODES }]
  const namedStates = findNamedStates(words)
  if (namedStates.length > 0) return [...interpretations, { words: [], states: namedStates }]

  for (let splitIndex = words.length - 1; splitIndex > 0; splitIndex--) {
    const head = words.slice(0, splitIndex)
    const tail = words.slice(splitIndex)
    interpretations.push({ words: head, states: findTrailingStates(tail) })
    interpretations.push({ words: tail, states: findNamedStates(head) })
  }
  return interpretations.filter(({ states }) => states.length > 0)
}

export function parseQuery(text: string): ParsedQuery {
  const points = parseCoordinates(text)
  if (points !== null) {
    return points.length > 0 ? { type: 'coordinates', points } : { type: 'invalidCoordinates' }
  }
  if (POSTCODE_PATTERN.test(text.trim())) return { type: 'postcode' }

  const allWords = splitWords(text)
  const isPartialCoordinates = /\d/.test(text) && /^[\dnsew]+$/.test(allWords.join(''))
  if (isPartialCoordinates) return { type: 'invalidCoordinates' }

  // The gazetteer has no postcodes, so a number beside a name is ignored.
  const words = allWords.filter((word) => !/^\d+$/.test(word))
  if (words.length === 0) return { type: 'empty' }

  const specificWords = words.filter((word) => !GENERIC_WORDS.includes(word))
  const hasGenericWords = specificWords.length > 0 && specificWords.length < words.length
  const wordLists = hasGenericWords ? [words, specificWords] : [words]
  return { type: 'name', interpretations: wordLists.flatMap(listInterpretations) }
}
