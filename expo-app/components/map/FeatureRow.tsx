import type { MapFeature } from '@southerly/core'
import { useRef, type ReactNode } from 'react'
import type { View } from 'react-native'
import { COLORS } from '@/constants/theme'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { getFeatureAppearance } from '@/lib/map/appearance'
import { describeFeature, formatSpokenLabel } from '@/lib/map/feature-text'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'
import { SymbolRow } from './SymbolRow'

/** A marker as a row of a list. `onPress` receives the row's view. */
export function FeatureRow({
  feature,
  onPress,
}: {
  feature: MapFeature
  onPress(row: View | null): void
}): ReactNode {
  const { now } = useTimeContext()
  const rowRef = useRef<View>(null)
  const text = describeFeature(feature, now)
  return (
    <Touchable
      ref={rowRef}
      accessibilityLabel={formatSpokenLabel(text)}
      onPress={() => onPress(rowRef.current)}
    >
      <SymbolRow
        appearance={getFeatureAppearance(feature, now)}
        title={text.title}
        detail={text.details.join(' · ')}
      >
        <Icon name="chevron-forward" color={COLORS.muted} />
      </SymbolRow>
    </Touchable>
  )
}
