import type { WarningLevel } from '@southerly/core'
import type { FireInput } from '../../../dev/providers/scenario'

/** Returns a made-up Victorian site. Sites are over 40 km apart, so a 25 km watch covers only its own. */
export function getSite(siteIndex: number) {
  return { lat: -36.5 - 0.5 * Math.floor(siteIndex / 10), lon: 142 + 0.5 * (siteIndex % 10) }
}

export function buildSiteWarning(siteIndex: number, warningLevel: WarningLevel): FireInput {
  return {
    ...getSite(siteIndex),
    key: `site-${siteIndex}`,
    locality: `Example Creek ${siteIndex}`,
    state: 'VIC',
    kind: 'warning',
    warningLevel,
    areaRadiusKm: 3,
  }
}
