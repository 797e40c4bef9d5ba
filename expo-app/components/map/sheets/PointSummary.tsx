import {
  DEFAULT_WATCH_SETTINGS,
  HOUR_MS,
  MODEL_LABELS,
  PM25_UNIT,
  formatLocalTime,
  getCategory,
  summarizeFires,
  type Coordinates,
  type CoveredConditions,
  type ForecastSeries,
} from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { createConditionsResource } from '@/lib/api/resources'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useGazetteer } from '@/lib/hooks/useGazetteer'
import { useResource } from '@/lib/hooks/useResource'
import { openAddPlace } from '@/lib/places/add-place-route'
import { describeLocation, formatCoordinates, nameLocation } from '@/lib/places/describe-location'
import { CategoryChip } from '../../air/CategoryChip'
import { AppText } from '../../AppText'
import { Button } from '../../Button'
import { Separator } from '../../Card'
import { FireOverview } from '../../fires/FireOverview'
import { RefreshFailureNote } from '../../RefreshFailureNote'
import { OUTSIDE_COVERAGE_STATUS, ResourceView } from '../../ResourceView'
import { StatusMessage } from '../../StatusMessage'

function ModelRow({ series, validAt }: { series: ForecastSeries; validAt: Date }): ReactNode {
  const pm25 = series.values[(validAt.getTime() - Date.parse(series.startAt)) / HOUR_MS] ?? null
  return (
    <View accessible style={styles.modelRow}>
      <AppText style={styles.modelName}>{MODEL_LABELS[series.model]}</AppText>
      <AppText color={COLORS.muted}>
        {pm25 === null ? 'Unavailable' : `${pm25} ${PM25_UNIT}`}
      </AppText>
      {pm25 !== null && <CategoryChip category={getCategory(pm25)} />}
    </View>
  )
}

function PointConditions({
  conditions,
  validAt,
}: {
  conditions: CoveredConditions
  validAt: Date
}): ReactNode {
  const time = useTimeContext(conditions.timeZone)
  return (
    <>
      <AppText variant="overline" role="heading" color={COLORS.muted}>
        {`Forecast for ${formatLocalTime(validAt, time)}`}
      </AppText>
      {conditions.forecasts.map((series) => (
        <ModelRow key={series.model} series={series} validAt={validAt} />
      ))}
      <AppText variant="caption" color={COLORS.muted}>
        {WORDING.forecastNote}
      </AppText>
      <Separator />
      <FireOverview fires={summarizeFires(conditions.fires, time)} />
    </>
  )
}

/** The forecast layer's colours as numbers and words, for any point on the map. */
export function PointSummary({ point, validAt }: { point: Coordinates; validAt: Date }): ReactNode {
  const state = useResource(createConditionsResource(point, DEFAULT_WATCH_SETTINGS.radiusKm))
  const localities = useGazetteer().data?.places ?? []
  return (
    <>
      <AppText color={COLORS.muted}>
        {describeLocation(point, localities) ?? formatCoordinates(point)}
      </AppText>
      <ResourceView state={state} subject="Forecast and fire data">
        {(conditions) =>
          conditions.isCovered ? (
            <PointConditions conditions={conditions} validAt={validAt} />
          ) : (
            <StatusMessage {...OUTSIDE_COVERAGE_STATUS} />
          )
        }
      </ResourceView>
      <RefreshFailureNote state={state} />
      <Button
        label="Save as a place"
        icon="bookmark-outline"
        onPress={() => openAddPlace(nameLocation(point, localities))}
      />
    </>
  )
}

const styles = StyleSheet.create({
  modelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  modelName: { flexGrow: 1 },
})
