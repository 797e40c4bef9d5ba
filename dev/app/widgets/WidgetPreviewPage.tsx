import { useEffect, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { COLORS, SPACING } from '@/constants/theme'
import type { Services } from '@/lib/services'
import { widgetSizeSchema } from '@/widgets/android/sizes'
import type { Snapshot } from '@/widgets/snapshot/schema'
import { readSnapshot } from '@/widgets/snapshot/snapshot-file'
import { DEV_SETTINGS } from '../settings'
import { SNAPSHOT_KEY, browserWidgetHost } from './host'
import { LauncherWidget } from './LauncherWidget'
import { WIDGET_ROW_STYLE } from './layout'
import { WidgetGallery } from './WidgetGallery'

function readPageState(): { snapshot: Snapshot | null; readAt: Date } {
  return { snapshot: readSnapshot(browserWidgetHost), readAt: new Date() }
}

/** Previews the Android widgets from the snapshot that the app writes in another tab. */
export function WidgetPreviewPage({ services }: { services: Services }): ReactNode {
  const [{ snapshot, readAt }, setPageState] = useState(readPageState)

  useEffect(() => {
    function handleStorageChange({ key }: StorageEvent): void {
      if (key === SNAPSHOT_KEY) setPageState(readPageState())
    }
    addEventListener('storage', handleStorageChange)
    return () => removeEventListener('storage', handleStorageChange)
  }, [])

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      {DEV_SETTINGS.hasSampleData && (
        <AppText variant="overline" color={COLORS.accent}>
          Sample data, not real conditions
        </AppText>
      )}
      <AppText variant="largeTitle" role="heading">
        Widgets
      </AppText>
      <AppText color={COLORS.muted}>
        The Android widgets, drawn by the browser. They follow the app in another tab. Use the
        pencil to choose a place, and the arrow to run the periodic update.
      </AppText>
      <div style={WIDGET_ROW_STYLE}>
        {widgetSizeSchema.options.map((size) => (
          <LauncherWidget key={size} size={size} services={services} snapshot={snapshot} />
        ))}
      </div>
      <AppText variant="title" role="heading">
        Every place and state
      </AppText>
      <WidgetGallery snapshot={snapshot} now={readAt} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.scrim },
  content: { gap: SPACING.md, padding: SPACING.xl },
})
