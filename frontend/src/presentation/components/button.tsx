import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { BAR_MAXIMUM_FONT_SCALE, colors, MINIMUM_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Touchable } from './touchable'

const VARIANTS = {
  primary: { fill: colors.primary, border: colors.primary, text: colors.onPrimary },
  outline: { fill: colors.card, border: colors.primary, text: colors.link },
  tinted: { fill: colors.primaryTint, border: colors.primaryTint, text: colors.link },
  text: { fill: colors.transparent, border: colors.transparent, text: colors.link },
  danger: { fill: colors.danger, border: colors.danger, text: colors.onPrimary },
  dangerOutline: { fill: colors.card, border: colors.danger, text: colors.danger },
  dangerText: { fill: colors.transparent, border: colors.transparent, text: colors.danger },
  onPrimary: { fill: colors.card, border: colors.card, text: colors.link },
  emergency: { fill: colors.card, border: colors.card, text: colors.danger }
}

type ButtonVariant = keyof typeof VARIANTS

const BOLD_VARIANTS: ButtonVariant[] = ['primary', 'outline', 'danger', 'onPrimary']

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  size?: 'large' | 'small'
  icon?: LucideIcon
  isLoading?: boolean
  isDisabled?: boolean
  /** Limits the label's growth with the system font size, where the width is fixed. */
  isInBar?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  isInBar = false,
  accessibilityLabel = label,
  style,
  testID
}: ButtonProps): ReactElement {
  const { fill, border, text } = VARIANTS[variant]
  const boldTextVariant = size === 'large' ? 'button' : 'bodyBold'

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, styles[size], { backgroundColor: fill, borderColor: border }, style]}
    >
      {isLoading ? <ActivityIndicator color={text} /> : Icon && <Icon color={text} size={19} />}
      <AppText
        variant={BOLD_VARIANTS.includes(variant) ? boldTextVariant : 'bodyMedium'}
        color={text}
        align="center"
        style={styles.label}
        {...(isInBar && { maxFontSizeMultiplier: BAR_MAXIMUM_FONT_SCALE })}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5
  },
  large: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: { minHeight: MINIMUM_TOUCH_SIZE, minWidth: 72, paddingHorizontal: 14 },
  label: { flexShrink: 1 }
})
