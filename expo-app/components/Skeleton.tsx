import type { ReactNode } from 'react'
import { StyleSheet, View, type DimensionValue } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'

interface SkeletonBlockProps {
  height: number
  width?: DimensionValue
  isRound?: boolean
}

function SkeletonBlock({ height, width = '100%', isRound = false }: SkeletonBlockProps): ReactNode {
  const borderRadius = isRound ? CORNER_RADII.pill : CORNER_RADII.tile
  return <View style={{ height, width, borderRadius, backgroundColor: COLORS.raised }} />
}

/** The loading state of a card's body: two lines of text above a block of `contentHeight`. */
export function SkeletonBody({ contentHeight = 56 }: { contentHeight?: number }): ReactNode {
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading" style={styles.body}>
      <SkeletonBlock height={20} width="35%" isRound />
      <SkeletonBlock height={14} width="75%" isRound />
      <SkeletonBlock height={contentHeight} />
    </View>
  )
}

const styles = StyleSheet.create({ body: { padding: SPACING.lg, gap: SPACING.md } })
