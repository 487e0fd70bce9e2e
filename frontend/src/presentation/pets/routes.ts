import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { PetFormPage } from './pages/pet_form_page'

export type PetRoutes = {
  PetForm: { petId?: string } | undefined
}

export const PET_SCREENS: ScreenDefinition[] = [defineScreen('PetForm', PetFormPage)]
