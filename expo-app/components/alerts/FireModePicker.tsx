import type { WatchSettings } from '@southerly/core'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { COLORS } from '@/constants/theme'
import { Separator } from '../Card'
import { Icon } from '../Icon'
import { Row } from '../RowGroup'
import { Touchable } from '../Touchable'

type FireMode = WatchSettings['fireMode']

const OPTIONS: { mode: FireMode; label: string; detail: string }[] = [
  { mode: 'all', label: 'All new reports', detail: 'Incidents, warnings and smoke notices' },
  {
    mode: 'warningsOnly',
    label: 'Warnings and smoke notices only',
    detail: 'No incidents or planned burns',
  },
]

interface FireModePickerProps {
  value: FireMode
  onChange(mode: FireMode): void
}

export function FireModePicker({ value, onChange }: FireModePickerProps): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel="Fire alerts">
      {OPTIONS.map(({ mode, label, detail }, index) => (
        <Fragment key={mode}>
          {index > 0 && <Separator />}
          <Touchable
            role="radio"
            aria-checked={mode === value}
            accessibilityLabel={label}
            accessibilityHint={detail}
            onPress={() => onChange(mode)}
          >
            <Row label={label} detail={detail}>
              <Icon
                name={mode === value ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                color={mode === value ? COLORS.accent : COLORS.outline}
              />
            </Row>
          </Touchable>
        </Fragment>
      ))}
    </View>
  )
}
