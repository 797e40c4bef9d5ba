import type { ReactElement, ReactNode } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { AppText } from './AppText'
import { Separator } from './Card'
import { SCREEN_CONTENT_STYLE } from './Screen'

interface GroupedListProps {
  /** Each row needs a `key`. A group without rows is left out. */
  groups: { title: string; rows: ReactElement[] }[]
  header: ReactNode
}

/** The number of rows that fills the first frame on a tall phone. */
const INITIAL_ROW_COUNT = 16

/** The virtualised counterpart of `RowGroup`, with pull to refresh, for long lists of remote data. */
export function GroupedList({ groups, header }: GroupedListProps): ReactNode {
  const refreshControl = useRefreshControl()
  const sections = groups
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => ({ key: title, data: rows }))
  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={({ section }) => (
        <AppText variant="overline" role="heading" color={COLORS.muted} style={styles.title}>
          {section.key}
        </AppText>
      )}
      renderItem={({ item: row, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Separator />}
          {row}
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: 0 },
  header: { gap: SPACING.md },
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { backgroundColor: COLORS.card },
  firstRow: { borderTopLeftRadius: CORNER_RADII.card, borderTopRightRadius: CORNER_RADII.card },
  lastRow: {
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
})
