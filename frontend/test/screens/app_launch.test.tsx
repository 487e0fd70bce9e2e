import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/render_app'
import { buildPet } from '../support/row_builders'

test('a household without pets is offered its first one', async () => {
  await renderApp()

  expect(await screen.findByRole('button', { name: 'Add your first pet' })).toBeOnTheScreen()
})

test('a pet added by another member appears without a refresh', async () => {
  const { server } = await renderApp()
  await screen.findByRole('button', { name: 'Add your first pet' })

  server.records.putRow('pets', buildPet({ name: 'Luna' }))

  expect(await screen.findByText('Luna')).toBeOnTheScreen()
})

test('the pets are shown after a restart without a connection', async () => {
  const app = await renderApp({ rows: { pets: [buildPet({ name: 'Luna' })] } })
  await screen.findByText('Luna')

  app.goOffline()
  await app.restart()

  expect(await screen.findByText('Luna')).toBeOnTheScreen()
})
