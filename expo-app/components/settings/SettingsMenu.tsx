import { PM25_UNIT } from '@southerly/core'
import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import logo from '@/assets/logo.png'
import { COLORS, SPACING } from '@/constants/theme'
import { SOURCES_RESOURCE } from '@/lib/api/resources'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useResource } from '@/lib/hooks/useResource'
import { summarizeSources } from '@/lib/source-status'
import { AppText } from '../AppText'
import { LinkRow, RowGroup } from '../RowGroup'
import { ScreenScrollView } from '../Screen'
import { ResetDataRow } from './ResetDataRow'

function SourcesLinkRow(): ReactNode {
  const { data: sources, failure } = useResource(SOURCES_RESOURCE)
  const { now } = useTimeContext()
  const summary = sources ? summarizeSources(sources, now) : 'Coverage and update times'
  return (
    <LinkRow
      icon="pulse-outline"
      label="Data sources"
      detail={failure === null ? summary : 'Status could not be checked'}
      onPress={() => router.navigate('/settings/sources')}
    />
  )
}

export function SettingsMenu(): ReactNode {
  return (
    <ScreenScrollView>
      <RowGroup title="Data">
        <LinkRow
          icon="speedometer-outline"
          label="Units and categories"
          detail={`PM2.5 in ${PM25_UNIT}, in five categories`}
          onPress={() => router.navigate('/settings/categories')}
        />
        <SourcesLinkRow />
      </RowGroup>
      <RowGroup title="App">
        <LinkRow
          icon="grid-outline"
          label="Widgets"
          detail="A place on your home screen"
          onPress={() => router.navigate('/settings/widgets')}
        />
        <LinkRow
          icon="information-circle-outline"
          label="About"
          detail="Disclaimer and privacy"
          onPress={() => router.navigate('/settings/about')}
        />
      </RowGroup>
      <RowGroup>
        <ResetDataRow />
      </RowGroup>
      <View style={styles.version}>
        <Image source={logo} alt="" aria-hidden style={styles.logo} />
        <AppText variant="label">Southerly</AppText>
        <AppText variant="caption" color={COLORS.muted}>
          {`Version ${Constants.expoConfig?.version ?? 'unknown'}`}
        </AppText>
      </View>
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  logo: { width: 56, height: 56 },
})
