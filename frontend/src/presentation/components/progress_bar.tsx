import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius } from '@/theme/tokens'

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number
  label: string
  color?: string
  trackColor?: string
}

export function ProgressBar({
  fraction,
  label,
  color = colors.progress,
  trackColor = colors.divider
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, alignSelf: 'stretch', borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill }
})
