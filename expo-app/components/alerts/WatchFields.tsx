import { summarizeFires, type Coordinates, type WatchSettings } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { alertsOnBurns, checkMonitor } from '@/lib/alerts/coverage'
import { useDelivery } from '@/lib/alerts/useDelivery'
import { createConditionsResource } from '@/lib/api/resources'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useResource } from '@/lib/hooks/useResource'
import { CardBody } from '../Card'
import { FireOverview } from '../fires/FireOverview'
import { RadiusPicker } from '../RadiusPicker'
import { OUTSIDE_COVERAGE_STATUS } from '../ResourceView'
import { Row, RowGroup, SwitchRow } from '../RowGroup'
import { CheckRow } from './CheckRow'
import { FireModePicker } from './FireModePicker'
import { NotificationsOffRow } from './NotificationsOffRow'
import { ThresholdField } from './ThresholdField'

const RADIUS_NOTE = 'What counts as near, for alerts and on this place’s card.'
const EXISTING_FIRES_NOTE = 'A fire that is already listed alerts only if it escalates.'

interface WatchFieldsProps {
  point: Coordinates
  value: WatchSettings
  onChange(changes: Partial<WatchSettings>): void
  /** The sync state of a saved watch. It replaces the switch's description. */
  statusLabel?: string
}

/** The controlled switch and settings of a watch. Switching it on asks for the permission. */
export function WatchFields({ point, value, onChange, statusLabel }: WatchFieldsProps): ReactNode {
  const delivery = useDelivery()
  const { data: conditions } = useResource(createConditionsResource(point, value.radiusKm))
  const time = useTimeContext(conditions?.isCovered ? conditions.timeZone : undefined)
  const monitorCheck = conditions?.isCovered ? checkMonitor(conditions, time) : null
  const isWarningsOnly = value.fireMode === 'warningsOnly'
  const areNotificationsOff = value.enabled ? delivery.isBlocked : delivery.permission === 'denied'

  function setEnabled(enabled: boolean): void {
    if (enabled) delivery.requestPermission()
    onChange({ enabled })
  }

  return (
    <View style={styles.groups}>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          label="Watch this place"
          detail={statusLabel ?? 'Fire and PM2.5 alerts'}
          value={value.enabled}
          onValueChange={setEnabled}
        />
        {value.enabled && conditions?.isCovered === false && (
          <Row
            icon={OUTSIDE_COVERAGE_STATUS.icon}
            label={WORDING.outsideCoverage}
            detail={OUTSIDE_COVERAGE_STATUS.message}
          />
        )}
        {areNotificationsOff && <NotificationsOffRow delivery={delivery} />}
      </RowGroup>

      <RowGroup
        title="Distance"
        footer={value.enabled ? `${RADIUS_NOTE} ${EXISTING_FIRES_NOTE}` : RADIUS_NOTE}
      >
        <View style={styles.radius}>
          <RadiusPicker value={value.radiusKm} onChange={(radiusKm) => onChange({ radiusKm })} />
        </View>
        {value.enabled && conditions?.isCovered && (
          <CardBody accessible>
            <FireOverview fires={summarizeFires(conditions.fires, time)} />
          </CardBody>
        )}
      </RowGroup>

      {value.enabled && (
        <>
          <RowGroup title="Fire alerts">
            <FireModePicker
              value={value.fireMode}
              onChange={(fireMode) => onChange({ fireMode })}
            />
            <SwitchRow
              label="Include planned burns"
              detail={isWarningsOnly ? 'Burns alert only with “All new reports”' : undefined}
              value={alertsOnBurns(value)}
              disabled={isWarningsOnly}
              onValueChange={(includePlannedBurns) => onChange({ includePlannedBurns })}
            />
          </RowGroup>
          <RowGroup
            title="PM2.5 threshold"
            footer="After an alert, the next waits until the reading has dropped below 80% of the threshold, or 6 hours have passed."
          >
            <ThresholdField
              value={value.pm25Threshold}
              onChange={(pm25Threshold) => onChange({ pm25Threshold })}
            />
            {monitorCheck?.isPassing === false && <CheckRow {...monitorCheck} />}
          </RowGroup>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.md },
  radius: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
})
