import type { RecordViews } from '../records/record_views'

export const WEIGHT_VIEWS: RecordViews<'weights'> = {
  Tab: () => null,
  Form: () => null,
  Detail: () => null
}
