import { expect, test } from './support/fixtures'

test('clinics', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold({ plan: 'standard' })
  await household.createRecord('pets')
  const phone = await openPhone(household.owner)
  const { page } = phone
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click()

  await pressButton(t('clinics:call.emergencyShort'))
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await capture(page, 'missing')
  await pressButton(t('common:actions.notNow'))

  await page.getByRole('tab', { name: t('common:tabs.pets') }).click()
  await pressButton(t('clinics:summary.title'))
  await expect(page.getByText(t('clinics:empty.title'))).toBeVisible()
  await capture(page, 'empty')

  await household.createRecord('clinics', {
    name: 'Clínica Veterinaria San Roque',
    emergency: true
  })
  await expect(page.getByText(t('clinics:form.emergency'), { exact: true })).toBeVisible()
  await phone.goOffline()
  await pressButton(t('clinics:add'))
  await page.getByRole('textbox', { name: t('clinics:form.name') }).fill('Dra. Paula Ospina')
  await page.getByRole('textbox', { name: t('clinics:form.phone') }).fill('555 0142')
  await pressButton(t('clinics:form.save'))
  await expect(page.getByText(t('clinics:form.invalidPhone'))).toBeVisible()
  await capture(page, 'form_error')

  await page.getByRole('textbox', { name: t('clinics:form.phone') }).fill('310 555 0142')
  await pressButton(t('clinics:form.save'))
  await expect(page.getByText('Dra. Paula Ospina')).toBeVisible()
  await capture(page, 'list_pending')
})
