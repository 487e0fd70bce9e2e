import type { RecordViews } from '../records/record_views'
import { DocumentsTab } from './components/documents_tab'
import { DocumentFormPage } from './pages/document_form_page'
import { DocumentViewerPage } from './pages/document_viewer_page'

export const DOCUMENT_VIEWS: RecordViews<'documents'> = {
  Tab: DocumentsTab,
  Form: DocumentFormPage,
  Detail: DocumentViewerPage
}
