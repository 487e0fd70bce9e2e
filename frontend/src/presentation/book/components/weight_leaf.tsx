import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ThemeCode } from '@/domain/book_access'
import type { Pet, Weight } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'
import { bookThemes } from '@/theme/book_themes'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { BookLeaf } from './book_leaf'
import { LeafEmptyState } from './leaf_empty_state'
import { WeightCurve } from './weight_curve'

interface WeightLeafProps {
  theme: ThemeCode
  pet: Pet
  /** Oldest first. */
  weights: Weight[]
}

export function WeightLeaf({ theme: themeCode, pet, weights }: WeightLeafProps): ReactNode {
  const { t } = useTranslation('book')
  const { formatDate, formatDecimal } = useFormatters()
  const formatWeight = (weight: Weight): string => `${formatDecimal(Number(weight.kg))} kg`
  const theme = bookThemes[themeCode]
  const [first, last] = [weights[0], weights.at(-1)]

  if (!first || !last || first.on === last.on) {
    const message = last ? t('weights.single', { weight: formatWeight(last) }) : t('weights.empty')
    return (
      <BookLeaf theme={themeCode} title={t('weights.title')}>
        <LeafEmptyState theme={theme} illustration="weight" message={message} />
      </BookLeaf>
    )
  }
  return (
    <BookLeaf theme={themeCode} title={t('weights.title')}>
      <View style={styles.content}>
        <AppText variant="display" color={theme.ink} align="center">
          {formatWeight(last)}
        </AppText>
        <AppText color={theme.secondaryInk} align="center">
          {t('weights.summary', { name: pet.name, count: weights.length })}
        </AppText>
        <WeightCurve weights={weights} theme={theme} />
        <View style={styles.ends}>
          {[first, last].map((weight) => (
            <View key={weight.id} style={[styles.end, weight === last && styles.lastEnd]}>
              <AppText variant="bodyBold" color={theme.ink}>
                {formatWeight(weight)}
              </AppText>
              <AppText variant="caption" color={theme.secondaryInk}>
                {formatDate(weight.on)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </BookLeaf>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  ends: { flexDirection: 'row' },
  end: { flex: 1 },
  lastEnd: { alignItems: 'flex-end' }
})
