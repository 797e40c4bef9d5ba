import { readFile } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { SOURCES } from './catalog'

const page = await readFile(new URL('../../../docs/sources.md', import.meta.url), 'utf8')
const tableRows = page.split('\n').map((line) =>
  line
    .split('|')
    .slice(1, 4)
    .map((cell) => cell.trim()),
)

test.each(SOURCES)('docs/sources.md has the address and cadence of $id', (source) => {
  expect(tableRows).toContainEqual([
    `\`${source.id}\``,
    expect.stringContaining(source.defaultBaseUrl),
    `${source.cadenceMinutes} min`,
  ])
})
