import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { OnboardingPage } from './pages/onboarding_page'
import { ConsentPage } from './pages/consent_page'

export type AuthRoutes = {
  Onboarding: undefined
  Consent: undefined
}

export const AUTH_SCREENS: ScreenDefinition[] = [
  defineScreen('Onboarding', OnboardingPage, ['signed_out']),
  defineScreen('Consent', ConsentPage, ['consent'])
]
