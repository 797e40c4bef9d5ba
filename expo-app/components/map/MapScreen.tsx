import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS } from '@/constants/theme'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useServices } from '@/lib/contexts/ServicesContext'
import { useForecastLayer } from '@/lib/map/hooks/useForecastLayer'
import { useMapFeatures } from '@/lib/map/hooks/useMapFeatures'
import { useMapNavigation } from '@/lib/map/hooks/useMapNavigation'
import { useMapTimeZone } from '@/lib/map/hooks/useMapTimeZone'
import { useMapView } from '@/lib/map/hooks/useMapView'
import { getFeatureLayer } from '@/lib/map/layers'
import { FeatureList } from './FeatureList'
import { ForecastPanel } from './ForecastPanel'
import { HotspotNote } from './HotspotNote'
import { MapCanvas } from './MapCanvas'
import { MapHeader } from './MapHeader'
import { SelectionSheet } from './sheets/SelectionSheet'

export function MapScreen(): ReactNode {
  const { MapSurface } = useServices()
  const [view, updateView] = useMapView()
  const navigation = useMapNavigation(view, updateView)
  const state = useMapFeatures(view, updateView)
  const time = useTimeContext(useMapTimeZone(navigation.focus, view.viewport, state.data))
  const isForecastShown = view.layers.includes('forecast') && !navigation.isListShown
  const forecast = useForecastLayer(view, isForecastShown, time)

  const loadedFeatures = state.data?.features
  const features = useMemo(
    () => loadedFeatures?.filter((feature) => view.layers.includes(getFeatureLayer(feature))) ?? [],
    [loadedFeatures, view.layers],
  )

  const header = (
    <MapHeader
      view={view}
      state={state}
      time={time}
      hasForecastLayer={!navigation.isListShown}
      onLayersChange={(layers) => updateView({ layers })}
    />
  )
  return (
    <View style={styles.screen}>
      {MapSurface && !navigation.isListShown ? (
        <MapCanvas
          MapSurface={MapSurface}
          features={features}
          image={forecast.image}
          viewport={view.viewport}
          navigation={navigation}
          onViewportChange={(viewport) => updateView({ viewport })}
        >
          {header}
        </MapCanvas>
      ) : (
        <FeatureList
          features={features}
          state={state}
          viewport={view.viewport}
          navigation={navigation}
        >
          {header}
        </FeatureList>
      )}
      {view.layers.includes('hotspots') && <HotspotNote />}
      {isForecastShown && <ForecastPanel forecast={forecast} time={time} onChange={updateView} />}
      {navigation.selection && (
        <SelectionSheet
          selection={navigation.selection}
          features={features}
          viewport={view.viewport}
          validAt={forecast.validAt}
          navigation={navigation}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.background } })
