import { z } from 'zod'

export const SNAPSHOT_FILE_NAME = 'widget-snapshot.json'

/** Increment it with each incompatible change, here and in targets/widgets/SnapshotFile.swift. */
export const SNAPSHOT_VERSION = 1

const colorSchema = z.templateLiteral(['#', z.string()])

/** A timeline entry applies from `startsAtMs` until the next entry starts. */
const entrySchema = z.object({ startsAtMs: z.number(), spokenLabel: z.string() })

const messageSchema = z.object({ title: z.string(), detail: z.string() })
export type WidgetMessage = z.infer<typeof messageSchema>

const badgeSchema = z.object({ label: z.string(), fillColor: colorSchema, textColor: colorSchema })
export type WidgetBadge = z.infer<typeof badgeSchema>

const coloredTextSchema = z.object({ text: z.string(), color: colorSchema })
export type ColoredText = z.infer<typeof coloredTextSchema>

const chartSchema = z.object({
  title: z.string(),
  peakLabel: z.string(),
  startLabel: z.string(),
  endLabel: z.string(),
  /** One per hour, oldest first. A missing hour has a `heightPercent` of 0. */
  bars: z.array(z.object({ heightPercent: z.number(), color: colorSchema })),
})
export type WidgetChart = z.infer<typeof chartSchema>

const readingSchema = z.object({ value: coloredTextSchema, category: badgeSchema })
export type WidgetReading = z.infer<typeof readingSchema>

const airEntrySchema = entrySchema.extend({
  /** Null if there is no value to show. `headline` then gives the reason. */
  reading: readingSchema.nullable(),
  headline: z.string().nullable(),
  captions: z.array(coloredTextSchema),
  /** Only the large widget shows `notes` and `chart`. */
  notes: z.array(z.string()),
  chart: chartSchema.nullable(),
})
export type AirEntry = z.infer<typeof airEntrySchema>

const peakEntrySchema = entrySchema.extend({ modelLabel: z.string(), peak: coloredTextSchema })
export type PeakEntry = z.infer<typeof peakEntrySchema>

const fireEntrySchema = entrySchema.extend({
  warning: badgeSchema.nullable(),
  headline: coloredTextSchema,
  notes: z.array(z.string()),
})
export type FireEntry = z.infer<typeof fireEntrySchema>

/** Each section has its own timeline, so that a change in one does not repeat the others. */
const timelinesSchema = z.object({
  air: z.array(airEntrySchema).min(1),
  /** One timeline per model. */
  peaks: z.array(z.array(peakEntrySchema).min(1)),
  fires: z.array(fireEntrySchema).min(1),
})
export type PlaceTimelines = z.infer<typeof timelinesSchema>

const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Distinguishes places of the same name in the place picker. */
  subtitle: z.string().nullable(),
  url: z.string(),
  /** Null if the place has no conditions. `message` then gives the reason. */
  timelines: timelinesSchema.nullable(),
  message: messageSchema.nullable(),
})
export type SnapshotPlace = z.infer<typeof placeSchema>

const labelsSchema = z.object({
  unit: z.string(),
  peaksTitle: z.string(),
  noChart: z.string(),
  disclaimer: z.string(),
})
export type WidgetLabels = z.infer<typeof labelsSchema>

export const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  labels: labelsSchema,
  /** For a widget whose place has not been chosen. */
  unboundMessage: messageSchema,
  /** For a widget whose place is not in `places`. */
  removedMessage: messageSchema,
  places: z.array(placeSchema),
})
export type Snapshot = z.infer<typeof snapshotSchema>
