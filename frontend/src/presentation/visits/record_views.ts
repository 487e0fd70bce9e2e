import type { RecordViews } from '../records/record_views'
import { VisitsTab } from './components/visits_tab'
import { VisitDetailPage } from './pages/visit_detail_page'
import { VisitFormPage } from './pages/visit_form_page'

export const VISIT_VIEWS: RecordViews<'visits'> = {
  Tab: VisitsTab,
  Form: VisitFormPage,
  Detail: VisitDetailPage
}
