type Cells = (string | number)[]

function renderRow(tag: 'th' | 'td', cells: Cells): string {
  return `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`
}

/** The cells are markup, and are not escaped. */
export function renderHtmlTable(header: Cells, rows: Cells[]): string {
  const body = rows.map((row) => renderRow('td', row)).join('\n')
  return `<table><thead>${renderRow('th', header)}</thead>\n<tbody>${body}</tbody></table>`
}
