import {
  CATEGORIES,
  CATEGORY_LABELS,
  CATEGORY_LOWER_BOUNDS,
  EXPIRED_AFTER_MS,
  HOUR_MS,
  PM25_UNIT,
  STALE_AFTER_MS,
  type Category,
} from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { BandScale } from '../air/BandScale'
import { CategoryChip } from '../air/CategoryChip'
import { AppText } from '../AppText'
import { Card, CardBody, CardHeader } from '../Card'
import { Row, RowGroup } from '../RowGroup'
import { ScreenScrollView } from '../Screen'

function formatRange(category: Category): string {
  const lowerBound = CATEGORY_LOWER_BOUNDS[category]
  const nextCategory = CATEGORIES.at(CATEGORIES.indexOf(category) + 1)
  if (nextCategory === undefined) return `${lowerBound} or more`
  const upperBound = CATEGORY_LOWER_BOUNDS[nextCategory]
  return lowerBound === 0 ? `Below ${upperBound}` : `${lowerBound} to below ${upperBound}`
}

function CategoryRow({ category }: { category: Category }): ReactNode {
  const range = formatRange(category)
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={`${CATEGORY_LABELS[category]}: ${range}`}
      style={styles.categoryRow}
    >
      <CategoryChip category={category} />
      <AppText style={styles.range}>{range}</AppText>
    </View>
  )
}

export function CategoryGuide(): ReactNode {
  return (
    <ScreenScrollView>
      <Card>
        <CardHeader icon="speedometer-outline" title={`PM2.5 in ${PM25_UNIT}`} />
        <CardBody>
          <AppText>
            Micrograms of particles up to 2.5 micrometres wide in a cubic metre of air, averaged
            over one hour.
          </AppText>
          <AppText variant="detail" color={COLORS.muted}>
            {WORDING.pm25Note}
          </AppText>
          <BandScale />
        </CardBody>
      </Card>
      <RowGroup
        title="Categories"
        footer="Every screen and widget uses these bands. A state’s own site may use others."
      >
        {CATEGORIES.map((category) => (
          <CategoryRow key={category} category={category} />
        ))}
      </RowGroup>
      <RowGroup title="Labels on readings">
        <Row
          label="Stale"
          detail={`More than ${STALE_AFTER_MS / HOUR_MS} hours old. It is grey, whatever its category.`}
        />
        <Row
          label="No recent reading"
          detail={`The monitor has given no value for ${EXPIRED_AFTER_MS / HOUR_MS} hours.`}
        />
        <Row
          label="Indicative"
          detail="From a low-cost or rural sensor, which is less exact than a standard monitor."
        />
      </RowGroup>
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  categoryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  range: { flexShrink: 1 },
})
