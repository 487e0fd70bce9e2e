import { SAMPLE_IMAGE } from '../fakes/sample_image'
import { expect, test } from './support/fixtures'

test('acceptance 8: a sixth pet on the free plan is blocked with an upgrade prompt', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  for (const name of ['Toby', 'Luna', 'Copo', 'Nina', 'Max']) {
    await household.createRecord('pets', { name })
  }
  const { page } = await openPhone(household.owner)

  await page.getByRole('tab', { name: 'Pets' }).click()
  await page.getByRole('button', { name: 'Add pet' }).click()

  const prompt = page.getByRole('alertdialog', { name: 'Upgrade your plan' })
  await expect(prompt).toContainText('The Free plan allows 5 active pets')
  await expect(prompt.getByRole('button', { name: 'See plans' })).toBeVisible()
  await expect(page.getByRole('heading', { name: 'New pet' })).toBeHidden()
})

test('a pet added offline reaches the server with every field and its photo', async ({
  server,
  openPhone
}) => {
  const household = await server.createHousehold()
  const phone = await openPhone(household.owner)
  const { page } = phone
  await page.getByRole('button', { name: 'Add your first pet' }).click()
  await phone.goOffline()

  await page.getByRole('button', { name: 'Add photo' }).click()
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Choose from the gallery' }).click()
  const buffer = Buffer.from(SAMPLE_IMAGE.uri.replace(/^.*,/, ''), 'base64')
  await (await fileChooser).setFiles({ name: 'pet.jpg', mimeType: 'image/jpeg', buffer })
  await expect(page.getByText('Change photo')).toBeVisible()
  await page.getByRole('textbox', { name: 'Name' }).fill(' Ñoño 🐶 ')
  await page.getByRole('radio', { name: 'Dog' }).click()
  await page.getByRole('radio', { name: 'Male', exact: true }).click()
  await page.getByRole('button', { name: /^Birth date/ }).click()
  await phone.confirmPicker('2024-03-01')
  await page.getByRole('checkbox', { name: 'This date is an estimate' }).click()
  await page.getByRole('switch', { name: /^Rescued/ }).click()
  await page.getByRole('textbox', { name: 'Allergies' }).fill('ivermectin')
  await page.getByRole('textbox', { name: 'Serious conditions' }).fill('epilepsy')
  await page.getByRole('textbox', { name: 'Breed' }).fill('Beagle')
  await page.getByRole('textbox', { name: 'Color' }).fill('Tricolour')
  await page.getByRole('textbox', { name: 'Microchip number' }).fill('985112004567890')
  await page.getByRole('checkbox', { name: 'Neutered or spayed' }).click()
  await page.getByRole('button', { name: 'Save pet' }).click()
  await expect(page.getByRole('button', { name: 'Call emergency clinic' })).toBeVisible()

  await phone.restart()
  await expect(page.getByTestId('pet-photo').first()).toBeVisible()
  await phone.goOnline()

  await expect
    .poll(() => household.listRecords('pets'))
    .toMatchObject([
      {
        name: 'Ñoño 🐶',
        species: 'dog',
        sex: 'male',
        birth_date: '2024-03-01',
        is_birth_date_estimated: true,
        rescued: true,
        allergies: ['ivermectin'],
        conditions: ['epilepsy'],
        breed: 'Beagle',
        color: 'Tricolour',
        microchip_number: '985112004567890',
        is_neutered: true,
        photo_key: expect.any(String)
      }
    ])
})
