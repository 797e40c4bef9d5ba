import { HttpStatusCode, isAxiosError, type AxiosInstance } from 'axios'
import { classifyFailure, type RequestFailure } from '../api/client'
import { getWatchPath } from '../sync/sync-api'

const FAILURE_MESSAGES: Record<RequestFailure, string> = {
  offline: 'No test was sent. Southerly could not be reached.',
  notFound: 'No test was sent. Southerly’s server did not have this watch. Try again.',
  server: 'No test was sent. Southerly’s server had a problem.',
}

export async function sendTestAlert(http: AxiosInstance, placeId: string): Promise<void> {
  await http.post(`${getWatchPath(placeId)}/test-alert`)
}

export function describeTestAlertFailure(error: unknown): string {
  const response = isAxiosError(error) ? error.response : undefined
  if (response?.status !== HttpStatusCode.TooManyRequests) {
    return FAILURE_MESSAGES[classifyFailure(error)]
  }
  const waitMinutes = Math.ceil(Number(response.headers['retry-after']) / 60)
  return `Too many test alerts. Try again ${waitMinutes > 0 ? `in ${waitMinutes} min` : 'later'}.`
}
