import { selectionAsync } from 'expo-haptics'
import { useState } from 'react'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'

const TOUCH_SLOP = 8
const LONG_PRESS_MS = 250

/** The touched hour. Charts that share one selection all show the same hour. */
export interface HourSelection {
  timeMs: number | null
  setTimeMs(timeMs: number | null): void
}

export function useHourSelection(): HourSelection {
  const [timeMs, setTimeMs] = useState<number | null>(null)
  return { timeMs, setTimeMs }
}

/**
 * A tap, a long press or a horizontal drag selects the hour under the finger, and a tap on the
 * selected hour clears it. A drag that starts vertically is left to the enclosing scroll view.
 */
export function createSelectionGesture(
  selection: HourSelection,
  getTimeMs: (x: number) => number,
): ComposedGesture {
  function selectHour({ x }: { x: number }): void {
    const timeMs = getTimeMs(x)
    if (timeMs === selection.timeMs) return
    void selectionAsync()
    selection.setTimeMs(timeMs)
  }

  function toggleHour({ x }: { x: number }): void {
    if (getTimeMs(x) === selection.timeMs) selection.setTimeMs(null)
    else selectHour({ x })
  }

  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
      .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
      .onUpdate(selectHour),
    Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(selectHour)
      .onUpdate(selectHour),
    Gesture.Tap().runOnJS(true).maxDistance(TOUCH_SLOP).onStart(toggleHour),
  )
}
