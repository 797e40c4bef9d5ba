import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { PUSH_FAILURE_CAUSES } from '@/lib/alerts/push-status'
import type { Delivery } from '@/lib/alerts/useDelivery'
import { useOpenSystemSettings } from '@/lib/hooks/useOpenSystemSettings'
import { AppText } from '../AppText'
import { Button } from '../Button'
import { CardBody } from '../Card'
import { Icon } from '../Icon'

export function NotificationsOffRow({ delivery }: { delivery: Delivery }): ReactNode {
  const openSystemSettings = useOpenSystemSettings()
  const cause = PUSH_FAILURE_CAUSES[delivery.pushStatus]
  return (
    <CardBody>
      <View accessible role="alert" style={styles.message}>
        <Icon name="notifications-off" size={20} />
        <View style={styles.text}>
          <AppText variant="heading">{WORDING.notificationsOff}</AppText>
          {cause !== undefined && <AppText variant="detail">{`Cause: ${cause}`}</AppText>}
          <AppText variant="detail" color={COLORS.muted}>
            Alerts appear only in the app, under the bell on Home.
          </AppText>
        </View>
      </View>
      {delivery.permission === 'prompt' && (
        <Button label="Allow notifications" onPress={delivery.requestPermission} />
      )}
      <Button label="Open Settings" variant="secondary" onPress={openSystemSettings} />
    </CardBody>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
})
