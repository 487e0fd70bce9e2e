import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import {
  CURRENT_MONTH,
  filterByPeriod,
  type Period,
  type PeriodUnit
} from '@/domain/expense_totals'
import type { Expense } from '@/domain/records'
import { usePets } from '@/sync/hooks/use_household'

import { ChipGroup } from '../../components/chip_group'
import { EmptyState } from '../../components/empty_state'
import { SegmentedControl } from '../../components/segmented_control'
import { useToday } from '../../components/use_now'
import { CategoryTotalsCard } from './category_totals_card'
import { PeriodChartCard } from './period_chart_card'
import { PetTotalsCard } from './pet_totals_card'

const UNITS: PeriodUnit[] = ['month', 'year']

interface ExpenseTotalsProps {
  expenses: Expense[]
  initialPetId?: string
  initialPeriod?: Period
}

/** One period's totals by category and by pet, for the household or for one pet. */
export function ExpenseTotals({
  expenses,
  initialPetId,
  initialPeriod = CURRENT_MONTH
}: ExpenseTotalsProps): ReactNode {
  const { t } = useTranslation('expenses')
  const today = useToday()
  const pets = usePets().filter((pet) => expenses.some(({ pet_id }) => pet_id === pet.id))
  const [chosenPetId, setChosenPetId] = useState(initialPetId)
  const [period, setPeriod] = useState(initialPeriod)
  const petId = pets.find(({ id }) => id === chosenPetId)?.id
  const petExpenses = petId ? expenses.filter(({ pet_id }) => pet_id === petId) : expenses
  const periodExpenses = filterByPeriod(petExpenses, period, today)
  const hasSeveralPets = pets.length > 1

  if (expenses.length === 0) {
    return (
      <EmptyState illustration="expenses" title={t('empty.title')} message={t('totals.empty')} />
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
      <PeriodChartCard expenses={petExpenses} period={period} onChange={setPeriod}>
        <SegmentedControl
          label={t('totals.unit')}
          options={UNITS.map((value) => ({ value, label: t(`totals.units.${value}`) }))}
          value={period.unit}
          onChange={(unit) => setPeriod({ unit, offset: 0 })}
        />
      </PeriodChartCard>
      {periodExpenses.length > 0 && (
        <>
          <CategoryTotalsCard expenses={periodExpenses} />
          {hasSeveralPets && !petId && <PetTotalsCard expenses={periodExpenses} pets={pets} />}
        </>
      )}
    </>
  )
}
