import {
  FORECAST_HOUR_COUNT,
  HOUR_MS,
  MODEL_IDS,
  MODEL_LABELS,
  floorToHour,
  formatLocalTime,
  type TimeContext,
} from '@southerly/core'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import type { ForecastLayer } from '@/lib/map/hooks/useForecastLayer'
import type { UpdateMapView } from '@/lib/map/hooks/useMapView'
import { usePlayback } from '@/lib/map/hooks/usePlayback'
import { AppText } from '../AppText'
import { Chip } from '../Chip'
import { CategoryLegend } from '../forecast/CategoryLegend'
import { IconButton } from '../IconButton'
import { HourSlider } from './HourSlider'
import { MapNotice } from './MapNotice'

/** In a shorter window, at the default text size, the full panel would leave under half for the map. */
const MIN_FULL_PANEL_WINDOW_HEIGHT = 700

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
  const { height, fontScale } = useWindowDimensions()
  const isCollapsible = height < MIN_FULL_PANEL_WINDOW_HEIGHT * fontScale
  const [isExpandedByUser, setIsExpandedByUser] = useState(false)
  const isExpanded = !isCollapsible || isExpandedByUser
  const captionParts = [relativeTime, !isExpanded && MODEL_LABELS[model], isLoading && 'loading…']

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
            {captionParts.filter(Boolean).join(' · ')}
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
      {isExpanded && (
        <>
          <HourSlider
            hourOffset={hourOffset}
            spokenValue={`${relativeTime}, ${localTime}`}
            onChange={seekHour}
          />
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
        </>
      )}
      <View style={styles.noteRow}>
        <AppText variant="footnote" color={COLORS.muted} style={styles.note}>
          {WORDING.forecastNote}
        </AppText>
        {isCollapsible && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'options-outline'}
            accessibilityLabel="Forecast controls"
            aria-expanded={isExpanded}
            onPress={() => setIsExpandedByUser(!isExpanded)}
            style={styles.expandButton}
          />
        )}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '50%', backgroundColor: COLORS.card },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  problem: { marginBottom: SPACING.xs },
  timeRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  time: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
  playButton: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: COLORS.raised },
  models: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: SPACING.xs },
  noteRow: { flexDirection: 'row', alignItems: 'center' },
  note: { flex: 1, marginTop: SPACING.xs },
  expandButton: { marginRight: -SPACING.md, marginBottom: -SPACING.sm },
})
