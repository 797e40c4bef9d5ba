import { FIRE_KIND_LABELS, PM25_UNIT, WARNING_LEVEL_LABELS } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import {
  PLACE_APPEARANCE,
  getFireAppearance,
  getHotspotAppearance,
  getMonitorAppearance,
} from '@/lib/map/appearance'
import type { MarkerAppearance } from '@/lib/map/surface'
import { AppText } from '../../AppText'
import { Separator } from '../../Card'
import { CategoryLegend } from '../../forecast/CategoryLegend'
import { SymbolRow } from '../SymbolRow'

const EXAMPLE_PM25 = 32

const SYMBOLS: { title: string; appearance: MarkerAppearance }[] = [
  ...(['emergency', 'watchAndAct', 'advice'] as const).map((warningLevel) => ({
    title: WARNING_LEVEL_LABELS[warningLevel],
    appearance: getFireAppearance({ kind: 'warning', warningLevel, isFinished: false }),
  })),
  ...(['incident', 'smokeNotice', 'plannedBurn'] as const).map((kind) => ({
    title: FIRE_KIND_LABELS[kind],
    appearance: getFireAppearance({ kind, warningLevel: 'none', isFinished: false }),
  })),
  {
    title: 'Marked finished',
    appearance: getFireAppearance({ kind: 'incident', warningLevel: 'none', isFinished: true }),
  },
  { title: 'Saved place', appearance: PLACE_APPEARANCE },
]

export function Legend(): ReactNode {
  return (
    <>
      <View style={styles.grid}>
        {SYMBOLS.map((symbol) => (
          <View key={symbol.title} style={styles.cell}>
            <SymbolRow {...symbol} />
          </View>
        ))}
      </View>
      <Separator />
      <View>
        <SymbolRow
          appearance={{ ...getMonitorAppearance(EXAMPLE_PM25, 'fresh'), badge: '3' }}
          title={`Monitor, PM2.5 in ${PM25_UNIT}`}
          detail="A group shows its count and its highest current reading."
        />
        <SymbolRow
          appearance={getMonitorAppearance(EXAMPLE_PM25, 'stale')}
          title="Stale reading"
          detail="More than 3 hours old."
        />
        <SymbolRow
          appearance={getMonitorAppearance(EXAMPLE_PM25, 'expired')}
          title="No recent reading"
        />
        <SymbolRow
          appearance={getHotspotAppearance(1)}
          title="Hotspot in the last 24 hours"
          detail={WORDING.hotspotNote}
        />
      </View>
      <Separator />
      <CategoryLegend isGoodClear />
      <AppText variant="detail" color={COLORS.muted}>
        {`The forecast layer covers Australia only. It is clear where the forecast is Good, and grey where the model has no value. ${WORDING.forecastNote}`}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: 165 },
})
