import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Touchable } from './touchable'
import { useHasLargeText, useScaledWidth } from './use_scaled_width'

/** Below this scaled width, the description moves under the heading and takes the card's width. */
const MINIMUM_INLINE_WIDTH = 350

interface RadioCardProps {
  leading: ReactNode
  title: string
  description: string
  /** Keeps a description of a word or two under the title at any width. */
  hasShortDescription?: boolean
  isSelected: boolean
  onPress: () => void
}

export function RadioCard({
  leading,
  title,
  description,
  hasShortDescription = false,
  isSelected,
  onPress
}: RadioCardProps): ReactNode {
  const hasLargeText = useHasLargeText()
  const isStacked = useScaledWidth() < MINIMUM_INLINE_WIDTH && !hasShortDescription
  const descriptionText = <AppText variant="caption">{description}</AppText>
  const Indicator = isSelected ? CircleCheck : Circle
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.heading}>
        {!hasLargeText && leading}
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{title}</AppText>
          {!isStacked && descriptionText}
        </View>
        <Indicator color={isSelected ? colors.primary : colors.inputBorder} size={22} />
      </View>
      {isStacked && descriptionText}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.neutralTint
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 }
})
