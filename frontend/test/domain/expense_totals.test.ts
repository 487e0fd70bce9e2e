import { listCategoryTotals, listPeriodTotals, type Period } from '@/domain/expense_totals'

import { toMonthlyTotal } from '../../dev/memory_server/routes/summary_routes'
import { buildExpense } from '../support/row_builders'

const TODAY = '2027-03-31'
const totals = [
  buildExpense({ on: '2027-03-01', amount_cop: 1, category: 'food' }),
  buildExpense({ on: '2027-02-28', amount_cop: 20, category: 'food' }),
  buildExpense({ on: '2026-12-31', amount_cop: 300, category: 'vet' }),
  buildExpense({ on: '2026-09-30', amount_cop: 4000, category: 'food' })
].map(toMonthlyTotal)

const listAmounts = (period: Period) =>
  listPeriodTotals(totals, period, TODAY).map(({ amountCop }) => amountCop)

test('totals the last six calendar months, empty ones included', () => {
  expect(listAmounts({ unit: 'month', offset: 0 })).toEqual([0, 0, 300, 0, 20, 1])
})

test('turns to the previous six months only past the oldest one shown', () => {
  expect(listAmounts({ unit: 'month', offset: 5 })).toEqual([0, 0, 300, 0, 20, 1])
  expect(listAmounts({ unit: 'month', offset: 6 })).toEqual([0, 0, 0, 0, 0, 4000])
})

test('totals calendar years', () => {
  expect(listAmounts({ unit: 'year', offset: 0 })).toEqual([0, 0, 0, 0, 4300, 21])
})

test('lists the category with the largest total first', () => {
  expect(listCategoryTotals(totals.slice(0, 3))).toEqual([
    { key: 'vet', amountCop: 300 },
    { key: 'food', amountCop: 21 }
  ])
})
