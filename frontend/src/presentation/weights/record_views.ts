import type { RecordViews } from '../records/record_views'
import { WeightsTab } from './components/weights_tab'
import { WeightDetailPage } from './pages/weight_detail_page'
import { WeightFormPage } from './pages/weight_form_page'

export const WEIGHT_VIEWS: RecordViews<'weights'> = {
  Tab: WeightsTab,
  Form: WeightFormPage,
  Detail: WeightDetailPage
}
