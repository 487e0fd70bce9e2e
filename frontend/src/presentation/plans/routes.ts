import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { PlanPage } from './pages/plan_page'

export type PlanRoutes = {
  Plan: undefined
}

export const PLAN_SCREENS: ScreenDefinition[] = [defineScreen('Plan', PlanPage)]
