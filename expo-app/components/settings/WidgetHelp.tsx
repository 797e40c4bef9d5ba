import type { ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import type { IconName } from '../Icon'
import { Row, RowGroup } from '../RowGroup'
import { ScreenScrollView } from '../Screen'

const SIZES: { label: string; detail: string; shape: ViewStyle }[] = [
  {
    label: 'Small',
    detail: 'One place’s category, PM2.5 and the time of the reading',
    shape: { width: 13, height: 13 },
  },
  {
    label: 'Medium',
    detail: 'Adds each forecast model’s 48-hour peak',
    shape: { height: 13 },
  },
  {
    label: 'Large',
    detail: 'Adds nearby fire counts and a chart of the last 12 hours of readings',
    shape: { height: 28 },
  },
]

const IOS_STEPS: { icon: IconName; label: string }[] = [
  { icon: 'hand-left-outline', label: '1. Touch and hold an empty part of the Home Screen.' },
  { icon: 'add-circle-outline', label: '2. Tap Edit or +, find Southerly and add a size.' },
  {
    icon: 'location-outline',
    label: '3. Touch and hold the widget, tap Edit Widget and choose a place.',
  },
]

const ANDROID_STEPS: typeof IOS_STEPS = [
  { icon: 'hand-left-outline', label: '1. Touch and hold an empty part of the home screen.' },
  { icon: 'add-circle-outline', label: '2. Tap Widgets, find Southerly and drag out a size.' },
  { icon: 'location-outline', label: '3. Choose a place from the list that opens.' },
]

export function WidgetHelp(): ReactNode {
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS
  return (
    <ScreenScrollView>
      <RowGroup title="Sizes">
        {SIZES.map(({ label, detail, shape }) => (
          <Row key={label} label={label} detail={detail}>
            <View style={styles.phoneOutline}>
              <View style={[styles.widgetShape, shape]} />
            </View>
          </Row>
        ))}
      </RowGroup>
      <RowGroup title="Add a widget">
        {steps.map((step) => (
          <Row key={step.label} {...step} />
        ))}
      </RowGroup>
      <RowGroup title="What to expect">
        <Row
          label="Updates"
          detail="A widget updates when you open Southerly, and in the background when the phone allows it. It can be hours behind, so check the time on it."
        />
        <Row
          label="Old data"
          detail="A reading turns grey and reads “stale” after 3 hours, and is hidden after 24. Fire data reads “unavailable” after about 2 hours without an update."
        />
        <Row
          label={WORDING.lastKnownLocation}
          detail="The widget shows where you were when you last opened Southerly."
        />
        <Row
          label={WORDING.placeRemoved}
          detail="The widget’s place was deleted. Touch and hold the widget to choose another, or remove it and add it again."
        />
      </RowGroup>
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  phoneOutline: {
    width: 38,
    height: 62,
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: CORNER_RADII.tile,
  },
  widgetShape: { borderRadius: CORNER_RADII.badge, backgroundColor: COLORS.accent },
})
