import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, Switch, View } from 'react-native'
import { COLORS, SPACING } from '@/constants/theme'
import { AppText } from './AppText'
import { Card, Separator } from './Card'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

/** A card of rows with separators between them, in the style of the system's settings. */
export function RowGroup({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="overline" role="heading" color={COLORS.muted} style={styles.groupText}>
          {title}
        </AppText>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key?: string }).key ?? index}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" color={COLORS.muted} style={styles.groupText}>
          {footer}
        </AppText>
      )}
    </View>
  )
}

interface RowProps extends PropsWithChildren {
  label: string
  detail?: string
  icon?: IconName
}

/** `children` sit at the trailing edge. */
export function Row({ label, detail, icon, children }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={20} color={COLORS.accent} />}
      <View style={styles.rowText}>
        <AppText>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color={COLORS.muted}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

interface LinkRowProps extends RowProps {
  onPress(): void
  trailingIcon?: IconName | null
  accessibilityLabel?: string
}

export function LinkRow({
  onPress,
  trailingIcon = 'chevron-forward',
  accessibilityLabel,
  children,
  ...rowProps
}: LinkRowProps): ReactNode {
  const defaultLabel = [rowProps.label, rowProps.detail].filter(Boolean).join(', ')
  return (
    <Touchable accessibilityLabel={accessibilityLabel ?? defaultLabel} onPress={onPress}>
      <Row {...rowProps}>
        {children}
        {trailingIcon && <Icon name={trailingIcon} color={COLORS.muted} />}
      </Row>
    </Touchable>
  )
}

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  value: boolean
  onValueChange(value: boolean): void
  disabled?: boolean
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <Row {...rowProps}>
      <Switch
        accessibilityLabel={rowProps.label}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ false: COLORS.outline, true: COLORS.accent }}
        thumbColor={COLORS.text}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.xs },
  groupText: { paddingHorizontal: SPACING.lg },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowText: { flex: 1, gap: 2 },
})
