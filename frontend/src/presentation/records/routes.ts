import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { RecordDetailPage } from './pages/record_detail_page'
import { RecordFormPage } from './pages/record_form_page'
import type { LoggedType } from './record_kinds'

export type RecordRoutes = {
  RecordDetail: { recordType: LoggedType; petId: string; recordId: string }
  RecordForm: {
    recordType: LoggedType
    petId: string
    recordId?: string
    renewedRecordId?: string
    vaccineGroup?: string
  }
}

export const RECORD_SCREENS: ScreenDefinition[] = [
  defineScreen('RecordDetail', RecordDetailPage),
  defineScreen('RecordForm', RecordFormPage)
]
