import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Species, Weight } from '@/domain/records'
import { convertWeight, getDisplayUnit } from '@/domain/weight'
import { useFormatters } from '@/i18n/use_formatters'

import { LineChart } from '../../charts/line_chart'
import { formatWeight } from '../weight_text'

interface WeightChartProps {
  species: Species
  /** At least one, oldest first. Memoize the array. */
  weights: readonly Weight[]
  selected: Weight
  onSelect(weight: Weight): void
}

export function WeightChart({ species, weights, selected, onSelect }: WeightChartProps): ReactNode {
  const { t } = useTranslation('weights')
  const formatters = useFormatters()
  const { points, minimumKg, maximumKg } = useMemo(() => {
    const weightsKg = weights.map((weight) => Number(weight.kg))
    const unit = getDisplayUnit(species, Math.max(...weightsKg))
    return {
      points: weights.map(({ on, kg }) => ({ date: on, value: convertWeight(Number(kg), unit) })),
      minimumKg: Math.min(...weightsKg),
      maximumKg: Math.max(...weightsKg)
    }
  }, [species, weights])
  const [first = selected] = weights

  return (
    <LineChart
      points={points}
      selectedIndex={weights.indexOf(selected)}
      onSelect={(index) => onSelect(weights[index] ?? selected)}
      label={t('chart.summary', {
        count: weights.length,
        date: formatters.formatDate(first.on, 'long'),
        minimum: formatWeight(formatters, species, minimumKg),
        maximum: formatWeight(formatters, species, maximumKg)
      })}
      selectedLabel={t('chart.point', {
        weight: formatWeight(formatters, species, selected.kg),
        date: formatters.formatDate(selected.on, 'long')
      })}
    />
  )
}
