import type { Coordinates, RadiusKm } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/constants/theme'
import { Button } from '../Button'
import { CardErrorBoundary } from '../Card'
import { RowGroup } from '../RowGroup'
import { CoordinatesRow } from './CoordinatesRow'
import { LocationPreview } from './LocationPreview'

interface LocationFieldProps {
  point: Coordinates
  radiusKm: RadiusKm
  onSearch(): void
  onMovePin(): void
}

export function LocationField({
  point,
  radiusKm,
  onSearch,
  onMovePin,
}: LocationFieldProps): ReactNode {
  return (
    <RowGroup title="Location">
      <View>
        <CoordinatesRow point={point} />
        <View style={styles.actions}>
          <Button
            label="Search"
            icon="search"
            variant="secondary"
            onPress={onSearch}
            style={styles.action}
          />
          <Button
            label="Move pin"
            icon="pin-outline"
            variant="secondary"
            onPress={onMovePin}
            style={styles.action}
          />
        </View>
      </View>
      <CardErrorBoundary>
        <LocationPreview point={point} radiusKm={radiusKm} />
      </CardErrorBoundary>
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  action: { flexGrow: 1, minWidth: '45%', minHeight: 44, paddingHorizontal: SPACING.md },
})
