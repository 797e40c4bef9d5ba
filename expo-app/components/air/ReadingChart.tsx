import { getFreshness, type ActiveMonitor, type Reading } from '@southerly/core'
import { useMemo, type ReactNode } from 'react'
import { createReadingsResource } from '@/lib/api/resources'
import { computeValueTicks } from '@/lib/charts/axes'
import { useHourSelection } from '@/lib/charts/hour-selection'
import { buildReadingHours } from '@/lib/charts/reading-hours'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useResource } from '@/lib/hooks/useResource'
import { HourlyChart } from '../charts/HourlyChart'
import { RefreshFailureNote } from '../RefreshFailureNote'
import { ResourceView } from '../ResourceView'
import { SkeletonBody } from '../Skeleton'
import { StatusMessage } from '../StatusMessage'

const PLOT_HEIGHT = 112

/** Makes the skeleton as tall as the chart, so that the rows below do not move when it loads. */
const SKELETON_CONTENT_HEIGHT = 86

interface ReadingChartProps {
  monitor: Pick<ActiveMonitor, 'id' | 'name' | 'latest'>
  /** Defaults to the phone's. */
  timeZone?: string
  threshold?: number
  /** Greys the line of a monitor that is too far away to represent the place. A stale one is always grey. */
  isMuted?: boolean
}

function LoadedChart({
  monitor,
  readings,
  timeZone,
  threshold,
  isMuted = false,
}: ReadingChartProps & { readings: Reading[] }): ReactNode {
  const time = useTimeContext(timeZone)
  const selection = useHourSelection()
  const hours = useMemo(
    () => buildReadingHours(readings, monitor.latest, time.now),
    [readings, monitor.latest, time.now],
  )
  if (hours.every(({ pm25 }) => pm25 === null)) {
    return <StatusMessage icon="pulse" title="No readings in the last 24 hours" />
  }
  const isStale = getFreshness(monitor.latest.observedAt, time.now) !== 'fresh'
  return (
    <HourlyChart
      title={`Hourly PM2.5 at ${monitor.name}, last 24 hours`}
      variant={isMuted || isStale ? 'mutedLine' : 'line'}
      hours={hours}
      valueTicks={computeValueTicks(hours, threshold)}
      threshold={threshold}
      plotHeight={PLOT_HEIGHT}
      selection={selection}
      time={time}
    />
  )
}

/** Loads and draws a monitor's last 24 hours. */
export function ReadingChart(props: ReadingChartProps): ReactNode {
  const state = useResource(createReadingsResource(props.monitor.id))
  return (
    <>
      <ResourceView
        state={state}
        subject="Hourly readings"
        skeleton={<SkeletonBody contentHeight={SKELETON_CONTENT_HEIGHT} />}
      >
        {(readings) => <LoadedChart {...props} readings={readings} />}
      </ResourceView>
      <RefreshFailureNote state={state} />
    </>
  )
}
