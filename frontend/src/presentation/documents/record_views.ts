import type { RecordViews } from '../records/record_views'

export const DOCUMENT_VIEWS: RecordViews<'documents'> = {
  Tab: () => null,
  Form: () => null,
  Detail: () => null
}
