import type { ReactNode } from 'react'
import { AlertList } from '@/components/alerts/AlertList'
import { ResourceView } from '@/components/ResourceView'
import { DetailScreen } from '@/components/Screen'
import { useAlerts } from '@/lib/alerts/useAlerts'

export default function AlertsRoute(): ReactNode {
  const state = useAlerts()
  return (
    <DetailScreen title="Alerts" states={[state]}>
      <ResourceView state={state} subject="Alert history">
        {(alerts) => <AlertList alerts={alerts} fetchedAt={state.fetchedAt} />}
      </ResourceView>
    </DetailScreen>
  )
}
