import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listCategoryTotals, sumAmounts } from '@/domain/expense_totals'
import type { MonthlyTotal } from '@/domain/records'
import { BAR_MAXIMUM_FONT_SCALE, tones } from '@/theme/tokens'

import { DonutChart } from '../../charts/donut_chart'
import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { IconTile } from '../../components/icon_tile'
import { CATEGORY_APPEARANCES } from '../expense_categories'
import { TotalRow } from './total_row'

interface CategoryTotalsCardProps {
  totals: MonthlyTotal[]
}

export function CategoryTotalsCard({ totals }: CategoryTotalsCardProps): ReactNode {
  const { t } = useTranslation('expenses')
  const periodAmountCop = sumAmounts(totals)
  const slices = listCategoryTotals(totals).map(({ key, amountCop }) => ({
    category: key,
    amountCop,
    name: t(`categories.${key}`),
    fraction: amountCop / periodAmountCop,
    color: tones[CATEGORY_APPEARANCES[key].tone].color
  }))
  const [largest] = slices
  if (!largest) return null

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('totals.byCategory')}
      </AppText>
      <DonutChart slices={slices}>
        <AppText variant="title" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
          {t('totals.percentage', { value: Math.round(largest.fraction * 100) })}
        </AppText>
        <AppText variant="small" align="center" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
          {largest.name}
        </AppText>
      </DonutChart>
      {slices.map(({ category, ...slice }) => (
        <TotalRow
          key={category}
          leading={<IconTile {...CATEGORY_APPEARANCES[category]} size={36} />}
          {...slice}
        />
      ))}
    </Card>
  )
}
