import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ShareRecordPage } from './pages/share_record_page'

export type VetLinkRoutes = {
  ShareRecord: { petId: string }
}

export const VET_LINK_SCREENS: ScreenDefinition[] = [defineScreen('ShareRecord', ShareRecordPage)]
