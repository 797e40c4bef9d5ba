import type { Category } from './schemas/air'
import type { StateCode } from './schemas/common'
import type { FireKind, WarningLevel } from './schemas/fire'
import type { ModelId } from './schemas/forecast'
import type { SourceStatus } from './schemas/source'

export const PM25_UNIT = 'µg/m³'

export const CATEGORY_LABELS: Record<Category, string> = {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  veryPoor: 'Very poor',
  extremelyPoor: 'Extremely poor',
}

export const MODEL_LABELS: Record<ModelId, string> = {
  geoscf: 'GEOS-CF',
  cams: 'CAMS',
  silam: 'SILAM',
}

export const WARNING_LEVEL_LABELS: Record<Exclude<WarningLevel, 'none'>, string> = {
  advice: 'Advice',
  watchAndAct: 'Watch and Act',
  emergency: 'Emergency Warning',
}

export const FIRE_KIND_LABELS: Record<FireKind, string> = {
  incident: 'Incident',
  warning: 'Warning',
  smokeNotice: 'Smoke notice',
  plannedBurn: 'Planned burn',
  hotspot: 'Hotspot',
}

export const SOURCE_STATUS_LABELS: Record<SourceStatus, string> = {
  ok: 'Up to date',
  late: 'Late',
  failing: 'Failing',
  notConfigured: 'Not configured',
}

export const STATE_LABELS: Record<StateCode, string> = {
  NSW: 'New South Wales',
  VIC: 'Victoria',
  QLD: 'Queensland',
  SA: 'South Australia',
  WA: 'Western Australia',
  TAS: 'Tasmania',
  NT: 'Northern Territory',
  ACT: 'Australian Capital Territory',
}
