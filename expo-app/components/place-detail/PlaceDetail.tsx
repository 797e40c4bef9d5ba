import { getLevelRank, type CoveredConditions, type Place } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useConditions } from '@/lib/hooks/useConditions'
import { usePlaceTitles } from '@/lib/hooks/usePlaceTitles'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { useWatchSettings } from '@/lib/hooks/useUserData'
import { WatchLinkRow } from '../alerts/WatchLinkRow'
import { AppText } from '../AppText'
import { CardErrorBoundary } from '../Card'
import { NearbyFiresCard } from '../fires/NearbyFiresCard'
import { LinkRow, RowGroup } from '../RowGroup'
import { DetailScreen, ScreenScrollView } from '../Screen'
import { AirHero } from './AirHero'
import { ConditionsStatusCard } from './ConditionsStatusCard'
import { FireBanner } from './FireBanner'
import { ForecastCard } from './ForecastCard'
import { PlaceShareButton } from './PlaceShareButton'
import { ReadingsCard } from './ReadingsCard'

const DEFAULT_CARD_ORDER = ['fireBanner', 'air', 'readings', 'forecast', 'fires'] as const

/** The order from Watch and Act upwards. */
const WARNING_CARD_ORDER = ['fireBanner', 'air', 'fires', 'readings', 'forecast'] as const

function ConditionCards({
  place,
  conditions: { air, forecasts, fires, timeZone },
}: {
  place: Place
  conditions: CoveredConditions
}): ReactNode {
  const time = useTimeContext(timeZone)
  const threshold = useWatchSettings(place.id).pm25Threshold
  const cards = {
    fireBanner: <FireBanner placeId={place.id} conditions={fires} time={time} />,
    air: <AirHero conditions={air} time={time} />,
    readings: <ReadingsCard monitors={air.monitors} threshold={threshold} time={time} />,
    forecast: (
      <ForecastCard placeId={place.id} series={forecasts} threshold={threshold} time={time} />
    ),
    fires: <NearbyFiresCard place={place} />,
  }
  const hasHighWarning = getLevelRank(fires.highestLevel) >= getLevelRank('watchAndAct')
  return (hasHighWarning ? WARNING_CARD_ORDER : DEFAULT_CARD_ORDER).map((name) => (
    <CardErrorBoundary key={name}>{cards[name]}</CardErrorBoundary>
  ))
}

export function PlaceDetail({ place }: { place: Place }): ReactNode {
  const getPlaceTitle = usePlaceTitles()
  const state = useConditions(place)
  const refreshControl = useRefreshControl()
  return (
    <DetailScreen
      title={getPlaceTitle(place)}
      states={[state]}
      actions={<PlaceShareButton place={place} state={state} />}
    >
      <ScreenScrollView refreshControl={refreshControl}>
        {state.data?.isCovered ? (
          <ConditionCards place={place} conditions={state.data} />
        ) : (
          <ConditionsStatusCard state={state} subject="Readings and forecasts" />
        )}
        {state.data === undefined && (
          <CardErrorBoundary>
            <NearbyFiresCard place={place} />
          </CardErrorBoundary>
        )}
        <RowGroup>
          <WatchLinkRow place={place} />
          <LinkRow
            icon="map-outline"
            label="Show on map"
            onPress={() => router.navigate({ pathname: '/map', params: { placeId: place.id } })}
          />
          <LinkRow
            icon="create-outline"
            label="Edit place"
            onPress={() =>
              router.navigate({ pathname: '/place/[id]/edit', params: { id: place.id } })
            }
          />
        </RowGroup>
        <AppText variant="caption" color={COLORS.muted} style={styles.note}>
          {WORDING.pm25Note}
        </AppText>
      </ScreenScrollView>
    </DetailScreen>
  )
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.lg } })
