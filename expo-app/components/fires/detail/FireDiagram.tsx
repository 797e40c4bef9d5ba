import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import { DIAGRAM_SIZE, type Diagram } from '@/lib/fires/diagram'
import { AppText } from '../../AppText'
import { Icon } from '../../Icon'

const MARKER_SIZE = 14

interface FireDiagramProps {
  diagram: Diagram
  color: string
  accessibilityLabel: string
}

/** The event's shape relative to the place. It needs no map tiles, so it also draws offline. */
export function FireDiagram({ diagram, color, accessibilityLabel }: FireDiagramProps): ReactNode {
  const { polygonPaths, markers, placePoint, nearestPoint, scaleBar } = diagram
  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_SIZE.width} ${DIAGRAM_SIZE.height}`}>
        {polygonPaths.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill={color}
            fillOpacity={0.28}
            fillRule="evenodd"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
        {placePoint && nearestPoint && (
          <Line
            x1={placePoint.x}
            y1={placePoint.y}
            x2={nearestPoint.x}
            y2={nearestPoint.y}
            stroke={COLORS.muted}
            strokeWidth={1.5}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
        )}
        {markers.map(({ x, y }, index) => (
          <Rect
            key={index}
            x={x - MARKER_SIZE / 2}
            y={y - MARKER_SIZE / 2}
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            rx={3}
            fill={color}
            stroke={COLORS.background}
            strokeWidth={2}
          />
        ))}
        {placePoint && (
          <>
            <Circle cx={placePoint.x} cy={placePoint.y} r={13} fill={COLORS.accent} opacity={0.2} />
            <Circle
              cx={placePoint.x}
              cy={placePoint.y}
              r={6}
              fill={COLORS.accent}
              stroke={COLORS.background}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
      <View style={styles.northArrow}>
        <Icon name="caret-up" size={12} color={COLORS.muted} />
        <AppText variant="footnote" color={COLORS.muted}>
          N
        </AppText>
      </View>
      <View style={styles.scale}>
        <View
          style={[styles.scaleBar, { width: `${(100 * scaleBar.width) / DIAGRAM_SIZE.width}%` }]}
        />
        <AppText variant="footnote" color={COLORS.muted}>{`${scaleBar.lengthKm} km`}</AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: DIAGRAM_SIZE.width / DIAGRAM_SIZE.height,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: COLORS.background,
    overflow: 'hidden',
  },
  northArrow: { position: 'absolute', top: SPACING.sm, right: SPACING.md, alignItems: 'center' },
  scale: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  scaleBar: {
    height: 5,
    marginLeft: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLORS.muted,
  },
})
