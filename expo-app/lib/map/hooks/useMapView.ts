import { useCallback, useEffect, useState } from 'react'
import { useRuntime } from '../../contexts/RuntimeContext'
import { readMapView, writeMapView, type MapView } from '../saved-view'

/** Scrubbing the forecast changes the view many times a second. */
const SAVE_DELAY_MS = 300

export type UpdateMapView = (changes: Partial<MapView>) => void

/** The map's region, layers, model and hour, which are restored on the next launch. */
export function useMapView(): [MapView, UpdateMapView] {
  const { cache } = useRuntime().api
  const [view, setView] = useState(() => readMapView(cache))

  useEffect(() => {
    const timer = setTimeout(() => writeMapView(cache, view, new Date()), SAVE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [cache, view])

  const updateView = useCallback<UpdateMapView>(
    (changes) => setView((current) => ({ ...current, ...changes })),
    [],
  )
  return [view, updateView]
}
