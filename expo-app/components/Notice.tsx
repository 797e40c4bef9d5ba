import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { COLORS } from '@/constants/theme'
import { Card } from './Card'
import { IconText } from './IconText'
import { Row } from './RowGroup'

/** A problem stated in one line of a card. */
export function NoticeText({ children }: { children: ReactNode }): ReactNode {
  return (
    <IconText icon="alert-circle" color={COLORS.text}>
      {children}
    </IconText>
  )
}

/** A problem that applies to the whole screen, shown above its content. */
export function NoticeCard({ label, detail }: { label: string; detail: string }): ReactNode {
  return (
    <Card accessible style={styles.card}>
      <Row icon="alert-circle" label={label} detail={detail} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.raised, borderWidth: 1, borderColor: COLORS.outline },
})
