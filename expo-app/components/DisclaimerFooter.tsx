import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { openEmergencyDialer } from '@/lib/open-link'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

/** The footer is on every screen, so unlimited scaling would leave no room for content. */
const MAX_FONT_SCALE = 1.3

export function DisclaimerFooter(): ReactNode {
  return (
    <Touchable
      role="link"
      accessibilityLabel={`${WORDING.disclaimer} ${WORDING.emergencyLine}`}
      accessibilityHint="Opens the dialler"
      onPress={openEmergencyDialer}
      style={styles.footer}
    >
      <AppText
        variant="footnote"
        color={COLORS.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {WORDING.disclaimer}{' '}
        <AppText variant="footnote" color={COLORS.accent} style={styles.emergencyLine}>
          {WORDING.emergencyLine}
        </AppText>
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.separator,
    backgroundColor: COLORS.bar,
  },
  text: { textAlign: 'center' },
  emergencyLine: { fontWeight: '700' },
})
