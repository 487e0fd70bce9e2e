import { Canvas, Line, RoundedRect } from '@shopify/react-native-skia'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BAR_MAXIMUM_FONT_SCALE, colors } from '@/theme/tokens'

import { AppText } from '../components/app_text'
import { Touchable } from '../components/touchable'

const CANVAS_HEIGHT = 136
const LABEL_HEIGHT = 24
const MINIMUM_BAR_HEIGHT = 3
const MAXIMUM_BAR_WIDTH = 32

export interface Bar {
  /** Not negative. */
  value: number
  valueText: string
  axisText: string
  /** What a screen reader says. It is unique within the chart. */
  label: string
  isSelected: boolean
  onSelect(): void
}

interface BarChartProps {
  label: string
  bars: Bar[]
}

/** Bars from a zero baseline, each labelled with its value. A tap on a column selects it. */
export function BarChart({ label, bars }: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0)
  const columnWidth = width / bars.length
  const barWidth = Math.min(MAXIMUM_BAR_WIDTH, columnWidth * 0.6)
  const maximumValue = Math.max(1, ...bars.map((bar) => bar.value))
  const getHeight = ({ value }: Bar): number =>
    Math.max(MINIMUM_BAR_HEIGHT, (value / maximumValue) * (CANVAS_HEIGHT - LABEL_HEIGHT))

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Canvas style={{ width, height: CANVAS_HEIGHT + 1 }}>
            <Line
              p1={{ x: 0, y: CANVAS_HEIGHT }}
              p2={{ x: width, y: CANVAS_HEIGHT }}
              color={colors.divider}
              strokeWidth={1}
            />
            {bars.map((bar, index) => (
              <RoundedRect
                key={index}
                x={columnWidth * (index + 0.5) - barWidth / 2}
                y={CANVAS_HEIGHT - getHeight(bar)}
                width={barWidth}
                height={getHeight(bar)}
                r={6}
                color={bar.isSelected ? colors.primary : colors.accent}
                opacity={bar.isSelected ? 1 : 0.5}
              />
            ))}
          </Canvas>
        </View>
      )}
      <View role="radiogroup" aria-label={label} style={styles.columns}>
        {bars.map((bar) => {
          const textProps = {
            variant: bar.isSelected ? 'captionMedium' : 'small',
            color: bar.isSelected ? colors.text : colors.textSecondary,
            maxFontSizeMultiplier: BAR_MAXIMUM_FONT_SCALE,
            numberOfLines: 1
          } as const
          return (
            <Touchable
              key={bar.label}
              role="radio"
              aria-label={bar.label}
              aria-checked={bar.isSelected}
              onPress={bar.onSelect}
              style={styles.column}
            >
              <View style={[styles.label, { marginBottom: getHeight(bar) }]}>
                <AppText {...textProps}>{bar.valueText}</AppText>
              </View>
              <View style={styles.label}>
                <AppText {...textProps}>{bar.axisText}</AppText>
              </View>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
  columns: { flexDirection: 'row', height: CANVAS_HEIGHT + LABEL_HEIGHT },
  column: { flex: 1, justifyContent: 'flex-end' },
  label: { height: LABEL_HEIGHT, alignItems: 'center', justifyContent: 'center' }
})
