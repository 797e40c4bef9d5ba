import { useHeaderHeight } from 'expo-router/react-navigation'
import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'

/** Keeps the content of a `DetailScreen` above the keyboard. */
export function KeyboardInsetView({ children }: PropsWithChildren): ReactNode {
  const headerHeight = useHeaderHeight()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.view}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ view: { flex: 1 } })
