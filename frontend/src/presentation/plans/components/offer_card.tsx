import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Plan } from '@/domain/plans'
import { useLanguage } from '@/i18n/use_formatters'
import { colors, radius, shadows, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Badge } from '../../components/badge'
import { Touchable } from '../../components/touchable'

interface OfferCardProps {
  plan: Plan
  priceText: string
  savingPercentage: number
  isCurrent: boolean
  isSelected: boolean
  onSelect(): void
}

export function OfferCard({
  plan,
  priceText,
  savingPercentage,
  isCurrent,
  isSelected,
  onSelect
}: OfferCardProps): ReactNode {
  const { t } = useTranslation('plans')
  const language = useLanguage()
  const RadioIcon = isSelected ? CircleCheck : Circle
  const allowances = (['active_pets', 'members'] as const).map((name) =>
    t(`limits.${name}`, { count: plan.limits[name] })
  )

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <RadioIcon color={isSelected ? colors.primary : colors.inputBorder} size={24} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="section">{plan.name[language]}</AppText>
          <AppText variant="bodyBold">{priceText}</AppText>
        </View>
        <AppText variant="captionMedium">{allowances.join(' · ')}</AppText>
        <AppText variant="caption">{t(`taglines.${plan.code}`)}</AppText>
        {isCurrent && <Badge tone="stamp" label={t('offers.current')} />}
        {!isCurrent && savingPercentage > 0 && (
          <Badge tone="success" label={t('offers.saving', { percentage: savingPercentage })} />
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    ...shadows.card
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm
  }
})
