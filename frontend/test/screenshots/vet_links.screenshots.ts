import type { Page } from '@playwright/test'

import type { Schemas } from '@/domain/records'

import { expect, test } from './support/fixtures'

const PDF_TIMEOUT_MS = 30_000
const SERVER_ERROR = { status: 503, body: '' }

const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click()
const waitForText = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()

test('a link on the free plan', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { name: 'Maximiliano de los Ángeles', allergies: ['Pollo'] })
  const phone = await openPhone(household.owner)
  const { page } = phone
  await page.getByTestId('pet-card').click()

  await page.route('**/api/vet-links?*', () => undefined)
  await clickButton(page, t('records:pet.share'))
  await waitForText(page, t('vet_links:list.title'))
  await capture(page, 'list_loading')

  await page.unrouteAll()
  await phone.goOffline()
  await waitForText(page, t('vet_links:list.offline'))
  await capture(page, 'list_offline')

  await page.route('**/api/vet-links?*', (route) => route.fulfill(SERVER_ERROR))
  await phone.goOnline()
  await waitForText(page, t('sync:errors.serverUnavailable'))
  await capture(page, 'list_error')

  await page.unrouteAll()
  await clickButton(page, t('common:actions.retry'))
  await waitForText(page, t('vet_links:list.emptyTitle'))
  await capture(page, 'list_empty', { isFullHeight: true })

  await clickButton(page, t('vet_links:create'))
  await waitForText(page, t('vet_links:form.title'))
  await capture(page, 'form_free', { isFullHeight: true })

  await page.getByRole('radio', { name: t('reports:scopes.full.name') }).click()
  await waitForText(page, t('plans:upgrade.title'))
  await capture(page, 'form_locked_scope')

  await clickButton(page, t('common:actions.notNow'))
  await clickButton(page, t('vet_links:form.submit'))
  await waitForText(page, t('vet_links:link.share'))
  await capture(page, 'link', { isFullHeight: true })

  await clickButton(page, t('vet_links:revoke.action'))
  await waitForText(page, t('vet_links:revoke.title'))
  await capture(page, 'link_revoke')

  await clickButton(page, t('common:actions.cancel'))
  await clickButton(page, t('common:actions.back'))
  await clickButton(page, t('vet_links:create'))
  await waitForText(page, t('vet_links:form.title'))
  await capture(page, 'form_replacing')

  await clickButton(page, t('vet_links:form.submit'))
  await waitForText(page, t('vet_links:replace.confirm'))
  await capture(page, 'form_replacing_confirmation')
})

test('links on a paid plan, and the vet page', async ({
  server,
  openPhone,
  openBrowserPage,
  capture,
  t
}) => {
  await server.runManagementCommand('seed_demo')
  const owner = await server.createUser({ email: 'camila@example.com' })
  const { household_ids } = (await owner.send('get', '/me')) as Schemas['Account']
  const { changes } = (await owner.send(
    'get',
    `/sync?household_id=${household_ids[0]}`
  )) as Schemas['SyncPage']
  const pet = changes.pets!.find(({ name }) => name === 'Toby')!
  const createLink = async (fields: Omit<Schemas['VetLinkRequest'], 'pet_id'>) =>
    (await owner.send('post', '/vet-links', {
      pet_id: pet.id,
      ...fields
    })) as Schemas['CreatedVetLink']
  await createLink({ scope: 'card', days: 1 })
  await createLink({ scope: 'summary', days: 7, recipient_name: 'Guardería Patitas' })
  const { link, url } = await createLink({
    scope: 'full',
    days: 30,
    recipient_name: 'Dra. Paz, Clínica Veterinaria El Parque'
  })

  const vetPage = await openBrowserPage(url)
  await vetPage.setViewportSize({ ...vetPage.viewportSize()!, height: 3200 })
  await capture(vetPage, 'vet_page')

  const { page } = await openPhone(owner)
  await page.getByTestId('pet-card').filter({ hasText: 'Toby' }).click()
  await clickButton(page, t('records:pet.share'))
  await waitForText(page, link.recipient_name)
  await capture(page, 'list', { isFullHeight: true })

  await clickButton(page, link.recipient_name)
  await waitForText(page, t('vet_links:link.otherPhoneTitle'))
  await capture(page, 'link_from_other_phone')

  await clickButton(page, t('common:actions.back'))
  await owner.send('delete', `/vet-links/${link.id}`)
  await clickButton(page, link.recipient_name)
  await waitForText(page, t('vet_links:link.endedTitle'))
  await capture(page, 'link_ended')

  await vetPage.setViewportSize(page.viewportSize()!)
  await vetPage.reload()
  await capture(vetPage, 'vet_page_unavailable')

  await clickButton(page, t('common:actions.done'))
  await clickButton(page, t('vet_links:create'))
  await waitForText(page, t('vet_links:form.title'))
  await capture(page, 'form_paid')
})

test('the record as a PDF, for a recorder', async ({ server, openPhone, capture, t }) => {
  await server.runManagementCommand('seed_demo')
  const { page } = await openPhone(await server.createUser({ email: 'andres@example.com' }))
  await page.getByTestId('pet-card').filter({ hasText: 'Toby' }).click()

  await clickButton(page, t('records:pet.share'))
  await waitForText(page, t('reports:record.title'))
  await capture(page, 'list_for_recorder')

  await clickButton(page, t('reports:record.title'))
  await waitForText(page, t('reports:record.chooseScope'))
  await capture(page, 'pdf_scopes')

  await page.route('**/api/reports/*', (route) => route.fulfill({ json: { status: 'rendering' } }))
  await clickButton(page, t('reports:scopes.full.name'))
  await waitForText(page, t('reports:progress.steps.rendering'))
  await capture(page, 'pdf_progress')

  await page.route('**/api/reports/*', (route) => route.fulfill({ json: { status: 'failed' } }))
  await waitForText(page, t('reports:progress.failed'))
  await capture(page, 'pdf_failed')

  await page.unrouteAll()
  await clickButton(page, t('common:actions.retry'))
  await expect(page.getByTestId('pdf-page').first()).toBeVisible({ timeout: PDF_TIMEOUT_MS })
  await capture(page, 'pdf_ready')
})

test('the yearly report', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const { page } = await openPhone(household.owner)
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click()

  await clickButton(page, t('reports:yearly.title'))
  await waitForText(page, t('reports:yearly.heading'))
  await capture(page, 'yearly_locked')

  await household.setPlan('premium')
  await waitForText(page, t('reports:yearly.emptyTitle'))
  await capture(page, 'yearly_empty')

  await household.createRecord('pets', { name: 'Toby', birth_date: '2020-03-01' })
  await household.createRecord('pets', { name: 'Maximiliano de los Ángeles', species: 'cat' })
  await waitForText(page, 'Maximiliano')
  await capture(page, 'yearly')

  await clickButton(page, 'Toby')
  await expect(page.getByTestId('pdf-page')).toBeVisible({ timeout: PDF_TIMEOUT_MS })
  await capture(page, 'yearly_ready')
})
