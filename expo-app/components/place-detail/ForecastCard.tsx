import { summarizeForecast, type ForecastSeries } from '@southerly/core'
import { router } from 'expo-router'
import { useMemo, type ReactNode } from 'react'
import { COLORS } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { computeValueTicks } from '@/lib/charts/axes'
import { useHourSelection } from '@/lib/charts/hour-selection'
import { listHighestHours } from '@/lib/forecast/combine-forecasts'
import { AppText } from '../AppText'
import { Card, CardBody, CardHeader, Separator } from '../Card'
import { HourlyChart } from '../charts/HourlyChart'
import { DisagreementBadge } from '../forecast/DisagreementBadge'
import { ThresholdSpans, type ForecastProps } from '../forecast/ThresholdSpans'
import { LinkRow } from '../RowGroup'
import { StatusMessage } from '../StatusMessage'

const PLOT_HEIGHT = 84

function ForecastStrip({ forecasts, threshold, time }: ForecastProps): ReactNode {
  const selection = useHourSelection()
  const hours = useMemo(() => listHighestHours(forecasts), [forecasts])
  return (
    <HourlyChart
      title="PM2.5 forecast of the highest model for each hour, next 48 hours"
      variant="bars"
      hours={hours}
      valueTicks={computeValueTicks(hours, threshold)}
      threshold={threshold}
      plotHeight={PLOT_HEIGHT}
      selection={selection}
      time={time}
    />
  )
}

interface ForecastCardProps extends Omit<ForecastProps, 'forecasts'> {
  placeId: string
  series: ForecastSeries[]
}

export function ForecastCard({ placeId, series, threshold, time }: ForecastCardProps): ReactNode {
  const forecasts = series.map((forecast) => summarizeForecast(forecast, time.now))
  return (
    <Card>
      <CardHeader icon="stats-chart" title="Next 48 hours" />
      {forecasts.some(({ peak }) => peak !== null) ? (
        <CardBody>
          <DisagreementBadge forecasts={forecasts} />
          <ThresholdSpans forecasts={forecasts} threshold={threshold} time={time} />
          <ForecastStrip forecasts={forecasts} threshold={threshold} time={time} />
          <AppText variant="caption" color={COLORS.muted}>
            {`Bars show the highest model for each hour. ${WORDING.forecastNote}`}
          </AppText>
        </CardBody>
      ) : (
        <StatusMessage
          icon="alert-circle-outline"
          title="Forecasts unavailable"
          message="None of the three models has data for these hours."
        />
      )}
      <Separator />
      <LinkRow
        icon="git-compare-outline"
        label="Compare forecasts"
        onPress={() =>
          router.navigate({ pathname: '/place/[id]/forecast', params: { id: placeId } })
        }
      />
    </Card>
  )
}
