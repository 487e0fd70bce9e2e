import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { findNearestIndex } from '@/domain/chart_scale'
import { useFormatters } from '@/i18n/use_formatters'
import { BAR_MAXIMUM_FONT_SCALE } from '@/theme/tokens'

import { AppText } from '../components/app_text'
import { LineChartCanvas } from './line_chart_canvas'
import {
  CANVAS_HEIGHT,
  createLineChartLayout,
  TIME_LABEL_WIDTH,
  type ChartPoint
} from './line_chart_layout'

const LABEL_HEIGHT = 22
/** The distance that decides between reading points (sideways) and scrolling the page. */
const PAN_THRESHOLD = 10
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface LineChartProps {
  /** At least one, oldest first, with non-negative values. Memoize the array. */
  points: readonly ChartPoint[]
  selectedIndex: number
  onSelect(index: number): void
  /** The text alternative of the whole chart. */
  label: string
  /** What a screen reader says for the selected point. */
  selectedLabel: string
}

/** A line over a true time axis. A tap, a drag or a screen reader's swipe selects a point. */
export function LineChart({
  points,
  selectedIndex,
  onSelect,
  label,
  selectedLabel
}: LineChartProps): ReactNode {
  const formatters = useFormatters()
  const [width, setWidth] = useState(0)
  const layout = useMemo(
    () => createLineChartLayout(points, width, formatters),
    [points, width, formatters]
  )

  function selectIndex(index: number): void {
    if (index !== selectedIndex && points[index]) onSelect(index)
  }

  function selectNearestPoint({ x }: { x: number }): void {
    const pointOffsets = layout.positions.map((position) => position.x)
    selectIndex(findNearestIndex(pointOffsets, x))
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).onStart(selectNearestPoint)
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` sets no trait on iOS, so VoiceOver would offer no swipe up or down.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={selectedLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <LineChartCanvas layout={layout} selectedIndex={selectedIndex} />
            {layout.valueLabels.map(({ text, y }) => (
              <View key={y} style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
                <AppText variant="small" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
                  {text}
                </AppText>
              </View>
            ))}
            {layout.timeLabels.map(({ text, x }) => (
              <View
                key={x}
                style={[styles.label, styles.timeLabel, { left: x - TIME_LABEL_WIDTH / 2 }]}
              >
                <AppText variant="small" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  chart: { height: CANVAS_HEIGHT + LABEL_HEIGHT },
  drawing: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  timeLabel: { top: CANVAS_HEIGHT, width: TIME_LABEL_WIDTH, alignItems: 'center' }
})
