import type { PropsWithChildren, ReactNode } from 'react'
import type { BrowseData } from '@/lib/browse/useBrowseData'
import { ResourceView } from '../ResourceView'
import { DetailScreen } from '../Screen'
import { StatusMessage } from '../StatusMessage'

/** The frame of each level of Browse. Without `children` it says that the route's area does not exist. */
export function BrowseScreen({
  title = 'Browse regions',
  data,
  children,
}: PropsWithChildren<{ title?: string; data: BrowseData }>): ReactNode {
  return (
    <DetailScreen title={title} states={[data.monitorsState]}>
      <ResourceView state={data.gazetteerState} subject="Regions">
        {() => children ?? <StatusMessage icon="map-outline" title="This region is not listed" />}
      </ResourceView>
    </DetailScreen>
  )
}
