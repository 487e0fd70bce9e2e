import type { RecordViews } from '../records/record_views'
import { FeedingTab } from './components/feeding_tab'
import { FeedingDetailPage } from './pages/feeding_detail_page'
import { FeedingFormPage } from './pages/feeding_form_page'

export const FEEDING_VIEWS: RecordViews<'feeding_slots'> = {
  Tab: FeedingTab,
  Form: FeedingFormPage,
  Detail: FeedingDetailPage
}
