const FULL_WORDS_BY_ABBREVIATION = new Map([
  ['mt', 'mount'],
  ['st', 'saint'],
  ['nth', 'north'],
  ['sth', 'south'],
])

const ABBREVIATIONS_BY_FULL_WORD = new Map([
  ...[...FULL_WORDS_BY_ABBREVIATION].map(([short, full]) => [full, short] as const),
  // "Pt" is ambiguous, so it finds both words and expands to neither.
  ['port', 'pt'],
  ['point', 'pt'],
])

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’`]/gu, '')
    .replaceAll('&', ' and ')
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? []
}

export function expandAbbreviation(word: string): string {
  return FULL_WORDS_BY_ABBREVIATION.get(word) ?? word
}

/** Returns the full form of `word`, followed by its abbreviation if it has one. */
export function listSpellings(word: string): string[] {
  const fullWord = expandAbbreviation(word)
  const abbreviation = ABBREVIATIONS_BY_FULL_WORD.get(fullWord)
  return abbreviation === undefined ? [fullWord] : [fullWord, abbreviation]
}
