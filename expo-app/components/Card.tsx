import type { PropsWithChildren, ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { StatusMessage } from './StatusMessage'

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...viewProps} />
}

/** `children`, a freshness pill or a link, sit at the trailing edge, or below a title that needs the width. */
export function CardHeader({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Icon name={icon} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  )
}

export function CardBody({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.body, style]} {...viewProps} />
}

export function Separator(): ReactNode {
  return <View style={styles.separator} />
}

function FailedCard({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Card>
      <StatusMessage
        icon="alert-circle-outline"
        title="This card could not be shown"
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Card>
  )
}

/** Wraps a card, so that an error while rendering it leaves the rest of the screen working. */
export function CardErrorBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={FailedCard}>{children}</ErrorBoundary>
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.card,
    borderRadius: CORNER_RADII.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.separator,
  },
  titleRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flexShrink: 1 },
  body: { padding: SPACING.lg, gap: SPACING.md },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: COLORS.separator },
})
