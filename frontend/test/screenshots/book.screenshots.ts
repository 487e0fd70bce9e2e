import { loadCatalog } from '../support/row_builders'
import { expect, test } from './support/fixtures'

const { themes, decorations } = loadCatalog()

test.use({ now: '2026-12-20T10:00:00-05:00' })

test('gift, guide and book', async ({ server, openPhone, capture, t }) => {
  await server.runManagementCommand('seed_demo')
  const { page } = await openPhone(await server.createUser({ email: 'camila@example.com' }))
  const nextButton = page.getByRole('button', { name: t('book:pager.next') })

  await page.getByText(t('book:guide.fillStamps.detail')).scrollIntoViewIfNeeded()
  await capture(page, 'gift_and_guide')
  await page.getByRole('button', { name: t('book:guide.openBook.title'), exact: true }).click()
  await expect(nextButton).toBeEnabled()
  for (let pageNumber = 1; await nextButton.isEnabled(); pageNumber += 1) {
    await capture(page, `page_${String(pageNumber).padStart(2, '0')}`)
    await nextButton.click()
  }
  await capture(page, 'page_last')

  await page.mouse.move(40, 300)
  await page.mouse.down()
  await page.mouse.move(210, 300, { steps: 5 })
  await capture(page, 'page_turning')
})

test('book of a new pet', async ({ server, openPhone, capture, t }) => {
  const household = await server.createHousehold({
    name: 'Familia Echavarría Santamaría de Bogotá'
  })
  await household.createRecord('pets', {
    name: 'Doña Maximiliana del Carmen',
    species: 'cat',
    rescued: true
  })
  await household.owner.send('patch', `/households/${household.id}`, {
    theme: 'candles',
    decoration: 'crown'
  })
  const { page } = await openPhone(household.owner)

  await page.getByRole('button', { name: t('book:gift.title') }).click()
  for (const name of ['cover', 'story', 'vaccines', 'weights', 'stamps']) {
    await capture(page, `new_pet_${name}`)
    await page.getByRole('button', { name: t('book:pager.next') }).click()
  }
})

test('every theme and decoration', async ({ server, openPhone, capture, t, language }) => {
  await server.runManagementCommand('seed_demo')
  const { page } = await openPhone(await server.createUser({ email: 'camila@example.com' }))
  await page.getByRole('button', { name: t('book:guide.dressUp.title') }).click()
  await capture(page, 'picker', { isFullHeight: true })

  for (const [index, theme] of themes.entries()) {
    const decoration = decorations[index % decorations.length]!
    await page.getByRole('radio', { name: decoration.name[language] }).click()
    await page.getByRole('radio', { name: theme.name[language] }).click()
    await capture(page, `theme_${theme.code}`)
  }
})

test('free plan after the gift', async ({ server, clock, openPhone, capture, t }) => {
  const household = await server.createHousehold()
  await household.createRecord('pets')
  await household.owner.send('patch', `/households/${household.id}`, {
    theme: 'macondo',
    decoration: 'crown'
  })
  await clock.setTime('2027-01-01T00:00:00-05:00')
  const { page } = await openPhone(household.owner)
  const dressUpStep = page.getByRole('button', { name: t('book:guide.dressUp.title') })

  await dressUpStep.scrollIntoViewIfNeeded()
  await capture(page, 'guide_after_gift')
  await dressUpStep.click()
  await capture(page, 'picker_saved_choice')
  await page.getByRole('radio').nth(5).click()
  await capture(page, 'picker_locked_preview')
  await page.getByRole('button', { name: t('common:actions.close') }).click()
  await page.getByRole('button', { name: t('book:guide.fillStamps.title') }).click()
  await page.getByRole('button', { name: t('stamps:album.openBook') }).click()
  await expect(page.getByText(t('book:locked.title'))).toBeVisible()
  await capture(page, 'locked')
})
