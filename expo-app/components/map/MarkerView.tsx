import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import type { MarkerAppearance } from '@/lib/map/surface'
import { AppText } from '../AppText'
import { Icon } from '../Icon'

const ICON_SIZE_FRACTION = 0.58
const SELECTED_SIZE_INCREASE = 6

/** The symbol of a marker, for every surface, the legend and the list. Its text does not scale. */
export function MarkerView({ appearance }: { appearance: MarkerAppearance }): ReactNode {
  const { shape, fillColor, borderColor, contentColor, icon, text, badge, isSelected } = appearance
  const size = appearance.size + (isSelected ? SELECTED_SIZE_INCREASE : 0)
  return (
    // Android sizes a marker's bitmap from this view, so it must not be flattened away.
    <View aria-hidden collapsable={false} style={[styles.frame, FRAME_STYLES[shape]]}>
      <View
        style={[
          styles.symbol,
          SYMBOL_STYLES[shape],
          { minWidth: size, height: size, backgroundColor: fillColor, borderColor },
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={size * ICON_SIZE_FRACTION} color={contentColor} />}
        {text !== undefined && (
          <AppText
            aria-hidden
            variant="caption"
            color={contentColor}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.text}
          >
            {text}
          </AppText>
        )}
      </View>
      {shape === 'pin' && <View style={[styles.stem, { backgroundColor: fillColor }]} />}
      {badge !== undefined && (
        <View style={styles.badge}>
          <AppText aria-hidden variant="footnote" allowFontScaling={false} style={styles.text}>
            {badge}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
  },
  selected: { borderWidth: 3, borderColor: COLORS.accent },
  text: { flexShrink: 1, paddingHorizontal: 2, fontWeight: '700' },
  stem: { width: 2, height: 20, marginTop: -2 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: SPACING.lg,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.background,
  },
})

const FRAME_STYLES = StyleSheet.create({
  circle: {},
  square: {},
  // Hotspots lie close together, so a full-size frame would take its neighbours' presses.
  diamond: { minWidth: 28, minHeight: 28 },
  pin: { justifyContent: 'flex-end' },
})

const SYMBOL_STYLES = StyleSheet.create({
  circle: { borderRadius: CORNER_RADII.pill },
  square: { borderRadius: CORNER_RADII.badge },
  diamond: { borderWidth: 1, borderRadius: 2, transform: [{ rotate: '45deg' }] },
  pin: { maxWidth: 150, paddingHorizontal: SPACING.xs, borderRadius: CORNER_RADII.pill },
})
