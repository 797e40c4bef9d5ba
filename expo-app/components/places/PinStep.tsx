import type { Coordinates } from '@southerly/core'
import { useState, type ReactNode } from 'react'
import { COLORS } from '@/constants/theme'
import { useServices } from '@/lib/contexts/ServicesContext'
import { useGazetteer } from '@/lib/hooks/useGazetteer'
import {
  describeLocation,
  formatCoordinates,
  nameLocation,
  type NamedLocation,
} from '@/lib/places/describe-location'
import { Button } from '../Button'
import { IconText } from '../IconText'
import { PinPicker } from '../map/PinPicker'
import { DetailScreen } from '../Screen'
import { ActionBar } from './ActionBar'

interface PinStepProps {
  initialPoint: Coordinates | null
  onSelect(location: NamedLocation): void
}

/** The map step of Add and Edit Place. The pin takes effect only when it is confirmed. */
export function PinStep({ initialPoint, onSelect }: PinStepProps): ReactNode {
  const { MapSurface } = useServices()
  const [point, setPoint] = useState(initialPoint)
  const localities = useGazetteer().data?.places ?? []
  return (
    <DetailScreen title="Drop a pin">
      <PinPicker value={point} onChange={setPoint} />
      {MapSurface && (
        <ActionBar>
          <IconText icon="location" color={point ? COLORS.text : COLORS.muted}>
            {point
              ? (describeLocation(point, localities) ?? formatCoordinates(point))
              : 'No pin yet'}
          </IconText>
          <Button
            label="Use this location"
            disabled={point === null}
            onPress={() => point && onSelect(nameLocation(point, localities))}
          />
        </ActionBar>
      )}
    </DetailScreen>
  )
}
