import { PM25_UNIT } from '@southerly/core'
import { WORDING } from '../constants/wording'
import type { WidgetLabels, WidgetMessage } from './snapshot/schema'

export const WIDGET_LABELS: WidgetLabels = {
  unit: `PM2.5\n${PM25_UNIT}`,
  peaksTitle: `48 h forecast peak, ${PM25_UNIT}`,
  noChart: 'No recent readings nearby to chart',
  disclaimer: `Not an official warning service. ${WORDING.emergencyLine}`,
}

export const WIDGET_MESSAGES = {
  noPlaces: { title: 'No places yet', detail: 'Open Southerly to add a place.' },
  unbound: { title: 'Choose a place', detail: 'Touch and hold to edit this widget.' },
  removed: { title: WORDING.placeRemoved, detail: 'Touch and hold to choose another.' },
  notLoaded: { title: 'No data yet', detail: 'Open Southerly while online.' },
  outsideCoverage: { title: WORDING.outsideCoverage, detail: 'Southerly covers Australia only.' },
  unreadable: { title: 'Data unavailable', detail: 'Open Southerly to update this widget.' },
} satisfies Record<string, WidgetMessage>
