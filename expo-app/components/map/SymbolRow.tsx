import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import type { MarkerAppearance } from '@/lib/map/surface'
import { AppText } from '../AppText'
import { MarkerView } from './MarkerView'

interface SymbolRowProps extends PropsWithChildren {
  appearance: MarkerAppearance
  title: string
  detail?: string
}

/** A marker's symbol beside its meaning. `children` sit at the trailing edge. */
export function SymbolRow({ appearance, title, detail, children }: SymbolRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.symbol}>
        <MarkerView appearance={appearance} />
      </View>
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color={COLORS.muted}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  symbol: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', marginLeft: -SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
})
