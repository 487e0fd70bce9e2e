import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ShareRecordPage } from './pages/share_record_page'
import { VetLinkFormPage } from './pages/vet_link_form_page'
import { VetLinkPage } from './pages/vet_link_page'

export type VetLinkRoutes = {
  ShareRecord: { petId: string }
  VetLinkForm: { petId: string }
  VetLink: { petId: string; linkId: string }
}

export const VET_LINK_SCREENS: ScreenDefinition[] = [
  defineScreen('ShareRecord', ShareRecordPage),
  defineScreen('VetLinkForm', VetLinkFormPage),
  defineScreen('VetLink', VetLinkPage)
]
