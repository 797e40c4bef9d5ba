import {
  PM25_UNIT,
  describeAir,
  formatLocalTime,
  summarizeAir,
  type AirConditions,
  type AirSummary,
  type TimeContext,
} from '@southerly/core'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { TREND_ICONS } from '../air/AirOverview'
import { BandScale } from '../air/BandScale'
import { CategoryChip, getReadingColor } from '../air/CategoryChip'
import { MonitorReadingRow } from '../air/MonitorReadingRow'
import { ReadingRing } from '../air/ReadingRing'
import { AppText } from '../AppText'
import { Card, CardBody } from '../Card'
import { FreshnessPill } from '../FreshnessPill'
import { IconText } from '../IconText'
import { NoticeText } from '../Notice'

function HeroReading({
  air: { primary, trend },
  time,
}: {
  air: Extract<AirSummary, { status: 'reading' }>
  time: TimeContext
}): ReactNode {
  const { pm25, category, isStale, age, monitor, monitorLabel } = primary
  return (
    <>
      <View style={styles.topRow}>
        <AppText variant="heading" style={styles.title}>
          {isStale ? 'Last reading' : 'Air now'}
        </AppText>
        <FreshnessPill label={age} isStale={isStale} />
      </View>
      <View style={styles.reading}>
        <AppText
          variant="hero"
          color={isStale ? COLORS.muted : COLORS.text}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {pm25}
        </AppText>
        <AppText variant="detail" style={styles.unit}>{`${PM25_UNIT} PM2.5`}</AppText>
        <View style={styles.categoryRow}>
          <CategoryChip category={category} isStale={isStale} />
          {trend && (
            <IconText icon={TREND_ICONS[trend.direction]} color={COLORS.text}>
              {trend.label}
            </IconText>
          )}
        </View>
      </View>
      <AppText variant="detail" color={COLORS.muted} style={styles.centeredText}>
        {`${monitorLabel} · ${formatLocalTime(monitor.latest.observedAt, time)}`}
      </AppText>
      <BandScale category={category} isStale={isStale} />
    </>
  )
}

/** The place's current reading over a gradient in its category's colour, or the reason that there is none. */
export function AirHero({
  conditions,
  time,
}: {
  conditions: AirConditions
  time: TimeContext
}): ReactNode {
  const air = summarizeAir(conditions, time)
  return (
    <Card accessible role="group" accessibilityLabel={['Air now', ...describeAir(air)].join('. ')}>
      {air.status === 'reading' && (
        <LinearGradient
          colors={[getReadingColor(air.primary), COLORS.card]}
          locations={[0, 0.9]}
          style={[
            StyleSheet.absoluteFill,
            air.primary.isStale ? styles.staleGradient : styles.gradient,
          ]}
        />
      )}
      <CardBody>
        {air.status === 'reading' ? (
          <HeroReading air={air} time={time} />
        ) : (
          <View style={styles.noReading}>
            <ReadingRing reading={null} />
            <AppText variant="title" style={styles.centeredText}>
              {air.headline}
            </AppText>
            {air.monitorLabel !== null && (
              <AppText variant="detail" color={COLORS.muted} style={styles.centeredText}>
                {air.monitorLabel}
              </AppText>
            )}
          </View>
        )}
        {air.secondary && <MonitorReadingRow reading={air.secondary} />}
        {air.notice !== null && <NoticeText>{air.notice}</NoticeText>}
      </CardBody>
    </Card>
  )
}

const styles = StyleSheet.create({
  // At this opacity the text keeps a contrast of 4.5:1 over the brightest category colour.
  gradient: { opacity: 0.4 },
  staleGradient: { opacity: 0.2 },
  topRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -SPACING.xs },
  title: { flexGrow: 1 },
  unit: { marginTop: -SPACING.sm, marginBottom: SPACING.md },
  reading: { alignItems: 'center', marginTop: -SPACING.md },
  categoryRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  noReading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  centeredText: { textAlign: 'center' },
})
