import {
  CATEGORY_LABELS,
  FIRE_KIND_LABELS,
  PM25_UNIT,
  formatAge,
  formatCount,
  getFireLabel,
  getFreshness,
  type MapFeature,
  type MapFire,
  type MapHotspot,
  type MapMonitor,
} from '@southerly/core'

interface FeatureText {
  title: string
  details: string[]
}

/** Returns the name of the feature itself, or of a cluster's most significant member. */
export function getFeatureTitle(feature: MapFeature): string {
  if (feature.type === 'hotspot') return FIRE_KIND_LABELS.hotspot
  if (feature.type === 'fire') return feature.title
  return feature.isIndicative ? `${feature.name} (indicative)` : feature.name
}

function describeMonitor(monitor: MapMonitor, now: Date): FeatureText {
  const { pm25, category, observedAt } = monitor.latest
  const freshness = getFreshness(observedAt, now)
  const isCluster = monitor.count > 1
  const title = isCluster
    ? `${formatCount(monitor.count, 'monitor')} around ${monitor.name}`
    : getFeatureTitle(monitor)
  if (freshness === 'expired') return { title, details: ['No recent reading'] }
  return {
    title,
    details: [
      `${isCluster ? 'Highest: ' : ''}${CATEGORY_LABELS[category]}`,
      `${pm25} ${PM25_UNIT}`,
      ...(freshness === 'stale' ? ['stale'] : []),
      formatAge(observedAt, now),
    ],
  }
}

function describeFire(fire: MapFire, now: Date): FeatureText {
  if (fire.count > 1) {
    const noun = `${fire.isFinished ? 'finished ' : ''}${FIRE_KIND_LABELS[fire.kind].toLowerCase()}`
    return { title: formatCount(fire.count, noun), details: [`Including ${fire.title}`] }
  }
  const details = [getFireLabel(fire), fire.status, fire.agency, formatAge(fire.updatedAt, now)]
  return { title: fire.title, details: details.filter(Boolean) }
}

function describeHotspot({ count, detectedAt }: MapHotspot, now: Date): FeatureText {
  const age = formatAge(detectedAt, now)
  return count > 1
    ? { title: formatCount(count, 'hotspot'), details: [`Latest detected ${age}`] }
    : { title: FIRE_KIND_LABELS.hotspot, details: [`Detected ${age}`] }
}

/** Returns the words for a feature's list row and for its marker's spoken label. */
export function describeFeature(feature: MapFeature, now: Date): FeatureText {
  if (feature.type === 'monitor') return describeMonitor(feature, now)
  return feature.type === 'fire' ? describeFire(feature, now) : describeHotspot(feature, now)
}

export function formatSpokenLabel({ title, details }: FeatureText): string {
  return [title, ...details].join(', ')
}
