import { createCacheFiles } from './cache-files'

const files = createCacheFiles()

afterEach(() => files.listFiles().forEach(({ name }) => files.deleteFile(name)))

test('a missing file reads as null', () => {
  expect(files.readText('missing.json')).toBeNull()
})

test('a second write replaces the content', () => {
  files.writeText('entry.json', 'first')
  files.writeText('entry.json', 'second')
  expect(files.readText('entry.json')).toBe('second')
})

test('a write leaves no temporary file', () => {
  files.writeText('entry.json', 'content')
  expect(files.listFiles().map(({ name }) => name)).toEqual(['entry.json'])
})
