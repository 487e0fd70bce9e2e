import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import type { LoggedType } from '../records/record_kinds'
import { PetRecordPage } from './pages/pet_record_page'

export type PetRecordTab = LoggedType | 'stamps'

export type PetRecordRoutes = {
  PetRecord: { petId: string; tab?: PetRecordTab }
}

export const PET_RECORD_SCREENS: ScreenDefinition[] = [defineScreen('PetRecord', PetRecordPage)]
