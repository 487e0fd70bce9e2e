import type { NavigatorScreenParams } from '@react-navigation/native'

import type { AuthRoutes } from '../auth/routes'
import type { BookRoutes } from '../book/routes'
import type { ClinicRoutes } from '../clinics/routes'
import type { ExpenseRoutes } from '../expenses/routes'
import type { HouseholdRoutes } from '../household/routes'
import type { PetRecordRoutes } from '../pet_record/routes'
import type { PetRoutes } from '../pets/routes'
import type { PlanRoutes } from '../plans/routes'
import type { RecordRoutes } from '../records/routes'
import type { ReportRoutes } from '../reports/routes'
import type { SettingsRoutes } from '../settings/routes'
import type { SyncRoutes } from '../sync/routes'
import type { TimelineRoutes } from '../timeline/routes'
import type { TreatmentRoutes } from '../treatments/routes'
import type { VetLinkRoutes } from '../vet_links/routes'

export type TabRoutes = {
  Home: undefined
  Agenda: undefined
  Pets: undefined
  Household: undefined
  Settings: undefined
}

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  BookRoutes &
  ClinicRoutes &
  ExpenseRoutes &
  HouseholdRoutes &
  PetRecordRoutes &
  PetRoutes &
  PlanRoutes &
  RecordRoutes &
  ReportRoutes &
  SettingsRoutes &
  SyncRoutes &
  TimelineRoutes &
  TreatmentRoutes &
  VetLinkRoutes
