import { MONITOR_RANGE_KM, type StateCode } from '@southerly/core'
import type { ReactNode } from 'react'
import { listMonitorsInRange, type BrowseArea } from '@/lib/browse/list-areas'
import { compareNames } from '@/lib/browse/list-monitors'
import type { BrowseData } from '@/lib/browse/useBrowseData'
import { openAddPlace } from '@/lib/places/add-place-route'
import { describeLocation } from '@/lib/places/describe-location'
import { GroupedList } from '../GroupedList'
import { LinkRow, Row, RowGroup } from '../RowGroup'
import { MonitorRow } from './MonitorRow'
import { OutageNotice } from './OutageNotice'

interface AreaDetailProps extends BrowseData {
  state: StateCode
  area: BrowseArea
}

function SaveAreaRow({ area: { name, point, localities } }: { area: BrowseArea }): ReactNode {
  if (point === null) return null
  // A watch covers a radius, not a region's boundary, so the row says where that radius starts.
  const centre = describeLocation(point, localities)
  return (
    <RowGroup>
      <LinkRow
        icon="bookmark-outline"
        label={`Save ${name} as a place`}
        detail={centre === null ? undefined : `Centred on ${centre}`}
        onPress={() => openAddPlace({ name, ...point })}
      />
    </RowGroup>
  )
}

/** The monitors and localities of `area`. Each of them opens Add Place. */
export function AreaDetail({
  state,
  area,
  monitors: allMonitors,
  unavailableSources,
}: AreaDetailProps): ReactNode {
  // Most regions have no monitor of their own, so they list those in range, as a city does.
  const rangeOrigin = area.kind === 'city' || area.monitors.length === 0 ? area.point : null
  const monitors = rangeOrigin ? listMonitorsInRange(allMonitors, rangeOrigin) : area.monitors
  const monitorsTitle = rangeOrigin ? `Monitors within ${MONITOR_RANGE_KM} km` : 'Monitors'
  const monitorRows = monitors.map((monitor) => <MonitorRow key={monitor.id} monitor={monitor} />)
  const localityRows = [...area.localities]
    .sort(compareNames)
    .map((locality) => (
      <LinkRow
        key={`${locality.name} ${locality.lat} ${locality.lon}`}
        label={locality.name}
        accessibilityLabel={`Add ${locality.name}`}
        trailingIcon="add"
        onPress={() => openAddPlace(locality)}
      />
    ))
  return (
    <GroupedList
      header={
        <>
          <OutageNotice state={state} unavailableSources={unavailableSources} />
          <SaveAreaRow area={area} />
          {monitorRows.length === 0 && (
            <RowGroup title={monitorsTitle}>
              <Row
                label="No monitor is reporting here"
                detail="A saved place shows its nearest monitor, and how far away that is."
              />
            </RowGroup>
          )}
        </>
      }
      groups={[
        { title: monitorsTitle, rows: monitorRows },
        { title: 'Towns and suburbs', rows: localityRows },
      ]}
    />
  )
}
