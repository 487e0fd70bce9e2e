import type { RecordViews } from '../records/record_views'
import { VaccinesTab } from './components/vaccines_tab'
import { VaccineDetailPage } from './pages/vaccine_detail_page'
import { VaccineFormPage } from './pages/vaccine_form_page'

export const VACCINE_VIEWS: RecordViews<'vaccines'> = {
  Tab: VaccinesTab,
  Form: VaccineFormPage,
  Detail: VaccineDetailPage
}
