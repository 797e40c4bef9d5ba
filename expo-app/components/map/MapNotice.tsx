import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { useAnnouncement } from '@/lib/hooks/useAnnouncement'
import { AppText } from '../AppText'
import { Icon, type IconName } from '../Icon'

/** Larger text would hide the map that it describes. */
const MAX_FONT_SCALE = 1.4

interface MapNoticeProps {
  icon: IconName
  /** Text of several lines is set smaller. */
  text: string
  /** An alert is light on the dark map, and screen readers announce it. */
  isAlert?: boolean
}

/** A line of text that floats over a map and lets touches through. */
export function MapNotice({ icon, text, isAlert = false }: MapNoticeProps): ReactNode {
  useAnnouncement(isAlert ? text : null)
  const color = isAlert ? COLORS.onLight : COLORS.text
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, isAlert && styles.alert]}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant={text.includes('\n') ? 'caption' : 'detail'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.background,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  alert: { backgroundColor: COLORS.text },
})
