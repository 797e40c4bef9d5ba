import { useRef, type ReactNode } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { TextField } from './TextField'

const MAX_QUERY_LENGTH = 80

export function SearchField({
  value,
  onChange,
}: {
  value: string
  onChange(value: string): void
}): ReactNode {
  const inputRef = useRef<TextInput>(null)

  function clearQuery(): void {
    onChange('')
    inputRef.current?.focus()
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        role="searchbox"
        accessibilityLabel="Search places"
        placeholder="Town, monitor or coordinates"
        enterKeyHint="search"
        autoFocus
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={20} color={COLORS.muted} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel="Clear search"
          onPress={clearQuery}
          style={styles.clearButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  input: { paddingHorizontal: MIN_TOUCH_SIZE + SPACING.xs },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
})
