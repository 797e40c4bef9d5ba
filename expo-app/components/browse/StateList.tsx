import { STATE_CODES, STATE_LABELS, formatCount, type StateCode } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import type { BrowseData } from '@/lib/browse/useBrowseData'
import { useRefreshControl } from '@/lib/hooks/useRefreshControl'
import { LinkRow, RowGroup } from '../RowGroup'
import { ScreenScrollView } from '../Screen'

export function StateList({ monitors, unavailableSources }: BrowseData): ReactNode {
  const refreshControl = useRefreshControl()

  function describeState(state: StateCode): string {
    if (unavailableSources.some((source) => source.state === state)) return 'Air data unavailable'
    const monitorCount = monitors.filter((monitor) => monitor.state === state).length
    return monitorCount === 0 ? 'No monitor is reporting' : formatCount(monitorCount, 'monitor')
  }

  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <RowGroup title="States and territories" footer={WORDING.coverageNote}>
        {STATE_CODES.map((state) => (
          <LinkRow
            key={state}
            label={STATE_LABELS[state]}
            detail={describeState(state)}
            onPress={() =>
              router.navigate({ pathname: '/browse/[stateCode]', params: { stateCode: state } })
            }
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  )
}
