import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/constants/theme'
import type { FireList } from '@/lib/fires/fire-list'
import { NoticeText } from '../Notice'
import { FireOverview } from './FireOverview'

/** The first row of a list of fires: the count and any problem with the data. */
export function FireListSummary({ list }: { list: FireList }): ReactNode {
  // The first fire's row shows the highest level, unless that report is unlisted.
  const highestLevel = list.hasUnlistedReports ? list.summary.highestLevel : 'none'
  return (
    <View accessible style={styles.container}>
      <FireOverview fires={{ ...list.summary, highestLevel }} />
      {list.hasUnlistedReports && <NoticeText>The latest reports have not loaded yet</NoticeText>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
})
