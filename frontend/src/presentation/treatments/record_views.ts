import type { RecordViews } from '../records/record_views'
import { TreatmentsTab } from './components/treatments_tab'
import { TreatmentDetailPage } from './pages/treatment_detail_page'
import { TreatmentFormPage } from './pages/treatment_form_page'

export const TREATMENT_VIEWS: RecordViews<'treatments'> = {
  Tab: TreatmentsTab,
  Form: TreatmentFormPage,
  Detail: TreatmentDetailPage
}
