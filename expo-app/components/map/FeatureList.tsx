import { doBoundsIntersect, type Bounds, type MapFeature } from '@southerly/core'
import type { PropsWithChildren, ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { AUSTRALIA_BOUNDS } from '@/constants/map'
import { SPACING } from '@/constants/theme'
import { useServices } from '@/lib/contexts/ServicesContext'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { useUserData } from '@/lib/hooks/useUserData'
import { coversViewport } from '@/lib/map/area'
import type { MapFeaturesState } from '@/lib/map/hooks/useMapFeatures'
import type { MapNavigation } from '@/lib/map/hooks/useMapNavigation'
import { getMarkerId, sortFeatures } from '@/lib/map/markers'
import { Separator } from '../Card'
import { Chip } from '../Chip'
import { IconButton } from '../IconButton'
import { IconText } from '../IconText'
import { PlacePicker } from '../PlacePicker'
import { TabScreen } from '../Screen'
import { SkeletonBody } from '../Skeleton'
import { StatusMessage } from '../StatusMessage'
import { FeatureRow } from './FeatureRow'

interface FeatureListProps extends PropsWithChildren {
  features: MapFeature[]
  state: MapFeaturesState
  viewport: Bounds
  navigation: MapNavigation
}

/** Stands in for panning, which a list cannot do. */
function AreaPicker({
  viewport,
  navigation,
}: Pick<FeatureListProps, 'viewport' | 'navigation'>): ReactNode {
  const { places } = useUserData()
  const { placeId } = navigation.focus
  return (
    <PlacePicker
      accessibilityLabel="Area"
      places={places}
      selectedId={placeId}
      onChange={navigation.showPlace}
    >
      <Chip
        label="Australia"
        isSelected={!placeId && coversViewport(viewport, AUSTRALIA_BOUNDS)}
        onPress={navigation.showAustralia}
      />
    </PlacePicker>
  )
}

function EmptyList({ state }: Pick<FeatureListProps, 'state'>): ReactNode {
  // The header explains a failure.
  if (state.coveringData === null) return state.failure === null && <SkeletonBody />
  return (
    <StatusMessage
      icon="layers-outline"
      title="Nothing to list"
      message="Choose another area, or switch on more layers."
    />
  )
}

/** The map's items as a list, for screen readers and for a build without a Maps key. `children` head it. */
export function FeatureList({
  features,
  state,
  viewport,
  navigation,
  children,
}: FeatureListProps): ReactNode {
  const hasMap = useServices().MapSurface !== null
  const refreshControl = useRefreshControl()
  return (
    <TabScreen
      title="Map"
      actions={
        hasMap && (
          <IconButton
            icon="map-outline"
            accessibilityLabel="Show as a map"
            onPress={navigation.toggleList}
          />
        )
      }
    >
      <FlatList
        // A new area starts at the top.
        key={viewport.join()}
        data={sortFeatures(features.filter(({ bounds }) => doBoundsIntersect(bounds, viewport)))}
        keyExtractor={getMarkerId}
        refreshControl={refreshControl}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={<EmptyList state={state} />}
        ListHeaderComponent={
          <>
            {!hasMap && (
              <View style={styles.explanation}>
                <IconText icon="information-circle-outline">
                  This version of Southerly was built without a Google Maps key, so the map’s items
                  are listed instead.
                </IconText>
              </View>
            )}
            <AreaPicker viewport={viewport} navigation={navigation} />
            {children}
          </>
        }
        renderItem={({ item: feature }) => (
          <View style={styles.row}>
            <FeatureRow feature={feature} onPress={(row) => navigation.openFeature(feature, row)} />
          </View>
        )}
      />
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
})
