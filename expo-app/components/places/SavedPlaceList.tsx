import { MAX_PLACE_COUNT, type Place } from '@southerly/core'
import { useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import type { AnimatedRef, default as Animated } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { useSaveUserData } from '@/lib/hooks/useUserData'
import { movePlace } from '@/lib/storage/user-data-changes'
import { AppText } from '../AppText'
import { Touchable } from '../Touchable'
import { DeletePlaceDialog } from './DeletePlaceDialog'
import { SavedPlaceRow } from './SavedPlaceRow'

interface SavedPlaceListProps {
  places: Place[]
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>
}

export function SavedPlaceList({ places, scrollViewRef }: SavedPlaceListProps): ReactNode {
  const saveUserData = useSaveUserData()
  const [isReordering, setIsReordering] = useState(false)
  const [placeToDelete, setPlaceToDelete] = useState<Place | null>(null)
  // The grid keeps its own order, so it is remounted to undo a drag that could not be stored.
  const [failedMoveCount, setFailedMoveCount] = useState(0)
  const toggleLabel = isReordering ? 'Done' : 'Reorder'

  async function saveMove(place: Place, targetIndex: number): Promise<void> {
    const isSaved = await saveUserData((userData) => movePlace(userData, place.id, targetIndex))
    if (!isSaved) return setFailedMoveCount((count) => count + 1)
    AccessibilityInfo.announceForAccessibility(
      `${place.name} is now ${targetIndex + 1} of ${places.length}`,
    )
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="overline" role="heading" color={COLORS.muted} style={styles.title}>
          {`Saved · ${places.length} of ${MAX_PLACE_COUNT}`}
        </AppText>
        {(places.length > 1 || isReordering) && (
          <Touchable
            accessibilityLabel={toggleLabel}
            onPress={() => setIsReordering(!isReordering)}
            style={styles.toggle}
          >
            <AppText variant="label" color={COLORS.accent}>
              {toggleLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      <Sortable.Grid
        key={failedMoveCount}
        data={places}
        rowGap={SPACING.sm}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragEnd={({ fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) void saveMove(places[fromIndex], toIndex)
        }}
        renderItem={({ item, index }) => (
          <SavedPlaceRow
            place={item}
            index={index}
            placeCount={places.length}
            isReordering={isReordering}
            onMove={saveMove}
            onDelete={setPlaceToDelete}
          />
        )}
      />
      {placeToDelete && (
        <DeletePlaceDialog place={placeToDelete} onClose={() => setPlaceToDelete(null)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: SPACING.lg },
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
})
