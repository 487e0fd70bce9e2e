import { createSignInSteps } from '../e2e/support/sign_in_steps'
import { expect, test } from './support/fixtures'

const EMAIL = 'maria.fernanda.rincon@example.com'

test('onboarding, sign-in and consent', async ({ server, openPhone, capture, t }) => {
  const { page } = await openPhone(null, { script: { identityOutcome: 'failed' } })
  const steps = createSignInSteps(page, t)
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click()

  for (const slide of ['record', 'reminders', 'family'] as const) {
    await expect(
      page.getByRole('heading', { name: t(`auth:onboarding.${slide}.title`) })
    ).toBeVisible()
    await capture(page, `onboarding_${slide}`)
    await pressButton(t(slide === 'family' ? 'auth:onboarding.start' : 'auth:onboarding.next'))
  }
  await expect(page.getByText(t('auth:signIn.title'))).toBeVisible()
  await capture(page, 'sign_in')

  await steps.continueWith('google')
  await expect(page.getByText(t('auth:signIn.providerFailed.google'))).toBeVisible()
  await capture(page, 'sign_in_provider_failed')

  await steps.requestCode('maria@gmail')
  await expect(page.getByText(t('auth:signIn.invalidEmail'))).toBeVisible()
  await capture(page, 'sign_in_invalid_email')

  await steps.requestCode(EMAIL)
  await steps.enterCode('0482')
  await capture(page, 'code')

  const code = await server.readSignInCode(EMAIL)
  await steps.enterCode(code === '999999' ? '111111' : '999999')
  await expect(page.getByRole('alert')).toBeVisible()
  await capture(page, 'code_wrong')

  await steps.enterCode(code)
  await expect(page.getByText(t('auth:consent.title'))).toBeVisible()
  await capture(page, 'consent')

  await pressButton(t('common:actions.continue'))
  await expect(page.getByText(t('auth:consent.required'))).toBeVisible()
  await capture(page, 'consent_errors')
})
