import type { FireEvent } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { COLORS, CORNER_RADII, SPACING, WARNING_COLORS } from '@/constants/theme'
import { buildDiagram, describeGeometry } from '@/lib/fires/diagram'
import type { FireReport } from '@/lib/fires/fire-report'
import { usePlaceTitles } from '@/lib/hooks/usePlaceTitles'
import { getDisplayedLevel } from '@/lib/map/appearance'
import { AppText } from '../../AppText'
import { Card, CardBody, CardHeader, Separator } from '../../Card'
import { LinkRow } from '../../RowGroup'
import { FireDiagram } from './FireDiagram'

const AREA_LABELS = { warningArea: 'Warning area', fireArea: 'Mapped fire area' } as const

function getShapeColor(fire: FireEvent): string {
  if (fire.isFinished || fire.retiredAt !== null) return COLORS.muted
  const level = getDisplayedLevel(fire)
  return level === 'none' ? COLORS.text : WARNING_COLORS[level].fill
}

interface LegendItemProps {
  label: string
  swatchStyle: StyleProp<ViewStyle>
}

function LegendItem({ label, swatchStyle }: LegendItemProps): ReactNode {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, swatchStyle]} />
      <AppText variant="label" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  )
}

export function FireLocationCard({ report }: { report: FireReport }): ReactNode {
  const getPlaceTitle = usePlaceTitles()
  const { fire, proximity } = report
  const color = getShapeColor(fire)
  const shapeLabel = fire.areaType ? AREA_LABELS[fire.areaType] : 'Reported point'
  const geometryText = describeGeometry(fire.geometry)
  const placeSuffix = proximity ? ` relative to ${getPlaceTitle(proximity.place)}` : ''

  function openMap(): void {
    router.navigate({
      pathname: '/map',
      params: { eventId: fire.id, placeId: proximity?.place.id },
    })
  }

  return (
    <Card>
      <CardHeader icon="locate" title="Location" />
      <CardBody>
        <FireDiagram
          diagram={buildDiagram(fire.geometry, proximity)}
          color={color}
          accessibilityLabel={`Diagram of the ${shapeLabel.toLowerCase()}${placeSuffix}`}
        />
        <View accessible style={styles.caption}>
          <View style={styles.legend}>
            <LegendItem label={shapeLabel} swatchStyle={{ backgroundColor: color }} />
            {proximity && (
              <LegendItem label={getPlaceTitle(proximity.place)} swatchStyle={styles.placeSwatch} />
            )}
          </View>
          <AppText variant="detail" color={COLORS.muted} selectable>
            {fire.areaType
              ? `Spans ${geometryText}.`
              : `${geometryText}. The report has no mapped area.`}
          </AppText>
        </View>
      </CardBody>
      <Separator />
      <LinkRow icon="map-outline" label="Show on map" onPress={openMap} />
    </Card>
  )
}

const styles = StyleSheet.create({
  caption: { gap: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 11, height: 11, borderRadius: 2 },
  placeSwatch: { borderRadius: CORNER_RADII.pill, backgroundColor: COLORS.accent },
})
