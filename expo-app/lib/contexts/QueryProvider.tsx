import { QueryClientProvider, focusManager, onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { createQueryClient } from '../api/queries'
import { useRuntime } from './RuntimeContext'

function reportNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected ?? true)
}

/** Provides the query client and connects it to the app's foreground and network state. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { api } = useRuntime()
  const [queryClient] = useState(createQueryClient)

  useEffect(() => {
    void getNetworkStateAsync().then(reportNetworkState)
    const subscription = addNetworkStateListener(reportNetworkState)
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active')
      if (appState === 'background') api.cache.pruneEntries()
    })
    return () => subscription.remove()
  }, [api])

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
