import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isNetworkError } from '@/api/api_error'
import { CURRENT_MONTH } from '@/domain/expense_totals'
import { useExpenseTotals } from '@/sync/hooks/use_summaries'

import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { Note } from '../../components/note'
import { SkeletonList } from '../../components/skeleton_list'
import { describeError } from '../../errors/describe_error'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { OutdatedTotalsNote } from './outdated_totals_note'
import { PeriodChartCard } from './period_chart_card'

interface PetChartCardProps {
  petId: string
}

/** One pet's monthly totals. Its error is small, so that the expenses below stay in view. */
export function PetChartCard({ petId }: PetChartCardProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common'])
  const navigation = useAppNavigation()
  const { body: totals, isUnconfirmed, error, retry } = useExpenseTotals()
  const [period, setPeriod] = useState(CURRENT_MONTH)

  if (error) {
    return (
      <Card>
        <Note text={isNetworkError(error) ? t('totals.notDownloaded') : describeError(error)} />
        <Button variant="tinted" size="small" label={t('common:actions.retry')} onPress={retry} />
      </Card>
    )
  }
  if (!totals) return <SkeletonList rowCount={1} />

  return (
    <PeriodChartCard
      totals={totals.filter((total) => total.pet_id === petId)}
      period={period}
      onChange={setPeriod}
    >
      <OutdatedTotalsNote petId={petId} isUnconfirmed={isUnconfirmed} />
      <Button
        variant="tinted"
        size="small"
        label={t('totals.open')}
        onPress={() => navigation.navigate('ExpenseTotals', { petId, period })}
      />
    </PeriodChartCard>
  )
}
