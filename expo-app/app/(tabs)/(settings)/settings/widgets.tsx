import type { ReactNode } from 'react'
import { DetailScreen } from '@/components/Screen'
import { WidgetHelp } from '@/components/settings/WidgetHelp'

export default function WidgetHelpRoute(): ReactNode {
  return (
    <DetailScreen title="Widgets">
      <WidgetHelp />
    </DetailScreen>
  )
}
