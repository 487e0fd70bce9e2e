import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { DosePage } from './pages/dose_page'

export type TreatmentRoutes = {
  Dose: { petId: string; doseId: string }
}

export const TREATMENT_SCREENS: ScreenDefinition[] = [defineScreen('Dose', DosePage)]
