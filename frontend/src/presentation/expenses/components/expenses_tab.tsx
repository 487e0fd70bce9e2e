import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { sortByDate } from '@/domain/record_order'
import { usePlan } from '@/sync/hooks/use_plan'
import { useRecords } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { SectionHeader } from '../../components/section_header'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { ExpenseRow } from './expense_row'
import { PetChartCard } from './pet_chart_card'
import { TotalsLink } from './totals_link'

export function ExpensesTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation('expenses')
  const hasTotals = usePlan().features.includes('expense_totals')
  const expenses = useRecords('expenses', { petId: pet.id })
  const items = useMemo(() => sortByDate(expenses.rows, ({ on }) => on).reverse(), [expenses.rows])

  return (
    <RecordTabList
      pet={pet}
      recordType="expenses"
      state={expenses}
      items={items}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      getKey={({ id }) => id}
      header={
        items.length > 0 && (
          <>
            {hasTotals ? <PetChartCard petId={pet.id} /> : <TotalsLink />}
            <SectionHeader title={t('history')} detail={t('count', { count: items.length })} />
          </>
        )
      }
      empty={
        <EmptyState
          illustration="expenses"
          title={t('empty.title')}
          message={t('empty.message', { name: pet.name })}
        />
      }
    />
  )
}
