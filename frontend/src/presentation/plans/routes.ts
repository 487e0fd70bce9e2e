import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { PetSelectionPage } from './pages/pet_selection_page'
import { PlanPage } from './pages/plan_page'

export type PlanRoutes = {
  Plan: undefined
  PetSelection: undefined
}

export const PLAN_SCREENS: ScreenDefinition[] = [
  defineScreen('Plan', PlanPage),
  defineScreen('PetSelection', PetSelectionPage)
]
