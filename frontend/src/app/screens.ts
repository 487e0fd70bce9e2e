import { AUTH_SCREENS } from '@/presentation/auth/routes'
import { BOOK_SCREENS } from '@/presentation/book/routes'
import { CLINIC_SCREENS } from '@/presentation/clinics/routes'
import { EXPENSE_SCREENS } from '@/presentation/expenses/routes'
import { HOUSEHOLD_SCREENS } from '@/presentation/household/routes'
import { PET_RECORD_SCREENS } from '@/presentation/pet_record/routes'
import { PET_SCREENS } from '@/presentation/pets/routes'
import { PLAN_SCREENS } from '@/presentation/plans/routes'
import { RECORD_SCREENS } from '@/presentation/records/routes'
import { REPORT_SCREENS } from '@/presentation/reports/routes'
import { SETTINGS_SCREENS } from '@/presentation/settings/routes'
import { SYNC_SCREENS } from '@/presentation/sync/routes'
import { TIMELINE_SCREENS } from '@/presentation/timeline/routes'
import { TREATMENT_SCREENS } from '@/presentation/treatments/routes'
import { VET_LINK_SCREENS } from '@/presentation/vet_links/routes'
import { defineScreen, type ScreenDefinition } from '@/presentation/navigation/screen_definition'

import { MainTabs } from './main_tabs'

/** The first screen listed for a stage is the one that it opens on. */
export const SCREENS: ScreenDefinition[] = [
  defineScreen('Tabs', MainTabs),
  ...AUTH_SCREENS,
  ...HOUSEHOLD_SCREENS,
  ...SYNC_SCREENS,
  ...PET_SCREENS,
  ...CLINIC_SCREENS,
  ...TREATMENT_SCREENS,
  ...TIMELINE_SCREENS,
  ...VET_LINK_SCREENS,
  ...REPORT_SCREENS,
  ...PLAN_SCREENS,
  ...EXPENSE_SCREENS,
  ...BOOK_SCREENS,
  ...SETTINGS_SCREENS,
  ...RECORD_SCREENS,
  ...PET_RECORD_SCREENS
]
