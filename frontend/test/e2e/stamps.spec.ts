import type { Page } from '@playwright/test'

import { expect, test } from './support/fixtures'

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click()

async function openStampsTab(page: Page): Promise<void> {
  await page.getByTestId('pet-card').click()
  await page.getByRole('tab', { name: 'Stamps' }).click()
}

test('acceptance 10: saving a pet marked as rescued gives it the Rescued stamp', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  const phone = await openPhone(household.owner)
  const { page } = phone

  await clickButton(page, 'Add your first pet')
  await page.getByRole('textbox', { name: 'Name' }).fill('Luna')
  await page.getByRole('radio', { name: 'Cat' }).click()
  await page.getByRole('switch', { name: /Rescued/ }).click()
  await clickButton(page, /^Save/)
  await expect(page.getByTestId('stamp-celebration')).toContainText('Rescued')

  await phone.restart()
  await openStampsTab(page)
  await expect(page.getByRole('button', { name: 'Rescued, January 14, 2027' })).toBeVisible()
  await expect(page.getByText('0 of 47 stamps')).toBeVisible()
  await expect(page.getByTestId('stamp-celebration')).toBeHidden()
})

test("a milestone claimed with its date is celebrated on another member's phone", async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { birth_date: null })
  const viewerPhone = await openPhone(await household.addMember('viewer'))
  await openStampsTab(viewerPhone.page)
  const phone = await openPhone(household.owner)

  await openStampsTab(phone.page)
  await phone.page.getByRole('radio', { name: 'Milestones' }).click()
  await clickButton(phone.page, 'Claim First walk')
  await clickButton(phone.page, /^When was it/)
  await phone.confirmPicker('2026-08-07')
  await clickButton(phone.page, 'Add the stamp')

  await expect(viewerPhone.page.getByTestId('stamp-celebration')).toContainText('First walk')
  await expect(viewerPhone.page.getByLabel('First walk, August 7, 2026')).toBeVisible()
})

test.describe('during the launch gift', () => {
  test.use({ now: '2026-12-31T23:00:00-05:00' })

  test('a chosen look becomes Classic when the gift ends and returns on upgrade', async ({
    server,
    clock,
    openPhone
  }) => {
    const household = await server.createHousehold()
    await household.createRecord('pets')
    const { page } = await openPhone(household.owner)
    const getVisible = (testId: string) => page.getByTestId(testId).filter({ visible: true })
    await clickButton(page, /^Launch gift/)
    await clickButton(page, 'Decoration and theme')
    await page.getByRole('radio', { name: 'Royal crown' }).click()
    await page.getByRole('radio', { name: 'Macondo' }).click()
    await clickButton(page, 'Save')
    await expect
      .poll(() => household.listRecords('households'))
      .toMatchObject([{ theme: 'macondo' }])

    await clock.setTime('2027-01-01T00:00:00-05:00')
    await expect(getVisible('cover-classic')).toBeVisible()
    await expect(getVisible('decoration-crown')).toHaveCount(0)

    await household.setPlan('premium')
    await expect(getVisible('cover-macondo').getByTestId('decoration-crown')).toBeVisible()
  })

  test('dragging turns the pages in both directions', async ({ server, openPhone }) => {
    const household = await server.createHousehold()
    await household.createRecord('pets')
    const { page } = await openPhone(household.owner)
    async function drag(fromX: number, toX: number): Promise<void> {
      await page.mouse.move(fromX, 400)
      await page.mouse.down()
      await page.mouse.move(toX, 400, { steps: 10 })
      await page.mouse.up()
    }
    await clickButton(page, /^Launch gift/)
    await expect(page.getByText('Swipe to open it')).toBeVisible()

    await drag(320, 80)
    await expect(page.getByRole('heading', { name: 'The story' })).toBeVisible()
    await drag(80, 320)
    await expect(page.getByText('Swipe to open it')).toBeVisible()
  })
})
