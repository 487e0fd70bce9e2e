import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ClinicFormPage } from './pages/clinic_form_page'
import { ClinicsPage } from './pages/clinics_page'

export type ClinicRoutes = {
  Clinics: undefined
  ClinicForm: { clinicId?: string } | undefined
}

export const CLINIC_SCREENS: ScreenDefinition[] = [
  defineScreen('Clinics', ClinicsPage),
  defineScreen('ClinicForm', ClinicFormPage)
]
