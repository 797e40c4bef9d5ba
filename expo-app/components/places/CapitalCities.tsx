import { STATE_CODES, type Locality, type StateCode } from '@southerly/core'
import type { ReactNode } from 'react'
import type { NamedLocation } from '@/lib/places/describe-location'
import { RowGroup } from '../RowGroup'
import { LocationRow } from './LocationRow'

const CAPITAL_NAMES: Record<StateCode, string> = {
  NSW: 'Sydney',
  VIC: 'Melbourne',
  QLD: 'Brisbane',
  SA: 'Adelaide',
  WA: 'Perth',
  TAS: 'Hobart',
  NT: 'Darwin',
  ACT: 'Canberra',
}

export function CapitalCities({
  localities,
  onSelect,
}: {
  localities: Locality[]
  onSelect(location: NamedLocation): void
}): ReactNode {
  const capitals = STATE_CODES.flatMap(
    (code) =>
      localities.find(({ name, state }) => state === code && name === CAPITAL_NAMES[code]) ?? [],
  )
  return (
    <RowGroup title="Capital cities">
      {capitals.map((capital) => (
        <LocationRow
          key={capital.state}
          icon="business-outline"
          location={capital}
          onSelect={onSelect}
        />
      ))}
    </RowGroup>
  )
}
