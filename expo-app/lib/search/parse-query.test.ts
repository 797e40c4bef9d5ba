import { STATE_CODES, STATE_LABELS } from '@southerly/core'
import fc from 'fast-check'
import { parseQuery } from './parse-query'

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 }

const wordsArbitrary = fc.array(fc.stringMatching(/^[a-z]{1,10}$/), { minLength: 1, maxLength: 4 })

test.each([
  ['', 'empty'],
  [' , ', 'empty'],
  ['2780', 'postcode'],
  ['-31.9,', 'invalidCoordinates'],
  ['-95, 116', 'invalidCoordinates'],
  ['-31.9, 116.17', 'coordinates'],
  ['new', 'name'],
])('"%s" has the type %s', (text, expectedType) => {
  expect(parseQuery(text).type).toBe(expectedType)
})

test('ignores case, accents, punctuation and spacing', () => {
  const separatorArbitrary = fc.constantFrom('  ', ', ', '-', '. ', '\u00a0', '\t')
  fc.assert(
    fc.property(wordsArbitrary, separatorArbitrary, (words, separator) => {
      const untidyText = ` ${words.join(separator).replaceAll('e', 'é').toUpperCase()}${separator}`
      expect(parseQuery(untidyText)).toEqual(parseQuery(words.join(' ')))
    }),
    PROPERTY_OPTIONS,
  )
})

test('reads a state by code or name after any words', () => {
  fc.assert(
    fc.property(wordsArbitrary, fc.constantFrom(...STATE_CODES), (words, state) => {
      for (const spelling of [state, STATE_LABELS[state]]) {
        const { interpretations } = parseQuery([...words, spelling].join(' '))
        expect(interpretations).toContainEqual({ words, states: [state] })
      }
    }),
    PROPERTY_OPTIONS,
  )
})

test('accepts any text without throwing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80 }), (text) => {
      expect(() => parseQuery(text)).not.toThrow()
    }),
    PROPERTY_OPTIONS,
  )
})
