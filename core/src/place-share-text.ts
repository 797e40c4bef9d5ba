import type { AirSummary, ReadingSummary } from './air-summary'
import {
  describeAir,
  describeFires,
  describePeaks,
  summarizeConditions,
  type ConditionsSummary,
} from './conditions-summary'
import { DISCLAIMER, EMERGENCY_LINE } from './disclaimer'
import { joinSentences } from './format'
import { MODEL_LABELS } from './labels'
import type { CoveredConditions } from './schemas/conditions'
import type { Source, SourceHealth } from './schemas/source'
import { formatAbsoluteTime } from './time'

export interface PlaceShareInput {
  placeName: string
  conditions: CoveredConditions
  /** When the phone last received `conditions`. */
  fetchedAt: string
  /** From `GET /sources`. A source that is missing here is credited by its state or model name. */
  sources: Pick<Source, 'id' | 'attribution'>[]
  now: Date
}

/** Replaces each reading's relative age, which is wrong by the time a message is read. */
function applyAbsoluteTimes(air: AirSummary, timeZone: string): AirSummary {
  const convertAge = (reading: ReadingSummary): ReadingSummary => ({
    ...reading,
    age: formatAbsoluteTime(reading.monitor.latest.observedAt, timeZone),
  })
  const secondary = air.secondary && convertAge(air.secondary)
  return air.status === 'reading'
    ? { ...air, primary: convertAge(air.primary), secondary }
    : { ...air, secondary }
}

/** Returns one credit for each provider whose data is in the text. */
function listCredits(
  { air, forecasts }: ConditionsSummary,
  fireSources: SourceHealth[],
  sources: PlaceShareInput['sources'],
): string[] {
  const attributions = new Map(sources.map(({ id, attribution }) => [id, attribution]))
  const readings = [air.status === 'reading' ? air.primary : null, air.secondary]
  const credits = [
    ...readings
      .filter((reading) => reading !== null)
      .map(({ monitor }) => attributions.get(monitor.source) ?? `${monitor.state} Government`),
    ...fireSources.map(({ id, state }) => attributions.get(id) ?? `${state} fire agencies`),
    ...forecasts
      .filter(({ peak }) => peak !== null)
      .map(({ model }) => attributions.get(model) ?? MODEL_LABELS[model]),
  ]
  return [...new Set(credits)].map((credit) => credit.replace(/\.$/, ''))
}

/** Writes a place's conditions as a plain-text message. A fire warning comes before the air. */
export function formatPlaceShareText({
  placeName,
  conditions,
  fetchedAt,
  sources,
  now,
}: PlaceShareInput): string {
  const { timeZone } = conditions
  const summary = summarizeConditions(conditions, {
    now,
    timeZone,
    deviceTimeZone: timeZone,
    isAbsolute: true,
  })
  const airLine = `Air: ${joinSentences(describeAir(applyAbsoluteTimes(summary.air, timeZone)))}`
  const fireLine = `Fires: ${joinSentences(describeFires(summary.fires))}`
  const fireSources = conditions.fires.sources.filter(
    ({ kind }) => kind === 'fires' || conditions.fires.counts.plannedBurn > 0,
  )
  return [
    `${placeName}, as of ${formatAbsoluteTime(fetchedAt, timeZone)}`,
    ...(summary.fires.highestLevel === 'none' ? [airLine, fireLine] : [fireLine, airLine]),
    `${describePeaks(summary.forecasts)}. Research forecasts of total PM2.5, not official.`,
    '',
    `Sources: ${listCredits(summary, fireSources, sources).join('; ')}.`,
    `Via Southerly. ${DISCLAIMER} ${EMERGENCY_LINE}`,
  ].join('\n')
}
