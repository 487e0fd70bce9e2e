import { createHouseholdSteps, createInvite } from '../e2e/support/household_steps'
import { expect, test } from './support/fixtures'

const SITTER_END = '2027-02-01T04:59:59Z'

test('joining by text or QR code', async ({ server, openPhone, capture, t }) => {
  const phone = await openPhone(await server.createUser({ name: 'Andrés' }))
  const { page } = phone
  const { pressButton } = createHouseholdSteps(page, t)
  await pressButton(t('household:setup.join'))
  await capture(page, 'join')

  await page.getByRole('textbox').fill('Hola, te mando el enlace ahorita')
  await pressButton(t('common:actions.continue'))
  await capture(page, 'join_error')

  await pressButton(t('household:join.scan'))
  await expect(page.getByTestId('qr-scanner-input')).toBeVisible()
  await capture(page, 'scanner')
  await pressButton(t('common:actions.back'))

  await phone.setScript({ cameraPermission: 'denied' })
  await pressButton(t('household:join.scan'))
  await expect(page.getByText(t('household:scanner.deniedTitle'))).toBeVisible()
  await capture(page, 'scanner_denied')
})

test('each state of an opened invite', async ({ server, clock, openPhone, capture, t }) => {
  const household = await server.createHousehold({ name: 'Casa Rincón' })
  const pending = await createInvite(household, { membership_ends_at: SITTER_END })
  const cancelled = await createInvite(household)
  const used = await createInvite(household)
  await household.owner.send('delete', `/invites/${cancelled.invite.id}`)
  const phone = await openPhone(await server.createUser({ name: 'Andrés' }))
  async function captureLink(path: string, expectedText: string, name: string): Promise<void> {
    await phone.restart(path)
    await expect(phone.page.getByText(expectedText, { exact: true })).toBeVisible()
    await capture(phone.page, name)
  }

  await captureLink(pending.path, t('household:accept.join'), 'pending')
  await captureLink(cancelled.path, t('household:refusals.invite_cancelled'), 'cancelled')
  const otherUser = await server.createUser({ name: 'Marta' })
  await otherUser.send('post', '/invites/accept', { token: used.path.split('/').pop() })
  await captureLink(used.path, t('household:refusals.invite_used'), 'used')
  await captureLink(pending.path, t('household:refusals.plan_limit_reached'), 'full')
  await clock.setTime('2027-01-22T10:00:00-05:00')
  await captureLink(pending.path, t('household:refusals.invite_expired'), 'expired')
})

test('an invite opened by a member', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold({ name: 'Casa Rincón' })
  const { path } = await createInvite(household)
  const phone = await openPhone(household.owner, { path })
  await expect(phone.page.getByText(t('household:refusals.already_member'))).toBeVisible()
  await capture(phone.page, 'already_member')

  await phone.goOffline()
  await phone.restart()
  await expect(phone.page.getByText(t('common:states.offlineTitle'))).toBeVisible()
  await capture(phone.page, 'offline')
})

test('the landing page', async ({ server, openBrowserPage, capture }) => {
  const household = await server.createHousehold({ name: 'Casa Rincón' })
  const { invite, url } = await createInvite(household, { membership_ends_at: SITTER_END })
  await capture(await openBrowserPage(url), 'landing_page')

  await household.owner.send('delete', `/invites/${invite.id}`)
  await capture(await openBrowserPage(url), 'landing_page_cancelled')
})
