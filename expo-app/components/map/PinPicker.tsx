import { DEFAULT_WATCH_SETTINGS, type Coordinates } from '@southerly/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AUSTRALIA_BOUNDS } from '@/constants/map'
import { SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { createConditionsResource } from '@/lib/api/resources'
import { useServices } from '@/lib/contexts/ServicesContext'
import { roundCoordinates } from '@/lib/coordinates'
import { useResource } from '@/lib/hooks/useResource'
import { frameCircle } from '@/lib/map/camera'
import { createPinMarker } from '@/lib/map/markers'
import { StatusMessage } from '../StatusMessage'
import { MapNotice } from './MapNotice'

const INITIAL_RADIUS_KM = 15

interface PinPickerProps {
  value: Coordinates | null
  onChange(coordinates: Coordinates): void
}

function PinNotice({ point }: { point: Coordinates }): ReactNode {
  const { data } = useResource(createConditionsResource(point, DEFAULT_WATCH_SETTINGS.radiusKm))
  return data?.isCovered === false ? (
    <MapNotice isAlert icon="globe-outline" text={WORDING.outsideCoverage} />
  ) : (
    <MapNotice icon="location-outline" text="Tap the map to move the pin" />
  )
}

/** A map on which a press drops the pin. It opens on `value`, or on Australia if there is none. */
export function PinPicker({ value, onChange }: PinPickerProps): ReactNode {
  const { MapSurface } = useServices()
  const [cameraBounds] = useState(() =>
    value ? frameCircle(value, INITIAL_RADIUS_KM) : AUSTRALIA_BOUNDS,
  )

  if (MapSurface === null) {
    return (
      <View style={styles.container}>
        <StatusMessage
          icon="map-outline"
          title="Map unavailable"
          message="This version of Southerly was built without a Google Maps key. Search by name or by coordinates instead."
        />
      </View>
    )
  }
  return (
    <View style={styles.container}>
      <MapSurface
        cameraBounds={cameraBounds}
        markers={value ? [createPinMarker(value)] : []}
        onMapPress={(point) => onChange(roundCoordinates(point))}
      />
      <View style={styles.notice}>
        {value ? (
          <PinNotice point={value} />
        ) : (
          <MapNotice icon="location-outline" text="Tap the map to drop a pin" />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  notice: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
})
