import { load } from 'cheerio/slim'
import { collapseWhitespace } from '../decode'

/** The text of each cell, row by row. The header is the first row. */
export type Table = string[][]

export interface HtmlContent {
  text: string
  tables: Table[]
}

/** Extracts the visible text and the data tables. A table that contains another is only layout. */
export function extractHtmlContent(html: string): HtmlContent {
  const $ = load(html)
  $('script, style').remove()
  $('br').replaceWith(' ')
  const tables = $('table:not(:has(table))')
    .toArray()
    .map((table) =>
      $('tr', table)
        .toArray()
        .map((row) =>
          $('th, td', row)
            .toArray()
            .map((cell) => collapseWhitespace($(cell).text())),
        )
        .filter((cells) => cells.some((cell) => cell !== '')),
    )
  return {
    text: collapseWhitespace($.root().text()),
    tables: tables.filter((table) => table.length > 0),
  }
}
