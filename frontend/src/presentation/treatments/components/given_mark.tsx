import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'

import { colors, radius } from '@/theme/tokens'

interface GivenMarkProps {
  size?: number
}

export function GivenMark({ size = 32 }: GivenMarkProps): ReactNode {
  return (
    <Animated.View
      aria-hidden
      entering={ZoomIn}
      style={[styles.mark, { width: size, height: size }]}
    >
      <Check color={colors.success} size={size * 0.56} strokeWidth={3} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.successTint
  }
})
