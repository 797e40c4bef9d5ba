import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { COLORS, MIN_TOUCH_SIZE } from '@/constants/theme'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

export function IconButton({
  icon,
  style,
  ...touchableProps
}: TouchableProps & { icon: IconName }): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={COLORS.accent} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
