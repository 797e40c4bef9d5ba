import type { Place, RadiusKm } from '@southerly/core'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/constants/theme'
import { describeHiddenFires, partitionFires, type FireGroup } from '@/lib/fires/fire-groups'
import { useNearbyFires } from '@/lib/fires/useNearbyFires'
import { useUserData } from '@/lib/hooks/useUserData'
import { PlacePicker } from '../PlacePicker'
import { RadiusPicker } from '../RadiusPicker'
import { TabScreen } from '../Screen'
import { FireFreshnessPill } from './FireFreshnessPill'
import { FireGroupToggles } from './FireGroupToggles'
import { FireListStatus } from './FireListStatus'
import { FireRowList } from './FireRowList'

export function FiresScreen({ place, radiusKm }: { place: Place; radiusKm: RadiusKm }): ReactNode {
  const { places } = useUserData()
  const state = useNearbyFires(place, radiusKm)
  // Not persisted, so that a toggle from an earlier launch cannot hide a warning.
  const [hiddenGroups, setHiddenGroups] = useState<FireGroup[]>([])
  const { visibleFires, hiddenFires } = partitionFires(state.data?.fires ?? [], hiddenGroups)

  return (
    <TabScreen
      title="Fires"
      states={[state]}
      actions={
        <>
          <FireFreshnessPill checkedAt={state.data?.checkedAt ?? null} />
          <View style={styles.headerInset} />
        </>
      }
    >
      <FireRowList
        fires={visibleFires}
        placeId={place.id}
        state={state}
        filters={
          <>
            <View style={styles.fullWidth}>
              <PlacePicker
                accessibilityLabel="Place"
                places={places}
                selectedId={place.id}
                onChange={({ id }) => router.setParams({ placeId: id })}
              />
            </View>
            <RadiusPicker
              value={radiusKm}
              onChange={(selectedRadiusKm) => router.setParams({ radiusKm: selectedRadiusKm })}
            />
            {!state.isOutsideCoverage && (
              <FireGroupToggles
                counts={state.data?.groupCounts}
                hiddenGroups={hiddenGroups}
                onChange={setHiddenGroups}
              />
            )}
          </>
        }
        status={
          <FireListStatus
            state={state}
            hiddenNote={describeHiddenFires(hiddenFires)}
            onShowAll={() => setHiddenGroups([])}
          />
        }
      />
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  headerInset: { width: SPACING.sm },
  fullWidth: { marginHorizontal: -SPACING.lg },
})
