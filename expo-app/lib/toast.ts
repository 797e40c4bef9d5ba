import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-root-toast'
import { COLORS, CORNER_RADII, SPACING, TEXT_STYLES } from '@/constants/theme'

/** Clears the tab bar and the footer. */
const BOTTOM_OFFSET = 160

export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show(message, {
    duration: Toast.durations.LONG,
    position: -BOTTOM_OFFSET,
    opacity: 1,
    shadow: false,
    backgroundColor: COLORS.text,
    textColor: COLORS.onLight,
    textStyle: TEXT_STYLES.label,
    containerStyle: { borderRadius: CORNER_RADII.card, paddingHorizontal: SPACING.lg },
  })
}
