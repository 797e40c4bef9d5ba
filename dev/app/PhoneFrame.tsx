import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { COLORS } from '@/constants/theme'
import { NotificationBanner } from './notifications/NotificationBanner'
import { DEV_SETTINGS } from './settings'

/** Limits the app to a phone's width, and marks it while the data is made up. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        {DEV_SETTINGS.hasSampleData && (
          <AppText variant="overline" color={COLORS.accent} style={styles.sampleMark}>
            Sample data, not real conditions
          </AppText>
        )}
        {children}
        <NotificationBanner />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: COLORS.scrim },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    backgroundColor: COLORS.background,
  },
  sampleMark: { padding: 3, textAlign: 'center', backgroundColor: COLORS.raised },
})
