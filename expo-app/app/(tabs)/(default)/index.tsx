import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { AlertsBell } from '@/components/alerts/AlertsBell'
import { PlaceCardList } from '@/components/home/PlaceCardList'
import { IconButton } from '@/components/IconButton'
import { TabScreen } from '@/components/Screen'
import { useAllConditions } from '@/lib/hooks/useConditions'

export default function HomeRoute(): ReactNode {
  const states = useAllConditions()
  return (
    <TabScreen
      title="Southerly"
      states={states}
      actions={
        <>
          <AlertsBell />
          <IconButton
            icon="add"
            accessibilityLabel="Add a place"
            onPress={() => router.navigate('/search')}
          />
        </>
      }
    >
      <PlaceCardList states={states} />
    </TabScreen>
  )
}
