import type { RecordViews } from '../records/record_views'

export const TREATMENT_VIEWS: RecordViews<'treatments'> = {
  Tab: () => null,
  Form: () => null,
  Detail: () => null
}
