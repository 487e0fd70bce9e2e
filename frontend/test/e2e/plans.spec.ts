import { expect, test } from './support/fixtures'
import { AFTER_FIRST_PERIOD, subscribeHousehold } from './support/store_steps'
import type { TestHousehold } from './support/test_household'

/** The least recently updated pet comes first. */
const PET_NAMES = ['Toby', 'Luna', 'Copo', 'Nina', 'Max', 'Kira', 'Simón', 'Lola']

async function addPetsWithRecords(household: TestHousehold): Promise<void> {
  for (const name of PET_NAMES) {
    const pet = await household.createRecord('pets', { name })
    await household.createRecord('vaccines', { pet_id: pet.id, name: `Vacuna de ${name}` })
  }
}

async function listActiveNames(household: TestHousehold): Promise<string[]> {
  const pets = await household.listRecords('pets')
  return PET_NAMES.filter((name) => pets.some((pet) => pet.active && pet.name === name))
}

test('acceptance 12: a downgrade from the top plan keeps all records and 5 of 8 pets active', async ({
  server,
  clock,
  openPhone,
  t
}) => {
  const household = await server.createHousehold()
  await subscribeHousehold(server, household, { will_renew: false })
  await addPetsWithRecords(household)

  await clock.setTime(AFTER_FIRST_PERIOD)
  const { page } = await openPhone(household.owner)

  await expect(page.getByText('3 pets are now read-only. Nothing was deleted.')).toBeVisible()
  expect(await listActiveNames(household)).toEqual(['Nina', 'Max', 'Kira', 'Simón', 'Lola'])
  expect(await household.listRecords('vaccines')).toHaveLength(8)

  await page.getByRole('button', { name: t('plans:selection.open') }).click()
  await page.getByRole('checkbox', { name: 'Lola' }).click()
  await page.getByRole('checkbox', { name: 'Toby' }).click()
  await page.getByRole('button', { name: t('plans:selection.save') }).click()
  await expect(page.getByText(t('plans:selection.saved'))).toBeVisible()
  expect(await listActiveNames(household)).toEqual(['Toby', 'Nina', 'Max', 'Kira', 'Simón'])

  await page.getByRole('tab', { name: t('common:tabs.pets') }).click()
  await page.getByRole('button', { name: /^Lola/ }).click()
  await expect(page.getByText('Vacuna de Lola')).toBeVisible()
  await expect(page.getByRole('button', { name: t('records:types.vaccines.add') })).toBeHidden()
})

test('an upgrade through the store reactivates the pets on every phone', async ({
  server,
  openPhone,
  t
}) => {
  const household = await server.createHousehold({ plan: 'premium' })
  await addPetsWithRecords(household)
  const recorder = await household.addMember('recorder')
  await household.setPlan('premium', '2027-01-01T00:00:00Z')
  const recorderPage = (await openPhone(recorder)).page
  await expect(recorderPage.getByText('Camila can choose which pets stay active.')).toBeVisible()
  const { page } = await openPhone(household.owner)

  await page.getByRole('button', { name: t('plans:selection.open') }).click()
  await page.getByRole('button', { name: t('common:actions.seePlans') }).click()
  await page.getByRole('button', { name: 'Subscribe to Standard' }).click()

  await expect(page.getByText('Billed monthly. Renews on February 13, 2027.')).toBeVisible()
  await expect(page.getByText('8 of 10', { exact: true })).toBeVisible()
  await expect(recorderPage.getByText(t('plans:selection.bannerTitle'))).toBeHidden()
})

test('the totals follow an expense that another member logs', async ({ server, openPhone, t }) => {
  const household = await server.createHousehold({ plan: 'standard' })
  const { id: pet_id } = await household.createRecord('pets')
  await household.createRecord('expenses', { pet_id, on: '2027-01-02', amount_cop: 45_000 })
  const { page } = await openPhone(await household.addMember('viewer'))
  await page.getByRole('tab', { name: t('common:tabs.pets') }).click()
  await page.getByRole('button', { name: t('expenses:totals.link') }).click()
  await expect(page.getByTestId('period-total')).toHaveText('COP 45,000')

  await household.createRecord('expenses', { pet_id, on: '2027-01-14', amount_cop: 5000 })

  await expect(page.getByTestId('period-total')).toHaveText('COP 50,000')
})

test("an opened pet's totals and book are readable offline", async ({ server, openPhone }) => {
  const household = await server.createHousehold({ plan: 'standard' })
  const { id: pet_id } = await household.createRecord('pets')
  await household.createRecord('expenses', { pet_id, on: '2027-01-02', amount_cop: 45_000 })
  const phone = await openPhone(household.owner)
  const { page } = phone
  const downloads = [/expense-totals$/, /book$/].map((url) =>
    page.waitForEvent('requestfinished', (request) => url.test(request.url()))
  )
  await page.getByTestId('pet-card').click()
  await Promise.all(downloads)

  await phone.goOffline()

  await page.getByRole('tab', { name: 'Expenses' }).click()
  await expect(page.getByTestId('period-total')).toHaveText('COP 45,000')
  await page.getByRole('tab', { name: 'Stamps' }).click()
  await page.getByRole('button', { name: 'Open book' }).click()
  await expect(page.getByText('Swipe to open it')).toBeVisible()
})

test('a renewal in the store keeps the plan past its first period', async ({ server, clock }) => {
  const household = await server.createHousehold()
  await subscribeHousehold(server, household)

  await clock.setTime(AFTER_FIRST_PERIOD)
  await server.runTasks('alpelo.households.tasks.reconcile_due_households')

  expect(await household.listRecords('households')).toMatchObject([
    { plan: 'premium', plan_expires_at: expect.stringMatching(/^2027-03-15/) }
  ])
})
