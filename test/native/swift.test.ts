import { readFileSync, readdirSync } from 'node:fs'
import { expect, test } from 'vitest'
import { COLORS } from '../../expo-app/constants/theme'
import {
  SNAPSHOT_FILE_NAME,
  SNAPSHOT_VERSION,
  snapshotSchema,
} from '../../expo-app/widgets/snapshot/schema'
import { WIDGET_MESSAGES } from '../../expo-app/widgets/wording'
import { findSyntaxErrorLines, parseStructs } from './swift-source'

const TARGET_DIRECTORY = new URL('../../expo-app/targets/widgets/', import.meta.url)
const SWIFT_FILE_NAMES = readdirSync(TARGET_DIRECTORY).filter((name) => name.endsWith('.swift'))

function readSwiftFile(name) {
  return readFileSync(new URL(name, TARGET_DIRECTORY), 'utf8')
}

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value)]),
  )
}

/** Expands a Swift type into nested fields, down to the names of the primitive types. */
function expandSwiftType(type, structs) {
  if (type.endsWith('?')) return { optional: expandSwiftType(type.slice(0, -1), structs) }
  if (type.startsWith('[')) return [expandSwiftType(type.slice(1, -1), structs)]
  if (type in structs) return mapValues(structs[type], (field) => expandSwiftType(field, structs))
  return type
}

/** Expands a zod schema into the form of `expandSwiftType`. */
function expandSchema(schema) {
  switch (schema.type) {
    case 'nullable':
      return { optional: expandSchema(schema.unwrap()) }
    case 'array':
      return [expandSchema(schema.element)]
    case 'object':
      return mapValues(schema.shape, expandSchema)
    case 'string':
    case 'template_literal':
      return 'String'
    case 'number':
      return 'Double'
    case 'literal':
      return Number.isInteger(schema.value) ? 'Int' : 'String'
    default:
      throw new Error(`No Swift type is mapped to the zod type "${schema.type}"`)
  }
}

test.each(SWIFT_FILE_NAMES)('%s has no syntax error', (name) => {
  expect(findSyntaxErrorLines(readSwiftFile(name))).toEqual([])
})

test.each([
  ['a missing brace', 'struct Place {\n  let id: String\n'],
  ['a missing parenthesis', 'func draw() {\n  Text("name"\n}\n'],
])('the syntax check reports %s', (_, source) => {
  expect(findSyntaxErrorLines(source)).not.toEqual([])
})

test("Swift decodes the schema's fields, with the same types and optionality", () => {
  const structs = parseStructs(readSwiftFile('Snapshot.swift'))
  expect(expandSwiftType('Snapshot', structs)).toEqual(expandSchema(snapshotSchema))
})

test('Swift reads the file name and version that the app writes', () => {
  const source = readSwiftFile('SnapshotFile.swift')
  expect(source).toContain(`fileName = "${SNAPSHOT_FILE_NAME}"`)
  expect(source).toContain(`supportedVersion = ${SNAPSHOT_VERSION}\n`)
})

test.each(['card', 'raised', 'text', 'muted'])("Swift's %s colour is the theme's", (name) => {
  expect(readSwiftFile('Palette.swift')).toContain(`${name} = Color(hex: "${COLORS[name]}")`)
})

test("Swift has the app's message for an unreadable snapshot", () => {
  const source = readSwiftFile('WidgetContent.swift')
  expect(source).toContain(`title: "${WIDGET_MESSAGES.unreadable.title}"`)
  expect(source).toContain(`detail: "${WIDGET_MESSAGES.unreadable.detail}"`)
})
