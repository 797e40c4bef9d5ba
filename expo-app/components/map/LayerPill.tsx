import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import type { LayerCount, MapLayer } from '@/lib/map/layers'
import { AppText } from '../AppText'
import { Icon, type IconName } from '../Icon'
import { Touchable } from '../Touchable'

const LAYER_NAMES = {
  fires: { label: 'Fires', icon: 'flame' },
  air: { label: 'Monitors', icon: 'speedometer' },
  forecast: { label: 'Forecast', icon: 'time' },
  hotspots: { label: 'Hotspots', icon: 'radio' },
  burns: { label: 'Planned burns', icon: 'bonfire' },
} as const satisfies Record<MapLayer, { label: string; icon: IconName }>

interface LayerPillProps {
  layer: MapLayer
  count: LayerCount | null
  isOn: boolean
  onPress(): void
}

export function LayerPill({ layer, count, isOn, onPress }: LayerPillProps): ReactNode {
  const { label, icon } = LAYER_NAMES[layer]
  const color = isOn ? COLORS.onLight : COLORS.text
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      accessibilityLabel={count ? `${label}, ${count.spokenText}` : label}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.pill, isOn && styles.activePill]}>
        <Icon name={isOn ? icon : `${icon}-outline`} size={15} color={color} />
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {count && (
          <View style={[styles.count, isOn && styles.activeCount]}>
            <AppText variant="caption" style={styles.countText}>
              {count.text}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.background,
  },
  activePill: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  count: {
    marginRight: -2,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.separator,
  },
  activeCount: { backgroundColor: COLORS.background },
  countText: { fontWeight: '700', fontVariant: ['tabular-nums'] },
})
