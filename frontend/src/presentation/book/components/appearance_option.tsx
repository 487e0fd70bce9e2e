import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { playHaptic } from '../../components/haptics'
import { Touchable } from '../../components/touchable'
import { useScaledWidth } from '../../components/use_scaled_width'

const MINIMUM_THREE_COLUMN_WIDTH = 300

interface AppearanceOptionProps {
  label: string
  isSelected: boolean
  /** A locked option can still be selected, to preview it. */
  isLocked: boolean
  onSelect(): void
  children: ReactNode
}

export function AppearanceOption(props: AppearanceOptionProps): ReactNode {
  const { label, isSelected, isLocked, onSelect, children } = props
  const { t } = useTranslation('book')
  const width = useScaledWidth() < MINIMUM_THREE_COLUMN_WIDTH ? '48%' : '31%'
  const Icon = isLocked ? Lock : Check

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('appearance.lockedOption', { label }) : label}
      onPress={() => {
        playHaptic('selection')
        onSelect()
      }}
      style={[styles.option, { width }, isSelected && styles.selected]}
    >
      {children}
      <AppText
        variant={isSelected ? 'captionMedium' : 'caption'}
        color={colors.text}
        align="center"
      >
        {label}
      </AppText>
      {(isLocked || isSelected) && (
        <View style={[styles.badge, isLocked && styles.lockedBadge]}>
          <Icon color={colors.onPrimary} size={13} strokeWidth={3} />
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.row,
    backgroundColor: colors.card
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary
  },
  lockedBadge: { backgroundColor: colors.textSecondary }
})
