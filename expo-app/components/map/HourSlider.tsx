import Slider from '@react-native-community/slider'
import { FORECAST_HOUR_COUNT } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'

const SPOKEN_HOUR_OFFSETS = Array.from({ length: FORECAST_HOUR_COUNT + 1 }, (_, hourOffset) =>
  String(hourOffset),
)

interface HourSliderProps {
  hourOffset: number
  spokenValue: string
  onChange(hourOffset: number): void
}

export function HourSlider({ hourOffset, spokenValue, onChange }: HourSliderProps): ReactNode {
  return (
    <View style={styles.sliderRow}>
      <AppText variant="caption" color={COLORS.muted}>
        Now
      </AppText>
      <Slider
        accessibilityLabel="Forecast hour"
        aria-valuemin={0}
        aria-valuemax={FORECAST_HOUR_COUNT}
        aria-valuenow={hourOffset}
        aria-valuetext={spokenValue}
        accessibilityUnits="hours"
        accessibilityIncrements={SPOKEN_HOUR_OFFSETS}
        value={hourOffset}
        minimumValue={0}
        maximumValue={FORECAST_HOUR_COUNT}
        step={1}
        tapToSeek
        onValueChange={(value) => value !== hourOffset && onChange(value)}
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.outline}
        thumbTintColor={COLORS.text}
        style={styles.slider}
      />
      <AppText variant="caption" color={COLORS.muted}>
        {`${FORECAST_HOUR_COUNT} h`}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  sliderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
})
