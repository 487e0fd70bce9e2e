import type { RecordViews } from '../records/record_views'
import { ExpensesTab } from './components/expenses_tab'
import { ExpenseDetailPage } from './pages/expense_detail_page'
import { ExpenseFormPage } from './pages/expense_form_page'

export const EXPENSE_VIEWS: RecordViews<'expenses'> = {
  Tab: ExpensesTab,
  Form: ExpenseFormPage,
  Detail: ExpenseDetailPage
}
