import { selectionAsync } from 'expo-haptics'
import { useState } from 'react'
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler'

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

  const createPan = (): PanGesture =>
    Gesture.Pan().runOnJS(true).onStart(selectHour).onUpdate(selectHour)
  return Gesture.Race(
    createPan().activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP]).failOffsetY([-TOUCH_SLOP, TOUCH_SLOP]),
    createPan().activateAfterLongPress(LONG_PRESS_MS),
    Gesture.Tap().runOnJS(true).maxDistance(TOUCH_SLOP).onStart(toggleHour),
  )
}
