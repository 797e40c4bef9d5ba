import type { Place } from '@southerly/core'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACING } from '@/constants/theme'
import { Chip } from '../Chip'

/** The width of the previous chip that stays visible, to show that the row scrolls. */
const LEADING_INSET = 56

interface PlacePickerProps {
  places: Place[]
  selectedId: string
  onChange(placeId: string): void
}

/** One scrolling row of chips, which keeps the selected one in view. */
export function PlacePicker({ places, selectedId, onChange }: PlacePickerProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({})
  const selectedOffset = offsetsById[selectedId] ?? 0
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_INSET) })
  }, [selectedOffset])

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="radiogroup" accessibilityLabel="Place" style={styles.row}>
        {places.map((place) => (
          <View
            key={place.id}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsById((offsets) => ({ ...offsets, [place.id]: layout.x }))
            }
          >
            <Chip
              role="radio"
              label={place.name}
              icon={place.isCurrentLocation ? 'navigate' : undefined}
              isSelected={place.id === selectedId}
              onPress={() => onChange(place.id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.lg },
})
