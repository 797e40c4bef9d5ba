import Slider from '@react-native-community/slider'
import {
  CATEGORY_LABELS,
  MAX_PM25_THRESHOLD,
  MIN_PM25_THRESHOLD,
  PM25_UNIT,
  getCategory,
} from '@southerly/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { COLORS, CORNER_RADII, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/constants/theme'
import {
  THRESHOLD_STOPS,
  findNearestStopIndex,
  parseThreshold,
  stepThreshold,
} from '@/lib/alerts/threshold'
import { CategoryChip } from '../air/CategoryChip'
import { AppText } from '../AppText'
import { CardBody } from '../Card'
import { FieldError } from '../FieldError'
import { IconButton } from '../IconButton'

interface ThresholdFieldProps {
  value: number
  onChange(threshold: number): void
}

interface Draft {
  text: string
  /** The threshold before typing began, which applies while `text` is invalid. */
  initialValue: number
}

export function ThresholdField({ value, onChange }: ThresholdFieldProps): ReactNode {
  const [draft, setDraft] = useState<Draft | null>(null)
  const [draggedValue, setDraggedValue] = useState<number | null>(null)
  const displayedValue = draggedValue ?? value
  const category = getCategory(displayedValue)
  const isDraftInvalid = draft !== null && parseThreshold(draft.text) === null

  function commitValue(threshold: number): void {
    setDraft(null)
    setDraggedValue(null)
    if (threshold !== value) onChange(threshold)
  }

  // Each keystroke is committed, because pressing Save or Back does not blur the input first.
  function handleTextChange(text: string): void {
    const initialValue = draft?.initialValue ?? value
    const threshold = parseThreshold(text) ?? initialValue
    setDraft({ text, initialValue })
    if (threshold !== value) onChange(threshold)
  }

  // A screen reader changes the value without starting a drag.
  function handleSliderChange(stopIndex: number): void {
    if (draggedValue === null) commitValue(THRESHOLD_STOPS[stopIndex])
    else setDraggedValue(THRESHOLD_STOPS[stopIndex])
  }

  function startDrag(): void {
    setDraft(null)
    setDraggedValue(value)
  }

  return (
    <CardBody>
      <View style={styles.spacedRow}>
        <AppText>{`Alert above (${PM25_UNIT})`}</AppText>
        <CategoryChip category={category} />
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          accessibilityLabel="Lower the threshold"
          disabled={value <= MIN_PM25_THRESHOLD}
          onPress={() => commitValue(stepThreshold(value, 'down'))}
          style={styles.stepButton}
        />
        <TextInput
          accessibilityLabel="PM2.5 threshold"
          value={draft?.text ?? String(displayedValue)}
          onChangeText={handleTextChange}
          onBlur={() => setDraft(isDraftInvalid ? draft : null)}
          inputMode="decimal"
          enterKeyHint="done"
          keyboardAppearance="dark"
          selectionColor={COLORS.accent}
          selectTextOnFocus
          maxLength={5}
          style={styles.input}
        />
        <IconButton
          icon="add"
          accessibilityLabel="Raise the threshold"
          disabled={value >= MAX_PM25_THRESHOLD}
          onPress={() => commitValue(stepThreshold(value, 'up'))}
          style={styles.stepButton}
        />
      </View>
      {isDraftInvalid && (
        <FieldError
          message={`Enter ${MIN_PM25_THRESHOLD} to ${MAX_PM25_THRESHOLD}, with at most one decimal. The threshold is still ${value}.`}
        />
      )}
      <View>
        <Slider
          accessibilityLabel="PM2.5 threshold"
          aria-valuemin={MIN_PM25_THRESHOLD}
          aria-valuemax={MAX_PM25_THRESHOLD}
          aria-valuenow={Math.round(displayedValue)}
          aria-valuetext={`${displayedValue} ${PM25_UNIT}, ${CATEGORY_LABELS[category]}`}
          accessibilityUnits="micrograms per cubic metre"
          accessibilityIncrements={THRESHOLD_STOPS.map(String)}
          maximumValue={THRESHOLD_STOPS.length - 1}
          step={1}
          value={findNearestStopIndex(value)}
          onSlidingStart={startDrag}
          onValueChange={handleSliderChange}
          onSlidingComplete={(stopIndex) => commitValue(THRESHOLD_STOPS[stopIndex])}
          minimumTrackTintColor={COLORS.accent}
          maximumTrackTintColor={COLORS.outline}
          thumbTintColor={COLORS.text}
          style={styles.slider}
        />
        <View aria-hidden style={styles.spacedRow}>
          {[MIN_PM25_THRESHOLD, MAX_PM25_THRESHOLD].map((limit) => (
            <AppText key={limit} variant="caption" color={COLORS.muted}>
              {limit}
            </AppText>
          ))}
        </View>
      </View>
    </CardBody>
  )
}

const styles = StyleSheet.create({
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  stepButton: { borderRadius: CORNER_RADII.pill, backgroundColor: COLORS.raised },
  input: {
    width: 140,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.background,
    color: COLORS.text,
    fontSize: TEXT_STYLES.largeTitle.fontSize,
    textAlign: 'center',
  },
  slider: { height: MIN_TOUCH_SIZE },
})
