import { readFileSync } from 'node:fs'

import type { Page } from '@playwright/test'
import { PDFDocument } from 'pdf-lib/cjs'

import { expect, test } from './support/fixtures'

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click()
const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true })

async function openShareRecord(page: Page): Promise<void> {
  await page.getByTestId('pet-card').click()
  await clickButton(page, 'Share with the vet')
}

async function savePdf(page: Page): Promise<PDFDocument> {
  await expect(page.getByTestId('pdf-page').first()).toBeVisible({ timeout: 30_000 })
  const download = page.waitForEvent('download')
  await clickButton(page, 'Save or share')
  return PDFDocument.load(readFileSync(await (await download).path()))
}

test('acceptance 9: a free link lasts 7 days, shows the card without sign-in and can be revoked', async ({
  server,
  openPhone,
  openBrowserPage
}) => {
  const household = await server.createHousehold()
  const pet = await household.createRecord('pets', { name: 'Toby', allergies: ['Ivermectin'] })
  await household.createRecord('vaccines', { pet_id: pet.id, schedule_code: 'rabies' })
  const phone = await openPhone(household.owner)

  await openShareRecord(phone.page)
  await clickButton(phone.page, 'Create link')
  await expect(phone.page.getByText('New link')).toBeVisible()
  await clickButton(phone.page, 'Create link')
  await clickButton(phone.page, 'Share link')
  await expect(getVisibleText(phone.page, 'Expires in 7 days (Jan 21)')).toBeVisible()

  const [message] = (await phone.getDeviceCalls()).sharedTexts
  const vetPage = await openBrowserPage(/http\S+$/.exec(message!)![0])
  await expect(vetPage.getByRole('heading', { name: 'Toby' })).toBeVisible()
  await expect(vetPage.getByText('Vaccination card')).toBeVisible()
  await expect(vetPage.getByText('Ivermectin')).toBeVisible()
  await expect(vetPage.getByRole('row', { name: /Rabies/ })).toBeVisible()

  await clickButton(phone.page, /Revoke link/)
  await clickButton(phone.page, 'Revoke')
  await expect(phone.page.getByText('Link revoked')).toBeVisible()
  await vetPage.reload()
  await expect(vetPage.getByText('This link is no longer available')).toBeVisible()
})

test('a viewer saves the record of a pet with an emoji name as a PDF', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold({ plan: 'standard' })
  await household.createRecord('pets', { name: 'Ñoño 🐶' })
  const { page } = await openPhone(await household.addMember('viewer', 'Marta'))

  await openShareRecord(page)
  await clickButton(page, /Record as a PDF/)
  await clickButton(page, /Full history/)

  expect((await savePdf(page)).getTitle()).toBe('Ñoño 🐶 · Full history · AlPelo')
})

test('the top plan saves a one-page yearly report from Settings', async ({ server, openPhone }) => {
  const household = await server.createHousehold({ plan: 'premium' })
  await household.createRecord('pets', { name: 'Toby', birth_date: '2024-03-01' })
  const { page } = await openPhone(household.owner)

  await page.getByRole('tab', { name: 'Settings' }).click()
  await clickButton(page, /Yearly report/)
  await clickButton(page, /Create the 2026 report/)

  expect((await savePdf(page)).getPageCount()).toBe(1)
})
