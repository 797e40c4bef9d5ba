import { FORECAST_HOUR_COUNT } from '@southerly/core'
import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import type { ForecastLayer } from './useForecastLayer'

const FRAME_DURATION_MS = 400

interface Playback {
  isPlaying: boolean
  togglePlayback(): void
  /** Pauses, then goes to the hour. */
  seekHour(hourOffset: number): void
}

/** Steps through the hours, waiting for each image. It pauses at the end and when the screen loses focus. */
export function usePlayback(
  { hourOffset, isLoading }: ForecastLayer,
  onHourChange: (hourOffset: number) => void,
): Playback {
  const [isPlaying, setIsPlaying] = useState(false)
  useFocusEffect(useCallback(() => () => setIsPlaying(false), []))

  const playHour = useEffectEvent((nextHourOffset: number) => {
    onHourChange(nextHourOffset)
    if (nextHourOffset >= FORECAST_HOUR_COUNT) setIsPlaying(false)
  })

  useEffect(() => {
    if (!isPlaying || isLoading) return
    const timer = setTimeout(() => playHour(hourOffset + 1), FRAME_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isPlaying, isLoading, hourOffset])

  return {
    isPlaying,
    togglePlayback: () => {
      if (!isPlaying && hourOffset === FORECAST_HOUR_COUNT) onHourChange(0)
      setIsPlaying(!isPlaying)
    },
    seekHour: (nextHourOffset) => {
      setIsPlaying(false)
      onHourChange(nextHourOffset)
    },
  }
}
