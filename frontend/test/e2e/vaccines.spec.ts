import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import type { TestServer } from './support/test_server'

const DANGER_COLOR = 'rgb(191, 23, 55)'
const RABIES = { name: 'Rabies', schedule_code: 'rabies', given_on: '2025-03-01' }

test.use({ now: '2025-06-02T10:00:00-05:00' })

async function createHouseholdWithPet(server: TestServer, species: 'dog' | 'rabbit' = 'dog') {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets', { name: 'Toby', species })
  return { household, pet }
}

const openPet = (page: Page) => page.getByTestId('pet-card').click()
const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click()
const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true })

async function openRabiesForm(page: Page) {
  await openPet(page)
  await clickButton(page, 'Log vaccine')
  await page.getByRole('checkbox', { name: 'Rabies' }).click()
}

test('acceptance 2: rabies given on 2025-03-01 is next due on 2026-03-01', async ({
  server,
  openPhone
}) => {
  const { household } = await createHouseholdWithPet(server)
  const phone = await openPhone(household.owner)

  await openRabiesForm(phone.page)
  await clickButton(phone.page, /^Date/)
  await phone.confirmPicker('2025-03-01')
  await clickButton(phone.page, 'Save vaccine')

  await expect(getVisibleText(phone.page, 'Due Mar 1, 2026')).toBeVisible()
  await expect
    .poll(() => household.listRecords('vaccines'))
    .toMatchObject([{ suggested_next: '2026-03-01' }])
})

test("acceptance 3: the vet's date 2026-01-15 replaces the suggested one", async ({
  server,
  openPhone
}) => {
  const { household, pet } = await createHouseholdWithPet(server)
  await household.createRecord('vaccines', { ...RABIES, pet_id: pet.id })
  const phone = await openPhone(household.owner)
  const { page } = phone

  await openPet(page)
  await clickButton(page, /^Rabies Given on/)
  await clickButton(page, /^Edit$/)
  await clickButton(page, /^Did the vet give another date/)
  await phone.confirmPicker('2026-01-15')
  await clickButton(page, 'Save vaccine')
  await clickButton(page, 'Back')

  await expect(getVisibleText(page, 'Due Jan 15, 2026')).toBeVisible()
  await expect
    .poll(() => household.listRecords('vaccines'))
    .toMatchObject([{ vet_next: '2026-01-15' }])
})

test("acceptance 4: a rabbit's vaccine without a vet date has no reminder and asks for a date", async ({
  server,
  openPhone
}) => {
  const { household } = await createHouseholdWithPet(server, 'rabbit')
  const phone = await openPhone(household.owner)
  const { page } = phone

  await openPet(page)
  await clickButton(page, 'Log vaccine')
  await page.getByLabel('Vaccine name').fill('Myxomatosis')
  await clickButton(page, 'Save vaccine')

  await expect(page.getByText('When is the next dose of Myxomatosis?')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Add date' })).toBeVisible()
  await expect.poll(() => household.listRecords('vaccines')).toHaveLength(1)
  expect(await phone.listPendingNotifications()).toEqual([])
})

test('acceptance 5: a vaccine notifies at 09:00 on its due day and is red the next day', async ({
  server,
  clock,
  openPhone
}) => {
  await clock.setTime('2026-03-01T08:00:00-05:00')
  const { household, pet } = await createHouseholdWithPet(server)
  await household.createRecord('vaccines', { ...RABIES, pet_id: pet.id })
  const phone = await openPhone(household.owner)
  const { page } = phone
  await expect
    .poll(() => phone.listPendingNotifications())
    .toMatchObject([{ fireAt: Date.parse('2026-03-01T09:00:00-05:00') }])
  await expect(page.getByText('Rabies · Toby')).not.toHaveCSS('color', DANGER_COLOR)

  await clock.setTime('2026-03-01T09:00:00-05:00')
  await expect(page.getByTestId('notification-toast')).toContainText(
    'Toby: Rabies vaccine is due today'
  )

  await clock.setTime('2026-03-02T00:01:00-05:00')
  await expect(page.getByText('Overdue since Mar 1, 2026')).toHaveCSS('color', DANGER_COLOR)
})

test('acceptance 7: a viewer sees no add or edit button', async ({ server, openPhone }) => {
  const { household, pet } = await createHouseholdWithPet(server)
  await household.createRecord('vaccines', { ...RABIES, pet_id: pet.id, vet_next: '2025-05-01' })
  const { page } = await openPhone(await household.addMember('viewer'))
  const writeButtons = page.getByRole('button', { name: /^(Add|Log|Edit|Delete|Claim|Scan)/ })

  await openPet(page)
  await clickButton(page, /^Rabies Given on/)
  await expect(page.getByText('Logged by Camila')).toBeVisible()
  await expect(writeButtons).toHaveCount(0)
  await clickButton(page, 'Back')

  const tabCount = 9
  await expect(page.getByRole('tab')).toHaveCount(tabCount)
  for (let index = 0; index < tabCount; index += 1) {
    await page.getByRole('tab').nth(index).click()
    await expect(page.getByRole('tab').nth(index)).toHaveAttribute('aria-selected', 'true')
    await expect(writeButtons).toHaveCount(0)
  }
})

test("a vaccine logged offline survives a restart and then appears on another member's screen", async ({
  server,
  openPhone
}) => {
  const { household } = await createHouseholdWithPet(server)
  const ownerPhone = await openPhone(household.owner)
  await openPet(ownerPhone.page)
  const recorderPhone = await openPhone(await household.addMember('recorder'))
  await expect(recorderPhone.page.getByTestId('pet-card')).toBeVisible()

  await recorderPhone.goOffline()
  await openRabiesForm(recorderPhone.page)
  await clickButton(recorderPhone.page, 'Save vaccine')
  await expect(getVisibleText(recorderPhone.page, 'Pending sync')).toBeVisible()
  await recorderPhone.restart()
  await expect(recorderPhone.page.getByText('Pending sync')).toBeVisible()
  await recorderPhone.goOnline()

  await expect(getVisibleText(ownerPhone.page, 'Given on Jun 2, 2025')).toBeVisible()
  await expect(recorderPhone.page.getByText('Pending sync')).toBeHidden()
})
