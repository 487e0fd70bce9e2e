import type { TestServer } from '../e2e/support/test_server'
import { expect, test } from './support/fixtures'

async function createFamily(server: TestServer) {
  const household = await server.createHousehold({ name: 'Casa Rincón' })
  const toby = await household.createRecord('pets', {
    breed: 'Beagle',
    sex: 'male',
    birth_date: '2023-10-02',
    allergies: ['ivermectina'],
    conditions: ['epilepsia']
  })
  const luna = await household.createRecord('pets', {
    name: 'Luna',
    species: 'cat',
    sex: 'female',
    birth_date: '2026-05-01'
  })
  const rabbit = await household.createRecord('pets', {
    name: 'Copito de Nieve Rincón Restrepo',
    species: 'rabbit'
  })
  await household.createRecord('clinics', { emergency: true })
  for (const vaccine of [
    { schedule_code: 'rabies', given_on: '2025-01-05' },
    { schedule_code: 'rabies', given_on: '2026-01-11', batch: 'B207C14', product: 'Nobivac Rabia' },
    { schedule_code: 'dog_polyvalent', given_on: '2026-03-02', vet_next: '2027-02-15' },
    { schedule_code: 'dog_leptospirosis', given_on: '2026-03-02' }
  ]) {
    await household.createRecord('vaccines', { pet_id: toby.id, ...vaccine })
  }
  await household.createRecord('vaccines', { pet_id: rabbit.id, name: 'Mixomatosis' })
  await household.createRecord('dewormings', {
    pet_id: luna.id,
    given_on: '2026-10-18',
    next_on: '2027-01-18'
  })
  return household
}

test('empty Home', async ({ server, openPhone, capture, t }) => {
  const { page } = await openPhone((await server.createHousehold()).owner)
  await expect(page.getByText(t('home:empty.title'))).toBeVisible()
  await capture(page, 'home_empty')
})

test('Home and vaccines', async ({ server, openPhone, capture, t }) => {
  const { page } = await openPhone((await createFamily(server)).owner)
  const click = (name: string) => page.getByRole('button', { name }).first().click()
  await expect(page.getByTestId('pet-card').first()).toBeVisible()
  await capture(page, 'home')

  await click(t('home:add.title'))
  await expect(page.getByText(t('home:add.newPet'))).toBeVisible()
  await capture(page, 'add_record')
  await click(t('records:types.vaccines.name'))
  await click(t('records:types.vaccines.save'))
  await capture(page, 'vaccine_form_errors')
  await page.getByRole('checkbox').nth(0).click()
  await capture(page, 'vaccine_form')
  await page.getByRole('checkbox').nth(1).click()
  await capture(page, 'vaccine_form_series', { isFullHeight: true })
  await click(t('common:actions.close'))
  await click(t('common:actions.discard'))

  await page.getByTestId('pet-card').first().click()
  await capture(page, 'pet_record')
  await capture(page, 'pet_record_full', { isFullHeight: true })
  await click(t('vaccines:source.suggested'))
  await capture(page, 'vaccine_detail')
  await click(t('common:actions.back'))
  await click(t('common:actions.back'))
  await page.getByTestId('pet-card').last().click()
  await capture(page, 'pet_record_without_date')
})

test('vet date for one of two vaccines', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { birth_date: '2026-10-10' })
  const phone = await openPhone(household.owner)
  const { page } = phone
  const click = (name: string) => page.getByRole('button', { name }).last().click()

  await page.getByTestId('pet-card').click()
  await click(t('records:types.vaccines.add'))
  await page.getByRole('checkbox').nth(0).click()
  await page.getByRole('checkbox').nth(1).click()
  await click(t('vaccines:fields.vetDateFor', { name: '' }))
  await phone.confirmPicker('2027-01-29')
  await capture(page, 'vaccine_form_vet_dates', { isFullHeight: true })
})

test('offline, rejected and outdated', async ({ server, openPhone, capture, t }) => {
  const household = await createFamily(server)
  const recorder = await household.addMember('recorder')
  const phone = await openPhone(recorder, { script: { notificationPermission: 'denied' } })
  const { page } = phone
  const click = (name: string) => page.getByRole('button', { name }).first().click()
  await expect(page.getByTestId('pet-card').first()).toBeVisible()

  await phone.goOffline()
  await click(t('records:due.renewItem', { name: '' }))
  await click(t('records:types.vaccines.save'))
  await capture(page, 'home_offline', { isFullHeight: true })

  const memberships = await household.listRecords('memberships')
  const { id } = memberships.find(({ user_id }) => user_id === recorder.id)!
  await household.owner.send('patch', `/memberships/${id}`, { role: 'viewer' })
  await phone.goOnline()
  await expect(page.getByText(t('sync:rejected.message'))).toBeVisible()
  await capture(page, 'home_rejected')
  await click(t('sync:review'))
  await capture(page, 'unsent_changes')

  await server.overrideSettings({ MINIMUM_APP_VERSION: '99.0.0' })
  await phone.restart()
  await expect(page.getByText(t('sync:update.title'))).toBeVisible()
  await capture(page, 'update_required')
})
