import type { Schemas } from '@/domain/records'

import { expect, test } from './support/fixtures'
import { createSignInSteps } from './support/sign_in_steps'

test('a new user signs up with an emailed code, a name and consent', async ({
  server,
  openPhone,
  t
}) => {
  const email = 'valentina@example.com'
  const { page } = await openPhone(null)
  const steps = createSignInSteps(page, t)
  await steps.skipOnboarding()

  await steps.requestCode(' Valentina@Example.com ')
  await steps.enterCode(await server.readSignInCode(email))
  await page.getByRole('textbox', { name: t('auth:consent.name') }).fill('Valentina')
  await page.getByRole('checkbox').click()
  await page.getByRole('button', { name: t('common:actions.continue') }).click()

  await expect(page.getByRole('checkbox')).toBeHidden()
  const { user } = await server.send<Schemas['SessionTokens']>('post', '/e2e/sessions', { email })
  expect(user).toMatchObject({ display_name: 'Valentina', has_consented: true, language: 'en' })
})

test('Apple signs in to the account that has its verified email', async ({
  server,
  openPhone,
  t
}) => {
  const { owner } = await server.createHousehold({ name: 'Casa Rincón' })
  const { page } = await openPhone(null, { script: { identityEmail: owner.email } })
  const steps = createSignInSteps(page, t)
  await steps.skipOnboarding()

  await steps.continueWith('apple')

  await expect(page.getByText('Casa Rincón')).toBeVisible()
})

test('Google signs in after an emailed code when the address is not Gmail', async ({
  server,
  openPhone,
  t
}) => {
  const { owner } = await server.createHousehold({ name: 'Casa Rincón' })
  const { page } = await openPhone(null, { script: { identityEmail: owner.email } })
  const steps = createSignInSteps(page, t)
  await steps.skipOnboarding()

  await steps.continueWith('google')
  await expect(page.getByText(t('auth:code.confirmTitle'))).toBeVisible()
  await steps.enterCode(await server.readSignInCode(owner.email))

  await expect(page.getByText('Casa Rincón')).toBeVisible()
})
