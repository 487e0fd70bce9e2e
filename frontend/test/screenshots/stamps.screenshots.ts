import type { Page } from '@playwright/test'

import type { Schemas } from '@/domain/records'

import { buildStamp, loadCatalog } from '../support/row_builders'
import { expect, test } from './support/fixtures'

const catalog = loadCatalog()

async function openStampsTab(page: Page, tabName: string): Promise<void> {
  await page.getByTestId('pet-card').first().click()
  await page.getByRole('tab', { name: tabName }).click()
  await expect(page.getByRole('progressbar').first()).toBeVisible()
}

test('album and milestones', async ({ server, openPhone, capture, t, language }) => {
  await server.runManagementCommand('seed_demo')
  const phone = await openPhone(await server.createUser({ email: 'camila@example.com' }))
  const { page } = phone
  const getTitle = (code: string) =>
    String(catalog.stamps.find((stamp) => stamp.code === code)?.title[language])
  const closeSheet = () =>
    page.getByRole('dialog').getByLabel(t('common:actions.close')).last().click()
  await openStampsTab(page, t('records:types.stamps.tab'))
  await capture(page, 'album')
  await capture(page, 'album_full_height', { isFullHeight: true })

  for (const [code, name] of [
    ['dog_photo', 'locked_slot'],
    ['dog_vaccine', 'earned_stamp']
  ] as const) {
    await page.getByRole('button', { name: getTitle(code) }).click()
    await capture(page, name)
    await closeSheet()
  }

  await page.getByRole('radio', { name: t('stamps:views.milestones') }).click()
  await capture(page, 'milestones', { isFullHeight: true })
  await phone.goOffline()
  await page.getByRole('button', { name: getTitle('first_friend') }).click()
  await capture(page, 'claim')
  await page.getByRole('button', { name: t('stamps:claim.confirm') }).click()
  await expect(page.getByRole('button', { name: t('stamps:claim.changeDate') })).toBeVisible()
  await capture(page, 'claim_pending_sync')
})

test('empty album of a viewer', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { name: 'Doña Maximiliana del Carmen', species: 'turtle' })
  const { page } = await openPhone(await household.addMember('viewer'))

  await openStampsTab(page, t('records:types.stamps.tab'))
  await capture(page, 'viewer_empty_album', { isFullHeight: true })
})

test('celebration', async ({ server, openPhone, capture }) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets', { name: 'Maximiliano' })
  const { page } = await openPhone(household.owner)
  await expect(page.getByTestId('pet-card')).toBeVisible()

  await household.createRecord('vaccines', { pet_id: pet.id })
  await expect(page.getByTestId('stamp-celebration')).toBeVisible()
  await capture(page, 'celebration')

  await expect(page.getByTestId('stamp-celebration')).toBeHidden()
  await page.getByTestId('pet-card').click()
  await household.createRecord('weights', { pet_id: pet.id })
  await expect(page.getByTestId('stamp-celebration')).toBeVisible()
  await capture(page, 'celebration_on_pet_record')
})

test('every stamp of the catalog', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold({ plan: 'premium' })
  const stamps: Schemas['Stamp'][] = []
  for (const { species, codes } of catalog.stamp_slots) {
    const pet = await household.createRecord('pets', {
      species,
      name: t(`common:species.${species}`)
    })
    const owner = { household_id: household.id, pet_id: pet.id }
    stamps.push(...['rescued', 'welcome', ...codes].map((code) => buildStamp({ ...owner, code })))
  }
  const phone = await openPhone(household.owner)
  const { page } = phone
  await page.route('**/api/sync?*', async (route) => {
    const syncPage = (await (await route.fetch()).json()) as Schemas['SyncPage']
    await route.fulfill({ json: { ...syncPage, changes: { ...syncPage.changes, stamps } } })
  })
  await phone.restart()

  await page.getByRole('tab', { name: t('common:tabs.pets') }).click()
  for (const { species, codes } of catalog.stamp_slots) {
    await page.setViewportSize({ ...page.viewportSize()!, height: 760 + codes.length * 58 })
    await page
      .getByRole('button', { name: new RegExp(`^${t(`common:species.${species}`)}\\b`) })
      .click()
    await page.getByRole('tab', { name: t('records:types.stamps.tab') }).click()
    await expect(page.getByText(t('stamps:album.complete'))).toBeVisible()
    await capture(page, `full_album_${species}`)
    await page.getByRole('button', { name: t('common:actions.back') }).click()
  }
})
