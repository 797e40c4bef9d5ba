import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { IconButton } from '@/components/IconButton'
import { PlacesOverview } from '@/components/places/PlacesOverview'
import { TabScreen } from '@/components/Screen'

export default function PlacesRoute(): ReactNode {
  return (
    <TabScreen
      title="Places"
      actions={
        <IconButton
          icon="add"
          accessibilityLabel="Add a place"
          onPress={() => router.navigate('/search')}
        />
      }
    >
      <PlacesOverview />
    </TabScreen>
  )
}
