import type { CoveredConditions, ModelForecast, Place } from '@southerly/core'
import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { createForecastsResource } from '@/lib/api/resources'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { isLater, selectLatestForecasts } from '@/lib/forecast/combine-forecasts'
import { useConditions } from '@/lib/hooks/useConditions'
import { usePlaceTitles } from '@/lib/hooks/usePlaceTitles'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { useResource, type ResourceState } from '@/lib/hooks/useResource'
import { useWatchSettings } from '@/lib/hooks/useUserData'
import { AppText } from '../AppText'
import { Card, CardBody, CardErrorBoundary } from '../Card'
import { ConditionsStatusCard } from '../place-detail/ConditionsStatusCard'
import { PlaceShareButton } from '../place-detail/PlaceShareButton'
import { DetailScreen, ScreenScrollView } from '../Screen'
import { CategoryLegend } from './CategoryLegend'
import { DisagreementBadge } from './DisagreementBadge'
import { ModelCards } from './ModelCards'
import { ModelScoresCard } from './ModelScoresCard'
import { ThresholdSpans } from './ThresholdSpans'

interface ComparisonProps {
  place: Place
  conditions: CoveredConditions
  conditionsFetchedAt: string | null
  forecastsState: ResourceState<ModelForecast[]>
}

function Comparison({
  place,
  conditions: { forecasts: series, timeZone },
  conditionsFetchedAt,
  forecastsState: { data, fetchedAt },
}: ComparisonProps): ReactNode {
  const getPlaceTitle = usePlaceTitles()
  const time = useTimeContext(timeZone)
  const { pm25Threshold } = useWatchSettings(place.id)
  const forecasts = useMemo(
    () =>
      selectLatestForecasts(
        { series, fetchedAt: conditionsFetchedAt },
        { data, fetchedAt },
        time.now,
      ),
    [series, conditionsFetchedAt, data, fetchedAt, time.now],
  )
  return (
    <>
      <CardErrorBoundary>
        <Card>
          <CardBody style={styles.summary}>
            <View style={styles.titleRow}>
              <AppText variant="title" role="heading" style={styles.title}>
                {getPlaceTitle(place)}
              </AppText>
              <DisagreementBadge forecasts={forecasts} />
            </View>
            <ThresholdSpans forecasts={forecasts} threshold={pm25Threshold} time={time} />
          </CardBody>
        </Card>
      </CardErrorBoundary>
      <ModelCards forecasts={forecasts} threshold={pm25Threshold} time={time} />
      <CategoryLegend />
      <AppText variant="caption" color={COLORS.muted} style={styles.note}>
        {WORDING.forecastNote}
      </AppText>
      <CardErrorBoundary>
        <ModelScoresCard point={place} />
      </CardErrorBoundary>
    </>
  )
}

export function ForecastCompare({ place }: { place: Place }): ReactNode {
  const conditionsState = useConditions(place)
  const forecastsState = useResource(createForecastsResource(place))
  const refreshControl = useRefreshControl()
  const latestState = isLater(forecastsState.fetchedAt, conditionsState.fetchedAt)
    ? forecastsState
    : conditionsState
  return (
    <DetailScreen
      title="Forecast compare"
      states={[latestState]}
      actions={<PlaceShareButton place={place} state={conditionsState} />}
    >
      <ScreenScrollView refreshControl={refreshControl}>
        {conditionsState.data?.isCovered ? (
          <Comparison
            place={place}
            conditions={conditionsState.data}
            conditionsFetchedAt={conditionsState.fetchedAt}
            forecastsState={forecastsState}
          />
        ) : (
          <ConditionsStatusCard state={conditionsState} subject="Forecasts" />
        )}
      </ScreenScrollView>
    </DetailScreen>
  )
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { textAlign: 'center' },
})
