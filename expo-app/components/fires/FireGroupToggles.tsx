import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { FIRE_GROUPS, FIRE_GROUP_LABELS, type FireGroup } from '@/lib/fires/fire-groups'
import type { FireList } from '@/lib/fires/fire-list'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'

interface FireGroupTogglesProps {
  /** Undefined until there is a list. */
  counts: FireList['groupCounts'] | undefined
  hiddenGroups: FireGroup[]
  onChange(hiddenGroups: FireGroup[]): void
}

/** Stat tiles that show or hide their reports. The icon is an eye, because a tick would read as reassurance. */
export function FireGroupToggles({
  counts,
  hiddenGroups,
  onChange,
}: FireGroupTogglesProps): ReactNode {
  return (
    <View style={styles.row}>
      {FIRE_GROUPS.map((group) => {
        const label = FIRE_GROUP_LABELS[group]
        const count = counts?.[group] ?? null
        const isShown = !hiddenGroups.includes(group)
        const toggledGroups = isShown
          ? [...hiddenGroups, group]
          : hiddenGroups.filter((hiddenGroup) => hiddenGroup !== group)
        return (
          <Touchable
            key={group}
            role="checkbox"
            aria-checked={isShown}
            accessibilityLabel={`${label}, ${count ?? 'count unavailable'}`}
            onPress={() => onChange(toggledGroups)}
            style={[styles.tile, isShown && styles.shownTile]}
          >
            <View style={styles.countLine}>
              <AppText variant="title" color={isShown && count ? COLORS.text : COLORS.muted}>
                {counts ? (count ?? '?') : '–'}
              </AppText>
              <Icon
                name={isShown ? 'eye' : 'eye-off-outline'}
                size={20}
                color={isShown ? COLORS.accent : COLORS.muted}
              />
            </View>
            <AppText variant="caption" color={COLORS.muted}>
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.tile,
    borderWidth: 1,
    borderColor: COLORS.separator,
  },
  shownTile: { backgroundColor: COLORS.card, borderColor: COLORS.card },
  countLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
