import type { Coordinates, MapFeature } from '@southerly/core'

/** What the bottom sheet shows. */
export type MapSelection =
  | MapFeature
  | { type: 'place'; id: string }
  | { type: 'point'; point: Coordinates }
  | { type: 'legend' }

/** What the camera was last sent to. */
export interface MapFocus {
  /** The place whose radius is drawn. */
  placeId?: string
  /** The fire that is highlighted. */
  eventId?: string
  /** The phone's position, which gets a pin. */
  position?: Coordinates
}
