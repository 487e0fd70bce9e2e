import type { Page } from '@playwright/test'

import type { Pet } from '@/domain/records'

import { addToDate } from '../../src/domain/calendar_date'
import type { TestHousehold } from '../e2e/support/test_household'
import type { TestServer } from '../e2e/support/test_server'
import { expect, test } from './support/fixtures'

const CARE_TYPES = ['dewormings', 'weights', 'visits', 'feeding_slots'] as const
const LONG_NAME = 'Copito de Nieve Rincón Restrepo'

const click = (page: Page, name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') =>
  page.getByRole(role, { name }).first().click()

async function addCareRecords(household: TestHousehold, { id: pet_id }: Pet) {
  const clinic = await household.createRecord('clinics', {
    name: 'Clínica Veterinaria San Roque de Chapinero',
    emergency: true
  })
  for (const [on, kg, bcs] of [
    ['2026-02-06', '11.3', null],
    ['2026-04-12', '11.5', 4],
    ['2026-07-03', '11.45', null],
    ['2026-08-28', '12.05', null],
    ['2026-12-04', '12.2', null],
    ['2027-01-12', '12.4', 5]
  ] as const) {
    await household.createRecord('weights', { pet_id, on, kg, bcs })
  }
  for (const fields of [
    { given_on: '2026-07-10', next_on: '2026-10-10' },
    { given_on: '2026-10-11', next_on: '2027-01-11', batch: 'KP0B3LZ' },
    {
      product: 'Bravecto masticable para perros de 10 a 20 kg',
      deworming_type: 'external',
      given_on: '2026-10-24',
      next_on: '2027-01-16'
    }
  ] as const) {
    await household.createRecord('dewormings', { pet_id, ...fields })
  }
  for (const fields of [
    { on: '2026-03-02', next_on: '2026-09-02', is_checkup_completed: true },
    {
      on: '2027-01-12',
      reason: 'Otitis en el oído izquierdo con picazón y mal olor',
      notes: 'Limpieza y citología.\nNo bañarlo hasta el control.',
      next_on: '2027-01-26'
    }
  ]) {
    await household.createRecord('visits', { pet_id, clinic_id: clinic.id, ...fields })
  }
  for (const fields of [
    { time: '07:00', amount: '1 taza' },
    { time: '13:00', food: 'Pollo desmechado con zanahoria y ahuyama', amount: '2 cucharadas' },
    { time: '19:00', amount: '1 taza' }
  ]) {
    await household.createRecord('feeding_slots', { pet_id, ...fields })
  }
}

async function createFamily(server: TestServer) {
  const household = await server.createHousehold()
  const toby = await household.createRecord('pets', { breed: 'Beagle', birth_date: '2023-10-02' })
  const rabbit = await household.createRecord('pets', { name: LONG_NAME, species: 'rabbit' })
  await addCareRecords(household, toby)
  await household.createRecord('expenses', { pet_id: toby.id, on: '2027-01-12', category: 'vet' })
  await household.createRecord('treatments', {
    pet_id: toby.id,
    start: '2027-01-14',
    times: ['09:00', '21:00']
  })
  await household.createRecord('vaccines', {
    pet_id: toby.id,
    schedule_code: 'rabies',
    given_on: '2026-01-16'
  })
  await household.createRecord('vaccines', {
    pet_id: rabbit.id,
    name: 'Mixomatosis',
    vet_next: '2027-01-20'
  })
  return household
}

test('empty tabs and their forms', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { birth_date: '2023-10-02' })
  const { page } = await openPhone(household.owner)
  await click(page, t('common:tabs.agenda'), 'tab')
  await expect(page.getByText(t('agenda:empty.title'))).toBeVisible()
  await capture(page, 'agenda_empty')
  await click(page, t('common:tabs.home'), 'tab')
  await page.getByTestId('pet-card').click()

  for (const recordType of CARE_TYPES) {
    await click(page, t(`records:types.${recordType}.tab`), 'tab')
    await capture(page, `${recordType}_empty`)
    await click(page, t(`records:types.${recordType}.add`))
    await click(page, t(`records:types.${recordType}.save`))
    await expect(page.getByRole('alert').first()).toBeVisible()
    await capture(page, `${recordType}_form_errors`, { isFullHeight: true })
    await click(page, t('common:actions.close'))
  }
  await click(page, t('records:pet.timeline'))
  await expect(page.getByText(t('timeline:empty.title'))).toBeVisible()
  await capture(page, 'timeline_empty')
})

test('filled tabs, details and forms', async ({ server, openPhone, capture, t }) => {
  const { page } = await openPhone((await createFamily(server)).owner)
  await page.getByTestId('pet-card').first().click()

  for (const [recordType, rowName] of [
    ['dewormings', /^Drontal/],
    ['weights', /^12.4/],
    ['visits', /Otitis/],
    ['feeding_slots', /Pollo/]
  ] as const) {
    await click(page, t(`records:types.${recordType}.tab`), 'tab')
    await capture(page, recordType, { isFullHeight: true })
    await click(page, rowName)
    await capture(page, `${recordType}_detail`)
    await click(page, t('common:actions.back'))
    await click(page, t(`records:types.${recordType}.add`))
    await capture(page, `${recordType}_form`, { isFullHeight: true })
    await click(page, t('common:actions.close'))
  }
})

test('weight questions, offline', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { name: LONG_NAME, species: 'hamster' })
  const phone = await openPhone(household.owner)
  const { page } = phone
  await page.getByTestId('pet-card').click()
  await phone.goOffline()
  await click(page, t('records:types.weights.tab'), 'tab')
  await click(page, t('records:types.weights.add'))
  await click(page, t('weights:condition.title'))
  await capture(page, 'body_condition_sheet')
  await click(page, /^7/, 'radio')

  await page.getByRole('textbox').fill('385')
  await click(page, t('records:types.weights.save'))
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await capture(page, 'weights_question')
  await click(page, t('weights:warning.cancel'))
  await page.getByRole('textbox').fill('38,5')
  await click(page, t('records:types.weights.save'))
  await expect(page.getByRole('slider')).toBeVisible()
  await capture(page, 'weights_one_point_offline')
})

test('1,000 weights, as a viewer', async ({ server, openPhone, capture, t }) => {
  test.slow()
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets')
  for (let index = 0; index < 1000; index += 1) {
    const kg = 26 * (1 - Math.exp(-(index + 4) / 50)) + Math.sin(index / 45) + (index % 3) / 8
    const on = addToDate('2027-01-12', Math.round((index - 999) * 3.65), 'day')
    await household.createRecord('weights', { pet_id: pet.id, on, kg: kg.toFixed(2) })
  }
  const { page } = await openPhone(await household.addMember('viewer'))
  await page.getByTestId('pet-card').click()
  await click(page, t('records:types.weights.tab'), 'tab')
  await page.getByRole('slider').scrollIntoViewIfNeeded()
  await capture(page, 'weights_year_viewer')
  await click(page, t('weights:chart.ranges.all'), 'radio')
  await page.getByRole('slider').click()
  await capture(page, 'weights_1000_points_touched')
})

test('Agenda', async ({ server, openPhone, capture, t }) => {
  const { page } = await openPhone((await createFamily(server)).owner)
  await click(page, t('common:tabs.agenda'), 'tab')
  await expect(page.getByRole('heading', { name: t('agenda:sections.overdue') })).toBeVisible()
  await capture(page, 'agenda')
  await capture(page, 'agenda_full', { isFullHeight: true })
  await click(page, t('agenda:month.show'))
  await click(page, /\b12\b/, 'radio')
  await capture(page, 'agenda_month', { isFullHeight: true })
  await click(page, t('agenda:week.show'))
  await click(page, t('agenda:filters.allPets'))
  await capture(page, 'agenda_pet_sheet')
  await click(page, LONG_NAME, 'radio')
  await click(page, t('agenda:week.next'))
  await capture(page, 'agenda_filtered')
})

test('Agenda offline, as a viewer', async ({ server, openPhone, capture, t }) => {
  const phone = await openPhone(await (await createFamily(server)).addMember('viewer'))
  await expect(phone.page.getByTestId('pet-card').first()).toBeVisible()
  await phone.goOffline()
  await click(phone.page, t('common:tabs.agenda'), 'tab')
  await capture(phone.page, 'agenda_viewer_offline')
})

test('timeline', async ({ server, openPhone, capture, t }) => {
  const { page } = await openPhone((await createFamily(server)).owner)
  await page.getByTestId('pet-card').first().click()
  await click(page, t('records:pet.timeline'))
  await capture(page, 'timeline')
  await page.getByLabel(t('timeline:search')).fill('CITOLOGIA')
  await capture(page, 'timeline_search')
  await page.getByLabel(t('timeline:search')).fill('radiografía')
  await capture(page, 'timeline_no_results')
  await click(page, t('timeline:noResults.action'))
  await click(page, t('timeline:doses.title', { month: '' }))
  await capture(page, 'timeline_doses')
})
