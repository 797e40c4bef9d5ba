import { STATE_LABELS, type Coordinates, type Locality } from '@southerly/core'
import type { ReactNode } from 'react'
import {
  describeLocation,
  formatCoordinates,
  nameLocation,
  type NamedLocation,
} from '@/lib/places/describe-location'
import type { SearchEntry } from '@/lib/search/search-index'
import type { NameResults } from '@/lib/search/search-names'
import type { IconName } from '../Icon'
import { LinkRow, RowGroup } from '../RowGroup'
import { StatusMessage } from '../StatusMessage'
import { LocationRow } from './LocationRow'

const ENTRY_ICONS: Record<SearchEntry['kind'], IconName> = {
  locality: 'location-outline',
  region: 'map-outline',
  monitor: 'radio-outline',
}

function describeEntry({ kind, state, regionName }: SearchEntry): string {
  if (kind === 'region') return 'Region'
  if (kind === 'monitor') return 'Air monitor'
  return regionName === null ? STATE_LABELS[state] : `${regionName} area`
}

interface NameResultListProps {
  results: NameResults
  onSelect(location: NamedLocation): void
  onDropPin(): void
}

export function NameResultList({ results, onSelect, onDropPin }: NameResultListProps): ReactNode {
  const { matches, similarNames } = results
  if (matches.length === 0 && similarNames.length === 0) {
    return (
      <StatusMessage
        icon="search"
        title="No place found"
        message="Many small places are not listed. Drop a pin on the map, or type the coordinates."
        action={{ label: 'Drop a pin', onPress: onDropPin }}
      />
    )
  }

  function renderEntry(entry: SearchEntry): ReactNode {
    return (
      <LocationRow
        key={entry.id}
        icon={ENTRY_ICONS[entry.kind]}
        location={entry}
        detail={describeEntry(entry)}
        onSelect={onSelect}
      />
    )
  }

  return (
    <>
      {matches.length > 0 && <RowGroup>{matches.map(renderEntry)}</RowGroup>}
      {similarNames.length > 0 && (
        <RowGroup title="Similar names">{similarNames.map(renderEntry)}</RowGroup>
      )}
      <RowGroup>
        <DropPinRow onPress={onDropPin} />
      </RowGroup>
    </>
  )
}

export function DropPinRow({ onPress }: { onPress(): void }): ReactNode {
  return (
    <LinkRow
      icon="pin-outline"
      label="Drop a pin"
      detail="For a home or a small place"
      onPress={onPress}
    />
  )
}

interface CoordinateResultListProps {
  points: Coordinates[]
  localities: Locality[]
  onSelect(location: NamedLocation): void
}

export function CoordinateResultList({
  points,
  localities,
  onSelect,
}: CoordinateResultListProps): ReactNode {
  const footer =
    points.length > 1 ? 'The latitude has no sign, so it could be south or north.' : undefined
  return (
    <RowGroup title="Coordinates" footer={footer}>
      {points.map((point) => (
        <LinkRow
          key={point.lat}
          icon="locate-outline"
          label={formatCoordinates(point)}
          detail={describeLocation(point, localities) ?? undefined}
          onPress={() => onSelect(nameLocation(point, localities))}
        />
      ))}
    </RowGroup>
  )
}
