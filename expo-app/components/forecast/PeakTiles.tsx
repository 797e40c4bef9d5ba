import {
  CATEGORY_COLORS,
  CATEGORY_LABELS,
  MODEL_LABELS,
  describePartialCoverage,
  type ForecastSummary,
} from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'

function PeakTile({ forecast }: { forecast: ForecastSummary }): ReactNode {
  const { model, peak } = forecast
  const color = peak ? CATEGORY_COLORS[peak.category] : COLORS.muted
  const partialCoverage = describePartialCoverage(forecast)
  return (
    <View style={[styles.tile, { borderTopColor: color }]}>
      <AppText variant="caption" color={COLORS.muted}>
        {MODEL_LABELS[model]}
      </AppText>
      <AppText variant="label" color={color}>
        {peak ? CATEGORY_LABELS[peak.category] : 'Unavailable'}
      </AppText>
      {partialCoverage !== null && (
        <AppText variant="footnote" color={COLORS.muted}>
          {partialCoverage}
        </AppText>
      )}
    </View>
  )
}

/** Each model's peak category over the next 48 hours. */
export function PeakTiles({ forecasts }: { forecasts: ForecastSummary[] }): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="overline" color={COLORS.muted}>
        48 h forecast peak
      </AppText>
      <View style={styles.row}>
        {forecasts.map((forecast) => (
          <PeakTile key={forecast.model} forecast={forecast} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '31.5%',
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 2,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.raised,
  },
})
