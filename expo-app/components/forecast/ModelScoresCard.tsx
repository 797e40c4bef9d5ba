import {
  MIN_SCORE_PAIR_COUNT,
  MODEL_LABELS,
  MONITOR_RANGE_KM,
  PM25_UNIT,
  SCORE_WINDOW_DAYS,
  formatCount,
  formatDistance,
  type Coordinates,
  type ErrorScore,
  type ModelScores,
} from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { createModelScoresResource } from '@/lib/api/resources'
import { useResource } from '@/lib/hooks/useResource'
import { AppText } from '../AppText'
import { Card, CardBody, CardHeader, Separator } from '../Card'
import { RefreshFailureNote } from '../RefreshFailureNote'
import { ResourceView } from '../ResourceView'
import { StatusMessage } from '../StatusMessage'

const TITLE = 'Which model has been right here?'
const BASELINE_LABEL = 'Same as yesterday'

const DEFINITIONS = [
  ['Mean error', 'is how far a forecast was from the reading, on average. Lower is closer.'],
  ['Bias', 'is how far it ran high or low overall.'],
  [BASELINE_LABEL, 'repeats the reading from 24 h earlier, for comparison.'],
]

function describeBias(bias: number): string {
  if (bias === 0) return 'Bias 0'
  return bias > 0 ? `Bias +${bias}, ran high` : `Bias −${-bias}, ran low`
}

interface ScoreRowProps {
  label: string
  score: ErrorScore | null
  /** The mean error that fills the bar. */
  maxError: number
  color: string
}

function ScoreRow({ label, score, maxError, color }: ScoreRowProps): ReactNode {
  return (
    <View accessible role="listitem" style={styles.section}>
      <View style={styles.line}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail" color={score ? COLORS.text : COLORS.muted}>
          {score ? `Mean error ${score.meanError} ${PM25_UNIT}` : 'Too few hours to score'}
        </AppText>
      </View>
      {score && (
        <>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * score.meanError) / maxError}%`, backgroundColor: color },
              ]}
            />
          </View>
          <AppText variant="caption" color={COLORS.muted}>
            {describeBias(score.bias)}
          </AppText>
        </>
      )}
    </View>
  )
}

function ScoresContent({ scores }: { scores: ModelScores }): ReactNode {
  if (scores.status === 'noMonitor') {
    return (
      <StatusMessage
        icon="radio-outline"
        title={`No monitor within ${MONITOR_RANGE_KM} km`}
        message="There are no readings here to score the models against."
      />
    )
  }
  const { monitor, pairCount } = scores
  const monitorLabel = `${monitor.name}, ${formatDistance(monitor.distanceKm)} away`
  if (scores.status === 'tooFewPairs') {
    return (
      <StatusMessage
        icon="hourglass-outline"
        title="Too few hours to score"
        message={`A score needs ${MIN_SCORE_PAIR_COUNT} hours with both a forecast and a reading. ${monitorLabel}, has ${pairCount} in the last ${SCORE_WINDOW_DAYS} days.`}
      />
    )
  }

  const rows = [
    ...scores.models.map(({ model, score }) => ({
      label: MODEL_LABELS[model],
      score,
      color: COLORS.accent,
    })),
    { label: BASELINE_LABEL, score: scores.persistence, color: COLORS.muted },
  ]
  const maxError = Math.max(1, ...rows.map(({ score }) => score?.meanError ?? 0))
  return (
    <>
      <AppText variant="detail" color={COLORS.muted}>
        {`Forecasts made at least 12 h ahead, against ${formatCount(pairCount, 'hourly reading')} at ${monitorLabel}, over the last ${SCORE_WINDOW_DAYS} days.`}
      </AppText>
      <View role="list" style={styles.list}>
        {rows.map((row) => (
          <ScoreRow key={row.label} {...row} maxError={maxError} />
        ))}
      </View>
      <Separator />
      <View style={styles.section}>
        {DEFINITIONS.map(([term, definition]) => (
          <AppText key={term} variant="caption" color={COLORS.muted}>
            <AppText variant="caption">{term}</AppText> {definition}
          </AppText>
        ))}
        <AppText variant="caption" color={COLORS.muted}>
          The forecasts above are not corrected by these scores.
        </AppText>
      </View>
    </>
  )
}

/** Each model's error at the place's monitor, beside the "same as yesterday" baseline. */
export function ModelScoresCard({ point }: { point: Coordinates }): ReactNode {
  const state = useResource(createModelScoresResource(point))
  return (
    <Card role="group" accessibilityLabel={TITLE}>
      <CardHeader icon="analytics" title={TITLE} />
      <ResourceView state={state} subject="Model scores">
        {(scores) => (
          <CardBody>
            <ScoresContent scores={scores} />
            <RefreshFailureNote state={state} />
          </CardBody>
        )}
      </ResourceView>
    </Card>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  section: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { borderRadius: CORNER_RADII.pill, backgroundColor: COLORS.raised },
  bar: { minWidth: 6, height: 6, borderRadius: CORNER_RADII.pill },
})
