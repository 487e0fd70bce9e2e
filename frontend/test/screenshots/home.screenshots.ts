import { expect, test } from './support/fixtures'

test('Home without pets', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const { page } = await openPhone(household.owner)

  await expect(page.getByText(t('home:empty.title'))).toBeVisible()
  await capture(page, 'empty')
})

test('Home of the demo household', async ({ server, openPhone, capture, t }) => {
  await server.runManagementCommand('seed_demo')
  const { page } = await openPhone(await server.createUser({ email: 'camila@example.com' }))

  await expect(page.getByText(t('home:upcoming.title'))).toBeVisible()
  await capture(page, 'filled')
  await capture(page, 'filled_full_height', { isFullHeight: true })

  await page.getByRole('button', { name: t('home:add.title') }).click()
  await expect(page.getByText(t('home:add.newPet'))).toBeVisible()
  await capture(page, 'add_record')
})
