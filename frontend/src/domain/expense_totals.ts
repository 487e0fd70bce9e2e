import { addToDate, type CalendarDate } from './calendar_date'
import type { Expense } from './records'

export type PeriodUnit = 'month' | 'year'

export interface Period {
  unit: PeriodUnit
  /** How many months or years before the current one. */
  offset: number
}

export interface Total<Key> {
  key: Key
  amountCop: number
}

export const CURRENT_MONTH: Period = { unit: 'month', offset: 0 }
const PERIODS_PER_PAGE = 6

export function getPeriodStart({ unit, offset }: Period, today: CalendarDate): CalendarDate {
  return unit === 'month'
    ? addToDate(`${today.slice(0, 7)}-01`, -offset, 'month')
    : addToDate(`${today.slice(0, 4)}-01-01`, -12 * offset, 'month')
}

export function filterByPeriod(
  expenses: readonly Expense[],
  period: Period,
  today: CalendarDate
): Expense[] {
  const prefix = getPeriodStart(period, today).slice(0, period.unit === 'month' ? 7 : 4)
  return expenses.filter((expense) => expense.on.startsWith(prefix))
}

export function sumAmounts(expenses: readonly Expense[]): number {
  return expenses.reduce((sum, expense) => sum + expense.amount_cop, 0)
}

/** Returns the totals of the page of periods that includes `period`, oldest first. */
export function listPeriodTotals(
  expenses: readonly Expense[],
  { unit, offset }: Period,
  today: CalendarDate
): Total<Period>[] {
  const oldestOffset = offset - (offset % PERIODS_PER_PAGE) + PERIODS_PER_PAGE - 1
  return Array.from({ length: PERIODS_PER_PAGE }, (_, index) => {
    const key = { unit, offset: oldestOffset - index }
    return { key, amountCop: sumAmounts(filterByPeriod(expenses, key, today)) }
  })
}

/** Returns one total per value of `field`, largest first. */
export function listTotalsBy<Field extends 'category' | 'pet_id'>(
  expenses: readonly Expense[],
  field: Field
): Total<Expense[Field]>[] {
  return [...new Set(expenses.map((expense) => expense[field]))]
    .map((key) => ({
      key,
      amountCop: sumAmounts(expenses.filter((expense) => expense[field] === key))
    }))
    .sort((first, second) => second.amountCop - first.amountCop)
}
