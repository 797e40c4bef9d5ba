import type { ReactNode } from 'react'
import { ForecastCompare } from '@/components/forecast/ForecastCompare'
import { RequirePlace } from '@/components/RequirePlace'

export default function ForecastCompareRoute(): ReactNode {
  return <RequirePlace>{(place) => <ForecastCompare key={place.id} place={place} />}</RequirePlace>
}
