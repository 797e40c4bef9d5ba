import { MAX_PLACE_NAME_LENGTH } from '@southerly/core'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING, TEXT_STYLES } from '@/constants/theme'
import { AppText } from '../AppText'
import { IconText } from '../IconText'

interface NameFieldProps {
  value: string
  error: string | undefined
  onChange(value: string): void
  ref: Ref<TextInput>
}

export function NameField({ value, error, onChange, ref }: NameFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="overline" color={COLORS.muted}>
          Name
        </AppText>
        <AppText variant="caption" color={COLORS.muted}>
          {`${[...value].length} of ${MAX_PLACE_NAME_LENGTH}`}
        </AppText>
      </View>
      <TextInput
        ref={ref}
        accessibilityLabel="Name"
        placeholder="Home, Mum’s, the farm…"
        placeholderTextColor={COLORS.muted}
        selectionColor={COLORS.accent}
        keyboardAppearance="dark"
        enterKeyHint="done"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={[styles.input, error !== undefined && styles.invalidInput]}
      />
      {error !== undefined && (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <IconText icon="alert-circle" color={COLORS.text}>
            {error}
          </IconText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginTop: SPACING.xs },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.separator,
    borderRadius: CORNER_RADII.card,
    outlineColor: COLORS.accent,
    backgroundColor: COLORS.raised,
    color: COLORS.text,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
  invalidInput: { borderColor: COLORS.text },
  error: { paddingHorizontal: SPACING.lg },
})
