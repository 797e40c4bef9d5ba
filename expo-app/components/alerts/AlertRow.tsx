import { formatAge, type AlertLog } from '@southerly/core'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING, WARNING_COLORS } from '@/constants/theme'
import { getAlertRoute } from '@/lib/alerts/alert-route'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { AppText } from '../AppText'
import { Icon, type IconName } from '../Icon'
import { Touchable } from '../Touchable'

const TYPE_ICONS: Record<AlertLog['type'], IconName> = {
  fire: 'flame',
  pm25: 'speedometer-outline',
  test: 'paper-plane-outline',
}

function AlertIcon({ alert: { type, warningLevel } }: { alert: AlertLog }): ReactNode {
  const colors = warningLevel === 'none' ? null : WARNING_COLORS[warningLevel]
  return (
    <View style={[styles.icon, { backgroundColor: colors?.fill ?? COLORS.raised }]}>
      <Icon name={colors ? 'warning' : TYPE_ICONS[type]} color={colors?.text} />
    </View>
  )
}

interface AlertRowProps {
  alert: AlertLog
  isUnread: boolean
}

export const AlertRow = memo(function AlertRow({ alert, isUnread }: AlertRowProps): ReactNode {
  const age = formatAge(alert.createdAt, useTimeContext().now)
  return (
    <Touchable
      accessibilityLabel={`${isUnread ? 'New. ' : ''}${alert.title}. ${age}. ${alert.body}`}
      onPress={() => router.navigate(getAlertRoute(alert.eventId, alert.placeId))}
      style={styles.row}
    >
      <AlertIcon alert={alert} />
      <View style={styles.text}>
        <AppText variant="heading">{alert.title}</AppText>
        <AppText variant="detail" color={isUnread ? COLORS.text : COLORS.muted}>
          {alert.body}
        </AppText>
        <AppText variant="caption" color={isUnread ? COLORS.accent : COLORS.muted}>
          {isUnread ? `New · ${age}` : age}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={COLORS.muted} />
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  icon: {
    alignSelf: 'flex-start',
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 2,
    borderRadius: CORNER_RADII.badge,
  },
  text: { flex: 1, gap: SPACING.xs },
})
