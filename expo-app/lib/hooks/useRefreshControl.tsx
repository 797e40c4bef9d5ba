import { useQueryClient } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { COLORS } from '@/constants/theme'

/** Returns a pull-to-refresh control that refetches everything on the focused screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refetchActiveQueries(): Promise<void> {
    setIsRefreshing(true)
    await queryClient.refetchQueries({ type: 'active' })
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchActiveQueries}
      tintColor={COLORS.accent}
      colors={[COLORS.accent]}
      progressBackgroundColor={COLORS.raised}
    />
  )
}
