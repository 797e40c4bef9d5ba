import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { useUnreadCount } from '@/lib/alerts/useAlerts'
import { AppText } from '../AppText'
import { IconButton } from '../IconButton'

const MAX_DISPLAYED_COUNT = 99

export function AlertsBell(): ReactNode {
  const unreadCount = useUnreadCount()
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        accessibilityLabel={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        onPress={() => router.navigate('/alerts')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="footnote"
            color={COLORS.onLight}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            style={styles.count}
          >
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: COLORS.background,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
  },
  count: { fontWeight: '700', textAlign: 'center' },
})
