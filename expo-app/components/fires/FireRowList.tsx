import type { NearbyFire } from '@southerly/core'
import type { ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import type { NearbyFiresState } from '@/lib/fires/useNearbyFires'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { Card, Separator } from '../Card'
import { SCREEN_CONTENT_STYLE } from '../Screen'
import { FireRow } from './FireRow'

/** The number of rows that fills the first frame on a tall phone. */
const INITIAL_ROW_COUNT = 7

/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 9

interface FireRowListProps {
  fires: NearbyFire[]
  placeId: string
  state: NearbyFiresState
  filters: ReactNode
  /** The top of the card that the rows continue. */
  status: ReactNode
}

/** The virtualised rows. `filters` scroll with them, which leaves room for the rows at large text sizes. */
export function FireRowList({
  fires,
  placeId,
  state,
  filters,
  status,
}: FireRowListProps): ReactNode {
  const refreshControl = useRefreshControl()
  return (
    <FlatList
      data={fires}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {filters}
          <Card style={[styles.status, fires.length > 0 && styles.statusAboveRows]}>{status}</Card>
        </>
      }
      renderItem={({ item: fire, index }) => (
        <View style={[styles.row, index === fires.length - 1 && styles.lastRow]}>
          <Separator />
          <FireRow
            fire={fire}
            placeId={placeId}
            timeZone={state.time.timeZone}
            lastKnownAt={state.data?.lastKnownAtBySource[fire.sourceId]}
          />
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: 0, paddingTop: 0 },
  status: { marginTop: SPACING.md },
  statusAboveRows: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  row: { backgroundColor: COLORS.card },
  lastRow: {
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
})
