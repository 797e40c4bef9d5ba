import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from './AppText'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'

export interface StatusMessageProps {
  icon: IconName
  title: string
  message?: string
  action?: { label: string; onPress(): void }
}

/** An empty, failed or otherwise contentless state, for a card or a whole screen. */
export function StatusMessage({ icon, title, message, action }: StatusMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={26} color={COLORS.muted} />
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color={COLORS.muted} style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  iconCircle: {
    padding: SPACING.md,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.raised,
  },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.sm, maxWidth: '100%' },
})
