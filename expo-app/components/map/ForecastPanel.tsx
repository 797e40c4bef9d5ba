import Slider from '@react-native-community/slider'
import {
  FORECAST_HOUR_COUNT,
  HOUR_MS,
  MODEL_IDS,
  MODEL_LABELS,
  floorToHour,
  formatLocalTime,
  type TimeContext,
} from '@southerly/core'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import type { ForecastLayer } from '@/lib/map/hooks/useForecastLayer'
import type { UpdateMapView } from '@/lib/map/hooks/useMapView'
import { usePlayback } from '@/lib/map/hooks/usePlayback'
import { AppText } from '../AppText'
import { Chip } from '../Chip'
import { CategoryLegend } from '../forecast/CategoryLegend'
import { IconButton } from '../IconButton'
import { MapNotice } from './MapNotice'

const SPOKEN_HOUR_OFFSETS = Array.from({ length: FORECAST_HOUR_COUNT + 1 }, (_, hourOffset) =>
  String(hourOffset),
)

interface ForecastPanelProps {
  forecast: ForecastLayer
  time: TimeContext
  onChange: UpdateMapView
}

/** The hour and model controls. They sit below the map, so they cover neither data nor its provider's logo. */
export function ForecastPanel({ forecast, time, onChange }: ForecastPanelProps): ReactNode {
  const { model, hourOffset, validAt, isLoading, problem } = forecast
  const { isPlaying, togglePlayback, seekHour } = usePlayback(forecast, (nextHourOffset) =>
    onChange({ validAtMs: floorToHour(time.now).getTime() + nextHourOffset * HOUR_MS }),
  )
  const localTime = formatLocalTime(validAt, time)
  const relativeTime = hourOffset === 0 ? 'Forecast for now' : `Forecast in ${hourOffset} h`

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {problem !== null && (
        <View style={styles.problem}>
          <MapNotice isAlert icon="alert-circle" text={problem} />
        </View>
      )}
      <View style={styles.timeRow}>
        <View accessible style={styles.time}>
          <AppText variant="heading" style={styles.clock}>
            {localTime}
          </AppText>
          <AppText variant="caption" color={COLORS.muted}>
            {isLoading ? `${relativeTime} · loading…` : relativeTime}
          </AppText>
        </View>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous hour"
          disabled={hourOffset === 0}
          onPress={() => seekHour(hourOffset - 1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          accessibilityLabel={isPlaying ? 'Pause forecast' : 'Play forecast'}
          onPress={togglePlayback}
          style={styles.playButton}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next hour"
          disabled={hourOffset === FORECAST_HOUR_COUNT}
          onPress={() => seekHour(hourOffset + 1)}
        />
      </View>
      <View style={styles.sliderRow}>
        <AppText variant="caption" color={COLORS.muted}>
          Now
        </AppText>
        <Slider
          accessibilityLabel="Forecast hour"
          aria-valuemin={0}
          aria-valuemax={FORECAST_HOUR_COUNT}
          aria-valuenow={hourOffset}
          aria-valuetext={`${relativeTime}, ${localTime}`}
          accessibilityUnits="hours"
          accessibilityIncrements={SPOKEN_HOUR_OFFSETS}
          value={hourOffset}
          minimumValue={0}
          maximumValue={FORECAST_HOUR_COUNT}
          step={1}
          tapToSeek
          onValueChange={(value) => value !== hourOffset && seekHour(value)}
          minimumTrackTintColor={COLORS.accent}
          maximumTrackTintColor={COLORS.outline}
          thumbTintColor={COLORS.text}
          style={styles.slider}
        />
        <AppText variant="caption" color={COLORS.muted}>
          {`${FORECAST_HOUR_COUNT} h`}
        </AppText>
      </View>
      <View role="radiogroup" accessibilityLabel="Forecast model" style={styles.models}>
        {MODEL_IDS.map((modelId) => (
          <Chip
            key={modelId}
            label={MODEL_LABELS[modelId]}
            isSelected={modelId === model}
            onPress={() => onChange({ model: modelId })}
            isStretched
          />
        ))}
      </View>
      <CategoryLegend isGoodClear />
      <AppText variant="footnote" color={COLORS.muted} style={styles.note}>
        {WORDING.forecastNote}
      </AppText>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '45%', backgroundColor: COLORS.card },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  problem: { marginBottom: SPACING.xs },
  timeRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  time: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
  playButton: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: COLORS.raised },
  sliderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  models: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: SPACING.xs },
  note: { marginTop: SPACING.xs },
})
