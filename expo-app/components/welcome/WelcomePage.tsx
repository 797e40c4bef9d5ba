import type { PropsWithChildren, ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import logo from '@/assets/logo.png'
import { COLORS, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { DisclaimerFooter } from '../DisclaimerFooter'
import { ScreenScrollView } from '../Screen'

/** The layout of one step of First run. `children` sit at the bottom, within reach of a thumb. */
export function WelcomePage({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Image source={logo} alt="" aria-hidden style={styles.logo} />
          <AppText variant="largeTitle" role="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText color={COLORS.muted} style={styles.text}>
            {subtitle}
          </AppText>
        </View>
        {children}
      </ScreenScrollView>
      <DisclaimerFooter />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  logo: { width: 112, height: 112 },
  text: { textAlign: 'center' },
})
