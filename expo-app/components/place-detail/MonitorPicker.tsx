import { PM25_UNIT, formatDistance, type NearbyMonitor } from '@southerly/core'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { summarizeMonitor } from '@/lib/browse/list-monitors'
import { CategoryChip } from '../air/CategoryChip'
import { AppText } from '../AppText'
import { Separator } from '../Card'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'

interface MonitorPickerProps {
  monitors: NearbyMonitor[]
  selectedId: string
  onSelect(monitorId: string): void
  now: Date
}

function MonitorOption({
  monitor,
  selectedId,
  onSelect,
  now,
}: Omit<MonitorPickerProps, 'monitors'> & { monitor: NearbyMonitor }): ReactNode {
  const { reading, detail, spokenLabel } = summarizeMonitor({ ...monitor, regionId: null }, now)
  const distance = formatDistance(monitor.distanceKm)
  const isSelected = monitor.id === selectedId
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${spokenLabel}, ${distance} away`}
      onPress={() => onSelect(monitor.id)}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={20}
        color={isSelected ? COLORS.accent : COLORS.outline}
      />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="label" style={styles.text}>
            {monitor.name}
          </AppText>
          {reading && <CategoryChip category={reading.category} isStale={reading.isStale} />}
        </View>
        <View style={styles.line}>
          <AppText variant="detail" color={COLORS.muted} style={styles.text}>
            {`${distance} · ${detail}`}
          </AppText>
          {reading && (
            <AppText variant="detail" color={reading.isStale ? COLORS.muted : COLORS.text}>
              {`${reading.pm25} ${PM25_UNIT}`}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  )
}

/** Each monitor's distance and latest reading, as a choice of the monitor to chart. */
export function MonitorPicker({ monitors, ...optionProps }: MonitorPickerProps): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel="Monitor">
      {monitors.map((monitor) => (
        <Fragment key={monitor.id}>
          <Separator />
          <MonitorOption monitor={monitor} {...optionProps} />
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
})
