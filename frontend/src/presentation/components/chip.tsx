import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { colors, MINIMUM_TOUCH_SIZE, radius, shadows, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Touchable } from './touchable'

interface ChipProps {
  label: string
  onPress: () => void
  isSelected?: boolean
  icon?: LucideIcon
  role?: 'button' | 'radio' | 'checkbox'
  accessibilityLabel?: string
  /** A white fill, for a chip that sits directly on the page instead of on a card. */
  isRaised?: boolean
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'button',
  accessibilityLabel = label,
  isRaised = false
}: ChipProps): ReactElement {
  const Icon = isSelected ? Check : icon
  const color = isSelected ? colors.onPrimary : colors.text

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isRaised && styles.raised, isSelected && styles.selected]}
    >
      {Icon && <Icon color={color} size={16} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.neutralTint
  },
  raised: { backgroundColor: colors.card, ...shadows.card },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 }
})
