import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'

const SERVER_ERROR = { status: 503, body: '' }

/** Makes every further read of cached records stay pending or fail. */
function breakCacheReads(page: Page, outcome: 'pending' | 'failed'): Promise<void> {
  return page.evaluate((readOutcome) => {
    window.previewDevice.storage.multiGet = () =>
      readOutcome === 'pending' ? new Promise(() => {}) : Promise.reject(new Error('Read failed'))
  }, outcome)
}

/** Leaves the phone as it is right after signing in: with a session and no records. */
function clearCache(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { storage } = window.previewDevice
    await storage.multiRemove([...(await storage.getAllKeys())])
  })
}

test('first sync', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const phone = await openPhone(household.owner)
  const { page } = phone
  await expect(page.getByText(t('home:empty.title'))).toBeVisible()

  await page.route('**/api/sync?*', () => undefined)
  await clearCache(page)
  await phone.restart()
  await expect(page.getByText(t('sync:firstSync.title'))).toBeVisible()
  await capture(page, 'first_sync')

  await page.route('**/api/sync?*', (route) => route.fulfill(SERVER_ERROR))
  await phone.restart()
  await expect(page.getByText(t('sync:failed'))).toBeVisible()
  await capture(page, 'first_sync_error')

  await phone.goOffline()
  await page.unrouteAll()
  await phone.restart()
  await expect(page.getByText(t('common:states.offlineTitle'))).toBeVisible()
  await capture(page, 'first_sync_offline')
})

test('records that are loading or unreadable', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets')
  await household.createRecord('expenses', { pet_id: pet.id })
  const phone = await openPhone(household.owner)
  const { page } = phone
  const openExpenses = async (outcome: 'pending' | 'failed') => {
    await expect(page.getByTestId('pet-card')).toBeVisible()
    await phone.restart()
    await page.getByTestId('pet-card').click()
    await expect(page.getByText(t('vaccines:unrecorded')).first()).toBeVisible()
    await breakCacheReads(page, outcome)
    await page.getByRole('tab', { name: t('records:types.expenses.tab') }).click()
  }

  await openExpenses('pending')
  await expect(page.getByLabel(t('common:states.loading'))).toBeVisible()
  await capture(page, 'records_loading')

  await phone.restart()
  await openExpenses('failed')
  await expect(page.getByText(t('common:states.errorTitle'))).toBeVisible()
  await capture(page, 'records_error', { isFullHeight: true })
})

test('a record that someone else deleted', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets')
  const { page } = await openPhone(await household.addMember('viewer'))
  await page.getByTestId('pet-card').click()
  await expect(page.getByText(t('vaccines:unrecorded')).first()).toBeVisible()
  await capture(page, 'record_as_viewer')

  await household.owner.send('delete', `/pets/${pet.id}`)
  await expect(page.getByText(t('records:missing.title'))).toBeVisible()
  await capture(page, 'record_missing')
})

test('crash page', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(null)
  await phone.page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('Read failed')
    }
  })
  await phone.restart()
  await expect(phone.page.getByText(t('sync:errors.crash'))).toBeVisible()
  await capture(phone.page, 'crash')
})
