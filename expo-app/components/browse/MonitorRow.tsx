import { PM25_UNIT } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { summarizeMonitor, type BrowseMonitor } from '@/lib/browse/list-monitors'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { openAddPlace } from '@/lib/places/add-place-route'
import { CategoryChip } from '../air/CategoryChip'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'

export function MonitorRow({ monitor }: { monitor: BrowseMonitor }): ReactNode {
  const { reading, detail, spokenLabel } = summarizeMonitor(monitor, useTimeContext().now)
  return (
    <Touchable
      accessibilityLabel={spokenLabel}
      accessibilityHint="Adds it as a place"
      onPress={() => openAddPlace(monitor)}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="heading">{monitor.name}</AppText>
          <AppText variant="detail" color={COLORS.muted}>
            {detail}
          </AppText>
        </View>
        {reading && (
          <View style={styles.reading}>
            <CategoryChip category={reading.category} isStale={reading.isStale} />
            <AppText variant="detail" color={reading.isStale ? COLORS.muted : COLORS.text}>
              {`${reading.pm25} ${PM25_UNIT}`}
            </AppText>
          </View>
        )}
      </View>
      <Icon name="add" color={COLORS.muted} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  text: { flexGrow: 1, flexBasis: 130, gap: 2 },
  reading: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
})
