import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Speaks `message` when it appears or changes on the focused screen. `role="alert"` does not on a phone. */
export function useAnnouncement(message: string | null): void {
  useFocusEffect(
    useCallback(() => {
      if (message !== null) AccessibilityInfo.announceForAccessibility(message)
    }, [message]),
  )
}
