import { formatLocalTime, type AlertLog } from '@southerly/core'
import type { ReactNode } from 'react'
import { COLORS } from '@/constants/theme'
import { groupAlertsByDay } from '@/lib/alerts/group-alerts'
import { useMarkAlertsRead } from '@/lib/alerts/useAlerts'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useUserData } from '@/lib/hooks/useUserData'
import { getEnabledWatches } from '@/lib/sync/pending-writes'
import { AppText } from '../AppText'
import { GroupedList } from '../GroupedList'
import { NoPlacesMessage } from '../NoPlacesMessage'
import { StatusMessage } from '../StatusMessage'
import { AlertRow } from './AlertRow'
import { WatchLinkRow } from './WatchLinkRow'

interface AlertListProps {
  alerts: AlertLog[]
  fetchedAt: string | null
}

function EmptyHistory({ fetchedAt }: Pick<AlertListProps, 'fetchedAt'>): ReactNode {
  const userData = useUserData()
  const time = useTimeContext()
  if (userData.places.length === 0) {
    return <NoPlacesMessage message="Alerts for the places that you watch are listed here." />
  }
  if (fetchedAt === null || getEnabledWatches(userData).size === 0) {
    return (
      <StatusMessage
        icon="notifications-off-outline"
        title="No place is being watched"
        message="Switch on a watch, and its alerts are listed here for 30 days."
      />
    )
  }
  return (
    <StatusMessage
      icon="notifications-outline"
      title={`No alerts recorded as of ${formatLocalTime(fetchedAt, time)}`}
      message="This covers the last 30 days, while a watch was active. Fires that were already listed are on the Fires tab."
    />
  )
}

/** The alerts by day, followed by each place's watch. */
export function AlertList({ alerts, fetchedAt }: AlertListProps): ReactNode {
  const { places } = useUserData()
  const { now } = useTimeContext()
  const unreadIds = useMarkAlertsRead(alerts)

  const dayGroups = groupAlertsByDay(alerts, now).map((day) => ({
    title: day.title,
    rows: day.alerts.map((alert) => (
      <AlertRow key={alert.id} alert={alert} isUnread={unreadIds.has(alert.id)} />
    )),
  }))
  const watchGroup = {
    title: 'Watches',
    rows: places.map((place) => <WatchLinkRow key={place.id} place={place} label={place.name} />),
  }
  const header =
    alerts.length === 0 ? (
      <EmptyHistory fetchedAt={fetchedAt} />
    ) : (
      <AppText variant="detail" color={COLORS.muted}>
        The last 30 days, as reported at the time. Open an alert for the latest.
      </AppText>
    )
  return <GroupedList groups={[...dayGroups, watchGroup]} header={header} />
}
