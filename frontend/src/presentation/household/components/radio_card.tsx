import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { useHasLargeText } from '../../components/use_scaled_width'

interface RadioCardProps {
  leading: ReactNode
  title: string
  description: string
  isSelected: boolean
  onPress: () => void
}

export function RadioCard({
  leading,
  title,
  description,
  isSelected,
  onPress
}: RadioCardProps): ReactNode {
  const hasLargeText = useHasLargeText()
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
      {!hasLargeText && leading}
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      <Indicator color={isSelected ? colors.primary : colors.inputBorder} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.neutralTint
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: { flex: 1 }
})
