import type { RecordViews } from '../records/record_views'

export const FEEDING_VIEWS: RecordViews<'feeding_slots'> = {
  Tab: () => null,
  Form: () => null,
  Detail: () => null
}
