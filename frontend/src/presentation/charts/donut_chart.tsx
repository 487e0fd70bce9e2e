import { Canvas, Path } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const SIZE = 156
const STROKE_WIDTH = 22
const RADIUS = (SIZE - STROKE_WIDTH) / 2
/** Two half circles, clockwise from the top. */
const RING_PATH = [
  `M${SIZE / 2} ${STROKE_WIDTH / 2}`,
  `a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}`,
  `a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`
].join('')
const GAP_FRACTION = 0.006

interface DonutChartProps {
  /** The fractions add up to 1. */
  slices: { fraction: number; color: string }[]
  /** Shown in the centre. */
  children: ReactNode
}

/** Screen readers skip it, so the caller lists the same values as text. */
export function DonutChart({ slices, children }: DonutChartProps): ReactNode {
  const gapFraction = slices.length > 1 ? GAP_FRACTION : 0

  return (
    <View aria-hidden style={styles.chart}>
      <Canvas style={styles.canvas}>
        {slices.map(({ fraction, color }, index) => {
          const start = slices.slice(0, index).reduce((sum, slice) => sum + slice.fraction, 0)
          return (
            <Path
              key={index}
              path={RING_PATH}
              style="stroke"
              strokeWidth={STROKE_WIDTH}
              color={color}
              start={start}
              end={start + Math.max(fraction - gapFraction, fraction / 2)}
            />
          )
        })}
      </Canvas>
      <View style={styles.centre}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  canvas: { width: SIZE, height: SIZE },
  centre: {
    position: 'absolute',
    inset: STROKE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
