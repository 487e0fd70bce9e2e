import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import {
  CURRENT_MONTH,
  filterByPeriod,
  type Period,
  type PeriodUnit
} from '@/domain/expense_totals'
import { usePets } from '@/sync/hooks/use_household'
import { useExpenseTotals } from '@/sync/hooks/use_summaries'

import { ChipGroup } from '../../components/chip_group'
import { EmptyState } from '../../components/empty_state'
import { SegmentedControl } from '../../components/segmented_control'
import { useToday } from '../../components/use_now'
import { LoadBoundary } from '../../errors/load_boundary'
import { CategoryTotalsCard } from './category_totals_card'
import { OutdatedTotalsNote } from './outdated_totals_note'
import { PeriodChartCard } from './period_chart_card'
import { PetTotalsCard } from './pet_totals_card'

const UNITS: PeriodUnit[] = ['month', 'year']

interface ExpenseTotalsProps {
  initialPetId?: string
  initialPeriod?: Period
}

/** One period's totals by category and by pet, for the household or for one pet. */
export function ExpenseTotals({
  initialPetId,
  initialPeriod = CURRENT_MONTH
}: ExpenseTotalsProps): ReactNode {
  const { t } = useTranslation('expenses')
  const today = useToday()
  const summary = useExpenseTotals()
  const totals = summary.body ?? []
  const petIdsWithExpenses = new Set(totals.map((total) => total.pet_id))
  const pets = usePets().filter(({ id }) => petIdsWithExpenses.has(id) || id === initialPetId)
  const [chosenPetId, setChosenPetId] = useState(initialPetId)
  const [period, setPeriod] = useState(initialPeriod)
  const petId = pets.find(({ id }) => id === chosenPetId)?.id
  const petTotals = petId ? totals.filter((total) => total.pet_id === petId) : totals
  const periodTotals = filterByPeriod(petTotals, period, today)
  const hasSeveralPets = pets.length > 1
  const note = <OutdatedTotalsNote petId={petId} isUnconfirmed={summary.isUnconfirmed} />

  if (totals.length === 0) {
    return (
      <LoadBoundary state={summary}>
        {note}
        <EmptyState illustration="expenses" title={t('empty.title')} message={t('totals.empty')} />
      </LoadBoundary>
    )
  }

  return (
    <>
      {hasSeveralPets && (
        <ChipGroup
          label={t('totals.pet')}
          isScrollable
          options={[
            { value: undefined, label: t('totals.allPets') },
            ...pets.map(({ id, name }) => ({ value: id, label: name }))
          ]}
          selectedValues={[petId]}
          onSelect={setChosenPetId}
        />
      )}
      <PeriodChartCard totals={petTotals} period={period} onChange={setPeriod}>
        {note}
        <SegmentedControl
          label={t('totals.unit')}
          options={UNITS.map((value) => ({ value, label: t(`totals.units.${value}`) }))}
          value={period.unit}
          onChange={(unit) => setPeriod({ unit, offset: 0 })}
        />
      </PeriodChartCard>
      {periodTotals.length > 0 && (
        <>
          <CategoryTotalsCard totals={periodTotals} />
          {hasSeveralPets && !petId && <PetTotalsCard totals={periodTotals} pets={pets} />}
        </>
      )}
    </>
  )
}
