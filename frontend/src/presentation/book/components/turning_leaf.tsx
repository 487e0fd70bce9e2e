import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { colors } from '@/theme/tokens'

import { bookShape } from './themed_surface'

interface TurningLeafProps {
  index: number
  /** How many pages have been turned, with a fraction during a turn. */
  position: SharedValue<number>
  isCurrent: boolean
  children: ReactNode
}

/** Swings around the spine while `position` goes from `index` to `index + 1`. */
export function TurningLeaf({ index, position, isCurrent, children }: TurningLeafProps): ReactNode {
  const leafStyle = useAnimatedStyle(() => {
    const turn = position.get() - index
    return {
      opacity: interpolate(turn, [0.85, 1], [1, 0], 'clamp'),
      transform: [
        { perspective: 2800 },
        { rotateY: `${interpolate(turn, [0, 1], [0, -100], 'clamp')}deg` }
      ]
    }
  })
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(position.get() - index, [-1, 0, 1], [0.4, 0, 0.15], 'clamp')
  }))

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.leaf, !isCurrent && styles.inert, leafStyle]}
    >
      {children}
      <Animated.View style={[StyleSheet.absoluteFill, styles.shade, styles.inert, shadeStyle]} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  leaf: { transformOrigin: 'left center' },
  shade: { ...bookShape, backgroundColor: colors.inverseSurface },
  inert: { pointerEvents: 'none' }
})
