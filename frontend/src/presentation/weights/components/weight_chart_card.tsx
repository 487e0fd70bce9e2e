import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Species, Weight } from '@/domain/records'
import { listWeightsInRange, sortWeights, type WeightRange } from '@/domain/weight'
import { useFormatters } from '@/i18n/use_formatters'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { SegmentedControl } from '../../components/segmented_control'
import { useToday } from '../../components/use_now'
import { useScaledWidth } from '../../components/use_scaled_width'
import { useChangeText } from '../use_change_text'
import { formatWeight } from '../weight_text'
import { WeightChart } from './weight_chart'

const RANGES: WeightRange[] = ['quarter', 'year', 'all']
const MINIMUM_INLINE_WIDTH = 380

interface WeightChartCardProps {
  species: Species
  /** In any order. The card renders nothing without one. */
  weights: readonly Weight[]
}

/** The latest or the touched weight with its change, the range chips and the chart. */
export function WeightChartCard({ species, weights }: WeightChartCardProps): ReactNode {
  const { t } = useTranslation('weights')
  const formatters = useFormatters()
  const today = useToday()
  const isInline = useScaledWidth() >= MINIMUM_INLINE_WIDTH
  const [chosenRange, setChosenRange] = useState<WeightRange | null>(null)
  const [selectedId, setSelectedId] = useState<string | null>(null)

  const sortedWeights = useMemo(() => sortWeights(weights), [weights])
  const hasRecentTrend = listWeightsInRange(sortedWeights.slice(-2), 'year', today).length === 2
  const range = chosenRange ?? (hasRecentTrend ? 'year' : 'all')
  const visibleWeights = useMemo(
    () => listWeightsInRange(sortedWeights, range, today),
    [sortedWeights, range, today]
  )
  const selected = visibleWeights.find(({ id }) => id === selectedId) ?? sortedWeights.at(-1)
  const previous = selected && sortedWeights[sortedWeights.indexOf(selected) - 1]
  const changeText = useChangeText(species, selected, previous)
  if (!selected) return null

  return (
    <Card>
      <View style={isInline ? styles.inlineHeading : styles.stackedHeading}>
        <View accessible style={isInline && styles.reading}>
          <AppText variant="caption">{formatters.formatDateNearToday(selected.on, today)}</AppText>
          <AppText variant="title">{formatWeight(formatters, species, selected.kg)}</AppText>
          <AppText variant="caption">{changeText ?? t('firstWeight')}</AppText>
        </View>
        <SegmentedControl
          label={t('chart.range')}
          options={RANGES.map((value) => ({ value, label: t(`chart.ranges.${value}`) }))}
          value={range}
          onChange={setChosenRange}
        />
      </View>
      {visibleWeights.length > 0 ? (
        <WeightChart
          species={species}
          weights={visibleWeights}
          selected={selected}
          onSelect={({ id }) => setSelectedId(id)}
        />
      ) : (
        <AppText variant="caption" align="center" style={styles.emptyRange}>
          {t('chart.emptyRange')}
        </AppText>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  inlineHeading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  stackedHeading: { gap: spacing.sm },
  reading: { flex: 1 },
  emptyRange: { paddingVertical: spacing.xxl }
})
