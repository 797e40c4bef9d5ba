import {
  CATEGORIES,
  CATEGORY_COLORS,
  CATEGORY_LABELS,
  CATEGORY_LOWER_BOUNDS,
  PM25_UNIT,
  type Category,
} from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'

const BAND_DESCRIPTIONS = CATEGORIES.map(
  (band) => `${CATEGORY_LABELS[band]} from ${CATEGORY_LOWER_BOUNDS[band]}`,
)
const SPOKEN_LABEL = `PM2.5 scale in ${PM25_UNIT}: ${BAND_DESCRIPTIONS.join(', ')}`

interface BandScaleProps {
  /** The band to emphasise. Without it, all five have equal weight. */
  category?: Category
  /** Greys every band. */
  isStale?: boolean
}

/** The five categories as a bar, each labelled with its lower bound. */
export function BandScale({ category, isStale = false }: BandScaleProps): ReactNode {
  return (
    <View accessible role="img" accessibilityLabel={SPOKEN_LABEL} style={styles.scale}>
      {CATEGORIES.map((band) => (
        <View key={band} style={styles.band}>
          <View
            style={[
              styles.segment,
              { backgroundColor: isStale ? COLORS.muted : CATEGORY_COLORS[band] },
              category && (band === category ? styles.currentSegment : styles.otherSegment),
            ]}
          />
          <AppText
            variant="caption"
            color={band === category ? COLORS.text : COLORS.muted}
            maxFontSizeMultiplier={1.5}
            numberOfLines={1}
          >
            {`${CATEGORY_LOWER_BOUNDS[band]}${band === 'extremelyPoor' ? '+' : ''}`}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  scale: { alignSelf: 'stretch', flexDirection: 'row', gap: 3 },
  band: { flex: 1, gap: SPACING.xs },
  segment: { height: 6, marginVertical: 2, borderRadius: CORNER_RADII.pill },
  currentSegment: { height: 10, marginVertical: 0 },
  otherSegment: { opacity: 0.4 },
})
