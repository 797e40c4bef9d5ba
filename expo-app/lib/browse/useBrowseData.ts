import type { ActiveMonitor, Gazetteer, Source, StateCode } from '@southerly/core'
import { useMemo } from 'react'
import { MONITORS_RESOURCE, SOURCES_RESOURCE } from '../api/resources'
import { useGazetteer } from '../hooks/useGazetteer'
import { useResource, type ResourceState } from '../hooks/useResource'
import { listAreas, type BrowseArea } from './list-areas'
import { listBrowseMonitors, type BrowseMonitor } from './list-monitors'

export interface BrowseData {
  gazetteerState: ResourceState<Gazetteer>
  monitorsState: ResourceState<ActiveMonitor[]>
  /** The monitors of every state. Empty until the gazetteer has loaded. */
  monitors: BrowseMonitor[]
  /** The areas of the requested state. */
  areas: BrowseArea[]
  /** The air sources that the server reports as unavailable. */
  unavailableSources: Source[]
}

export function useBrowseData(state?: StateCode): BrowseData {
  const gazetteerState = useGazetteer()
  const monitorsState = useResource(MONITORS_RESOURCE)
  const { data: sources = [] } = useResource(SOURCES_RESOURCE)
  const gazetteer = gazetteerState.data
  const activeMonitors = monitorsState.data

  const monitors = useMemo(
    () => (gazetteer ? listBrowseMonitors(gazetteer, activeMonitors) : []),
    [gazetteer, activeMonitors],
  )
  const areas = useMemo(
    () => (gazetteer && state ? listAreas(gazetteer, monitors, state) : []),
    [gazetteer, monitors, state],
  )
  const unavailableSources = sources.filter(
    ({ kind, isAvailable }) => kind === 'air' && !isAvailable,
  )
  return { gazetteerState, monitorsState, monitors, areas, unavailableSources }
}
