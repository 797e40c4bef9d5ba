import { useRef, useState, type ComponentProps, type ReactNode, type Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { roundCoordinates } from '@/lib/coordinates'
import { requestPosition } from '@/lib/current-location'
import { POSITION_FAILURE_MESSAGES } from '@/lib/hooks/useCurrentLocation'
import type { MapNavigation } from '@/lib/map/hooks/useMapNavigation'
import { showToast } from '@/lib/toast'
import { IconButton } from '../IconButton'

/** About 110 m, the precision at which the phone's position is used everywhere. */
const POSITION_DECIMALS = 3

function RoundButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton style={styles.button} {...props} />
}

export function MapButtons({
  navigation,
  listButtonRef,
}: {
  navigation: MapNavigation
  listButtonRef: Ref<View>
}): ReactNode {
  const legendButtonRef = useRef<View>(null)
  const [isLocating, setIsLocating] = useState(false)

  async function locatePhone(): Promise<void> {
    setIsLocating(true)
    const position = await requestPosition().finally(() => setIsLocating(false))
    if (typeof position === 'string') showToast(POSITION_FAILURE_MESSAGES[position])
    else navigation.showLocation(roundCoordinates(position, POSITION_DECIMALS))
  }

  return (
    <>
      <View style={[styles.group, styles.leftGroup]}>
        <RoundButton
          ref={listButtonRef}
          icon="list"
          accessibilityLabel="Show as a list"
          onPress={navigation.toggleList}
        />
        <RoundButton
          ref={legendButtonRef}
          icon="information"
          accessibilityLabel="Legend"
          onPress={() =>
            navigation.openSheet({ type: 'legend' }, { opener: legendButtonRef.current })
          }
        />
      </View>
      <View style={[styles.group, styles.rightGroup]}>
        <RoundButton
          icon="locate"
          accessibilityLabel="Show my location"
          aria-busy={isLocating}
          disabled={isLocating}
          onPress={locatePhone}
        />
        <RoundButton
          icon="globe-outline"
          accessibilityLabel="Show all of Australia"
          onPress={navigation.showAustralia}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // The bottom offset keeps the map provider's logo and credit visible.
  group: {
    position: 'absolute',
    bottom: 36,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  leftGroup: { left: SPACING.md },
  rightGroup: { right: SPACING.md },
  button: {
    borderWidth: 1,
    borderColor: COLORS.separator,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.background,
  },
})
