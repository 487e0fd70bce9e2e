import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'
import type { Phone } from './support/phone'
import type { TestServer } from './support/test_server'

const DOSE_TIME = Date.parse('2027-01-14T11:00:00-05:00')

/** Camila and Andrés share Toby, whose only dose is due in an hour. */
async function createFamily(server: TestServer) {
  const household = await server.createHousehold()
  const recorder = await household.addMember('recorder', 'Andrés')
  const pet = await household.createRecord('pets', { name: 'Toby' })
  const treatment = await household.createRecord('treatments', {
    pet_id: pet.id,
    times: ['11:00'],
    start: '2027-01-14',
    end: '2027-01-14'
  })
  return { household, recorder, treatment }
}

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click()
const getGiveButton = (page: Page) => page.getByRole('button', { name: /^Give Amoxicilina/ })

async function giveFirstDose(page: Page) {
  await getGiveButton(page).click()
  await clickButton(page, 'Got it, record the dose')
}

async function listReminderTimes(phone: Phone) {
  return (await phone.listPendingNotifications()).map(({ fireAt }) => fireAt)
}

/** Delays the phone's pulls, as a slow network does, until the returned function is called. */
async function holdPulls(page: Page) {
  let releasePulls = () => {}
  const released = new Promise<void>((resolve) => (releasePulls = resolve))
  await page.route('**/api/sync?*', (route) => released.then(() => route.continue()))
  return releasePulls
}

test('acceptance 6: the second member to tap Give sees "Already given by" the first', async ({
  server,
  openPhone
}) => {
  const { household, recorder } = await createFamily(server)
  const [{ page: first }, { page: second }] = [
    await openPhone(household.owner),
    await openPhone(recorder)
  ]
  await expect(getGiveButton(second)).toBeVisible()
  const releasePulls = await holdPulls(second)

  await giveFirstDose(first)
  await expect(first.getByText(/Given by Camila at 10:0\d\sAM/)).toBeVisible()
  await giveFirstDose(second)

  await expect(second.getByText('Already given by Camila')).toBeVisible()
  releasePulls()
  await clickButton(second, 'Got it')
  await expect(second.getByText(/^Given by Camila/)).toBeVisible()
  expect(await household.listRecords('doses')).toMatchObject([{ given_by: household.owner.id }])
})

test("a given dose updates the other member's screen and cancels their reminder", async ({
  server,
  openPhone
}) => {
  const { household, recorder } = await createFamily(server)
  const [first, second] = [await openPhone(household.owner), await openPhone(recorder)]
  await expect.poll(() => listReminderTimes(second)).toEqual([DOSE_TIME])

  await giveFirstDose(first.page)

  await expect(second.page.getByText(/^Given by Camila/)).toBeVisible()
  await expect.poll(() => listReminderTimes(second)).toEqual([])
})

test('a Give whose response was lost succeeds on retry', async ({ server, openPhone }) => {
  const { household } = await createFamily(server)
  const { page } = await openPhone(household.owner)
  await page.route('**/give', (route) => route.fetch().then(() => route.abort()), { times: 1 })

  await giveFirstDose(page)
  await page.getByRole('alertdialog').getByRole('button', { name: 'Try again' }).click()

  await expect(page.getByText('Dose recorded Amoxicilina, 1 tableta')).toBeVisible()
})

test('the reminder of a treatment entered offline opens the dose that the server generates', async ({
  server,
  clock,
  openPhone
}) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { name: 'Toby' })
  const phone = await openPhone(household.owner)
  const { page } = phone
  await page.getByTestId('pet-card').click()
  await phone.goOffline()
  await page.getByRole('tab', { name: 'Treatments' }).click()
  await clickButton(page, 'Add treatment')
  await page.getByRole('textbox', { name: 'Medicine' }).fill('Meloxicam')
  await page.getByRole('textbox', { name: 'Dose' }).fill('0.5 ml')
  for (const name of ['Oral', 'Every 12 h', 'Yes']) {
    await page.getByRole('radio', { name }).click()
  }
  await clickButton(page, 'Save treatment')
  await expect.poll(() => listReminderTimes(phone)).not.toEqual([])

  await clock.setTime('2027-01-14T20:00:00-05:00')
  await page.getByTestId('notification-toast').click()
  await phone.goOnline()
  await clickButton(page, 'Give now')
  await clickButton(page, 'Got it, record the dose')

  await expect(page.getByText('Dose recorded Meloxicam, 0.5 ml')).toBeVisible()
  const givenDoses = (await household.listRecords('doses')).filter((dose) => dose.given_at)
  expect(givenDoses.map((dose) => dose.due_at)).toEqual([
    '2027-01-14T13:00:00Z',
    '2027-01-15T01:00:00Z'
  ])
})

test('moving a dose time leaves one notification, at the new time', async ({
  server,
  openPhone
}) => {
  const { household, recorder, treatment } = await createFamily(server)
  const phone = await openPhone(recorder)
  await expect.poll(() => listReminderTimes(phone)).toEqual([DOSE_TIME])

  await household.owner.send('patch', `/treatments/${treatment.id}`, { times: ['17:50'] })

  await expect
    .poll(() => listReminderTimes(phone))
    .toEqual([Date.parse('2027-01-14T17:50:00-05:00')])
})

test('an open Home moves a dose to missed, and then to the next day', async ({
  server,
  clock,
  openPhone
}) => {
  const { household } = await createFamily(server)
  const { page } = await openPhone(household.owner)
  await expect(getGiveButton(page)).toBeVisible()

  await clock.setTime('2027-01-14T13:00:00-05:00')
  await expect(page.getByText('Missed')).toBeVisible()

  await clock.setTime('2027-01-15T00:00:00-05:00')
  await expect(page.getByTestId('dose-row')).toHaveCount(0)
})
