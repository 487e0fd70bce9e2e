import type { RecordViews } from '../records/record_views'

export const VISIT_VIEWS: RecordViews<'visits'> = {
  Tab: () => null,
  Form: () => null,
  Detail: () => null
}
