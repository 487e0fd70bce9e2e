import { createHouseholdSteps, createInvite } from '../e2e/support/household_steps'
import { expect, test } from './support/fixtures'

const LONG_HOUSEHOLD_NAME = 'Finca de los abuelos Rodríguez Montealegre'
const LONG_MEMBER_NAME = 'María Fernanda Echeverría de Santamaría'

test('household set-up', async ({ server, openPhone, capture, t }) => {
  const { page } = await openPhone(await server.createUser({ name: 'Valentina Gómez' }))
  const { pressButton } = createHouseholdSteps(page, t)
  await expect(page.getByText(t('household:setup.title'))).toBeVisible()
  await capture(page, 'setup')

  await pressButton(t('household:setup.create'))
  await pressButton(t('household:form.create'))
  await expect(page.getByRole('alert')).toBeVisible()
  await capture(page, 'form_error')

  await pressButton(/: Colombia$/)
  await expect(page.getByRole('radio', { name: 'Colombia' })).toBeInViewport()
  await capture(page, 'countries')
})

test('the Household tab of an owner', async ({ server, openPhone, capture, t }) => {
  await server.runManagementCommand('seed_demo')
  const phone = await openPhone(await server.createUser({ email: 'camila@example.com' }))
  const { page } = phone
  const { pressButton, openTab } = createHouseholdSteps(page, t)
  await pressButton(t('household:switcher.label', { name: 'Casa Rincón' }))
  await expect(page.getByText(t('household:switcher.create'))).toBeInViewport()
  await capture(page, 'switcher')
  await pressButton(t('common:actions.close'))

  await openTab('household')
  await page.getByText(t('household:members.invite')).click()
  await page.getByRole('textbox').fill('Abuela Rosa')
  await pressButton(new RegExp(`^${t('household:membership.endDate')}`))
  await phone.confirmPicker('2027-01-31')
  await capture(page, 'invite_form', { isFullHeight: true })

  await pressButton(t('household:inviteForm.create'))
  await expect(page.getByText(t('household:invite.share'))).toBeVisible()
  await capture(page, 'invite', { isFullHeight: true })

  await pressButton(t('common:actions.back'))
  await expect(page.getByText(t('household:invites.title'))).toBeVisible()
  await capture(page, 'tab_owner', { isFullHeight: true })

  await pressButton(t('household:members.aboutRoles'))
  await expect(page.getByText(t('household:members.primaryOwnerNote'))).toBeInViewport()
  await capture(page, 'roles')
  await pressButton(t('common:actions.close'))

  await phone.goOffline()
  await expect(page.getByText(t('household:invites.offline'))).toBeVisible()
  await capture(page, 'tab_offline', { isFullHeight: true })

  await page.getByText(t('household:members.invite')).click()
  await expect(page.getByText(t('household:onlineOnly'))).toBeVisible()
  await capture(page, 'invite_form_offline')
})

test('members and settings, with long names', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold({ name: LONG_HOUSEHOLD_NAME, plan: 'standard' })
  await household.createRecord('pets', { name: 'Toby' })
  await household.addMember('recorder', LONG_MEMBER_NAME)
  await household.addMember('viewer', 'Andrés')
  await createInvite(household, { invitee_name: 'Tía Luz' })
  const { page } = await openPhone(household.owner)
  const { pressButton, openTab } = createHouseholdSteps(page, t)
  await openTab('household')
  await expect(page.getByText('Tía Luz')).toBeVisible()
  await capture(page, 'tab_long_names')

  await pressButton(/^Tía Luz/)
  await expect(page.getByText(t('household:invite.linkUnavailable'))).toBeVisible()
  await capture(page, 'invite_from_another_phone')
  await pressButton(t('common:actions.back'))

  await pressButton(/^María/)
  await capture(page, 'member', { isFullHeight: true })
  await pressButton(t('common:actions.close'))

  await pressButton(t('household:settings.title'))
  await capture(page, 'settings_owner')

  await page.getByText(t('household:transfer.title')).click()
  await page.getByRole('radio', { name: 'Andrés' }).click()
  await capture(page, 'transfer')
  await pressButton(t('common:actions.back'))

  await page.getByText(t('household:deletion.title')).click()
  await capture(page, 'deletion', { isFullHeight: true })
})

test('a full household', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.addMember('recorder')
  const { page } = await openPhone(household.owner)
  await createHouseholdSteps(page, t).openTab('household')

  await page.getByText(t('household:members.invite')).click()
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await capture(page, 'people_limit')
})

test('a viewer, until the household is deleted', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const { page } = await openPhone(await household.addMember('viewer'))
  const { pressButton, openTab } = createHouseholdSteps(page, t)
  await openTab('household')
  await capture(page, 'tab_viewer')

  await pressButton(t('household:settings.title'))
  await capture(page, 'settings_viewer')

  await pressButton(t('household:settings.leave'))
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await capture(page, 'leave')

  await household.owner.send('delete', `/households/${household.id}`)
  await expect(page.getByText(t('household:notices.erased'))).toBeVisible()
  await capture(page, 'access_lost')
})
