import { MAX_PLACE_NAME_LENGTH } from '@southerly/core'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { AppText } from '../AppText'
import { FieldError } from '../FieldError'
import { TextField } from './TextField'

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
      <TextField
        ref={ref}
        accessibilityLabel="Name"
        placeholder="Home, Mum’s, the farm…"
        enterKeyHint="done"
        value={value}
        onChangeText={onChange}
      />
      {error !== undefined && <FieldError message={error} style={styles.error} />}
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
  error: { paddingHorizontal: SPACING.lg },
})
