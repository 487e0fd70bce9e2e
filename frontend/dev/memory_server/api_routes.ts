import type { Route } from './route'
import { accountRoutes } from './routes/account_routes'
import { billingRoutes } from './routes/billing_routes'
import { doseRoutes } from './routes/dose_routes'
import { fileRoutes } from './routes/file_routes'
import { householdRoutes } from './routes/household_routes'
import { recordRoutes } from './routes/record_routes'
import { reportRoutes } from './routes/report_routes'
import { settingsRoutes } from './routes/settings_routes'
import { summaryRoutes } from './routes/summary_routes'
import { vetLinkRoutes } from './routes/vet_link_routes'

/** The first route that matches a request answers it. */
export const API_ROUTES: Route[] = [
  ...accountRoutes,
  ...settingsRoutes,
  ...billingRoutes,
  ...doseRoutes,
  ...vetLinkRoutes,
  ...reportRoutes,
  ...summaryRoutes,
  ...fileRoutes,
  ...householdRoutes,
  ...recordRoutes
]
