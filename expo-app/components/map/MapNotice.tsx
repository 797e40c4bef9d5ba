import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import type { IconName } from '../Icon'
import { IconText } from '../IconText'

interface MapNoticeProps {
  icon: IconName
  text: string
  /** An alert is light on the dark map, and screen readers announce it. */
  isAlert?: boolean
}

/** A line of text that floats over a map and lets touches through. */
export function MapNotice({ icon, text, isAlert = false }: MapNoticeProps): ReactNode {
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, isAlert && styles.alert]}
    >
      <IconText icon={icon} color={isAlert ? COLORS.onLight : COLORS.text}>
        {text}
      </IconText>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.background,
    pointerEvents: 'none',
  },
  alert: { backgroundColor: COLORS.text },
})
