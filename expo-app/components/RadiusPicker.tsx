import { RADII_KM, type RadiusKm } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip } from './Chip'

export function RadiusPicker({
  value,
  onChange,
}: {
  value: RadiusKm
  onChange(radiusKm: RadiusKm): void
}): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel="Distance" style={styles.row}>
      {RADII_KM.map((radiusKm) => (
        <Chip
          key={radiusKm}
          role="radio"
          label={`${radiusKm} km`}
          isSelected={radiusKm === value}
          onPress={() => onChange(radiusKm)}
          style={styles.chip}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { flexGrow: 1 },
})
