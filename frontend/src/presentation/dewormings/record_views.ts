import type { RecordViews } from '../records/record_views'

export const DEWORMING_VIEWS: RecordViews<'dewormings'> = {
  Tab: () => null,
  Form: () => null,
  Detail: () => null
}
