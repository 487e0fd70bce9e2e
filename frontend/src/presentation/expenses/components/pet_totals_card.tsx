import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listPetTotals, sumAmounts } from '@/domain/expense_totals'
import type { MonthlyTotal, Pet } from '@/domain/records'
import { colors } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { PetPhoto } from '../../records/components/pet_photo'
import { TotalRow } from './total_row'

interface PetTotalsCardProps {
  totals: MonthlyTotal[]
  pets: Pet[]
}

export function PetTotalsCard({ totals, pets }: PetTotalsCardProps): ReactNode {
  const { t } = useTranslation('expenses')
  const periodAmountCop = sumAmounts(totals)

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('totals.byPet')}
      </AppText>
      {listPetTotals(totals).map(({ key, amountCop }) => {
        const pet = pets.find(({ id }) => id === key)
        return (
          pet && (
            <TotalRow
              key={key}
              leading={<PetPhoto pet={pet} size={36} />}
              name={pet.name}
              amountCop={amountCop}
              fraction={amountCop / periodAmountCop}
              color={colors.primary}
            />
          )
        )
      })}
    </Card>
  )
}
