import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'

import { colors, radius } from '@/theme/tokens'

export function GivenMark(): ReactNode {
  return (
    <Animated.View aria-hidden entering={ZoomIn} style={styles.mark}>
      <Check color={colors.success} size={18} strokeWidth={3} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.successTint
  }
})
