import type { Expense, MonthlyTotal, Row } from '@/domain/records'

import { defineRoute, type Route } from '../route'

const NO_AMOUNTS = { food: 0, vet: 0, medicine: 0, grooming: 0, accessories: 0, other: 0 }

export function toMonthlyTotal(expense: Expense): MonthlyTotal {
  return {
    pet_id: expense.pet_id,
    month: `${expense.on.slice(0, 7)}-01`,
    expense_count: 1,
    amounts_cop: { ...NO_AMOUNTS, [expense.category]: expense.amount_cop }
  }
}

/** Each expense is its own total, and each chapter is in the order of creation. */
export const summaryRoutes: Route[] = [
  defineRoute('get', '/households/{id}/expense-totals', ({ params }, { records }) =>
    records
      .listRows('expenses')
      .filter((expense) => expense.household_id === params.id && !expense.deleted_at)
      .map(toMonthlyTotal)
  ),

  defineRoute('get', '/pets/{id}/book', ({ params }, { records }) => {
    const isInBook = (row: Row<'stamps' | 'vaccines' | 'weights'>): boolean =>
      row.pet_id === params.id && !row.deleted_at
    return {
      moments: records
        .listRows('stamps')
        .filter((stamp) => isInBook(stamp) && stamp.source === 'claimed'),
      vaccines: records.listRows('vaccines').filter(isInBook),
      weights: records.listRows('weights').filter(isInBook)
    }
  })
]
