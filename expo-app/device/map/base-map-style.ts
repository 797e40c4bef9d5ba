import type { MapStyleElement } from 'react-native-maps'
import { MAP_COLORS } from '@/constants/map'
import { COLORS } from '@/constants/theme'

export const BASE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: MAP_COLORS.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: COLORS.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: COLORS.background }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: MAP_COLORS.border }],
  },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: MAP_COLORS.road }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: MAP_COLORS.water }] },
]
