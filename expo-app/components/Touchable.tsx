import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import type { ReactNode, Ref } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string
  onPress(): void
  style?: StyleProp<ViewStyle>
  ref?: Ref<View>
}

/** The base of every control: a required spoken label, a pressed state and a light haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light)
    onPress()
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, (pressed || pressableProps.disabled) && styles.dimmed]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } })
