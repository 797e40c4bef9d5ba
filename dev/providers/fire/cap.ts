import type { ScenarioFire } from '../scenario'
import { formatOutline } from './shapes'

export const CAP_ALERT_DEFAULTS = {
  '@xmlns': 'urn:oasis:names:tc:emergency:cap:1.2',
  sender: 'alerts@example.invalid',
  status: 'Actual',
  msgType: 'Alert',
  scope: 'Public',
}

export function renderCapParameters(valuesByName: Record<string, string>): object[] {
  return Object.entries(valuesByName).map(([valueName, value]) => ({ valueName, value }))
}

export function renderCapArea(fire: ScenarioFire, circleRadius: string): object {
  return {
    areaDesc: fire.locality,
    polygon: formatOutline(fire) || undefined,
    circle: `${fire.lat},${fire.lon} ${circleRadius}`,
  }
}
