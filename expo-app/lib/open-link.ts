import { EMERGENCY_NUMBER } from '@southerly/core'
import { openURL } from 'expo-linking'
import { showToast } from './toast'

export function isWebUrl(url: string | null): url is string {
  return url !== null && /^https?:\/\//i.test(url)
}

/** Opens `url` in the browser. Any scheme other than http and https is ignored. */
export function openWebUrl(url: string): void {
  if (isWebUrl(url)) openURL(url).catch(() => showToast('The link could not be opened.'))
}

export function openEmergencyDialer(): void {
  openURL(`tel:${EMERGENCY_NUMBER}`).catch(() =>
    showToast(`The call to ${EMERGENCY_NUMBER} was not started.`),
  )
}
