import { expect, test } from './support/fixtures'

test('acceptance 1: a new account with no pets sees "Add your first pet" on Home', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()

  const { page } = await openPhone(household.owner)

  await expect(page.getByRole('button', { name: 'Add your first pet' })).toBeVisible()
})
