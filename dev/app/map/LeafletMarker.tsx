import * as Leaflet from 'leaflet'
import { memo, useEffect, useState, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { MarkerView } from '@/components/map/MarkerView'
import { areMarkerPropsEqual, type SurfaceMarkerProps } from '@/lib/map/surface'

/** Leaflet adds a marker's y in pixels to its z-index, so each level must exceed any y. */
const Z_INDEX_STEP = 100_000

export const LeafletMarker = memo<SurfaceMarkerProps & { map: Leaflet.Map }>(
  function LeafletMarker({ map, marker, onPress }): ReactNode {
    const { id, lat, lon, zIndex, appearance, accessibilityLabel } = marker
    const [container] = useState(() => document.createElement('div'))

    useEffect(() => {
      const layer = Leaflet.marker([lat, lon], {
        icon: Leaflet.divIcon({ html: container, className: '', iconSize: [0, 0] }),
        zIndexOffset: zIndex * Z_INDEX_STEP,
        keyboard: false,
      })
      // A marker with a listener keeps its clicks from the map. The button below handles them.
      layer.on('click', () => {}).addTo(map)
      return () => void layer.remove()
    }, [map, container, lat, lon, zIndex])

    return createPortal(
      <button
        type="button"
        aria-label={accessibilityLabel}
        onClick={() => onPress?.(id)}
        style={{
          position: 'absolute',
          width: 'max-content',
          padding: 0,
          border: 0,
          background: 'none',
          cursor: 'pointer',
          transform: `translate(-50%, ${appearance.shape === 'pin' ? '-100%' : '-50%'})`,
        }}
      >
        <MarkerView appearance={appearance} />
      </button>,
      container,
    )
  },
  areMarkerPropsEqual,
)
