import { hasModelDisagreement, type ForecastSummary } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { Icon } from '../Icon'

/** Renders nothing unless the models disagree. */
export function DisagreementBadge({ forecasts }: { forecasts: ForecastSummary[] }): ReactNode {
  if (!hasModelDisagreement(forecasts)) return null
  return (
    <View style={styles.badge}>
      <Icon name="git-compare-outline" size={15} />
      <AppText variant="label" style={styles.label}>
        Models disagree
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: COLORS.text,
    borderRadius: CORNER_RADII.pill,
  },
  label: { flexShrink: 1 },
})
