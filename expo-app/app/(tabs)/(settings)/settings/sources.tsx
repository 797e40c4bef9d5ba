import type { ReactNode } from 'react'
import { ResourceView } from '@/components/ResourceView'
import { DetailScreen } from '@/components/Screen'
import { SourceList } from '@/components/settings/SourceList'
import { SOURCES_RESOURCE } from '@/lib/api/resources'
import { useResource } from '@/lib/hooks/useResource'

export default function SourcesRoute(): ReactNode {
  const state = useResource(SOURCES_RESOURCE)
  return (
    <DetailScreen title="Data sources" states={[state]}>
      <ResourceView state={state} subject="Source list">
        {(sources) => <SourceList sources={sources} />}
      </ResourceView>
    </DetailScreen>
  )
}
