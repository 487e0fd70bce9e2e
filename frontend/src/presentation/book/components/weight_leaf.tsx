import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ThemeCode } from '@/domain/book_access'
import type { Pet, Weight } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'
import { bookThemes } from '@/theme/book_themes'
import { colors, shadows, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { WeightChart } from '../../weights/components/weight_chart'
import { formatWeight } from '../../weights/weight_text'
import { BookLeaf } from './book_leaf'
import { LeafMessage } from './leaf_message'

interface WeightLeafProps {
  theme: ThemeCode
  pet: Pet
  /** Oldest first. */
  weights: Weight[]
}

export function WeightLeaf({ theme: themeCode, pet, weights }: WeightLeafProps): ReactNode {
  const { t } = useTranslation('book')
  const formatters = useFormatters()
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const selected = weights.find(({ id }) => id === selectedId) ?? weights.at(-1)
  const theme = bookThemes[themeCode]

  return (
    <BookLeaf theme={themeCode} title={t('weights.title')}>
      {selected ? (
        <View style={styles.content}>
          <View style={styles.clipping}>
            <View style={[styles.tape, { backgroundColor: theme.spine }]} />
            <AppText variant="title" align="center">
              {formatWeight(formatters, pet.species, selected.kg)}
            </AppText>
            <AppText variant="caption" align="center">
              {formatters.formatDate(selected.on, 'long')}
            </AppText>
            <WeightChart
              species={pet.species}
              weights={weights}
              selected={selected}
              onSelect={({ id }) => setSelectedId(id)}
            />
          </View>
          <AppText variant="input" color={theme.ink} align="center">
            {t('weights.summary', { name: pet.name, count: weights.length })}
          </AppText>
        </View>
      ) : (
        <LeafMessage theme={theme} illustration="weight" message={t('weights.empty')} />
      )}
    </BookLeaf>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.sm },
  clipping: {
    padding: spacing.sm,
    paddingTop: spacing.lg,
    backgroundColor: colors.card,
    transform: [{ rotate: '-1deg' }],
    // A drag over the chart turns the page. A screen reader can still step through its points.
    pointerEvents: 'none',
    ...shadows.card
  },
  tape: { position: 'absolute', top: -10, alignSelf: 'center', width: 88, height: 20, opacity: 0.6 }
})
