import { useRef, type ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { COLORS, CORNER_RADII, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/constants/theme'
import { Icon } from '../Icon'
import { IconButton } from '../IconButton'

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
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel="Search places"
        placeholder="Town, suburb, monitor or coordinates"
        placeholderTextColor={COLORS.muted}
        selectionColor={COLORS.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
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
  input: {
    minHeight: 50,
    paddingLeft: 48,
    paddingRight: MIN_TOUCH_SIZE,
    borderRadius: CORNER_RADII.card,
    outlineColor: COLORS.accent,
    backgroundColor: COLORS.raised,
    color: COLORS.text,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
})
