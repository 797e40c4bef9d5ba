import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { StatusMessage } from './StatusMessage'

/** The empty state of a screen that needs at least one place. */
export function NoPlacesMessage({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <StatusMessage
        icon="location-outline"
        title="Add a place"
        message={message}
        action={{ label: 'Choose a place', onPress: () => router.navigate('/search') }}
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } })
