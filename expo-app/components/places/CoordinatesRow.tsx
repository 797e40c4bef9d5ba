import type { Coordinates } from '@southerly/core'
import type { ReactNode } from 'react'
import { formatCoordinates } from '@/lib/places/describe-location'
import { useLocationLabel } from '@/lib/places/useLocationLabel'
import { Row } from '../RowGroup'

export function CoordinatesRow({ point }: { point: Coordinates }): ReactNode {
  const label = useLocationLabel(point)
  const coordinates = formatCoordinates(point)
  if (label === null) return <Row icon="location" label={coordinates} />
  return <Row icon="location" label={label} detail={coordinates} />
}
