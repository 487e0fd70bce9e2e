import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Expense } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { IconTile } from '../../components/icon_tile'
import { PetRecordRow } from '../../records/components/pet_record_row'
import { CATEGORY_APPEARANCES } from '../expense_categories'

interface ExpenseRowProps {
  expense: Expense
}

export function ExpenseRow({ expense }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation('expenses')
  const { formatCop, formatDate } = useFormatters()

  return (
    <PetRecordRow
      recordType="expenses"
      record={expense}
      leading={<IconTile {...CATEGORY_APPEARANCES[expense.category]} />}
      title={formatCop(expense.amount_cop)}
      lines={[`${t(`categories.${expense.category}`)} · ${formatDate(expense.on)}`, expense.note]}
    />
  )
}
