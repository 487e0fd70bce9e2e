import { expect, test } from './support/fixtures'

test('Home of the demo household', async ({ server, openPhone, capture, t }) => {
  await server.runManagementCommand('seed_demo')
  const { page } = await openPhone(await server.createUser({ email: 'camila@example.com' }))

  await expect(page.getByText(t('home:upcoming.title'))).toBeVisible()
  await capture(page, 'filled')
  await capture(page, 'filled_full_height', { isFullHeight: true })
})
