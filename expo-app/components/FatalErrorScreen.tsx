import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { COLORS } from '@/constants/theme'
import { DisclaimerFooter } from './DisclaimerFooter'
import { StatusMessage } from './StatusMessage'

/** Replaces the whole app. It depends on no provider, because any of them may be what failed. */
export function FatalErrorScreen({
  message,
  onRetry,
}: {
  message: string
  onRetry(): void
}): ReactNode {
  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.screen}>
        <View style={styles.content}>
          <StatusMessage
            icon="alert-circle-outline"
            title="Something went wrong"
            message={message}
            action={{ label: 'Try again', onPress: onRetry }}
          />
        </View>
        <DisclaimerFooter />
      </SafeAreaView>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flex: 1, justifyContent: 'center' },
})
