import { openURL } from 'expo-linking'
import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { DisclaimerFooter } from '@/components/DisclaimerFooter'
import { IconButton } from '@/components/IconButton'
import { LinkRow, RowGroup } from '@/components/RowGroup'
import { RuntimeLoader } from '@/components/RuntimeLoader'
import { ScreenScrollView } from '@/components/Screen'
import { StatusMessage } from '@/components/StatusMessage'
import { COLORS, SPACING } from '@/constants/theme'
import { useRuntime } from '@/lib/contexts/RuntimeContext'
import { ServicesContext, useServices } from '@/lib/contexts/ServicesContext'
import { useUserData } from '@/lib/hooks/useUserData'
import type { Services } from '@/lib/services'
import { getPlaceSubtitle } from '../snapshot/build-snapshot'
import { rebuildSnapshot } from '../snapshot/snapshot-file'
import { WIDGET_MESSAGES } from '../wording'
import { renderBoundWidget } from './render-widget'

function PlaceChoices({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): ReactNode {
  const runtime = useRuntime()
  const { widgetHost } = useServices()
  const { places } = useUserData()
  const [hasSaveFailed, setHasSaveFailed] = useState(false)
  const { widgetBindings } = runtime
  const boundPlaceId = widgetBindings.getState()[widgetInfo.widgetId]

  async function bindPlace(placeId: string): Promise<void> {
    try {
      await widgetBindings.update((bindings) => ({ ...bindings, [widgetInfo.widgetId]: placeId }))
    } catch {
      setHasSaveFailed(true)
      return
    }
    const snapshot = rebuildSnapshot(runtime, widgetHost)
    renderWidget(renderBoundWidget(widgetInfo, snapshot, widgetBindings.getState()))
    setResult('ok')
  }

  async function openApp(): Promise<void> {
    await openURL('southerly://')
    setResult('cancel')
  }

  if (places.length === 0) {
    return (
      <StatusMessage
        icon="location-outline"
        title={WIDGET_MESSAGES.noPlaces.title}
        message="Add a place in Southerly, then add the widget again."
        action={{ label: 'Open Southerly', onPress: openApp }}
      />
    )
  }
  if (hasSaveFailed) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title="Not saved"
        message="The phone’s storage may be full."
        action={{ label: 'Try again', onPress: () => setHasSaveFailed(false) }}
      />
    )
  }
  return (
    <RowGroup footer="Each widget shows one place. Add another widget for another place.">
      {places.map((place) => (
        <LinkRow
          key={place.id}
          icon={place.isCurrentLocation ? 'navigate' : 'location'}
          label={place.name}
          detail={getPlaceSubtitle(place, places) ?? undefined}
          trailingIcon={place.id === boundPlaceId ? 'checkmark' : null}
          accessibilityLabel={place.id === boundPlaceId ? `${place.name}, selected` : undefined}
          onPress={() => bindPlace(place.id)}
        />
      ))}
    </RowGroup>
  )
}

/** The root of the activity that Android opens when a widget is added or edited. */
export function ConfigurationScreen({
  services,
  ...screenProps
}: WidgetConfigurationScreenProps & { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <SafeAreaView style={styles.screen}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              Choose a place
            </AppText>
            <IconButton
              icon="close"
              accessibilityLabel="Cancel"
              onPress={() => screenProps.setResult('cancel')}
            />
          </View>
          <RuntimeLoader>
            <ScreenScrollView>
              <PlaceChoices {...screenProps} />
            </ScreenScrollView>
            <DisclaimerFooter />
          </RuntimeLoader>
        </SafeAreaView>
      </SafeAreaProvider>
    </ServicesContext>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
})
