import { addToDate, type CalendarDate } from './calendar_date'
import type { Expense, MonthlyTotal } from './records'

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
  totals: readonly MonthlyTotal[],
  period: Period,
  today: CalendarDate
): MonthlyTotal[] {
  const prefix = getPeriodStart(period, today).slice(0, period.unit === 'month' ? 7 : 4)
  return totals.filter(({ month }) => month.startsWith(prefix))
}

export function sumAmounts(totals: readonly MonthlyTotal[]): number {
  return sumNumbers(totals.flatMap((total) => Object.values(total.amounts_cop)))
}

export function countExpenses(totals: readonly MonthlyTotal[]): number {
  return sumNumbers(totals.map((total) => total.expense_count))
}

/** Returns the totals of the page of periods that includes `period`, oldest first. */
export function listPeriodTotals(
  totals: readonly MonthlyTotal[],
  { unit, offset }: Period,
  today: CalendarDate
): Total<Period>[] {
  const oldestOffset = offset - (offset % PERIODS_PER_PAGE) + PERIODS_PER_PAGE - 1
  return Array.from({ length: PERIODS_PER_PAGE }, (_, index) => {
    const key = { unit, offset: oldestOffset - index }
    return { key, amountCop: sumAmounts(filterByPeriod(totals, key, today)) }
  })
}

export function listCategoryTotals(totals: readonly MonthlyTotal[]): Total<Expense['category']>[] {
  const amounts = totals.flatMap((total) => Object.entries(total.amounts_cop))
  return sumByKey(amounts as [Expense['category'], number][])
}

export function listPetTotals(totals: readonly MonthlyTotal[]): Total<string>[] {
  return sumByKey(totals.map((total) => [total.pet_id, sumAmounts([total])]))
}

/** Returns one total per key whose amounts are not all zero, largest first. */
function sumByKey<Key>(amounts: [Key, number][]): Total<Key>[] {
  const sums = new Map<Key, number>()
  for (const [key, amountCop] of amounts) sums.set(key, (sums.get(key) ?? 0) + amountCop)
  return [...sums]
    .map(([key, amountCop]) => ({ key, amountCop }))
    .filter(({ amountCop }) => amountCop > 0)
    .sort((first, second) => second.amountCop - first.amountCop)
}

function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}
