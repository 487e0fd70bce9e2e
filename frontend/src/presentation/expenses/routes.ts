import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ExpenseTotalsPage } from './pages/expense_totals_page'

export type ExpenseRoutes = {
  ExpenseTotals: { petId?: string }
}

export const EXPENSE_SCREENS: ScreenDefinition[] = [
  defineScreen('ExpenseTotals', ExpenseTotalsPage)
]
