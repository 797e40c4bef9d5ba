import type { ReactNode } from 'react'
import { View } from 'react-native'
import { COLORS } from '@/constants/theme'
import type { CoverageCheck } from '@/lib/alerts/coverage'
import { Icon } from '../Icon'
import { Row } from '../RowGroup'

export function CheckRow({ label, detail, isPassing }: CoverageCheck): ReactNode {
  return (
    <View accessible>
      <Row label={label} detail={detail}>
        <Icon
          name={isPassing ? 'checkmark' : 'alert-circle'}
          size={22}
          color={isPassing ? COLORS.accent : COLORS.text}
        />
      </Row>
    </View>
  )
}
