import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { MemoryServer } from '../../dev/memory_server/memory_server'
import { addInvite } from '../../dev/memory_server/routes/household_routes'
import { farmRows, findSwitcher, openApp, type AppOptions } from '../support/household_app'
import { buildMembership, buildPet, SAMPLE_USER_ID } from '../support/row_builders'

const marta = buildMembership({ user_id: 'marta', display_name: 'Marta', role: 'recorder' })
const ownFarmMembership = buildMembership({
  household_id: 'farm',
  joined_at: '2026-01-01T00:00:00Z'
})
const memberOfFarm: AppOptions = {
  rows: { ...farmRows, memberships: [...farmRows.memberships, ownFarmMembership] }
}

async function openHouseholdTab(options?: AppOptions) {
  const app = await openApp(options)
  await app.press('Household', 'tab')
  return app
}

async function openSettings(options?: AppOptions) {
  const app = await openHouseholdTab(options)
  await app.press('Household settings')
  return app
}

function getOwnMembership(server: MemoryServer) {
  return server.records.listRows('memberships').find((row) => row.user_id === SAMPLE_USER_ID)!
}

function removeOwnMembership(server: MemoryServer) {
  const deleted_at = new Date().toISOString()
  server.records.updateRow('memberships', getOwnMembership(server).id, { deleted_at })
}

describe('an owner', () => {
  it('invites a sitter through the end of the chosen day', async () => {
    const { press, server } = await openHouseholdTab()
    await press(/^Invite someone/)
    await press(/^Access until/)
    fireEvent.changeText(screen.getByTestId('date-time-picker-input'), '2027-01-31')
    fireEvent.press(screen.getByTestId('date-time-picker-confirm'))
    await press('Create invitation')

    await screen.findByText('Until January 31')
    expect(server.listRequestBodies('post', '/invites')).toMatchObject([
      { role: 'recorder', membership_ends_at: '2027-02-01T04:59:59.000Z' }
    ])
  })

  it('is offered an upgrade when the household is full', async () => {
    const { press } = await openHouseholdTab({ rows: { memberships: [marta] } })
    await press(/^Invite someone/)

    expect(await screen.findByText(/The Free plan allows 2 people/)).toBeOnTheScreen()
  })

  it('cancels a pending invite', async () => {
    const { press, confirm } = await openHouseholdTab({
      prepare: ({ server }) => addInvite(server, { invitee_name: 'Abuela' })
    })
    await press(/^Abuela/)
    await press('Cancel invitation')
    await confirm('Cancel invitation')

    await screen.findByText('People')
    await waitFor(() => expect(screen.queryByText('Abuela')).toBeNull())
  })

  it('is told before filling in an invite that it needs a connection', async () => {
    const { press, goOffline } = await openHouseholdTab()
    goOffline()
    await press(/^Invite someone/)

    expect(await screen.findByText('You need a connection to make this change.')).toBeOnTheScreen()
  })

  it('changes a role without touching the end date', async () => {
    const sitter = { ...marta, ends_at: '2027-02-01T12:00:00Z' }
    const { press, server } = await openHouseholdTab({ rows: { memberships: [sitter] } })
    await press(/^Marta/)
    await press('Viewer', 'radio')
    await press('Save')

    await screen.findByText('Viewer · Until February 1')
    expect(server.listRequestBodies('patch', '/memberships/{id}')).toEqual([{ role: 'viewer' }])
  })

  it('renames the household offline', async () => {
    const { press, goOffline } = await openSettings()
    goOffline()
    await press('Edit name and country')
    fireEvent.changeText(await screen.findByLabelText('Household name'), 'Casa Nueva')
    await press('Save')

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen()
    expect(screen.getByText('Casa Nueva')).toBeOnTheScreen()
  })

  it('transfers the household', async () => {
    const { press, confirm, server } = await openSettings({ rows: { memberships: [marta] } })
    await press(/^Transfer household/)
    await press('Marta', 'radio')
    await press('Continue')
    await confirm('Transfer')

    await screen.findByText('Marta is now the primary owner')
    expect(server.records.listRows('households')).toMatchObject([{ owner_id: 'marta' }])
  })

  it('deletes the household only after typing the word', async () => {
    const { press, server } = await openSettings()
    await press(/^Delete household/)
    await press('Delete for good')
    await screen.findByText('Type the word DELETE first.')

    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ')
    await press('Delete for good')

    await screen.findByText('Start with your household')
    expect(server.listRequestBodies('delete', '/households/{id}')).toHaveLength(1)
  })

  it('is told the ownership limit before the form for another household', async () => {
    const { press } = await openApp()
    await press(/switch household$/)
    await press('Create another household')

    expect(await screen.findByText(/^You already own one household/)).toBeOnTheScreen()
  })
})

describe('a member', () => {
  it('can neither invite nor edit people', async () => {
    await openHouseholdTab({ role: 'recorder' })

    await screen.findByText('Andrés')
    expect(screen.queryByRole('button', { name: /Invite someone|Andrés/ })).toBeNull()
  })

  it('keeps the chosen household after a restart', async () => {
    const { press, restart } = await openApp(memberOfFarm)
    await press(/switch household$/)
    await press(/^La Finca/, 'radio')

    await restart()

    expect(await findSwitcher('La Finca')).toBeOnTheScreen()
  })

  it('leaves after a warning about unsent edits, which are then discarded', async () => {
    const { press, confirm, server } = await openSettings({ rows: { memberships: [marta] } })
    server.records.updateRow('households', marta.household_id, { owner_id: 'marta' })
    server.refuseRequests('patch', '/households/{id}', 503, { code: 'down', message: 'Down.' })
    await press('Edit name and country')
    fireEvent.changeText(await screen.findByLabelText('Household name'), 'Casa Nueva')
    await press('Save')
    await press('Leave household')
    await screen.findByText(/You have one unsent change/)

    await confirm('Leave')

    await screen.findByText('You left Casa Nueva')
    expect(screen.queryByText(/was not sent|no longer have access/)).toBeNull()
  })

  it('is told of a removal that happened while the phone was offline', async () => {
    const { server, restart, goOffline, goOnline } = await openApp({ role: 'viewer' })
    await findSwitcher('Familia Rojas')
    goOffline()
    await restart()
    removeOwnMembership(server)

    goOnline()

    expect(await screen.findByText('You no longer have access to Familia Rojas')).toBeOnTheScreen()
  })

  it('goes from an open form to their other household after a removal', async () => {
    const { press, confirm, server, t } = await openHouseholdTab(memberOfFarm)
    await press(/^Invite someone/)
    await press('Viewer', 'radio')

    removeOwnMembership(server)
    await confirm(t('common:actions.ok'))

    expect(await findSwitcher('La Finca')).toBeOnTheScreen()
  })

  it('can still review unsent edits after losing their only household', async () => {
    const { press, confirm, server, t } = await openSettings()
    server.refuseRequests('patch', '/households/{id}', 404, { code: 'not_found', message: 'Gone.' })
    await press('Edit name and country')
    fireEvent.changeText(await screen.findByLabelText('Household name'), 'Casa Nueva')
    await press('Save')

    removeOwnMembership(server)
    await confirm(t('common:actions.ok'))
    await press('Review')

    expect(await screen.findByText(/Casa Nueva/)).toBeOnTheScreen()
  })

  it('loses the records at their end date without a connection', async () => {
    const { restart, goOffline } = await openApp({
      role: 'recorder',
      rows: { pets: [buildPet()] },
      prepare: ({ server }) =>
        server.records.updateRow('memberships', getOwnMembership(server).id, {
          ends_at: '2027-01-15T04:59:59Z'
        })
    })
    await screen.findByText('Toby')
    goOffline()

    jest.setSystemTime(new Date('2027-01-15T05:00:00Z'))
    await restart()

    await screen.findByText(/Your access reached its end date/)
    expect(screen.queryByText('Toby')).toBeNull()
  })
})
