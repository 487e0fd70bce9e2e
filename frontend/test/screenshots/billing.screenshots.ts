import type { Page } from '@playwright/test'

import { subscribeHousehold } from '../e2e/support/store_steps'
import { expect, test as baseTest } from './support/fixtures'

const PET_NAMES = ['Copito de Nieve Rincón Restrepo', 'Toby', 'Luna', 'Nina', 'Max', 'Kira', 'Lola']
const SPECIES = ['rabbit', 'dog', 'cat', 'bird', 'turtle', 'horse', 'hamster'] as const
const APPLE_STATUS = { billingRetry: 3, grace: 4 }

const click = (
  page: Page,
  name: string,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button'
) => page.getByRole(role, { name }).first().click()

const test = baseTest.extend<{ openPlan(page: Page): Promise<void> }>({
  openPlan: ({ t }, provide) =>
    provide(async (page) => {
      await click(page, t('common:tabs.settings'), 'tab')
      await page.getByRole('button', { name: new RegExp(`^${t('settings:plan')}`) }).click()
      await expect(page.getByText(t('plans:usage.title'))).toBeVisible()
    })
})

test('buying a plan', async ({ server, openPhone, openPlan, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets')
  const phone = await openPhone(household.owner, { script: { isStoreAvailable: false } })
  const { page } = phone
  const subscribe = () => click(page, t('plans:offers.subscribe', { plan: '' }))
  await openPlan(page)
  await expect(page.getByText(t('plans:offers.unavailable'))).toBeVisible()
  await capture(page, 'store_unavailable')
  await phone.setScript({ isStoreAvailable: true })
  await click(page, t('common:actions.retry'))
  await expect(page.getByRole('radio', { name: 'Premium' })).toBeVisible()
  await capture(page, 'free')
  await click(page, t('plans:periods.yearly'), 'radio')
  await capture(page, 'free_yearly', { isFullHeight: true })

  for (const purchaseOutcome of ['cancelled', 'other_household', 'pending'] as const) {
    await phone.setScript({ purchaseOutcome })
    await subscribe()
    await page.getByText(t(`plans:outcomes.${purchaseOutcome}`)).scrollIntoViewIfNeeded()
    await capture(page, `purchase_${purchaseOutcome}`)
  }

  await phone.setScript({ purchaseOutcome: 'purchased' })
  await server.overrideSettings({ APP_STORE_KEY_ID: '' })
  await subscribe()
  await page.getByRole('button', { name: t('plans:offers.confirm') }).scrollIntoViewIfNeeded()
  await capture(page, 'purchase_unconfirmed')
  await server.overrideSettings({ APP_STORE_KEY_ID: 'development' })
  await click(page, t('plans:offers.confirm'))
  await expect(page.getByText(t('plans:outcomes.active'))).toBeVisible()
  await capture(page, 'purchase_active')

  await click(page, 'Premium', 'radio')
  await click(page, t('plans:offers.change', { plan: '' }))
  await capture(page, 'change_question')
})

test('subscription states', async ({ server, openPhone, openPlan, capture, t }) => {
  const household = await server.createHousehold()
  for (const [name, purchase] of Object.entries({
    cancelled: { will_renew: false },
    suspended: { status: APPLE_STATUS.billingRetry },
    grace: { status: APPLE_STATUS.grace }
  })) {
    await subscribeHousehold(server, household, purchase)
    const { page } = await openPhone(household.owner)
    await openPlan(page)
    await expect(page.getByRole('radio', { name: 'Premium' }).last()).toBeVisible()
    await capture(page, `subscription_${name}`)
  }

  const viewerPhone = await openPhone(await household.addMember('viewer'))
  await openPlan(viewerPhone.page)
  await expect(viewerPhone.page.getByText(t('plans:payment.grace.title'))).toBeVisible()
  await capture(viewerPhone.page, 'viewer')
})

test('after a downgrade', async ({ server, openPhone, openPlan, capture, t }) => {
  const household = await server.createHousehold({ plan: 'premium' })
  for (const [index, name] of PET_NAMES.entries()) {
    const pet = await household.createRecord('pets', { name, species: SPECIES[index] })
    const treatment = { pet_id: pet.id, start: '2027-01-15', end: '2027-01-20' }
    if (index < 6) await household.createRecord('treatments', treatment)
  }
  const viewer = await household.addMember('viewer')
  await household.addMember('recorder', 'Marta')
  await household.setPlan('premium', '2027-01-01T00:00:00Z')

  const viewerPage = (await openPhone(viewer)).page
  await expect(viewerPage.getByText(t('plans:treatmentWarning.title'))).toBeVisible()
  await capture(viewerPage, 'downgrade_viewer')

  const phone = await openPhone(household.owner)
  const { page } = phone
  await expect(page.getByText(t('plans:treatmentWarning.title'))).toBeVisible()
  await capture(page, 'downgrade_owner')
  await click(page, t('plans:selection.open'))
  await capture(page, 'selection')
  await click(page, 'Lola', 'checkbox')
  await capture(page, 'selection_excess')
  await click(page, 'Toby', 'checkbox')
  await click(page, t('plans:selection.save'))
  await capture(page, 'selection_question')
  await click(page, t('common:actions.cancel'))
  await phone.goOffline()
  await capture(page, 'selection_offline')
  await click(page, t('common:actions.back'))
  await openPlan(page)
  await capture(page, 'offline_over_limit')
})

test('expenses', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const toby = await household.createRecord('pets')
  const rabbit = await household.createRecord('pets', { name: PET_NAMES[0], species: 'rabbit' })
  const { page } = await openPhone(household.owner)
  await page.getByTestId('pet-card').filter({ hasText: 'Toby' }).click()
  await click(page, t('records:types.expenses.tab'), 'tab')
  await capture(page, 'expenses_empty')
  await click(page, t('records:types.expenses.add'))
  await page.getByLabel(t('expenses:fields.amount')).fill('45,5')
  await click(page, t('records:types.expenses.save'))
  await capture(page, 'expense_form_errors')
  await page.getByLabel(t('expenses:fields.amount')).fill('85 mil')
  await click(page, t('expenses:categories.vet'), 'radio')
  await page.getByLabel(t('expenses:fields.note')).fill('Consulta por otitis y citología del oído')
  await capture(page, 'expense_form')
  await click(page, t('records:types.expenses.save'))

  for (const [pet, on, amount_cop, category] of [
    [toby, '2026-08-08', 142_000, 'food'],
    [toby, '2026-10-03', 1_320_000, 'vet'],
    [toby, '2026-11-23', 555_000, 'grooming'],
    [toby, '2026-12-08', 298_000, 'food'],
    [toby, '2027-01-08', 142_000, 'food'],
    [toby, '2027-01-12', 38_900, 'medicine'],
    [rabbit, '2027-01-04', 119_900, 'accessories']
  ] as const) {
    await household.createRecord('expenses', { pet_id: pet.id, on, amount_cop, category })
  }
  await expect(page.getByText(t('expenses:count', { count: 7 }))).toBeVisible()
  await capture(page, 'expenses_free')
  await click(page, 'otitis')
  await capture(page, 'expense_detail')
  await click(page, t('common:actions.back'))
  await click(page, t('expenses:totals.link'))
  await capture(page, 'totals_locked')

  await household.setPlan('standard')
  await expect(page.getByText(t('expenses:totals.byPet'))).toBeVisible()
  await capture(page, 'totals', { isFullHeight: true })
  await click(page, 'Toby', 'radio')
  await click(page, t('expenses:totals.units.year'), 'radio')
  await click(page, t('expenses:totals.previous.year'))
  await capture(page, 'totals_pet_year', { isFullHeight: true })
  await click(page, t('common:actions.back'))
  await page.getByText(t('expenses:totals.open')).scrollIntoViewIfNeeded()
  await capture(page, 'expenses_paid')
})

test('totals and book offline', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold({ plan: 'standard' })
  const { id: pet_id } = await household.createRecord('pets')
  await household.createRecord('expenses', { pet_id, on: '2027-01-08', amount_cop: 142_000 })
  const phone = await openPhone(household.owner)
  const { page } = phone
  await expect(page.getByTestId('pet-card')).toBeVisible()
  await phone.goOffline()
  await page.getByTestId('pet-card').click()
  await click(page, t('records:types.stamps.tab'), 'tab')
  await click(page, t('stamps:album.openBook'))
  await capture(page, 'book_not_downloaded')
  await click(page, t('common:actions.back'))
  await click(page, t('records:types.expenses.tab'), 'tab')
  await capture(page, 'totals_not_downloaded')

  await phone.goOnline()
  await expect(page.getByTestId('period-total')).toBeVisible()
  await phone.goOffline()
  await click(page, t('records:types.expenses.add'))
  await page.getByLabel(t('expenses:fields.amount')).fill('85 mil')
  await click(page, t('expenses:categories.vet'), 'radio')
  await click(page, t('records:types.expenses.save'))
  await page.getByText(t('expenses:totals.open')).scrollIntoViewIfNeeded()
  await capture(page, 'expenses_pending')
  await click(page, t('expenses:totals.open'))
  await capture(page, 'totals_pending')
  await click(page, t('common:actions.back'))
  await click(page, t('records:types.weights.tab'), 'tab')
  await click(page, t('records:types.weights.add'))
  await page.getByRole('textbox').first().fill('12')
  await click(page, t('records:types.weights.save'))
  await click(page, t('records:types.stamps.tab'), 'tab')
  await click(page, t('stamps:album.openBook'))
  await capture(page, 'book_pending')
})
