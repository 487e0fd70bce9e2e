import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

import type { AllNamespaces } from '../../support/translator'

export interface SignInSteps {
  skipOnboarding(): Promise<void>
  requestCode(email: string): Promise<void>
  enterCode(code: string): Promise<void>
  continueWith(provider: 'apple' | 'google'): Promise<void>
}

export function createSignInSteps(page: Page, t: TFunction<AllNamespaces>): SignInSteps {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click()
  return {
    skipOnboarding: () => pressButton(t('auth:onboarding.skip')),
    async requestCode(email) {
      await page.getByRole('textbox', { name: t('auth:signIn.email') }).fill(email)
      await pressButton(t('auth:signIn.sendCode'))
    },
    enterCode: (code) => page.getByRole('textbox', { name: t('auth:code.label') }).fill(code),
    continueWith: (provider) => pressButton(t(`auth:signIn.continueWith.${provider}`))
  }
}
