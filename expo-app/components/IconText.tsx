import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

/** A line of secondary text that starts with an icon. */
export function IconText({
  icon,
  color = COLORS.muted,
  children,
}: PropsWithChildren<{ icon: IconName; color?: string }>): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="detail" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
})
