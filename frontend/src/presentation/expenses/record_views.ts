import type { RecordViews } from '../records/record_views'

export const EXPENSE_VIEWS: RecordViews<'expenses'> = {
  Tab: () => null,
  Form: () => null,
  Detail: () => null
}
