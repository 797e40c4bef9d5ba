import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { COLORS, CORNER_RADII, SPACING, TEXT_STYLES } from '@/constants/theme'

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  accessibilityLabel: string
  ref: Ref<TextInput>
}

/** A one-line input for place names, which autocorrect would otherwise change. */
export function TextField({ style, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <TextInput
      placeholderTextColor={COLORS.muted}
      selectionColor={COLORS.accent}
      keyboardAppearance="dark"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, isFocused && styles.focused, style]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.separator,
    borderRadius: CORNER_RADII.card,
    backgroundColor: COLORS.raised,
    color: COLORS.text,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1, outlineColor: COLORS.accent },
})
