import { expect, test } from 'vitest'
import { z } from 'zod'
import { decodeJson, decodeXml, numericSchema } from './decode'

function createResponse(text) {
  return { body: Buffer.from(text) }
}

test.each(['', ' ', null, true, '1e999'])('%j is not a number', (value) => {
  expect(numericSchema.safeParse(value).success).toBe(false)
})

test('malformed JSON is reported with the position of the defect', () => {
  expect(() => decodeJson(createResponse('{"a":1,}'), z.unknown())).toThrow('position 7')
})

test('an unexpected root is reported with the start of the body', () => {
  expect(() => decodeJson(createResponse('{"message":"Busy"}'), z.array(z.unknown()))).toThrow(
    /expected array.*Busy/,
  )
})

test('truncated XML fails instead of giving its first items', () => {
  expect(() =>
    decodeXml(createResponse('<rss><item>1</item><item>'), z.unknown(), ['item']),
  ).toThrow('Expected well-formed XML')
})
