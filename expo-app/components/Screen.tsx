import { Stack } from 'expo-router'
import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLORS, SPACING } from '@/constants/theme'
import type { ResourceState } from '@/lib/hooks/useResource'
import { AppText } from './AppText'
import { OfflineBanner } from './OfflineBanner'

interface ScreenProps extends PropsWithChildren {
  title: string
  /** Controls at the trailing edge of the header. */
  actions?: ReactNode
  /** The resources on the screen, for the offline banner. */
  states?: ResourceState<unknown>[]
}

/** The padding and spacing of a screen's scrolling content. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  padding: SPACING.lg,
  paddingTop: SPACING.xs,
} as const

/** The first screen of a tab, with a large title. */
export function TabScreen({ title, actions, states = [], children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View testID="screen" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText
          variant="largeTitle"
          role="heading"
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <OfflineBanner states={states} />
      {children}
    </View>
  )
}

/** A screen pushed onto a tab's stack, under the platform's own header. */
export function DetailScreen({ title, actions, states = [], children }: ScreenProps): ReactNode {
  return (
    <View testID="screen" style={styles.screen}>
      <Stack.Screen options={{ title, headerRight: actions ? () => actions : undefined }} />
      <OfflineBanner states={states} />
      {children}
    </View>
  )
}

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      // Focusable, so that a keyboard can scroll a screen that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, contentContainerStyle]}
      {...scrollViewProps}
    />
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  title: { flex: 1, minWidth: '45%' },
})
