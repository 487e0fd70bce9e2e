import { Canvas, Circle, Group, Line, LinearGradient, Path } from '@shopify/react-native-skia'
import { useMemo, type ReactNode } from 'react'

import { colors } from '@/theme/tokens'

import { CANVAS_HEIGHT, type LineChartLayout } from './line_chart_layout'

/** With more points than this, their markers would overlap and hide the line. */
const MAXIMUM_MARKER_COUNT = 24

interface LineChartCanvasProps {
  layout: LineChartLayout
  selectedIndex: number
}

export function LineChartCanvas({ layout, selectedIndex }: LineChartCanvasProps): ReactNode {
  const { width, gridLeft, baselineY, positions, valueLabels } = layout
  const linePath = useMemo(
    () => `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
    [positions]
  )
  const areaPath = `${linePath}V${baselineY}H${positions[0]?.x}Z`
  const hasMarkers = positions.length <= MAXIMUM_MARKER_COUNT
  const selected = positions[selectedIndex]

  return (
    <Canvas style={{ width, height: CANVAS_HEIGHT }}>
      {valueLabels.map(({ y }) => (
        <Line
          key={y}
          p1={{ x: gridLeft, y }}
          p2={{ x: width, y }}
          color={colors.divider}
          strokeWidth={1}
        />
      ))}
      <Path path={areaPath} opacity={0.35}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: baselineY }}
          colors={[colors.accent, colors.card]}
        />
      </Path>
      {selected && (
        <Line
          p1={selected}
          p2={{ x: selected.x, y: baselineY }}
          color={colors.accent}
          strokeWidth={1}
        />
      )}
      <Path
        path={linePath}
        style="stroke"
        color={colors.primary}
        strokeWidth={hasMarkers ? 2.5 : 1.5}
        strokeJoin="round"
        strokeCap="round"
      />
      {hasMarkers &&
        positions.map((position, index) => (
          <Group key={index}>
            <Circle c={position} r={5} color={colors.primary} />
            <Circle c={position} r={3} color={colors.card} />
          </Group>
        ))}
      {selected && (
        <Group>
          <Circle c={selected} r={11} color={colors.accent} opacity={0.3} />
          <Circle c={selected} r={6.5} color={colors.primary} />
        </Group>
      )}
    </Canvas>
  )
}
