import { listInaccessibleControls } from '../screenshots/support/control_audit'
import { expect, test } from './support/fixtures'

test('an offline phone restarts with its data and receives a change only once online', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { name: 'Toby' })
  const phone = await openPhone(household.owner)
  await expect(phone.page.getByText('Toby')).toBeVisible()

  await phone.goOffline()
  await household.createRecord('pets', { name: 'Luna' })
  await phone.restart()

  await expect(phone.page.getByText('Toby')).toBeVisible()
  await expect(phone.page.evaluate(() => fetch('/api/health'))).rejects.toThrow('Failed to fetch')
  await expect(phone.page.getByText('Luna')).toBeHidden()
  await phone.goOnline()
  await expect(phone.page.getByText('Luna')).toBeVisible()
})

test('the server and the phone share the injected clock', async ({ server, clock, openPhone }) => {
  const household = await server.createHousehold()
  const phone = await openPhone(household.owner)

  await clock.setTime('2028-06-01T12:00:00Z')
  const pet = await household.createRecord('pets', { name: 'Luna' })
  await expect(phone.page.getByText('Luna')).toBeVisible()
  await phone.restart()

  expect(pet.created_at).toMatch(/^2028-06-01T12:0/)
  expect(await phone.page.evaluate(() => new Date().toISOString())).toMatch(/^2028-06-01T12:0/)
})

test('the control audit reports a missing role and a missing label', async ({ page }) => {
  await page.setContent(
    '<div tabindex="0">Save</div><button><svg></svg></button><button>Cancel</button>'
  )

  expect(await listInaccessibleControls(page)).toEqual([
    'No role: Save',
    expect.stringMatching(/^No label: - button/)
  ])
})
