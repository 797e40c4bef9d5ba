import { QueryClientProvider, focusManager, onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'
import { AppState, type AppStateStatus } from 'react-native'
import { createQueryClient } from '../api/queries'
import type { ResponseCache } from '../api/response-cache'
import { useRuntime } from './RuntimeContext'

function reportNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected ?? true)
}

/** `inactive` counts as focused: on iOS it only means that a prompt or Control Centre is open. */
function reportAppState(appState: AppStateStatus): void {
  focusManager.setFocused(appState !== 'background')
}

function pruneCache(cache: ResponseCache): void {
  try {
    cache.pruneEntries()
  } catch (error) {
    // An uncaught error in a native event's listener terminates a release build.
    console.warn('Failed to prune the response cache', error)
  }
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
    reportAppState(AppState.currentState)
    const subscription = AppState.addEventListener('change', (appState) => {
      reportAppState(appState)
      if (appState === 'background') pruneCache(api.cache)
    })
    return () => subscription.remove()
  }, [api])

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
