import type { CalendarDate } from '@/domain/calendar_date'

import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { DosePage } from './pages/dose_page'
import { LateDosePage } from './pages/late_dose_page'
import { SkipDosePage } from './pages/skip_dose_page'
import { TreatmentDosesPage } from './pages/treatment_doses_page'

export type DoseParams = {
  petId: string
  doseId: string
  /** Says which months to load. A notification omits it, since its dose is a recent one. */
  dueOn?: CalendarDate
}

export type TreatmentRoutes = {
  Dose: DoseParams
  LateDose: DoseParams
  SkipDose: DoseParams
  TreatmentDoses: { petId: string; treatmentId: string }
}

export const TREATMENT_SCREENS: ScreenDefinition[] = [
  defineScreen('Dose', DosePage),
  defineScreen('LateDose', LateDosePage),
  defineScreen('SkipDose', SkipDosePage),
  defineScreen('TreatmentDoses', TreatmentDosesPage)
]
