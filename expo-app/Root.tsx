import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { RuntimeLoader } from '@/components/RuntimeLoader'
import { ServicesContext } from '@/lib/contexts/ServicesContext'
import type { Services } from '@/lib/services'

const routeContext = require.context('./app')

void SplashScreen.preventAutoHideAsync()

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <RuntimeLoader onSettled={SplashScreen.hide}>
        <ExpoRoot context={routeContext} />
      </RuntimeLoader>
    </ServicesContext>
  )
}
