import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { colors, radius, shadows, spacing } from '@/theme/tokens'

import { Touchable } from './touchable'

interface CardProps {
  children: ReactNode
  variant?: 'plain' | 'tinted' | 'dashed'
  onPress?: () => void
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], style]
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
  plain: { backgroundColor: colors.card, ...shadows.card },
  tinted: { backgroundColor: colors.primaryTint },
  dashed: {
    backgroundColor: colors.primaryTint,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent
  }
})
