import type { FireSummary } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import type { IconName } from '../Icon'
import { IconText } from '../IconText'
import { NoticeText } from '../Notice'
import { FireBadge } from './FireBadge'

const STATUS_ICONS: Record<FireSummary['status'], IconName> = {
  reports: 'flame',
  none: 'flame-outline',
  unavailable: 'alert-circle',
  incomplete: 'alert-circle',
}

/** The fire count led by the highest level, then other reports and any data problem. */
export function FireOverview({ fires }: { fires: FireSummary }): ReactNode {
  return (
    <View style={styles.container}>
      {fires.highestLevel === 'none' ? (
        <IconText
          icon={STATUS_ICONS[fires.status]}
          color={fires.status === 'none' ? COLORS.muted : COLORS.text}
        >
          {fires.headline}
        </IconText>
      ) : (
        <View style={styles.headlineRow}>
          <FireBadge kind="warning" warningLevel={fires.highestLevel} />
          <AppText variant="detail" style={styles.headline}>
            {fires.headline}
          </AppText>
        </View>
      )}
      {fires.otherReports !== null && (
        <IconText icon="cloud-outline">{fires.otherReports}</IconText>
      )}
      {fires.notice !== null && <NoticeText>{fires.notice}</NoticeText>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  headlineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  headline: { flexShrink: 1 },
})
