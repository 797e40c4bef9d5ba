import {
  doBoundsIntersect,
  isSourceAvailable,
  type Bounds,
  type MapFeature,
  type MapFeatures,
} from '@southerly/core'

/** Each layer has the name of the kind of source that feeds it. */
export const MAP_LAYERS = ['fires', 'air', 'forecast', 'hotspots', 'burns'] as const
export type MapLayer = (typeof MAP_LAYERS)[number]

export interface LayerCount {
  /** "12", "12+" if a source is missing, or "?" if nothing is known. */
  text: string
  spokenText: string
}

const UNKNOWN_COUNT: LayerCount = { text: '?', spokenText: 'count unknown' }

export function getFeatureLayer(feature: MapFeature): MapLayer {
  if (feature.type === 'fire') return feature.kind === 'plannedBurn' ? 'burns' : 'fires'
  return feature.type === 'monitor' ? 'air' : 'hotspots'
}

/** As on a place's card, smoke notices and finished events are shown but not counted. */
function isCounted(feature: MapFeature): boolean {
  return feature.type !== 'fire' || !(feature.isFinished || feature.kind === 'smokeNotice')
}

/** Counts the items in `viewport`. The result is 0 only if every source of the layer is working. */
export function countLayer(
  layer: MapLayer,
  data: MapFeatures | null,
  viewport: Bounds,
  now: Date,
): LayerCount {
  if (data === null) return UNKNOWN_COUNT
  const count = data.features
    .filter((feature) => getFeatureLayer(feature) === layer && isCounted(feature))
    .filter((feature) => doBoundsIntersect(feature.bounds, viewport))
    .reduce((sum, feature) => sum + feature.count, 0)
  const sources = data.sources.filter(({ kind }) => kind === layer)
  // A state without a feed of burns reports them in its feed of fires.
  const fallbackSources = data.sources.filter(
    ({ kind, state }) =>
      layer === 'burns' && kind === 'fires' && !sources.some((source) => source.state === state),
  )
  const layerSources = [...sources, ...fallbackSources]
  const isComplete =
    layerSources.length > 0 &&
    layerSources.every((source) => isSourceAvailable(source, now) && !source.isIncomplete)

  const text = count.toLocaleString('en-AU')
  if (isComplete) return { text, spokenText: `${count} in view` }
  return count === 0 ? UNKNOWN_COUNT : { text: `${text}+`, spokenText: `at least ${count} in view` }
}
