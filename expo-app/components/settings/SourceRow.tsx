import type { Source } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { openWebUrl } from '@/lib/open-link'
import {
  DISPLAYED_STATUS_LABELS,
  formatCadence,
  formatLastUpdate,
  getDisplayedStatus,
  type DisplayedStatus,
} from '@/lib/source-status'
import { AppText } from '../AppText'
import { Icon, type IconName } from '../Icon'
import { Touchable } from '../Touchable'

const STATUS_ICONS: Record<DisplayedStatus, IconName> = {
  ok: 'checkmark-circle',
  late: 'time',
  failing: 'alert-circle',
  incomplete: 'alert-circle',
  notConfigured: 'remove-circle',
  unknown: 'help-circle',
}

/** Every status but `ok` is inverted, so that it stands out without using a data colour. */
function StatusPill({ status }: { status: DisplayedStatus }): ReactNode {
  const color = status === 'ok' ? COLORS.accent : COLORS.onLight
  return (
    <View style={[styles.pill, status !== 'ok' && styles.invertedPill]}>
      <Icon name={STATUS_ICONS[status]} size={14} color={color} />
      <AppText variant="label" color={color} style={styles.shrinkingText}>
        {DISPLAYED_STATUS_LABELS[status]}
      </AppText>
    </View>
  )
}

export function SourceRow({ source }: { source: Source }): ReactNode {
  const { now } = useTimeContext()
  const { name, coverage, attribution, attributionUrl } = source
  const status = getDisplayedStatus(source, now)
  const lastUpdate = formatLastUpdate(source, now)
  const cadence = formatCadence(source.cadenceMinutes)
  return (
    <Touchable
      role="link"
      accessibilityLabel={`${name}. ${DISPLAYED_STATUS_LABELS[status]}. ${lastUpdate}. ${coverage}. ${cadence}. Credit: ${attribution}`}
      onPress={() => openWebUrl(attributionUrl)}
      style={styles.row}
    >
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.shrinkingText}>
          {name}
        </AppText>
        <Icon name="open-outline" color={COLORS.muted} />
      </View>
      <View style={styles.statusRow}>
        <StatusPill status={status} />
        <AppText variant="detail" style={styles.shrinkingText}>
          {lastUpdate}
        </AppText>
      </View>
      <AppText variant="detail" color={COLORS.muted}>
        {`${coverage}\n${cadence}`}
      </AppText>
      <AppText variant="caption" color={COLORS.muted}>
        {`Credit: ${attribution}`}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: 6, padding: SPACING.lg },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  shrinkingText: { flexShrink: 1 },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: CORNER_RADII.card,
    backgroundColor: COLORS.raised,
  },
  invertedPill: { backgroundColor: COLORS.text },
})
