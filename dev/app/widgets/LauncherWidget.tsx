import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import type {
  WidgetInfo,
  WidgetRepresentation,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget'
import { IconButton } from '@/components/IconButton'
import type { Services } from '@/lib/services'
import { ConfigurationScreen } from '@/widgets/android/ConfigurationScreen'
import { widgetSizeSchema, type WidgetSize } from '@/widgets/android/sizes'
import { handleWidgetTask } from '@/widgets/android/task-handler'
import type { Snapshot } from '@/widgets/snapshot/schema'
import { PhoneFrame } from '../PhoneFrame'
import { WIDGET_DIMENSIONS } from './layout'
import { WidgetElement } from './WidgetElement'

interface LauncherWidgetProps {
  size: WidgetSize
  services: Services
  /** The widget redraws when this changes. */
  snapshot: Snapshot | null
}

function buildWidgetInfo(size: WidgetSize): WidgetInfo {
  return {
    ...WIDGET_DIMENSIONS[size],
    widgetName: size,
    widgetId: widgetSizeSchema.options.indexOf(size) + 1,
    screenInfo: { screenWidthDp: 390, screenHeightDp: 844, density: 1, densityDpi: 160 },
  }
}

/** A copy gets its own runtime, which loads what the app has since stored in another tab. */
function copyServices(services: Services): Services {
  return { ...services }
}

/** Stands in for Android's launcher: it sends events to the task handler and opens the configuration screen. */
export function LauncherWidget({ size, services, snapshot }: LauncherWidgetProps): ReactNode {
  const widgetInfo = useMemo(() => buildWidgetInfo(size), [size])
  const [element, setElement] = useState<WidgetRepresentation | null>(null)
  const [configurationServices, setConfigurationServices] = useState<Services | null>(null)

  const sendEvent = useCallback(
    (widgetAction: WidgetTaskHandlerProps['widgetAction']) =>
      handleWidgetTask(copyServices(services), {
        widgetInfo,
        widgetAction,
        renderWidget: setElement,
      }),
    [services, widgetInfo],
  )

  // This event draws the stored snapshot without a request.
  useEffect(() => void sendEvent('WIDGET_RESIZED'), [sendEvent, snapshot])

  return (
    <section aria-label={`${size} widget`}>
      <div style={WIDGET_DIMENSIONS[size]}>
        {element && <WidgetElement element={element as ReactElement} />}
      </div>
      <View style={styles.actions}>
        <IconButton
          icon="pencil"
          accessibilityLabel="Edit widget"
          onPress={() => setConfigurationServices(copyServices(services))}
        />
        <IconButton
          icon="refresh"
          accessibilityLabel="Run the periodic update"
          onPress={() => sendEvent('WIDGET_UPDATE')}
        />
      </View>
      {configurationServices && (
        <Modal aria-label="Edit widget" onRequestClose={() => setConfigurationServices(null)}>
          <PhoneFrame>
            <ConfigurationScreen
              services={configurationServices}
              widgetInfo={widgetInfo}
              renderWidget={setElement}
              setResult={() => setConfigurationServices(null)}
            />
          </PhoneFrame>
        </Modal>
      )}
    </section>
  )
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', justifyContent: 'center' } })
