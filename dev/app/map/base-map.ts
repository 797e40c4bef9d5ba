import * as Leaflet from 'leaflet'
import { MAP_COLORS } from '@/constants/map'
import { COLORS } from '@/constants/theme'
import baseMap from './base-map.json'

const WORLD_RING = [
  [-360, -85],
  [360, -85],
  [360, 85],
  [-360, 85],
]

/** Both are below Leaflet's overlay pane, which holds the shapes. The forecast image lies between them. */
const LAND_PANE = { name: 'land', zIndex: '100' }
const LABEL_PANE = { name: 'labels', zIndex: '300' }

export function toLatLngs(ring: number[][]): Leaflet.LatLngTuple[] {
  return ring.map(([lon, lat]) => [lat, lon])
}

function createTownLabel({ name, lat, lon }: (typeof baseMap.towns)[number]): Leaflet.Marker {
  const label = document.createElement('div')
  label.textContent = name
  Object.assign(label.style, {
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
    font: '500 11px -apple-system, Roboto, sans-serif',
    color: COLORS.muted,
    textShadow: `0 0 3px ${COLORS.background}, 0 0 3px ${COLORS.background}`,
  })
  return Leaflet.marker([lat, lon], {
    icon: Leaflet.divIcon({ html: label, className: '', iconSize: [0, 0] }),
    pane: LABEL_PANE.name,
    interactive: false,
    keyboard: false,
  })
}

/** Draws the bundled coastline, state borders and town names. It requests no tiles. */
export function addBaseMap(map: Leaflet.Map): void {
  for (const { name, zIndex } of [LAND_PANE, LABEL_PANE]) {
    const pane = map.createPane(name)
    pane.style.zIndex = zIndex
    pane.ariaHidden = 'true'
  }
  map.getContainer().style.background = MAP_COLORS.water
  Leaflet.control.attribution({ prefix: baseMap.credit, position: 'bottomleft' }).addTo(map)

  const renderer = Leaflet.svg({ pane: LAND_PANE.name, padding: 1 })
  const style = {
    renderer,
    interactive: false,
    fillOpacity: 1,
    color: MAP_COLORS.border,
    weight: 1,
  }
  const coastlines = baseMap.coastlines.map(toLatLngs)
  Leaflet.polygon(coastlines, { ...style, fillColor: MAP_COLORS.land }).addTo(map)
  Leaflet.polygon(baseMap.stateOutlines.map(toLatLngs), {
    ...style,
    fill: false,
    color: MAP_COLORS.road,
  }).addTo(map)
  // The sea is drawn last, to cover the offshore parts of the state outlines.
  Leaflet.polygon([toLatLngs(WORLD_RING), ...coastlines], {
    ...style,
    fillColor: MAP_COLORS.water,
  }).addTo(map)

  const labels = Leaflet.layerGroup().addTo(map)
  map.on('moveend', () => {
    const bounds = map.getBounds().pad(0.3)
    labels.clearLayers()
    for (const town of baseMap.towns) {
      if (town.minZoom <= map.getZoom() && bounds.contains([town.lat, town.lon]))
        labels.addLayer(createTownLabel(town))
    }
  })
}
