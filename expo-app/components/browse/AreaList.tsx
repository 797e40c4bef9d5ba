import { formatCount, type StateCode } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import type { BrowseArea } from '@/lib/browse/list-areas'
import type { BrowseData } from '@/lib/browse/useBrowseData'
import { GroupedList } from '../GroupedList'
import { LinkRow, RowGroup } from '../RowGroup'
import { OutageNotice } from './OutageNotice'

function AreaRow({ state, area }: { state: StateCode; area: BrowseArea }): ReactNode {
  const monitorCount = area.monitors.length
  return (
    <LinkRow
      label={area.name}
      detail={monitorCount === 0 ? 'No monitor' : formatCount(monitorCount, 'monitor')}
      onPress={() =>
        router.navigate({
          pathname: '/browse/[stateCode]/[areaId]',
          params: { stateCode: state, areaId: area.id },
        })
      }
    />
  )
}

/** The cities and regions of `state`. */
export function AreaList({
  state,
  areas,
  unavailableSources,
}: BrowseData & { state: StateCode }): ReactNode {
  const isRegion = ({ kind }: BrowseArea): boolean => kind === 'region' || kind === 'other'

  function renderRows(isIncluded: (area: BrowseArea) => boolean): ReactElement[] {
    return areas
      .filter(isIncluded)
      .map((area) => <AreaRow key={area.id} state={state} area={area} />)
  }

  return (
    <GroupedList
      header={
        <>
          <OutageNotice state={state} unavailableSources={unavailableSources} />
          <RowGroup>{renderRows(({ kind }) => kind === 'state')}</RowGroup>
        </>
      }
      groups={[
        { title: 'Cities', rows: renderRows(({ kind }) => kind === 'city') },
        {
          title: 'Regions with monitors',
          rows: renderRows((area) => isRegion(area) && area.monitors.length > 0),
        },
        {
          title: 'More regions',
          rows: renderRows((area) => isRegion(area) && area.monitors.length === 0),
        },
      ]}
    />
  )
}
