import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/render_app'
import { buildClinic, buildPet } from '../support/row_builders'

const STORE_URL = 'https://store.example/alpelo'

async function renderOutdatedApp() {
  const rows = {
    pets: [buildPet({ allergies: ['ivermectina'] })],
    clinics: [buildClinic({ emergency: true })]
  }
  const app = await renderApp({ rows })
  await screen.findByTestId('pet-card')
  app.server.refuseRequests('get', '/me', 426, {
    code: 'app_outdated',
    message: 'Update the app.',
    details: { store_url_ios: STORE_URL, store_url_android: STORE_URL }
  })
  await app.restart()
  await screen.findByText('Update AlPelo')
  return app
}

test('an outdated app leads to the store', async () => {
  const { user, device } = await renderOutdatedApp()

  await user.press(screen.getByRole('button', { name: 'Go to the store' }))

  expect(device.calls.openedUrls).toEqual([STORE_URL])
})

test('an outdated app still shows allergies and calls the emergency clinic', async () => {
  const { user, device } = await renderOutdatedApp()

  await user.press(screen.getByRole('button', { name: /emergency clinic/ }))

  expect(screen.getByText(/ivermectina/)).toBeOnTheScreen()
  expect(device.calls.openedUrls).toEqual(['tel:+576012345678'])
})
