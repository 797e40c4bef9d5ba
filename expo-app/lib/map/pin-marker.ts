import type { Coordinates } from '@southerly/core'
import { COLORS } from '@/constants/theme'
import type { MapMarker } from './surface'

/** Above every other marker. */
const PIN_Z_INDEX = 100

/** The marker of a point that the user pressed. */
export function createPinMarker({ lat, lon }: Coordinates): MapMarker {
  return {
    id: 'pin',
    lat,
    lon,
    accessibilityLabel: 'Dropped pin',
    zIndex: PIN_Z_INDEX,
    appearance: {
      shape: 'pin',
      size: 28,
      icon: 'location',
      fillColor: COLORS.accent,
      borderColor: COLORS.background,
      contentColor: COLORS.onLight,
    },
  }
}
