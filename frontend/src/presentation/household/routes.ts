import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { HouseholdSetupPage } from './pages/household_setup_page'

export type HouseholdRoutes = {
  HouseholdSetup: undefined
}

export const HOUSEHOLD_SCREENS: ScreenDefinition[] = [
  defineScreen('HouseholdSetup', HouseholdSetupPage, ['no_household'])
]
