import type { Source, SourceKind } from '@southerly/core'
import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { openWebUrl } from '@/lib/open-link'
import { summarizeSources } from '@/lib/source-status'
import { GroupedList } from '../GroupedList'
import { LinkRow, Row, RowGroup } from '../RowGroup'
import { SourceRow } from './SourceRow'

const KIND_TITLES: Record<SourceKind, string> = {
  air: 'Air monitors',
  fires: 'Fires and warnings',
  burns: 'Planned burns',
  forecast: 'Research forecasts',
  hotspots: 'Satellite hotspots',
}

const REFERENCE_DATA_CREDITS = [
  {
    subject: 'Place names and regions',
    credit: 'GeoNames (CC BY 4.0)',
    url: 'https://www.geonames.org/',
  },
  {
    subject: 'Time-zone boundaries',
    credit: 'Timezone Boundary Builder, © OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
]

export function SourceList({ sources }: { sources: Source[] }): ReactNode {
  const { now } = useTimeContext()
  const sourceGroups = Object.entries(KIND_TITLES).map(([kind, title]) => ({
    title,
    rows: sources
      .filter((source) => source.kind === kind)
      .map((source) => <SourceRow key={source.id} source={source} />),
  }))
  const creditRows = REFERENCE_DATA_CREDITS.map(({ subject, credit, url }) => (
    <LinkRow
      key={url}
      label={subject}
      detail={credit}
      trailingIcon="open-outline"
      onPress={() => openWebUrl(url)}
    />
  ))
  return (
    <GroupedList
      header={
        <RowGroup>
          <Row
            icon="pulse-outline"
            label={summarizeSources(sources, now)}
            detail={WORDING.coverageNote}
          />
        </RowGroup>
      }
      groups={[...sourceGroups, { title: 'Reference data', rows: creditRows }]}
    />
  )
}
