import type { ReactElement } from 'react'
import { Text, type TextProps, type TextStyle } from 'react-native'

import { colors, MAXIMUM_FONT_SCALE, MAXIMUM_FONT_SIZE, typography } from '@/theme/tokens'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  color?: string
  align?: TextStyle['textAlign']
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' || variant === 'small' ? colors.textSecondary : colors.text,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize } = typography[variant]
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAXIMUM_FONT_SCALE, MAXIMUM_FONT_SIZE / fontSize)}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  )
}
