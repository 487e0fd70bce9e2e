import type { RecordViews } from '../records/record_views'
import { DewormingsTab } from './components/dewormings_tab'
import { DewormingDetailPage } from './pages/deworming_detail_page'
import { DewormingFormPage } from './pages/deworming_form_page'

export const DEWORMING_VIEWS: RecordViews<'dewormings'> = {
  Tab: DewormingsTab,
  Form: DewormingFormPage,
  Detail: DewormingDetailPage
}
