import type { Page } from '@playwright/test'

import { SAMPLE_IMAGE_BYTES } from '../e2e/support/sample_files'
import { expect, test } from './support/fixtures'

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click()
}

test('the settings of an owner', async ({ server, openPhone, capture, t }) => {
  const owner = await server.createUser({ name: 'María Fernanda Rincón Echeverri' })
  const household = await server.createHousehold({ owner, plan: 'standard' })
  const photoKey = await household.uploadFile(SAMPLE_IMAGE_BYTES, 'image/jpeg')
  await household.createRecord('pets', { photo_key: photoKey })
  const { page } = await openPhone(owner)
  async function capturePage(rowName: string, name: string, exitName: string): Promise<void> {
    await pressButton(page, rowName)
    await expect(page.getByRole('button', { name: exitName }).last()).toBeVisible()
    await capture(page, name)
    await pressButton(page, exitName)
  }

  await page.getByRole('tab', { name: t('common:tabs.settings') }).click()
  await expect(page.getByText(owner.email)).toBeVisible()
  await capture(page, 'settings')
  await capture(page, 'settings_full', { isFullHeight: true })

  await capturePage(owner.email, 'display_name', t('common:actions.close'))
  await capturePage(t('settings:notifications.title'), 'notifications', t('common:actions.back'))
  await capturePage(t('settings:language.title'), 'language', t('common:actions.close'))
  await capturePage(t('settings:feedback.title'), 'feedback', t('common:actions.close'))
  await capturePage(t('settings:disclaimer.title'), 'disclaimer', t('common:actions.ok'))
  await capturePage(t('settings:signOut.title'), 'sign_out', t('common:actions.cancel'))
  await capturePage(t('settings:deletion.title'), 'deletion_blocked', t('common:actions.back'))

  await pressButton(page, t('settings:export.title'))
  await expect(page.getByText(t('settings:export.heading'))).toBeVisible()
  await capture(page, 'export')

  let resumeRequests = (): void => undefined
  const requestsResumed = new Promise<void>((resolve) => (resumeRequests = resolve))
  await page.route('**/api/me', (route) => requestsResumed.then(() => route.continue()))
  await pressButton(page, t('settings:export.start'))
  await expect(page.getByText(t('settings:export.keepOpen'))).toBeVisible()
  await capture(page, 'export_running')
  resumeRequests()
  await expect(page.getByText(t('settings:export.finished'))).toBeVisible()
  await capture(page, 'export_finished')
})

test('the settings of a viewer with problems', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const viewer = await household.addMember('viewer')
  const phone = await openPhone(viewer, { script: { notificationPermission: 'denied' } })
  const { page } = phone

  await page.getByRole('tab', { name: t('common:tabs.settings') }).click()
  await expect(page.getByText(t('settings:notifications.status.denied'))).toBeVisible()
  await capture(page, 'settings_viewer')

  await pressButton(page, t('settings:notifications.title'))
  await expect(page.getByText(t('settings:notifications.disabled'))).toBeVisible()
  await capture(page, 'notifications_denied')
  await pressButton(page, t('common:actions.back'))

  await pressButton(page, t('settings:deletion.title'))
  await expect(page.getByText(t('settings:deletion.heading'))).toBeVisible()
  await capture(page, 'deletion')
  await pressButton(page, t('settings:deletion.submit'))
  await expect(page.getByText(t('settings:deletion.confirmTitle'))).toBeVisible()
  await capture(page, 'deletion_confirmation')
  await pressButton(page, t('common:actions.cancel'))

  await phone.goOffline()
  await pressButton(page, t('settings:deletion.export.title'))
  await pressButton(page, t('settings:export.start'))
  await expect(page.getByText(t('settings:export.failed'))).toBeVisible()
  await capture(page, 'export_offline')
})

test('the settings of a user without a household', async ({ server, openPhone, capture, t }) => {
  const user = await server.createUser()
  const { page } = await openPhone(user)

  await pressButton(page, t('household:setup.account'))

  await expect(page.getByText(user.email)).toBeVisible()
  await capture(page, 'settings_without_household')
})
