import type { ReactNode } from 'react'
import { NotificationSettings } from '@/components/alerts/NotificationSettings'
import { RequirePlace } from '@/components/RequirePlace'

export default function NotificationSettingsRoute(): ReactNode {
  return <RequirePlace>{(place) => <NotificationSettings place={place} />}</RequirePlace>
}
