import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  countExpenses,
  filterByPeriod,
  getPeriodStart,
  listPeriodTotals,
  sumAmounts,
  type Period
} from '@/domain/expense_totals'
import type { MonthlyTotal } from '@/domain/records'
import { capitalizeText } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/use_formatters'
import { spacing } from '@/theme/tokens'

import { BarChart } from '../../charts/bar_chart'
import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { IconButton } from '../../components/icon_button'
import { useToday } from '../../components/use_now'

interface PeriodChartCardProps {
  totals: MonthlyTotal[]
  period: Period
  onChange(period: Period): void
  /** Shown under the chart. */
  children?: ReactNode
}

/** The total of `period`, over a bar for it and for each of its neighbours. */
export function PeriodChartCard({
  totals,
  period,
  onChange,
  children
}: PeriodChartCardProps): ReactNode {
  const { t } = useTranslation('expenses')
  const { formatCop, formatDate, formatDecimal } = useFormatters()
  const today = useToday()
  const periodStart = getPeriodStart(period, today)
  const periodTotals = filterByPeriod(totals, period, today)

  function formatPeriod(value: Period, style: 'monthYear' | 'shortMonth'): string {
    const start = getPeriodStart(value, today)
    return value.unit === 'year' ? start.slice(0, 4) : capitalizeText(formatDate(start, style))
  }

  function abbreviateAmount(amountCop: number): string {
    if (amountCop < 1000) return String(amountCop)
    if (amountCop < 999_500) return `${formatDecimal(amountCop / 1e3, 0)} k`
    return `${formatDecimal(amountCop / 1e6, amountCop < 1e7 ? 1 : 0)} M`
  }

  return (
    <Card>
      <View style={styles.heading}>
        <View accessible aria-live="polite" style={styles.total}>
          <AppText variant="caption">{formatPeriod(period, 'monthYear')}</AppText>
          <AppText variant="title" testID="period-total">
            {formatCop(sumAmounts(periodTotals))}
          </AppText>
          <AppText variant="caption">{t('count', { count: countExpenses(periodTotals) })}</AppText>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t(`totals.previous.${period.unit}`)}
          isDisabled={!totals.some(({ month }) => month < periodStart)}
          onPress={() => onChange({ ...period, offset: period.offset + 1 })}
        />
        <IconButton
          icon={ChevronRight}
          label={t(`totals.next.${period.unit}`)}
          isDisabled={period.offset === 0}
          onPress={() => onChange({ ...period, offset: period.offset - 1 })}
        />
      </View>
      <View style={styles.chart}>
        <BarChart
          label={t(`totals.units.${period.unit}`)}
          bars={listPeriodTotals(totals, period, today).map(({ key, amountCop }) => ({
            value: amountCop,
            valueText: amountCop > 0 ? abbreviateAmount(amountCop) : '',
            axisText: formatPeriod(key, 'shortMonth'),
            label: `${formatPeriod(key, 'monthYear')}: ${formatCop(amountCop)}`,
            isSelected: key.offset === period.offset,
            onSelect: () => onChange(key)
          }))}
        />
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  total: { flex: 1 },
  // Makes each bar's touch area 44 points wide on a 320-point screen.
  chart: { marginHorizontal: -spacing.sm }
})
