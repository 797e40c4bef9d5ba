import type { AlertLog, PushPayload } from '@southerly/core'
import { getInstantBeforeNow } from './fixtures'

export function buildAlert(overrides: Partial<AlertLog> & Pick<AlertLog, 'id'>): AlertLog {
  return {
    type: 'fire',
    placeId: 'mundaring',
    eventId: 'fire-1',
    warningLevel: 'advice',
    title: 'Advice: Mundaring',
    body: 'Mundaring: 5 km away. Bushfire, Sawyers Valley. DFES.',
    createdAt: getInstantBeforeNow(0),
    sentAt: null,
    ...overrides,
  }
}

export function buildPush(overrides: Partial<AlertLog> & Pick<AlertLog, 'id'>): PushPayload {
  const { placeId, sentAt, ...content } = buildAlert(overrides)
  return { ...content, placeIds: [placeId] }
}
