import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { COLORS, SPACING } from '@/constants/theme'
import { bannerStore, dismissBanner, tapBanner } from './service'

/** Stands in for the system's banner. It stays until dismissed, as a push is often sent from another tab. */
export function NotificationBanner(): ReactNode {
  const payload = useStore(bannerStore)
  if (!payload) return null
  return (
    <View role="status" style={styles.banner}>
      <Touchable
        accessibilityLabel={`Notification: ${payload.title}`}
        onPress={() => tapBanner(payload)}
        style={styles.content}
      >
        <AppText variant="overline" color={COLORS.muted}>
          Southerly
        </AppText>
        <AppText variant="heading">{payload.title}</AppText>
        <AppText variant="detail">{payload.body}</AppText>
      </Touchable>
      <IconButton icon="close" accessibilityLabel="Dismiss notification" onPress={dismissBanner} />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: SPACING.xl,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    borderRadius: 20,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.raised,
    boxShadow: `0 8px 32px ${COLORS.scrim}`,
  },
  content: { flex: 1, gap: 2, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
})
