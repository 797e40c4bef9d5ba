import {
  formatSpanModels,
  formatSpanTimes,
  summarizeThreshold,
  type ForecastSummary,
  type ThresholdSpan,
  type TimeContext,
} from '@southerly/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'

export interface ForecastProps {
  forecasts: ForecastSummary[]
  threshold: number
  time: TimeContext
}

/** One dot per model with data, filled if it is above the threshold. */
function SpanRow({ span, time }: { span: ThresholdSpan; time: TimeContext }): ReactNode {
  return (
    <View accessible role="listitem" style={styles.spanRow}>
      <View style={styles.dots}>
        {Array.from({ length: span.modelCount }, (_, index) => (
          <View key={index} style={[styles.dot, index < span.aboveCount && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.spanText}>
        <AppText variant="label">{formatSpanModels(span)}</AppText>
        <AppText variant="detail" color={COLORS.muted}>
          {formatSpanTimes(span, time)}
        </AppText>
      </View>
    </View>
  )
}

function SpanList({ spans, time }: { spans: ThresholdSpan[]; time: TimeContext }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false)
  const label = isExpanded ? 'Hide periods' : `Show all ${spans.length} periods`
  return (
    <>
      <Touchable
        accessibilityLabel={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label" color={COLORS.accent} style={styles.toggleLabel}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={15} color={COLORS.accent} />
      </Touchable>
      {isExpanded && (
        <View role="list" style={styles.list}>
          {spans.map((span) => (
            <SpanRow key={span.startAt.getTime()} span={span} time={time} />
          ))}
        </View>
      )}
    </>
  )
}

/** States when the models are above the place's threshold. */
export function ThresholdSpans({ forecasts, threshold, time }: ForecastProps): ReactNode {
  const { headline, details, spans } = summarizeThreshold(forecasts, threshold, time)
  return (
    <View style={styles.container}>
      <AppText style={styles.headline}>{headline}</AppText>
      {details.length > 0 && (
        <AppText variant="detail" color={COLORS.muted}>
          {details.join(' ')}
        </AppText>
      )}
      {spans.length > 1 && <SpanList spans={spans} time={time} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  headline: { fontWeight: '600' },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
  },
  toggleLabel: { flexShrink: 1 },
  list: {
    gap: SPACING.md,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.raised,
  },
  spanRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spanText: { flex: 1 },
  dots: { width: 33, flexDirection: 'row', gap: 3 },
  dot: {
    width: 9,
    height: 9,
    borderWidth: 1,
    borderColor: COLORS.text,
    borderRadius: CORNER_RADII.pill,
  },
  filledDot: { backgroundColor: COLORS.text },
})
