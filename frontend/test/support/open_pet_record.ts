import { screen } from '@testing-library/react-native'

import type { Pet } from '@/domain/records'

import { renderApp } from './render_app'
import { buildPet, SAMPLE_PET_ID } from './row_builders'

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>

/** Starts the app with one pet, which the row builders refer to by default, and opens its record. */
export async function openPetRecord({ pet, ...options }: AppOptions & { pet?: Partial<Pet> } = {}) {
  const pets = [buildPet({ id: SAMPLE_PET_ID, ...pet })]
  const app = await renderApp({ ...options, rows: { pets, ...options.rows } })
  await app.user.press(await screen.findByTestId('pet-card'))
  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  return { ...app, press }
}
