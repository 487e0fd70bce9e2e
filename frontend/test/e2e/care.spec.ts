import { expect, test } from './support/fixtures'

test('a deworming, a weight, a visit and a meal reach the server and set their reminders', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  await household.createRecord('pets')
  const clinic = await household.createRecord('clinics')
  const phone = await openPhone(household.owner)
  const { page } = phone
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click()
  const fillField = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text)
  const choose = (name: string) => page.getByRole('radio', { name }).click()
  const openTab = (name: string) => page.getByRole('tab', { name }).click()
  await page.getByTestId('pet-card').click()

  await openTab('Deworming')
  await clickButton('Log deworming')
  await fillField('Product', 'Drontal')
  await clickButton('Save deworming')

  await openTab('Weight')
  await clickButton('Log weight')
  await fillField('Weight', ' 12,4 Kg')
  await clickButton('Body condition')
  await choose('5 Ideal')
  await clickButton('Save weight')

  await openTab('Visits')
  await clickButton('Log visit')
  await fillField('Reason', 'Otitis')
  await clickButton(/^Clinic/)
  await choose(clinic.name)
  await choose('2 weeks')
  await clickButton('Save visit')

  await openTab('Feeding')
  await clickButton('Add meal')
  await fillField('Food', 'Concentrado')
  await clickButton(/^Time/)
  await phone.confirmPicker('07:30')
  await clickButton('Save meal')

  // Edits are sent in order, so the last one arriving means that all have.
  await expect
    .poll(() => household.listRecords('feeding_slots'))
    .toMatchObject([{ time: '07:30', food: 'Concentrado' }])
  expect(await household.listRecords('dewormings')).toMatchObject([
    { product: 'Drontal', deworming_type: 'internal', next_on: '2027-04-14' }
  ])
  expect(await household.listRecords('weights')).toMatchObject([{ kg: '12.4000', bcs: 5 }])
  expect(await household.listRecords('visits')).toMatchObject([
    { reason: 'Otitis', clinic_id: clinic.id, next_on: '2027-01-28' }
  ])
  await expect
    .poll(async () => (await phone.listPendingNotifications()).map(({ fireAt }) => fireAt).sort())
    .toEqual(['2027-01-28T09:00:00-05:00', '2027-04-14T09:00:00-05:00'].map(Date.parse))
})

test('touching and dragging on the weight chart reads its points', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets')
  for (const [on, kg] of [
    ['2026-03-01', '10'],
    ['2026-12-01', '11'],
    ['2027-01-10', '12']
  ]) {
    await household.createRecord('weights', { pet_id: pet.id, on, kg })
  }
  const { page } = await openPhone(household.owner)
  await page.getByTestId('pet-card').click()
  await page.getByRole('tab', { name: 'Weight' }).click()
  const chart = page.getByRole('slider')

  // Evenly spaced points would put December here; on a time axis, March is closer.
  const { width } = (await chart.boundingBox())!
  await chart.click({ position: { x: width * 0.45, y: 80 } })
  await expect(chart).toHaveAttribute('aria-valuetext', /March 1, 2026/)

  const { x, y } = (await chart.boundingBox())!
  await page.mouse.down()
  await page.mouse.move(x + width * 0.8, y + 80, { steps: 5 })
  await expect(chart).toHaveAttribute('aria-valuetext', /December 1, 2026/)
})
