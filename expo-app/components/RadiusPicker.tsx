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
          label={`${radiusKm} km`}
          isSelected={radiusKm === value}
          onPress={() => onChange(radiusKm)}
          isStretched
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
})
