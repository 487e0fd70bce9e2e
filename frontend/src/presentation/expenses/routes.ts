import type { Period } from '@/domain/expense_totals'

import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ExpenseTotalsPage } from './pages/expense_totals_page'

export type ExpenseRoutes = {
  ExpenseTotals: { petId?: string; period?: Period }
}

export const EXPENSE_SCREENS: ScreenDefinition[] = [
  defineScreen('ExpenseTotals', ExpenseTotalsPage)
]
