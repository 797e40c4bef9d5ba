import { STATE_LABELS, type StateCode } from '@southerly/core'
import { memo, type ReactNode } from 'react'
import { COLORS } from '@/constants/theme'
import type { NamedLocation } from '@/lib/places/describe-location'
import { AppText } from '../AppText'
import type { IconName } from '../Icon'
import { LinkRow } from '../RowGroup'

interface LocationRowProps {
  location: NamedLocation & { state: StateCode }
  icon: IconName
  detail?: string
  onSelect(location: NamedLocation): void
}

/** A search result or suggestion. Memoised, because most rows survive a keystroke. */
export const LocationRow = memo(function LocationRow({
  location,
  icon,
  detail,
  onSelect,
}: LocationRowProps): ReactNode {
  const { name, state } = location
  return (
    <LinkRow
      icon={icon}
      label={name}
      detail={detail}
      accessibilityLabel={[name, STATE_LABELS[state], detail].filter(Boolean).join(', ')}
      trailingIcon={null}
      onPress={() => onSelect(location)}
    >
      <AppText variant="label" color={COLORS.muted}>
        {state}
      </AppText>
    </LinkRow>
  )
})
