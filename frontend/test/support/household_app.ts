import { screen, waitFor, within } from '@testing-library/react-native'

import { renderApp } from './render_app'
import { buildHousehold, buildMembership } from './row_builders'

export type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>

/** A second household, La Finca, whose only member is its owner Julián. */
export const farmRows = {
  households: [buildHousehold({ id: 'farm', name: 'La Finca', owner_id: 'julian' })],
  memberships: [
    buildMembership({ household_id: 'farm', user_id: 'julian', display_name: 'Julián' })
  ]
}

export async function openApp(options: AppOptions = {}) {
  const app = await renderApp(options)
  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  const confirm = async (name: string) =>
    app.user.press(within(await findDialog()).getByRole('button', { name }))
  return { ...app, press, confirm }
}

function findDialog() {
  return waitFor(() => screen.UNSAFE_getAllByProps({ role: 'alertdialog' })[0]!)
}

export function findSwitcher(name: string) {
  return screen.findByRole('button', { name: `${name}, switch household` })
}
