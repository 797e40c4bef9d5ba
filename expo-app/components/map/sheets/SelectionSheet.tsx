import type { Bounds, MapFeature } from '@southerly/core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { COLORS } from '@/constants/theme'
import { usePlaceTitles } from '@/lib/hooks/usePlaceTitles'
import { usePlace } from '@/lib/hooks/useUserData'
import { getFeatureTitle } from '@/lib/map/feature-text'
import type { MapNavigation } from '@/lib/map/hooks/useMapNavigation'
import { getMarkerId, listOverlappingFeatures } from '@/lib/map/markers'
import type { MapSelection } from '@/lib/map/selection'
import { AppText } from '../../AppText'
import { FeatureRow } from '../FeatureRow'
import { FireSummary } from './FireSummary'
import { HotspotSummary } from './HotspotSummary'
import { Legend } from './Legend'
import { MapSheet } from './MapSheet'
import { MonitorSummary } from './MonitorSummary'
import { PlaceSummary } from './PlaceSummary'
import { PointSummary } from './PointSummary'

const MAX_OVERLAPPING_COUNT = 10

interface SelectionSheetProps {
  selection: MapSelection
  features: MapFeature[]
  viewport: Bounds
  /** The hour on the forecast slider. */
  validAt: Date
  navigation: MapNavigation
}

function FeatureSheet({
  selection,
  features,
  viewport,
  navigation,
}: SelectionSheetProps & { selection: MapFeature }): ReactNode {
  // The selected copy serves once the feature has been clustered or has left the loaded area.
  const feature =
    features.find((latest) => getMarkerId(latest) === getMarkerId(selection)) ?? selection
  const overlapping = listOverlappingFeatures(feature, features, viewport).slice(
    0,
    MAX_OVERLAPPING_COUNT,
  )
  return (
    <MapSheet title={getFeatureTitle(feature)} onClose={navigation.closeSheet}>
      {feature.type === 'fire' && <FireSummary fire={feature} placeId={navigation.focus.placeId} />}
      {feature.type === 'monitor' && <MonitorSummary monitor={feature} />}
      {feature.type === 'hotspot' && <HotspotSummary hotspot={feature} />}
      {overlapping.length > 0 && (
        <View>
          <AppText variant="overline" role="heading" color={COLORS.muted}>
            Also here
          </AppText>
          {overlapping.map((other) => (
            <FeatureRow
              key={getMarkerId(other)}
              feature={other}
              onPress={() => navigation.openFeature(other)}
            />
          ))}
        </View>
      )}
    </MapSheet>
  )
}

export function SelectionSheet(props: SelectionSheetProps): ReactNode {
  const getPlaceTitle = usePlaceTitles()
  const { selection, validAt, navigation } = props
  const place = usePlace(selection.type === 'place' ? selection.id : undefined)
  // Each selection has its own key, so that its sheet opens afresh and takes the focus.
  switch (selection.type) {
    case 'legend':
      return (
        <MapSheet key="legend" title="Legend" onClose={navigation.closeSheet}>
          <Legend />
        </MapSheet>
      )
    case 'point':
      return (
        <MapSheet key="point" title="Dropped pin" onClose={navigation.closeSheet}>
          <PointSummary point={selection.point} validAt={validAt} />
        </MapSheet>
      )
    case 'place':
      return (
        place && (
          <MapSheet key={place.id} title={getPlaceTitle(place)} onClose={navigation.closeSheet}>
            <PlaceSummary place={place} />
          </MapSheet>
        )
      )
    default:
      return <FeatureSheet key={getMarkerId(selection)} {...props} selection={selection} />
  }
}
