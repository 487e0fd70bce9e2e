import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

import type { AllNamespaces } from '../support/translator'
import { expect, test } from './support/fixtures'
import { createHouseholdSteps, createInvite } from './support/household_steps'
import type { Phone } from './support/phone'
import { createSignInSteps } from './support/sign_in_steps'
import type { TestServer } from './support/test_server'

const HOUSEHOLD_NAME = 'Casa Rincón'

async function signUp(page: Page, server: TestServer, t: TFunction<AllNamespaces>): Promise<void> {
  const email = 'valentina@example.com'
  const steps = createSignInSteps(page, t)
  await steps.skipOnboarding()
  await steps.requestCode(email)
  await steps.enterCode(await server.readSignInCode(email))
  await page.getByRole('textbox', { name: t('auth:consent.name') }).fill('Valentina')
  await page.getByRole('checkbox').click()
  await page.getByRole('button', { name: t('common:actions.continue') }).click()
}

function listStorageKeys({ page }: Phone, householdId: string): Promise<string[]> {
  return page.evaluate(
    async (id) =>
      (await window.previewDevice.storage.getAllKeys()).filter((key) => key.includes(id)),
    householdId
  )
}

test('a new account sets up its household, in Colombia by default', async ({
  server,
  openPhone,
  t
}) => {
  const { page } = await openPhone(null)
  const { pressButton } = createHouseholdSteps(page, t)
  await signUp(page, server, t)

  await pressButton(t('household:setup.create'))
  await expect(page.getByRole('button', { name: 'Country: Colombia' })).toBeVisible()
  await page.getByRole('textbox', { name: t('household:form.name') }).fill('Casa Gómez')
  await pressButton(t('household:form.create'))

  await expect(page.getByRole('button', { name: 'Add your first pet' })).toBeVisible()
  await expect(page.getByText('Casa Gómez')).toBeVisible()
})

test('a pasted invite message leads to the shared record', async ({ server, openPhone, t }) => {
  const household = await server.createHousehold({ name: HOUSEHOLD_NAME })
  const pet = await household.createRecord('pets', { name: 'Luna' })
  await household.createRecord('vaccines', { pet_id: pet.id, name: 'Giardia' })
  const ownerPhone = await openPhone(household.owner)
  const owner = createHouseholdSteps(ownerPhone.page, t)
  await owner.openTab('household')
  await owner.pressButton(/^Invite someone/)
  await owner.pressButton(t('household:inviteForm.create'))
  await owner.pressButton(t('household:invite.share'))
  const [message] = (await ownerPhone.getDeviceCalls()).sharedTexts

  const { page } = await openPhone(await server.createUser({ name: 'Andrés' }))
  const invitee = createHouseholdSteps(page, t)
  await invitee.pressButton(t('household:setup.join'))
  await page.getByRole('textbox').fill(`[14/1, 10:02] Camila: ${message}\n¡Gracias!`)
  await invitee.pressButton(t('common:actions.continue'))
  await invitee.pressButton(t('household:accept.join'))
  await invitee.pressButton(/^Luna/)

  await expect(page.getByRole('button', { name: /^Giardia/ })).toBeVisible()
  await expect(ownerPhone.page.getByText('Andrés joined the household!')).toBeVisible()
})

test('an invite link survives a restart and sign-up', async ({ server, openPhone, t }) => {
  const household = await server.createHousehold({ name: HOUSEHOLD_NAME })
  await household.createRecord('pets', { name: 'Luna' })
  const { path } = await createInvite(household)
  const phone = await openPhone(null, { path })
  await expect(phone.page.getByText(t('household:accept.signInFirst'))).toBeVisible()

  await phone.restart()
  await signUp(phone.page, server, t)
  await createHouseholdSteps(phone.page, t).pressButton(t('household:accept.join'))

  await expect(phone.page.getByRole('button', { name: /^Luna/ })).toBeVisible()
})

test('a removed member is told, and their socket, cache and reminders go', async ({
  server,
  openPhone,
  t
}) => {
  const household = await server.createHousehold({ name: HOUSEHOLD_NAME })
  const pet = await household.createRecord('pets', { name: 'Luna' })
  await household.createRecord('vaccines', { pet_id: pet.id, vet_next: '2027-02-01' })
  const phone = await openPhone(await household.addMember('recorder', 'Andrés'))
  const [socket] = await Promise.all([phone.page.waitForEvent('websocket'), phone.restart()])
  await expect.poll(() => phone.listPendingNotifications()).not.toEqual([])
  expect(await listStorageKeys(phone, household.id)).not.toEqual([])
  const owner = createHouseholdSteps((await openPhone(household.owner)).page, t)
  await owner.openTab('household')
  await owner.pressButton(/^Andrés/)
  await owner.pressButton(t('household:member.remove'))
  expect(socket.isClosed()).toBe(false)

  await owner.confirm(t('common:actions.remove'))

  await expect(phone.page.getByText(`You no longer have access to ${HOUSEHOLD_NAME}`)).toBeVisible()
  await expect.poll(() => socket.isClosed()).toBe(true)
  await expect.poll(() => phone.listPendingNotifications()).toEqual([])
  expect(await listStorageKeys(phone, household.id)).toEqual([])
})

test('a role change takes effect on the open phone', async ({ server, openPhone, t }) => {
  const household = await server.createHousehold({ name: HOUSEHOLD_NAME })
  await household.createRecord('pets', { name: 'Luna' })
  const { page } = await openPhone(await household.addMember('recorder', 'Andrés'))
  const addButton = page.getByRole('button', { name: t('home:add.title') })
  await expect(addButton).toBeVisible()
  const ownerPhone = await openPhone(household.owner)
  const owner = createHouseholdSteps(ownerPhone.page, t)
  await owner.openTab('household')
  await owner.pressButton(/^Andrés/)

  await ownerPhone.page.getByRole('radio', { name: 'Viewer' }).click()
  await owner.pressButton(t('common:actions.save'))

  await expect(page.getByText(`Your role in ${HOUSEHOLD_NAME} is now Viewer`)).toBeVisible()
  await expect(addButton).toBeHidden()
})

test('a member is told when the household is deleted', async ({ server, openPhone }) => {
  const household = await server.createHousehold({ name: HOUSEHOLD_NAME })
  const { page } = await openPhone(await household.addMember('viewer'))
  await expect(page.getByText(HOUSEHOLD_NAME)).toBeVisible()

  await household.owner.send('delete', `/households/${household.id}`)

  await expect(page.getByText(`You no longer have access to ${HOUSEHOLD_NAME}`)).toBeVisible()
})
