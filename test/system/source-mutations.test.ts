import { activeMonitorSchema, fireEventSchema } from '@southerly/core'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { selectActiveFireEvents } from '@/lib/db/fire-events'
import { selectActiveMonitors } from '@/lib/db/monitors'
import { getSource } from '@/lib/sources/catalog'
import { createTemporaryDatabase } from '../../dev/database'
import { makeNewerRunDue } from '../../dev/providers/forecast/newer-run'
import { pollRecording, recordResponses, SOURCE_IDS } from '../support/source-responses'

const NOW = new Date('2027-01-08T05:20:00Z')
const MUTATION_COUNT = 20
const POLL_TIMEOUT_MS = 15_000

/** A poll reports these for an exception that no fetcher raised on purpose. */
const INTERNAL_FAILURE_PATTERN = /could not be processed|could not store/

/** Matches a JSON string value, the text of an element, or a number. */
const TOKEN_PATTERN = /(?<=:)"(?:[^"\\]|\\.)*"|(?<=>)[^<>\n]+(?=<)|-?\d+(?:\.\d+)?/g

const REPLACEMENT_TOKENS = [
  ...['', 'null', 'true', '[]', '{}', '[[[]]]', '0', '-1', '1e999', '1e300', '99999999999'],
  ...['""', '"__proto__"', '"a\\u0000b"', '"a\\ud800"', '"0000-00-00T00:00:00Z"', '&#0;'],
  `"${'x'.repeat(20_000)}"`,
]

/** Each takes a body as Latin-1 text, a position from 0 to 1, and a replacement token. */
const MUTATORS = {
  replaceToken(text, position, token) {
    const matches = [...text.matchAll(TOKEN_PATTERN)]
    const { index, 0: original } = matches[Math.floor(position * matches.length)]
    return text.slice(0, index) + token + text.slice(index + original.length)
  },
  truncate(text, position) {
    return text.slice(0, Math.floor(position * text.length))
  },
  deleteBytes(text, position) {
    const index = Math.floor(position * text.length)
    return text.slice(0, index) + text.slice(index + 7)
  },
  overwriteBytes(text, position) {
    // The power concentrates the damage near the start, where binary formats have their headers.
    const index = Math.floor(position ** 4 * text.length)
    return `${text.slice(0, index)}\x7f\xff\x00\xff${text.slice(index + 4)}`
  },
}

const mutationArbitrary = fc.record({
  responseNumber: fc.nat(1000),
  // Most byte-level damage fails at the parser, so replacing a token is the most frequent mutation.
  mutatorName: fc.oneof(
    { arbitrary: fc.constant('replaceToken'), weight: 2 },
    { arbitrary: fc.constantFrom('truncate', 'deleteBytes', 'overwriteBytes'), weight: 1 },
  ),
  position: fc.nat(9999).map((count) => count / 10_000),
  token: fc.constantFrom(...REPLACEMENT_TOKENS),
})

function applyMutation(recording, { responseNumber, mutatorName, position, token }) {
  const index = responseNumber % recording.responses.length
  const response = recording.responses[index]
  const text = MUTATORS[mutatorName](response.body.toString('latin1'), position, token)
  const body = Buffer.from(text, 'latin1')
  return { ...recording, responses: recording.responses.with(index, { ...response, body }) }
}

let database

beforeAll(async () => {
  database = await createTemporaryDatabase()
})

afterAll(() => database.drop())

async function runPoll(recording) {
  const { sql } = database
  const { id, kind } = getSource(recording.sourceId)
  if (kind === 'forecast') await makeNewerRunDue(sql, id, NOW)
  return pollRecording(sql, recording)
}

test.each(SOURCE_IDS)('mutated responses never crash or hang a poll of %s', async (sourceId) => {
  const recording = await recordResponses(sourceId, NOW)

  const property = fc.asyncProperty(fc.noBias(mutationArbitrary), async (mutation) => {
    const { error = '' } = await runPoll(applyMutation(recording, mutation))

    expect(error).not.toMatch(INTERNAL_FAILURE_PATTERN)
    fireEventSchema.array().parse(await selectActiveFireEvents(database.sql, sourceId))
    activeMonitorSchema.array().parse(await selectActiveMonitors(database.sql, NOW))
  })
  await fc.assert(property, {
    seed: SOURCE_IDS.indexOf(sourceId),
    numRuns: MUTATION_COUNT,
    timeout: POLL_TIMEOUT_MS,
    endOnFailure: true,
  })

  expect(await runPoll(recording)).toEqual({ status: 'succeeded' })
})
