import type { ReactNode } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { useHasLargeText } from '../../components/use_scaled_width'

interface SheetChoiceProps {
  label: string
  /** Given for a radio button, and left out for a plain button. */
  isSelected?: boolean
  onPress(): void
  style: ViewStyle
  children: ReactNode
}

export function SheetChoice({
  label,
  isSelected,
  onPress,
  style,
  children
}: SheetChoiceProps): ReactNode {
  const hasLargeText = useHasLargeText()
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selected, style]}
    >
      {children}
      <AppText
        variant="captionMedium"
        color={colors.text}
        align="center"
        numberOfLines={hasLargeText ? undefined : 2}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.card
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint }
})
