import { summarizeReading, type MapMonitor } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { openAddPlace } from '@/lib/places/add-place-route'
import { CategoryChip } from '../../air/CategoryChip'
import { ReadingChart } from '../../air/ReadingChart'
import { ReadingRing } from '../../air/ReadingRing'
import { AppText } from '../../AppText'
import { Button } from '../../Button'

export function MonitorSummary({ monitor }: { monitor: MapMonitor }): ReactNode {
  const time = useTimeContext(monitor.timeZone)
  const reading = summarizeReading({ ...monitor, distanceKm: 0 }, time.now)
  return (
    <>
      <View style={styles.reading}>
        <ReadingRing reading={reading} />
        <View style={styles.description}>
          {reading ? (
            <>
              <CategoryChip category={reading.category} isStale={reading.isStale} />
              <AppText variant="detail" color={COLORS.muted}>
                {`PM2.5 observed ${reading.age}${reading.isStale ? ' · stale' : ''}`}
              </AppText>
            </>
          ) : (
            <AppText variant="heading">No recent reading</AppText>
          )}
        </View>
      </View>
      <ReadingChart monitor={monitor} timeZone={monitor.timeZone} />
      <Button
        label="Save as a place"
        icon="bookmark-outline"
        onPress={() => openAddPlace(monitor)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  description: { flexGrow: 1, flexBasis: 160, alignItems: 'flex-start', gap: SPACING.xs },
})
