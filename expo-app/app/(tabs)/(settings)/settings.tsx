import type { ReactNode } from 'react'
import { TabScreen } from '@/components/Screen'
import { SettingsMenu } from '@/components/settings/SettingsMenu'

export default function SettingsRoute(): ReactNode {
  return (
    <TabScreen title="Settings">
      <SettingsMenu />
    </TabScreen>
  )
}
