import type { Place } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import Sortable from 'react-native-sortables'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { WATCH_STATUS_LABELS } from '@/lib/alerts/coverage'
import { useDelivery } from '@/lib/alerts/useDelivery'
import { formatCoordinates } from '@/lib/places/describe-location'
import { useLocationLabel } from '@/lib/places/useLocationLabel'
import { useWatchStatus } from '@/lib/sync/useSync'
import { AppText } from '../AppText'
import { Card } from '../Card'
import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { IconText } from '../IconText'
import { Touchable } from '../Touchable'

interface SavedPlaceRowProps {
  place: Place
  index: number
  placeCount: number
  isReordering: boolean
  onMove(place: Place, targetIndex: number): void
  onDelete(place: Place): void
}

/** Returns null if the watch is off. */
function useWatchLabel(placeId: string): string | null {
  const { type } = useWatchStatus(placeId)
  const { isBlocked } = useDelivery()
  if (type === 'off') return null
  if (type !== 'active') return WATCH_STATUS_LABELS[type]
  return isBlocked ? WORDING.alertsInAppOnly : 'Alerts on'
}

export function SavedPlaceRow({
  place,
  index,
  placeCount,
  isReordering,
  onMove,
  onDelete,
}: SavedPlaceRowProps): ReactNode {
  const location = useLocationLabel(place) ?? formatCoordinates(place)
  const watchLabel = useWatchLabel(place.id)
  const moves = [
    { direction: 'up', targetIndex: index - 1, isPossible: index > 0 },
    { direction: 'down', targetIndex: index + 1, isPossible: index < placeCount - 1 },
  ] as const
  const possibleMoves = moves.filter(({ isPossible }) => isPossible)

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = possibleMoves.find(({ direction }) => direction === nativeEvent.actionName)
    if (move) onMove(place, move.targetIndex)
  }

  return (
    <Card style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="reorder-two" size={22} color={COLORS.muted} />
      </Sortable.Handle>
      <Touchable
        accessibilityLabel={[`Edit ${place.name}`, location, watchLabel].filter(Boolean).join(', ')}
        accessibilityActions={possibleMoves.map(({ direction }) => ({
          name: direction,
          label: `Move ${direction}`,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => router.navigate({ pathname: '/place/[id]/edit', params: { id: place.id } })}
        style={styles.editButton}
      >
        <View style={styles.text}>
          <AppText variant="heading">{place.name}</AppText>
          <AppText variant="detail" color={COLORS.muted}>
            {location}
          </AppText>
          {watchLabel !== null && <IconText icon="notifications-outline">{watchLabel}</IconText>}
        </View>
        {!isReordering && <Icon name="create-outline" size={24} color={COLORS.accent} />}
      </Touchable>
      {isReordering ? (
        moves.map(({ direction, targetIndex, isPossible }) => (
          <IconButton
            key={direction}
            icon={`arrow-${direction}`}
            accessibilityLabel={`Move ${place.name} ${direction}`}
            disabled={!isPossible}
            onPress={() => onMove(place, targetIndex)}
          />
        ))
      ) : (
        <IconButton
          icon="trash-outline"
          accessibilityLabel={`Delete ${place.name}`}
          onPress={() => onDelete(place)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  handle: {
    width: MIN_TOUCH_SIZE + SPACING.xs,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
})
