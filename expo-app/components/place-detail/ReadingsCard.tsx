import { MONITOR_RANGE_KM, type NearbyMonitor, type TimeContext } from '@southerly/core'
import { useState, type ReactNode } from 'react'
import { ReadingChart } from '../air/ReadingChart'
import { Card, CardBody, CardHeader } from '../Card'
import { MonitorPicker } from './MonitorPicker'

interface ReadingsCardProps {
  /** By ascending distance. */
  monitors: NearbyMonitor[]
  threshold: number
  time: TimeContext
}

/** The nearby monitors and the last 24 hours of the chosen one. Renders nothing if there is no monitor. */
export function ReadingsCard({ monitors, threshold, time }: ReadingsCardProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string>()
  const monitor = monitors.find(({ id }) => id === selectedId) ?? monitors.at(0)
  if (!monitor) return null
  return (
    <Card>
      <CardHeader icon="pulse" title={`Last 24 hours at ${monitor.name}`} />
      <CardBody>
        <ReadingChart
          monitor={monitor}
          timeZone={time.timeZone}
          threshold={threshold}
          isMuted={monitor.distanceKm > MONITOR_RANGE_KM}
        />
      </CardBody>
      <MonitorPicker
        monitors={monitors}
        selectedId={monitor.id}
        onSelect={setSelectedId}
        now={time.now}
      />
    </Card>
  )
}
