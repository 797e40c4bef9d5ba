import { DISCLAIMER, EMERGENCY_LINE } from '@southerly/core'

export const WORDING = {
  disclaimer: DISCLAIMER,
  emergencyLine: EMERGENCY_LINE,
  independentService:
    'Southerly is an independent information service. It is not an official emergency-warning or health-advice service, and it issues no warnings of its own.',
  followAuthorities: 'Follow your state or territory emergency and health authorities.',
  coverageNote: 'Coverage and update times differ by source.',
  pm25Note:
    'PM2.5 counts fine particles from all sources. It does not link smoke to any particular fire.',
  forecastNote: 'Research forecasts of total PM2.5. They are not official forecasts.',
  hotspotNote: 'Satellite detections; may not be fires',
  outsideCoverage: 'Outside coverage',
  placeLimit: '20 places maximum',
  lastKnownLocation: 'Last known location',
  placeRemoved: 'Place removed',
  noLongerListed: 'No longer listed by the agency',
  notificationsOff: 'Notifications are off in system settings',
  alertsInAppOnly: 'Alerts appear only in the app',
} as const
