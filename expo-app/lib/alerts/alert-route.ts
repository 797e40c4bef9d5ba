import type { Href } from 'expo-router'

/** Returns the screen that an alert or a push opens, in the Home tab: its fire, or else its place. */
export function getAlertRoute(eventId: string | null, placeId: string): Href {
  return eventId === null
    ? { pathname: '/(tabs)/(default)/place/[id]', params: { id: placeId } }
    : { pathname: '/(tabs)/(default)/fire/[id]', params: { id: eventId, placeId } }
}
