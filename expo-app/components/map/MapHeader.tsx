import type { TimeContext } from '@southerly/core'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import type { MapFeaturesState } from '@/lib/map/hooks/useMapFeatures'
import { MAP_LAYERS, countLayer, type LayerCount, type MapLayer } from '@/lib/map/layers'
import type { MapView } from '@/lib/map/saved-view'
import { describeSourceProblems } from '@/lib/map/source-problems'
import { Button } from '../Button'
import { OfflineBanner } from '../OfflineBanner'
import { LayerPill } from './LayerPill'
import { MapNotice } from './MapNotice'

const LOADING_COUNT: LayerCount = { text: '…', spokenText: 'loading' }

interface MapHeaderProps {
  view: MapView
  state: MapFeaturesState
  time: TimeContext
  /** False in the list. */
  hasForecastLayer: boolean
  onLayersChange(layers: MapLayer[]): void
}

/** The layer toggles, and a notice for everything that the map is not showing. */
export function MapHeader({
  view,
  state,
  time,
  hasForecastLayer,
  onLayersChange,
}: MapHeaderProps): ReactNode {
  const { layers, viewport } = view
  const { coveringData, failure } = state
  const hasFailed = coveringData === null && failure !== null
  // The offline banner dates every layer, and a line for each would cover the map.
  const reportedLayers = failure === null ? layers : []
  const problems = [
    ...(hasFailed ? ['Fire and air data unavailable for this area'] : []),
    ...describeSourceProblems(coveringData?.sources ?? [], reportedLayers, time),
  ]

  function getCount(layer: MapLayer): LayerCount | null {
    if (layer === 'forecast') return null
    const isLoading = coveringData === null && failure === null
    return isLoading ? LOADING_COUNT : countLayer(layer, coveringData, viewport, time.now)
  }

  function toggleLayer(layer: MapLayer): void {
    onLayersChange(
      layers.includes(layer) ? layers.filter((other) => other !== layer) : [...layers, layer],
    )
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.pillScroller}
        contentContainerStyle={styles.pills}
      >
        {MAP_LAYERS.filter((layer) => layer !== 'forecast' || hasForecastLayer).map((layer) => (
          <LayerPill
            key={layer}
            layer={layer}
            count={getCount(layer)}
            isOn={layers.includes(layer)}
            onPress={() => toggleLayer(layer)}
          />
        ))}
      </ScrollView>
      <OfflineBanner states={[state]} />
      <View style={styles.notices}>
        {problems.length > 0 && (
          <MapNotice isAlert icon="alert-circle" text={problems.join('\n')} />
        )}
        {hasFailed && <Button label="Try again" icon="refresh" onPress={state.refetch} />}
        {coveringData?.sources.length === 0 && (
          <MapNotice isAlert icon="globe-outline" text={WORDING.outsideCoverage} />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  pillScroller: { flexGrow: 0 },
  pills: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  notices: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
})
