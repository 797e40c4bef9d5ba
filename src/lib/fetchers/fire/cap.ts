import { z } from 'zod'
import { normalizeTerm } from '../decode'
import { parseFeedTime } from '../time'
import { createTextFieldsSchema, textSchema } from './fields'
import { buildCollection, buildPoint, parseLatLonPolygon } from './geometry'
import { convertHtmlToText, joinParagraphs } from './text'
import type { FireDetails } from './translate'

/** The elements that the Common Alerting Protocol (CAP) allows more than once. */
export const CAP_REPEATED_ELEMENTS = [
  'info',
  'category',
  'eventCode',
  'parameter',
  'area',
  'polygon',
  'circle',
]

const PLACEHOLDER_PATTERN = /^(not available|unknown)$/i
const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/i

const namedValuesSchema = z
  .array(createTextFieldsSchema('valueName', 'value').nullable().catch(null))
  .default([])

const areaSchema = createTextFieldsSchema('areaDesc').extend({
  polygon: z.array(textSchema).default([]),
  circle: z.array(textSchema).default([]),
})

const infoSchema = createTextFieldsSchema(
  'event',
  'effective',
  'senderName',
  'headline',
  'description',
  'instruction',
  'web',
).extend({
  category: z.array(textSchema).default([]),
  eventCode: namedValuesSchema,
  parameter: namedValuesSchema,
  area: z.array(areaSchema.catch({ areaDesc: '', polygon: [], circle: [] })).default([]),
})

/** An alert with one of its `info` blocks. */
export const capMessageSchema = createTextFieldsSchema(
  'identifier',
  'sent',
  'status',
  'msgType',
  'incidents',
).extend({ info: infoSchema })
export type CapMessage = z.infer<typeof capMessageSchema>

const alertSchema = z.looseObject({ msgType: textSchema, info: z.array(z.unknown()).optional() })

/** Returns one unchecked message for each `info` block, and none for a cancellation. */
export function listCapMessages(uncheckedAlert: unknown): unknown[] {
  const alert = alertSchema.safeParse(uncheckedAlert).data
  if (normalizeTerm(alert?.msgType) === 'cancel') return []
  // A malformed alert gets an empty block, so that it is rejected under its key.
  return (alert?.info ?? [{}]).map((info) => ({ ...alert, info }))
}

/** Returns '' if the message has no such parameter. */
export function getCapParameter({ info }: CapMessage, name: string): string {
  const term = normalizeTerm(name)
  return info.parameter.find((entry) => normalizeTerm(entry?.valueName) === term)?.value ?? ''
}

export function hasTestStatus({ status }: CapMessage): boolean {
  return ['test', 'exercise', 'draft', 'system'].includes(normalizeTerm(status))
}

function readParagraph(text: string): string {
  if (PLACEHOLDER_PATTERN.test(text)) return ''
  return HTML_TAG_PATTERN.test(text) ? convertHtmlToText(text) : text
}

/** Reads "lat,lon radius". The agencies send a constant radius, which says nothing about the area. */
function parseCircleCenter(circle: string): unknown {
  const [lat, lon] = circle.split(/[\s,]+/)
  return buildPoint(lat, lon)
}

/** Reads the details that every CAP feed writes in the same way. */
export function describeCapMessage(
  message: CapMessage,
  timeZone: string,
): Omit<FireDetails, 'title'> {
  const { area: areas, description, instruction, effective, web } = message.info
  return {
    status: getCapParameter(message, 'Status'),
    description: joinParagraphs([description, instruction].map(readParagraph)),
    geometry: buildCollection(areas.flatMap((area) => area.polygon).map(parseLatLonPolygon)),
    fallbackGeometry: buildCollection(areas.flatMap((area) => area.circle).map(parseCircleCenter)),
    updatedAt: parseFeedTime(message.sent, timeZone) ?? parseFeedTime(effective, timeZone),
    url: web,
  }
}
