import type { Place } from '@southerly/core'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACING } from '@/constants/theme'
import { usePlaceTitles } from '@/lib/hooks/usePlaceTitles'
import { Chip } from './Chip'

/** The width of the previous chip that stays visible, to show that the row scrolls. */
const LEADING_INSET = 56

interface PlacePickerProps {
  places: Place[]
  selectedId: string | undefined
  accessibilityLabel: string
  onChange(place: Place): void
  /** Chips that come before the places. */
  children?: ReactNode
}

/** One scrolling row of chips, which keeps the selected one in view. */
export function PlacePicker({
  places,
  selectedId,
  accessibilityLabel,
  onChange,
  children,
}: PlacePickerProps): ReactNode {
  const getPlaceTitle = usePlaceTitles()
  const scrollViewRef = useRef<ScrollView>(null)
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({})
  const selectedOffset = selectedId === undefined ? 0 : (offsetsById[selectedId] ?? 0)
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
      <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.row}>
        {children}
        {places.map((place) => (
          <View
            key={place.id}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsById((offsets) => ({ ...offsets, [place.id]: layout.x }))
            }
          >
            <Chip
              label={getPlaceTitle(place)}
              icon={place.isCurrentLocation ? 'navigate' : undefined}
              isSelected={place.id === selectedId}
              onPress={() => onChange(place)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.lg },
})
