import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ClinicsPage } from './pages/clinics_page'

export type ClinicRoutes = {
  Clinics: undefined
}

export const CLINIC_SCREENS: ScreenDefinition[] = [defineScreen('Clinics', ClinicsPage)]
