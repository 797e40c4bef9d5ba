import { Stack, ThemeProvider, type ErrorBoundaryProps, type Theme } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { RootSiblingParent } from 'react-native-root-siblings'
import { BackgroundEffects } from '@/components/BackgroundEffects'
import { FatalErrorScreen } from '@/components/FatalErrorScreen'
import { COLORS } from '@/constants/theme'
import { ClockProvider } from '@/lib/contexts/ClockContext'
import { QueryProvider } from '@/lib/contexts/QueryProvider'

const NAVIGATION_THEME: Theme = {
  dark: true,
  fonts: {
    regular: { fontFamily: 'System', fontWeight: '400' },
    medium: { fontFamily: 'System', fontWeight: '500' },
    bold: { fontFamily: 'System', fontWeight: '600' },
    heavy: { fontFamily: 'System', fontWeight: '700' },
  },
  colors: {
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
    border: COLORS.separator,
    notification: COLORS.accent,
  },
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FatalErrorScreen
      message="This screen could not be shown. Your places have not been changed."
      onRetry={retry}
    />
  )
}

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEME}>
        <QueryProvider>
          <ClockProvider>
            <RootSiblingParent>
              <StatusBar style="light" />
              <BackgroundEffects />
              <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
            </RootSiblingParent>
          </ClockProvider>
        </QueryProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
