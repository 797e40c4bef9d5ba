import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { COLORS } from '@/constants/theme'

/** Each tab has its own stack. The detail routes in this directory can be pushed onto any of them. */
export const unstable_settings = {
  default: { anchor: 'index' },
  map: { anchor: 'map' },
  fires: { anchor: 'fires' },
  places: { anchor: 'places' },
  settings: { anchor: 'settings' },
}

const ANCHOR_ROUTE_NAMES = Object.values(unstable_settings).map(({ anchor }) => anchor)

export default function TabStackLayout(): ReactNode {
  return (
    <Stack
      screenListeners={({ route, navigation }) => ({
        // A link to a tab's first screen pushes a second copy if the tab has a detail screen open.
        focus: () => {
          const isPushedAnchor =
            ANCHOR_ROUTE_NAMES.includes(route.name) &&
            navigation.getState().routes[0].key !== route.key
          if (isPushedAnchor) navigation.reset({ routes: [route] })
        },
      })}
      screenOptions={({ route }) => ({
        title: '',
        headerShown: !ANCHOR_ROUTE_NAMES.includes(route.name),
        headerShadowVisible: false,
        headerTitleAlign: 'center',
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: COLORS.accent,
        headerTitleStyle: { color: COLORS.text },
      })}
    />
  )
}
