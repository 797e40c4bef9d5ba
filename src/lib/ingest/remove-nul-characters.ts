/** Removes U+0000 from each string field. PostgreSQL rejects it, so one record would fail the whole poll. */
export function removeNulCharacters<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.replaceAll('\0', '') : value,
  ])
  return Object.fromEntries(entries)
}
