import type { Query } from 'minisearch'
import type { NameQuery } from './parse-query'
import type { SearchEntry, SearchIndex } from './search-index'
import { expandAbbreviation } from './split-words'

export interface NameResults {
  matches: SearchEntry[]
  /** Names that differ from the query by a typo. Empty if a name matches it exactly. */
  similarNames: SearchEntry[]
}

const MAX_RESULT_COUNT = 15
/** With this many matches the query is assumed to have no typo. */
const SUFFICIENT_MATCH_COUNT = 5
/** A shorter word is one edit away from too many names. */
const MIN_FUZZY_WORD_LENGTH = 4

function buildPrefixQuery(words: string[]): Query {
  return {
    combineWith: 'OR',
    prefix: true,
    queries: [
      { combineWith: 'AND', queries: words },
      ...(words.length > 1 ? [words.join('')] : []),
    ],
  }
}

/** MiniSearch counts two swapped letters as two edits, so each swap is looked up as its own term. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  )
}

function buildFuzzyWordQuery(word: string): Query {
  if (word.length < MIN_FUZZY_WORD_LENGTH) return { prefix: true, queries: [word] }
  return {
    combineWith: 'OR',
    queries: [{ fuzzy: 1, prefix: true, queries: [word] }, ...listTranspositions(word)],
  }
}

function buildFuzzyQuery(words: string[]): Query {
  return {
    combineWith: 'OR',
    queries: [
      { combineWith: 'AND', queries: words.map(buildFuzzyWordQuery) },
      buildFuzzyWordQuery(words.join('')),
    ],
  }
}

/** Returns the entries in `states` that match `words`, by ascending id. */
function findEntries(
  { entries, miniSearch }: SearchIndex,
  { words, states }: NameQuery,
  buildQuery: (words: string[]) => Query,
): SearchEntry[] {
  const candidates =
    words.length === 0 ? entries : miniSearch.search(buildQuery(words)).map(({ id }) => entries[id])
  return candidates
    .filter(({ state }) => states.includes(state))
    .sort((first, second) => first.id - second.id)
}

/** `partial` lists the names that start with the query before those that only contain its words. */
function findMatches(
  index: SearchIndex,
  query: NameQuery,
): { exact: SearchEntry[]; partial: SearchEntry[] } {
  const entries = findEntries(index, query, buildPrefixQuery)
  const typedName = query.words.join('')
  const fullName = query.words.map(expandAbbreviation).join('')
  const leadingEntries = entries.filter(
    ({ joinedName }) => joinedName.startsWith(typedName) || joinedName.startsWith(fullName),
  )
  return {
    exact: leadingEntries.filter(({ joinedName }) => joinedName === fullName),
    partial: [...leadingEntries, ...entries],
  }
}

/** Lists the names that are one edit from the whole query before those that only contain its words. */
function findSimilarNames(index: SearchIndex, query: NameQuery): SearchEntry[] {
  const entries = findEntries(index, query, buildFuzzyQuery)
  const { length } = query.words.map(expandAbbreviation).join('')
  return [
    ...entries.filter(({ joinedName }) => Math.abs(joinedName.length - length) <= 1),
    ...entries,
  ]
}

/** Ranks exact names first, then by the order of `interpretations`, then larger places first. */
export function searchNames(index: SearchIndex, interpretations: NameQuery[]): NameResults {
  const results = interpretations.map((query) => findMatches(index, query))
  const exactMatches = results.flatMap(({ exact }) => exact)
  const partialMatches = results.flatMap(({ partial }) => partial)
  const matches = [...new Set([...exactMatches, ...partialMatches])].slice(0, MAX_RESULT_COUNT)
  if (exactMatches.length > 0 || matches.length >= SUFFICIENT_MATCH_COUNT) {
    return { matches, similarNames: [] }
  }

  const fuzzyMatches = interpretations.flatMap((query) => findSimilarNames(index, query))
  const similarNames = [...new Set(fuzzyMatches)].filter((entry) => !matches.includes(entry))
  return { matches, similarNames: similarNames.slice(0, MAX_RESULT_COUNT - matches.length) }
}
