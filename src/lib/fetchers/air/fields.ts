import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { z } from 'zod'
import { AUSTRALIA_BOUNDS } from '../australia-bounds'
import { collapseWhitespace, normalizeTerm, numericSchema, quoteExcerpt } from '../decode'

/** The networks report in standard time all year, so none of these follows daylight saving. */
export const EASTERN_OFFSET = '+10:00'
export const CENTRAL_OFFSET = '+09:30'
export const WESTERN_OFFSET = '+08:00'

/** Matches µg/m³ in the output of `compactLabel`. */
export const MICROGRAM_UNIT_PATTERN = /(?:[μu]|&micro;)g\/m(?:\^?3|&sup3;)/

const [WEST, SOUTH, EAST, NORTH] = AUSTRALIA_BOUNDS
export const latitudeSchema = numericSchema.pipe(z.number().min(SOUTH).max(NORTH))
export const longitudeSchema = numericSchema.pipe(z.number().min(WEST).max(EAST))

/** A station's name or id, without control characters. */
export const labelSchema = z
  .string()
  .transform((text) => collapseWhitespace(text.normalize('NFKC').replace(/[\p{Cc}\p{Cs}]/gu, ' ')))
  .pipe(
    z
      .string()
      .max(100)
      .regex(/[\p{L}\d]/u, 'Expected a letter or digit'),
  )

/** A concentration as the feed reports it. An absent, null or blank value is a gap. */
export const concentrationSchema = z.preprocess(
  (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
  numericSchema.nullable().default(null),
)

/** Parses a table cell. One without a digit, such as "NA", is a gap. Any other unreadable cell is NaN. */
export function parseCellValue(cell: string): number | null {
  if (!/\d/.test(cell)) return null
  const cellWithoutThousandsSeparator = cell.replace(/(?<=\d),(?=\d{3}\b)/, '')
  return Number(cellWithoutThousandsSeparator)
}

/** Lower-cases, folds forms such as "³" to "3", and removes all spaces: "PM 2.5" becomes "pm2.5". */
export function compactLabel(label: string): string {
  return normalizeTerm(label.normalize('NFKC')).replaceAll(' ', '')
}

/** Fails the poll unless `unit` is µg/m³ with no qualifier, such as an averaging period. */
export function assertMicrogramUnit(unit: string | null | undefined): void {
  const label = compactLabel(unit ?? '')
  if (MICROGRAM_UNIT_PATTERN.exec(label)?.[0] !== label) {
    throw new Error(`Expected PM2.5 in µg/m³, found ${unit ? quoteExcerpt(unit) : 'no unit'}`)
  }
}

/** Parses an ISO 8601 date and time. `defaultOffset` applies if the text has no offset of its own. */
export function parseIsoTime(text: string, defaultOffset: string): Date | null {
  const isoText = text.trim().toUpperCase()
  const match = /^\d{4}-?\d\d-?\d\d[T ]\d\d:?\d\d[\d:.]*(Z|[+-]\d\d:?\d\d)?$/.exec(isoText)
  if (!match) return null
  const instant = parseISO(match[1] ? isoText : isoText + defaultOffset)
  return isValid(instant) ? instant : null
}
