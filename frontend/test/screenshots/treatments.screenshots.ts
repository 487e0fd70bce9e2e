import type { Page } from '@playwright/test'

import type { TestClock } from '../e2e/support/test_clock'
import type { TestServer } from '../e2e/support/test_server'
import { expect, test } from './support/fixtures'

test.use({ now: '2027-01-12T07:00:00-05:00' })

const LONG_MEDICINE = 'Amoxicilina con ácido clavulánico, suspensión oral'

const click = (page: Page, name: string) => page.getByRole('button', { name }).first().click()
const getRow = (page: Page, index: number) =>
  page.getByTestId('dose-row').filter({ visible: true }).nth(index)
const openRow = (page: Page, index: number) =>
  getRow(page, index).getByRole('button').first().click()
const pressGive = (page: Page, index: number) =>
  getRow(page, index).getByRole('button').last().click()

const hideNotifications = (page: Page) =>
  page.addStyleTag({ content: '[data-testid=notification-toast] { display: none !important }' })

/** On the third day of Toby's course, Today holds a given, a due and a later dose. */
async function createFamily(server: TestServer, clock: TestClock) {
  const household = await server.createHousehold({ name: 'Casa Rincón', plan: 'premium' })
  const recorder = await household.addMember('recorder', 'Andrés')
  const toby = await household.createRecord('pets', { allergies: ['ivermectina'] })
  const luna = await household.createRecord('pets', { name: 'Luna', species: 'cat' })
  const course = { start: '2027-01-12', end: '2027-01-18' }
  await household.createRecord('treatments', {
    pet_id: toby.id,
    times: ['08:00', '20:00'],
    ...course
  })
  const doses = await household.listRecords('doses')
  await clock.setTime('2027-01-14T09:41:00-05:00')
  await recorder.send('post', `/doses/${doses[1]!.id}/skip`, { reason: 'Tiene vómito' })
  for (const dose of [doses[0]!, doses[3]!, doses[4]!]) {
    const given_at = new Date(Date.parse(dose.due_at) + 4 * 60_000).toISOString()
    await recorder.send('post', `/doses/${dose.id}/give`, { given_at })
  }
  await household.createRecord('treatments', {
    pet_id: luna.id,
    medicine: 'Gotas óticas',
    dose: '3 gotas',
    route: 'topical',
    times: ['10:00'],
    ...course
  })
  return { household, recorder, toby, luna }
}

test('giving', async ({ server, clock, openPhone, capture, t }) => {
  const { household, recorder } = await createFamily(server, clock)
  const phone = await openPhone(household.owner)
  const { page } = phone
  const captureDialog = async (title: string, name: string) => {
    await expect(page.getByRole('alertdialog', { name: title })).toBeVisible()
    await capture(page, name)
  }
  await expect(getRow(page, 2)).toBeVisible()
  await capture(page, 'today')

  await pressGive(page, 1)
  await captureDialog(t('treatments:guide.title'), 'first_give')
  await click(page, t('treatments:guide.confirm'))
  await expect(page.getByRole('button', { name: t('common:actions.undo') })).toBeVisible()
  await capture(page, 'given')

  await pressGive(page, 2)
  await captureDialog(t('treatments:early.title'), 'early')
  await click(page, t('treatments:give.anyway'))
  await captureDialog(t('treatments:tooClose.title'), 'too_close')
  await click(page, t('common:actions.cancel'))

  await hideNotifications(page)
  await clock.setTime('2027-01-14T20:02:00-05:00')
  await phone.goOffline()
  await pressGive(page, 2)
  await captureDialog(t('treatments:offline.title'), 'offline')
  const doses = await household.listRecords('doses')
  const eveningDose = doses.find(({ due_at }) => due_at === '2027-01-15T01:00:00Z')!
  await recorder.send('post', `/doses/${eveningDose.id}/give`, {})
  await phone.goOnline()
  await click(page, t('common:actions.retry'))
  await captureDialog(t('treatments:alreadyGiven.title', { name: 'Andrés' }), 'already_given')
})

test('dose page', async ({ server, clock, openPhone, capture, t }) => {
  const { household } = await createFamily(server, clock)
  const phone = await openPhone(household.owner)
  const { page } = phone
  await openRow(page, 0)
  await capture(page, 'dose_given')
  await click(page, t('common:actions.back'))
  await openRow(page, 1)
  await expect(page.getByText(t('treatments:freshness.fresh'))).toBeVisible()
  await capture(page, 'dose_pending')
  await click(page, t('treatments:skip.action'))
  await capture(page, 'skip_form')
  await click(page, t('treatments:skip.reasons.vetAdvice'))
  await click(page, t('treatments:skip.save'))
  await expect(page.getByRole('button', { name: t('treatments:undo.action') })).toBeVisible()
  await capture(page, 'dose_skipped')
  await click(page, t('common:actions.back'))

  await hideNotifications(page)
  await clock.setTime('2027-01-15T00:30:00-05:00')
  await expect(page.getByText(t('treatments:status.missed'))).toBeVisible()
  await capture(page, 'today_after_midnight')
  await pressGive(page, 0)
  await expect(page.getByRole('dialog')).toBeVisible()
  await capture(page, 'missed_choices')
  await click(page, t('treatments:late.action'))
  await capture(page, 'late_form')
  await click(page, t('common:actions.close'))

  await openRow(page, 1)
  await phone.goOffline()
  await expect(page.getByText(t('treatments:freshness.stale'))).toBeVisible()
  await capture(page, 'dose_offline')
  const [treatment] = await household.listRecords('treatments')
  await household.owner.send('patch', `/treatments/${treatment!.id}`, { times: ['09:00'] })
  await phone.goOnline()
  await expect(page.getByText(t('treatments:cancelled.title'))).toBeVisible()
  await capture(page, 'dose_cancelled')
})

test('treatments', async ({ server, clock, openPhone, capture, t }) => {
  const { household, toby } = await createFamily(server, clock)
  const pastCourse = { medicine: 'Meloxicam', start: '2026-11-02', end: '2026-11-06' }
  await household.createRecord('treatments', { pet_id: toby.id, ...pastCourse })
  const phone = await openPhone(household.owner)
  const { page } = phone
  await page.getByTestId('pet-card').first().click()
  await page.getByRole('tab', { name: t('records:types.treatments.tab') }).click()
  await capture(page, 'tab', { isFullHeight: true })

  await click(page, t('treatments:course.running', { dayNumber: 3, dayCount: 7 }))
  await capture(page, 'detail', { isFullHeight: true })
  await click(page, t('treatments:list.seeAll'))
  await capture(page, 'upcoming_doses')
  await page.getByRole('radio', { name: t('treatments:list.history') }).click()
  await capture(page, 'dose_history')
  await click(page, t('common:actions.back'))
  await phone.goOffline()
  await click(page, t('treatments:stop.action'))
  await capture(page, 'stop')
  await page.getByRole('alertdialog').getByRole('button').first().click()
  await expect(page.getByText(t('treatments:pendingEdit.updated'))).toBeVisible()
  await capture(page, 'detail_stopped_pending', { isFullHeight: true })
})

test('form', async ({ server, clock, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { name: 'Copito de Nieve Rincón', species: 'rabbit' })
  await clock.setTime('2027-01-14T13:10:00-05:00')
  const phone = await openPhone(household.owner)
  const { page } = phone
  const choose = (name: string) => page.getByRole('radio', { name }).click()
  await page.getByTestId('pet-card').click()
  await page.getByRole('tab', { name: t('records:types.treatments.tab') }).click()
  await capture(page, 'tab_empty')
  await click(page, t('records:types.treatments.add'))
  await click(page, t('records:types.treatments.save'))
  await capture(page, 'form_errors', { isFullHeight: true })

  const fill = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text)
  await fill(t('treatments:fields.medicine'), LONG_MEDICINE)
  await fill(t('treatments:fields.dose'), '1,5 ml con jeringa')
  await fill(t('treatments:fields.instructions'), 'Agitar bien y dar después de comer')
  await choose(t('treatments:routes.oral'))
  await choose(t('treatments:form.everyHours', { count: 8 }))
  await click(page, t('treatments:form.timeNumber', { number: 1 }))
  await phone.confirmPicker('06:00')
  await click(page, t('treatments:fields.end'))
  await phone.confirmPicker('2027-01-23')
  await choose(t('treatments:earlier.open'))
  await capture(page, 'form', { isFullHeight: true })
  await phone.goOffline()
  await click(page, t('records:types.treatments.save'))
  await expect(getRow(page, 0)).toBeVisible()
  await capture(page, 'tab_pending')
})

test('viewer', async ({ server, clock, openPhone, capture }) => {
  const { household } = await createFamily(server, clock)
  const { page } = await openPhone(await household.addMember('viewer', 'Marta'))
  await expect(getRow(page, 2)).toBeVisible()
  await capture(page, 'today_viewer')
})
