import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ConsentPage } from './pages/consent_page'
import { SignInCodePage } from './pages/sign_in_code_page'
import { WelcomePage } from './pages/welcome_page'
import type { ProviderSignIn } from './sign_in_requests'

export type AuthRoutes = {
  Welcome: undefined
  /** With `providerSignIn`, the code confirms the address of that Apple or Google account. */
  SignInCode: { email: string; providerSignIn?: ProviderSignIn }
  Consent: undefined
}

export const AUTH_SCREENS: ScreenDefinition[] = [
  defineScreen('Welcome', WelcomePage, ['signed_out']),
  defineScreen('SignInCode', SignInCodePage, ['signed_out']),
  defineScreen('Consent', ConsentPage, ['consent'])
]
