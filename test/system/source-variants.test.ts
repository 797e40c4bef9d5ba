import { beforeAll, describe, expect, test } from 'vitest'
import { fetchRecording, recordResponses, SOURCE_IDS } from '../support/source-responses'

const NOW = new Date('2027-01-08T05:20:00Z')

/** The other sources send JSON. The netCDF and zip files of the models have no variants. */
const FORMATS = {
  'sa-air': 'xml',
  'wa-air': 'html',
  'tas-air': 'csv',
  'sa-fires': 'xml',
  'wa-warnings': 'xml',
  'wa-incidents': 'xml',
  'tas-warnings': 'xml',
  geoscf: 'text',
  silam: 'xml',
  hotspots: 'csv',
}

/** The ACT already sends every number as a string, and the SILAM catalogue has no vocabulary. */
const INAPPLICABLE_VARIANTS = { 'act-air': 'numbers as strings', silam: 'upper-case vocabulary' }

const BINARY_SIGNATURE_PATTERN = /^(PK|CDF)/
const GEOJSON_TYPE_PATTERN = /^((Feature|Geometry)(Collection)?|(Multi)?(Point|Polygon))$/

function mapJsonValues(text, mapValue) {
  return JSON.stringify(JSON.parse(text, (_key, value) => mapValue(value)))
}

function addJsonField(value) {
  return value?.constructor === Object ? { addedField: { nested: [1] }, ...value } : value
}

function upperCaseJsonString(value) {
  return typeof value === 'string' && !GEOJSON_TYPE_PATTERN.test(value)
    ? value.toUpperCase()
    : value
}

/** Upper-cases the text between tags, apart from entity names. */
function upperCaseMarkupText(markup) {
  return markup.replace(/>[^<>]+</g, (text) =>
    text.toUpperCase().replace(/&\w+;/g, (entity) => entity.toLowerCase()),
  )
}

function convertToCrlf(text) {
  return text.replace(/\r?\n/g, '\r\n')
}

const TEXT_VARIANTS = {
  'a byte order mark': (text) => `\uFEFF${text}`,
  'the other line ending': (text) =>
    text.includes('\r\n') ? text.replaceAll('\r\n', '\n') : convertToCrlf(text),
  'surrounding blank lines': (text) => `\n${text}\n\n`,
}

const VARIANTS = {
  text: TEXT_VARIANTS,
  json: {
    ...TEXT_VARIANTS,
    'the other line ending': (text) => convertToCrlf(JSON.stringify(JSON.parse(text), null, 1)),
    'extra fields': (text) => mapJsonValues(text, addJsonField),
    'upper-case vocabulary': (text) => mapJsonValues(text, upperCaseJsonString),
    'numbers as strings': (text) =>
      mapJsonValues(text, (value) => (typeof value === 'number' ? String(value) : value)),
  },
  xml: {
    ...TEXT_VARIANTS,
    'extra fields': (text) =>
      text.replace(/<\/(channel|item|entry|alert|info|area|dataset)>/g, '<added a="1">2</added>$&'),
    'upper-case vocabulary': upperCaseMarkupText,
  },
  html: {
    ...TEXT_VARIANTS,
    'extra fields': (text) => text.replace(/<\/(t[hd])><\/tr>/g, '</$1><$1>5</$1></tr>'),
    'upper-case vocabulary': upperCaseMarkupText,
  },
  csv: {
    ...TEXT_VARIANTS,
    'extra fields': (text) => text.replace(/.+/g, '$&,added'),
    'upper-case vocabulary': (text) => text.toUpperCase(),
  },
}

function applyVariant(recording, format, transformText) {
  const responses = recording.responses.map((response) => {
    const text = response.body.toString()
    const hasOtherFormat =
      BINARY_SIGNATURE_PATTERN.test(text) || (format === 'json' && text.startsWith('<'))
    return hasOtherFormat ? response : { ...response, body: Buffer.from(transformText(text)) }
  })
  return { ...recording, responses }
}

function concatenateBodies({ responses }) {
  return Buffer.concat(responses.map(({ body }) => body))
}

/** Agency text is shown unedited, so an upper-case response is compared without regard to case. */
function lowerCaseStrings(output) {
  return JSON.parse(JSON.stringify(output).toLowerCase())
}

describe.each(SOURCE_IDS)('%s', (sourceId) => {
  const format = FORMATS[sourceId] ?? 'json'
  const variants = Object.entries(VARIANTS[format]).filter(
    ([name]) => name !== INAPPLICABLE_VARIANTS[sourceId],
  )
  let recording
  let expectedOutput

  beforeAll(async () => {
    recording = await recordResponses(sourceId, NOW)
    expectedOutput = await fetchRecording(recording)
  })

  test.each(variants)('gives the same result with %s', async (name, transformText) => {
    const variant = applyVariant(recording, format, transformText)
    expect(concatenateBodies(variant).equals(concatenateBodies(recording))).toBe(false)

    const output = await fetchRecording(variant)

    const normalizeOutput = name === 'upper-case vocabulary' ? lowerCaseStrings : (value) => value
    expect(normalizeOutput(output)).toEqual(normalizeOutput(expectedOutput))
  })
})
