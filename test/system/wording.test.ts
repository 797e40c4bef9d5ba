import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { DISCLAIMER, EMERGENCY_LINE } from '@southerly/core'
import ts from 'typescript'
import { expect, test } from 'vitest'

const WORDING_DIRECTORIES = [
  'core/src',
  'expo-app/app',
  'expo-app/components',
  'expo-app/constants',
  'expo-app/device',
  'expo-app/lib',
  'expo-app/widgets',
  'src/app',
  'src/lib/alerts',
]

const ADVICE_OR_REASSURANCE = [
  /\b(you (should|must|need to|ought)|recommend\w*|advis(e|ed|able)|consider|make sure|be careful|take care)\b/i,
  /\b(stay (in|inside|indoors|away|safe|informed)|avoid|evacuate|leave (now|early|immediately)|shelter|prepare)\b/i,
  /\b((open|close|shut) (your |the )?(windows|doors)|wear|exercise|go outside)\b/i,
  /\b(safe(ly|r)?|unsafe|all clear|no (danger|risk|threat|need)|worry|harmless|(un)?healthy|low risk)\b/i,
  /\b((clean|clear|fresh) air|air is (clean|clear|fine)|you(’re| are) (covered|protected)|models agree)\b/i,
]

function isAdviceOrReassurance(text) {
  return ADVICE_OR_REASSURANCE.some((pattern) => pattern.test(text))
}

function listStringLiterals(filePath) {
  const texts = []
  function visitNode(node) {
    if (ts.isImportDeclaration(node)) return
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      texts.push(node.text.replace(/\s+/g, ' '))
    }
    ts.forEachChild(node, visitNode)
  }
  visitNode(ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest))
  return texts.map((text) => ({ filePath, text }))
}

const literals = WORDING_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes('.test.'))
    .flatMap((name) => listStringLiterals(path.join(directory, name))),
)

test('screens, widgets, pages and pushes contain no advice or reassurance', () => {
  expect(literals.filter(({ text }) => isAdviceOrReassurance(text))).toEqual([])
})

test('the scan reads attributes, templates and constants', () => {
  expect(literals.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['I understand', 'No fires reported ', DISCLAIMER]),
  )
})

test.each([
  'Stay indoors',
  'You should close your windows',
  'The air is clean',
  'All clear',
  'Models agree',
])('the patterns match "%s"', (text) => {
  expect(isAdviceOrReassurance(text)).toBe(true)
})

test('the footer has its fixed wording', () => {
  expect(`${DISCLAIMER} ${EMERGENCY_LINE}`).toBe(
    'Independent information, not an official warning or health-advice service. Follow your state or territory authorities. In an emergency call 000.',
  )
})
