import {
  MODEL_LABELS,
  PM25_UNIT,
  describePartialCoverage,
  describeUnavailableModel,
  formatLocalTime,
  type ForecastSummary,
  type TimeContext,
} from '@southerly/core'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { computeValueTicks } from '@/lib/charts/axes'
import { useHourSelection } from '@/lib/charts/hour-selection'
import { CategoryChip } from '../air/CategoryChip'
import { AppText } from '../AppText'
import { Card, CardErrorBoundary } from '../Card'
import { HourlyChart } from '../charts/HourlyChart'
import { NoticeText } from '../Notice'
import type { ForecastProps } from './ThresholdSpans'

const PLOT_HEIGHT = 64

/** `children` is the chart. The card of a model without data omits it. */
function ModelCard({
  forecast,
  time,
  children,
}: PropsWithChildren<{ forecast: ForecastSummary; time: TimeContext }>): ReactNode {
  const { model, runAt, peak } = forecast
  const partialCoverage = describePartialCoverage(forecast)
  return (
    <Card role="group" accessibilityLabel={MODEL_LABELS[model]} style={styles.card}>
      <View style={styles.line}>
        <AppText variant="heading" role="heading">
          {MODEL_LABELS[model]}
        </AppText>
        {peak && runAt !== null && (
          <AppText
            variant="caption"
            color={COLORS.muted}
            style={styles.text}
          >{`run ${formatLocalTime(runAt, time)}`}</AppText>
        )}
        {peak && <CategoryChip category={peak.category} />}
      </View>
      {peak ? (
        <>
          <View style={styles.line}>
            <AppText variant="detail" style={styles.text}>
              {`Peak ${peak.pm25} ${PM25_UNIT}, ${formatLocalTime(peak.validAt, time)}`}
            </AppText>
            {partialCoverage !== null && <AppText variant="label">{partialCoverage}</AppText>}
          </View>
          {children}
        </>
      ) : (
        <View style={styles.unavailable}>
          <NoticeText>{describeUnavailableModel(runAt, time)}</NoticeText>
        </View>
      )}
    </Card>
  )
}

/** One card per model. Their charts share one scale and one selected hour. */
export function ModelCards({ forecasts, threshold, time }: ForecastProps): ReactNode {
  const selection = useHourSelection()
  const valueTicks = computeValueTicks(
    forecasts.flatMap(({ hours }) => hours),
    threshold,
  )
  return forecasts.map((forecast) => (
    <CardErrorBoundary key={forecast.model}>
      <ModelCard forecast={forecast} time={time}>
        <HourlyChart
          title={`${MODEL_LABELS[forecast.model]} hourly PM2.5 forecast, next 48 hours`}
          variant="bars"
          hours={forecast.hours}
          valueTicks={valueTicks}
          threshold={threshold}
          plotHeight={PLOT_HEIGHT}
          selection={selection}
          time={time}
        />
      </ModelCard>
    </CardErrorBoundary>
  ))
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  unavailable: {
    alignItems: 'center',
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.outline,
    borderRadius: CORNER_RADII.tile,
  },
})
