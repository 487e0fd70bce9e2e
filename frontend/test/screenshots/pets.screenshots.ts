import type { Pet } from '@/domain/records'

import { expect, test } from './support/fixtures'

test('the pet list and its actions', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets', { name: 'Rex', active: false })
  for (const pet of [
    { name: 'Toby', breed: 'Beagle', allergies: ['ivermectina'], conditions: ['epilepsia'] },
    { name: 'Luna', species: 'cat', sex: 'female', birth_date: '2026-05-01' },
    { name: 'Don Copito de Nieve Rincón Echeverry', species: 'rabbit' },
    { name: 'Canela', species: 'guinea_pig' },
    { name: 'Pipo', species: 'bird' }
  ] as Partial<Pet>[]) {
    await household.createRecord('pets', pet)
  }
  const { page } = await openPhone(household.owner)
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click()

  await page.getByRole('tab', { name: t('common:tabs.pets') }).click()
  await expect(page.getByText(t('pets:sections.archived'))).toBeVisible()
  await capture(page, 'list', { isFullHeight: true })

  await pressButton(t('pets:add'))
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await capture(page, 'limit')
  await pressButton(t('common:actions.notNow'))

  await pressButton(t('pets:card.options', { name: 'Toby' }))
  await expect(page.getByText(t('pets:delete.description'))).toBeInViewport({ ratio: 1 })
  await capture(page, 'options')
  await pressButton(t('pets:archive.description'))
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await capture(page, 'archive')
  await pressButton(t('common:actions.cancel'))

  await pressButton(t('pets:card.options', { name: 'Toby' }))
  await pressButton(t('pets:form.editTitle'))
  await expect(page.getByRole('button', { name: t('pets:form.save') })).toBeVisible()
  await capture(page, 'edit_form', { isFullHeight: true })
  await pressButton(t('common:actions.close'))

  await pressButton(/^Rex/)
  await pressButton(t('records:pet.edit'))
  await expect(page.getByText(t('pets:reactivate.message'))).toBeVisible()
  await capture(page, 'inactive')
})

test('the first pet', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  const { page } = await openPhone(household.owner)

  await page.getByRole('tab', { name: t('common:tabs.pets') }).click()
  await expect(page.getByText(t('pets:empty.owner'))).toBeVisible()
  await capture(page, 'empty')

  await page.getByRole('button', { name: t('pets:add') }).click()
  await page.getByRole('button', { name: t('pets:form.save') }).click()
  await expect(page.getByText(t('common:validation.required'))).toBeVisible()
  await capture(page, 'form_errors')
})
