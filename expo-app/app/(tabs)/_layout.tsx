import { Redirect } from 'expo-router'
import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DisclaimerFooter } from '@/components/DisclaimerFooter'
import { Icon } from '@/components/Icon'
import { COLORS } from '@/constants/theme'
import { useUserData } from '@/lib/hooks/useUserData'

const TAB_BAR_HEIGHT = 54

/** A deep link to a shared route opens in the alphabetically first group, so Home's is `(default)`. */
const TABS = [
  { name: '(default)', title: 'Home', icon: 'home' },
  { name: '(map)', title: 'Map', icon: 'map' },
  { name: '(fires)', title: 'Fires', icon: 'flame' },
  { name: '(places)', title: 'Places', icon: 'bookmark' },
  { name: '(settings)', title: 'Settings', icon: 'settings' },
] as const

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <DisclaimerFooter />
      <BottomTabBar {...props} />
    </>
  )
}

export default function TabsLayout(): ReactNode {
  const { hasAcceptedNotice } = useUserData()
  const insets = useSafeAreaInsets()
  if (!hasAcceptedNotice) return <Redirect href="/welcome" />

  return (
    <Tabs
      tabBar={renderTabBar}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: COLORS.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: COLORS.bar,
          borderTopWidth: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
