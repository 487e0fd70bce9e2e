import { screen, waitFor } from '@testing-library/react-native'

import type { Species } from '@/domain/records'

import type { FakeDeviceOptions } from '../fakes/headless_device'
import { renderApp } from '../support/render_app'
import { buildPet, buildVaccine, SAMPLE_PET_ID } from '../support/row_builders'

type App = Awaited<ReturnType<typeof renderApp>>

async function press({ user }: App, name: string | RegExp, role = 'button') {
  await user.press(await screen.findByRole(role, { name }))
}

async function openCamera(script: FakeDeviceOptions, species: Species = 'dog') {
  const app = await renderApp({ script, rows: { pets: [buildPet({ species })] } })
  await app.user.press(await screen.findByTestId('pet-card'))
  await press(app, 'Log vaccine')
  await press(app, /Scan sticker/)
  return app
}

async function scanSticker(recognizedText: string, species?: Species) {
  const app = await openCamera({ recognizedText }, species)
  await press(app, 'Take photo')
  await screen.findByText('Sticker photo')
  return app
}

test('an unread sticker says so, and the vaccine is saved with its photo', async () => {
  const app = await scanSticker('Uso veterinario')
  expect(screen.getByText('We could not read the sticker')).toBeOnTheScreen()

  await press(app, 'Rabies', 'checkbox')
  await press(app, 'Save vaccine')

  await waitFor(() => expect(app.server.records.listRows('vaccines')).toHaveLength(1))
  expect([...app.server.files.keys()]).toEqual([
    app.server.records.listRows('vaccines')[0]?.sticker_key
  ])
})

test('a partly read sticker names what is missing', async () => {
  await scanSticker('Rabisin')

  expect(screen.getByText(/complete the batch/)).toBeOnTheScreen()
})

test("a dog's sticker selects no vaccine for a cat", async () => {
  await scanSticker('Canigen MHA2PPi/LR\nLote 8K2T', 'cat')

  expect(screen.getByText(/sticker for another species/)).toBeOnTheScreen()
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull()
})

test('the product names the vaccine of a species without a schedule', async () => {
  const { t } = await scanSticker('Rabisin\nLote L487213', 'ferret')

  expect(screen.getByLabelText(t('vaccines:fields.name'))).toHaveDisplayValue('Rabisin')
})

test('scanning while editing adds the photo and batch but no other vaccine', async () => {
  const app = await renderApp({
    script: { recognizedText: 'Nobivac RL\nLote A512' },
    rows: {
      pets: [buildPet({ id: SAMPLE_PET_ID })],
      vaccines: [buildVaccine({ schedule_code: 'rabies' })]
    }
  })
  await app.user.press(await screen.findByTestId('pet-card'))
  await press(app, /^Rabies/)
  await press(app, 'Edit')
  await press(app, /Scan sticker/)
  await press(app, 'Take photo')
  await screen.findByText('We read the sticker')
  await press(app, 'Save vaccine')

  await waitFor(() =>
    expect(app.server.records.listRows('vaccines')).toMatchObject([
      { schedule_code: 'rabies', batch: 'A512', sticker_key: expect.any(String) }
    ])
  )
})

test('the flashlight can be turned on', async () => {
  const app = await openCamera({})

  await press(app, 'Turn the flashlight on')

  expect(screen.getByTestId('camera-view-torch')).toBeOnTheScreen()
})

test('a denied camera leads to the system settings', async () => {
  const app = await openCamera({ cameraPermission: 'denied' })

  await press(app, 'Open settings')

  expect(app.device.calls.openedSettings).toEqual(['app'])
})

test('a sticker is read from the gallery when the camera is denied', async () => {
  const app = await openCamera({ cameraPermission: 'denied', recognizedText: 'Rabisin Lote L487' })

  await press(app, 'Choose from the gallery')

  expect(await screen.findByDisplayValue('L487')).toBeOnTheScreen()
})
