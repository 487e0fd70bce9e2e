import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { useScaledWidth } from '../use_scaled_width'

const MINIMUM_INLINE_WIDTH = 350

interface FieldRowProps {
  children: ReactNode
}

/** Puts short fields side by side, or stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const isInline = useScaledWidth() >= MINIMUM_INLINE_WIDTH
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      {Children.map(
        children,
        (child) => child && <View style={isInline && styles.cell}>{child}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', gap: spacing.md },
  stacked: { gap: spacing.lg },
  cell: { flex: 1 }
})
