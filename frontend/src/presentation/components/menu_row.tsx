import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing, type ToneName } from '@/theme/tokens'

import { AppText } from './app_text'
import { IconTile } from './icon_tile'
import { Touchable } from './touchable'
import { useHasLargeText, useScaledWidth } from './use_scaled_width'

/** Below this scaled width, `value` moves under the title. */
const MINIMUM_INLINE_WIDTH = 350

export interface MenuRowProps {
  title: string
  subtitle?: string
  icon?: LucideIcon
  tone?: ToneName
  /** Replaces the icon tile. */
  leading?: ReactNode
  value?: string
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode
  onPress?: () => void
  isDestructive?: boolean
  isDisabled?: boolean
  role?: 'button' | 'switch' | 'radio' | 'checkbox'
  isChecked?: boolean
}

export function MenuRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  onPress,
  trailing = onPress && <ChevronRight color={colors.textSecondary} size={20} />,
  isDestructive = false,
  isDisabled,
  role = 'button',
  isChecked
}: MenuRowProps): ReactElement {
  const hasLargeText = useHasLargeText()
  const isStacked = useScaledWidth() < MINIMUM_INLINE_WIDTH
  const content = (
    <>
      {leading ??
        (icon && !hasLargeText && (
          <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} size={36} />
        ))}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={isDestructive ? colors.danger : colors.text}>
          {title}
        </AppText>
        {!!value && isStacked && <AppText variant="caption">{value}</AppText>}
        {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {!!value && !isStacked && (
        <AppText variant="caption" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>

  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' }
})
