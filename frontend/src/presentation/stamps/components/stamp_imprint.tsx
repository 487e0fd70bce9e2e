import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { stampColors } from '@/theme/stamp_palettes'

import { playHaptic } from '../../components/haptics'
import { getPolarPoint, STAMP_VIEW_BOX } from '../artwork/frames'

const DURATION_MS = 1100
/** The fraction of the animation at which the stamp meets the page. */
const IMPACT = 0.22
const CONFETTI_COUNT = 18

const CONFETTI = Array.from({ length: CONFETTI_COUNT }, (_, index) => {
  const radius = index % 2 ? 38 : 44
  const [start, end] = [radius, radius + 3].map((to) => getPolarPoint(to, index / CONFETTI_COUNT))
  return {
    path: `M${start}L${end}`,
    color: stampColors.confetti[index % stampColors.confetti.length]
  }
})

interface StampImprintProps {
  size: number
  children: ReactNode
}

/** Presses `children` onto the page with a burst of confetti. Reduced motion shows only the end. */
export function StampImprint({ size, children }: StampImprintProps): ReactNode {
  const progress = useSharedValue(0)

  useEffect(() => {
    playHaptic('success')
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }))
  }, [progress])

  const stampStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, IMPACT / 2], [0, 1], 'clamp'),
    transform: [
      { scale: interpolate(progress.get(), [0, IMPACT, 0.34, 0.46], [2, 0.88, 1.06, 1], 'clamp') },
      { rotate: `${interpolate(progress.get(), [0, IMPACT], [-28, -5], 'clamp')}deg` }
    ]
  }))
  const confettiStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [IMPACT, 0.26, 0.7, 1], [0, 1, 1, 0], 'clamp'),
    transform: [
      { scale: interpolate(progress.get(), [IMPACT, 0.45, 1], [0.8, 1.45, 1.7], 'clamp') }
    ]
  }))

  return (
    <View style={{ width: size, height: size }}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, confettiStyle]}>
        <Svg width={size} height={size} viewBox={STAMP_VIEW_BOX}>
          {CONFETTI.map(({ path, color }) => (
            <Path key={path} d={path} stroke={color} strokeWidth={3} strokeLinecap="round" />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={stampStyle}>{children}</Animated.View>
    </View>
  )
}
